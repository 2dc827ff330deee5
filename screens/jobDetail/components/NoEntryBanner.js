import React from 'react';
import {useTranslation} from 'react-i18next';

import useAdapters from '../../../hooks/useAdapters';
import {
    formatReentryNote,
    formatReentryTime
} from '../../../utils/record/formatRecord';
import {summarizeJob} from '../../../utils/record/summarizeJob';
import {Banner} from '../../components';

/** The warning while the job's restricted-entry interval runs. Its record has the time afterward too. */
const NoEntryBanner = ({job, passes}) => {
    const {t} = useTranslation();
    const {clock} = useAdapters();
    const summary = summarizeJob(job, passes);

    if (
        !summary.reentryAt ||
        clock.getTime() >= Date.parse(summary.reentryAt)
    ) {
        return null;
    }
    return (
        <Banner
            tone="warning"
            icon="hand-back-right-outline"
            title={t('No entry until {{time}}', {
                time: formatReentryTime(summary, clock)
            })}
            message={formatReentryNote(job)}
        />
    );
};

export default NoEntryBanner;
