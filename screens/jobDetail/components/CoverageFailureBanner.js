import React from 'react';
import {useTranslation} from 'react-i18next';

import useAction from '../../../hooks/useAction';
import useServices from '../../../hooks/useServices';
import {Banner, Button, ProgressBar, showToast} from '../../components';

const CoverageFailureBanner = ({jobId}) => {
    const {t} = useTranslation();
    const {coverage, jobs} = useServices();
    const {run, isPending, progress, onProgress} = useAction(async () => {
        await coverage.repairJob(jobId, {onProgress});
        if ((await jobs.getJob(jobId)).hasCoverageFailed) {
            showToast({
                tone: 'error',
                message: t(
                    'It failed again. Update Swathline, then try once more.'
                )
            });
        }
    });

    return (
        <Banner
            tone="error"
            title={t('The area could not be calculated')}
            message={t(
                'Your drive is saved. Until it is calculated, this job has no area, product totals or record to send.'
            )}>
            {isPending ? (
                <ProgressBar label={t('Calculating')} progress={progress} />
            ) : (
                <Button
                    variant="outline"
                    label={t('Calculate again')}
                    onPress={() => run()}
                />
            )}
        </Banner>
    );
};

export default CoverageFailureBanner;
