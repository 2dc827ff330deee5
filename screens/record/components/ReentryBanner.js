import React from 'react';
import {useTranslation} from 'react-i18next';

import useAdapters from '../../../hooks/useAdapters';
import {
    formatReentryNote,
    formatReentryTime
} from '../../../utils/record/formatRecord';
import {Banner} from '../../components';

const ReentryBanner = ({job, summary}) => {
    const {t} = useTranslation();
    const {clock} = useAdapters();

    return (
        <Banner
            icon="clock-outline"
            title={t('Re-entry allowed from {{time}}', {
                time: formatReentryTime(summary, clock)
            })}
            message={formatReentryNote(job)}
        />
    );
};

export default ReentryBanner;
