import React from 'react';
import {useTranslation} from 'react-i18next';

import useAdapters from '../../../hooks/useAdapters';
import {formatReentryTime, joinTexts} from '../../../utils/record/formatRecord';
import {Banner} from '../../components';

const ReentryBanner = ({job, summary}) => {
    const {t} = useTranslation();
    const {clock} = useAdapters();
    const isRestricted = clock.getTime() < Date.parse(summary.reentryAt);
    const hasMissingInterval = job.products.some(
        product => product.reentryHours === null
    );

    return (
        <Banner
            tone={isRestricted ? 'warning' : 'neutral'}
            icon={
                isRestricted ? 'hand-back-right-outline' : 'clock-check-outline'
            }
            title={t('Re-entry allowed from {{time}}', {
                time: formatReentryTime(summary)
            })}
            message={joinTexts(
                [
                    t(
                        'The longest interval entered, counted from the last pass.'
                    ),
                    hasMissingInterval &&
                        t('Not every product has one: check the labels.'),
                    job.status !== 'finished' &&
                        t('It moves later as you record more.')
                ],
                ' '
            )}
        />
    );
};

export default ReentryBanner;
