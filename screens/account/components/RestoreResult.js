import React from 'react';
import {useTranslation} from 'react-i18next';

import {getCloudErrorMessage} from '../../backup/cloudErrorMessages';
import {Banner} from '../../components';

const MAX_LISTED_NAMES = 5;

const RestoreResult = ({restore}) => {
    const {t} = useTranslation();
    const {restoredCount, skippedCount, failedJobNames, errorCode} = restore;
    const restoredText = t('{{count}} jobs restored', {count: restoredCount});

    if (errorCode) {
        const isCancelled = errorCode === 'cancelled';
        const advice = isCancelled
            ? t('Tap Restore jobs to get the rest.')
            : getCloudErrorMessage({code: errorCode}) ?? t('Try again.');
        return (
            <Banner
                tone={isCancelled ? 'neutral' : 'error'}
                title={
                    restoredCount > 0
                        ? t('Stopped after {{count}} jobs', {
                              count: restoredCount
                          })
                        : t('Restore stopped')
                }
                message={advice}
            />
        );
    }

    if (failedJobNames.length > 0) {
        const names = failedJobNames.slice(0, MAX_LISTED_NAMES).join(', ');
        return (
            <Banner
                tone="warning"
                title={restoredText}
                message={t(
                    '{{count}} jobs could not be restored: {{names}}. They are still in your backup. Try again later.',
                    {
                        count: failedJobNames.length,
                        names:
                            failedJobNames.length > MAX_LISTED_NAMES
                                ? `${names}…`
                                : names
                    }
                )}
            />
        );
    }

    const skippedText =
        skippedCount > 0
            ? t('{{count}} jobs were already on this device.', {
                  count: skippedCount
              })
            : null;

    return restoredCount > 0 ? (
        <Banner tone="success" title={restoredText} message={skippedText} />
    ) : (
        <Banner
            title={t('Nothing to restore')}
            message={
                skippedText ?? t('This account has no backed-up jobs yet.')
            }
        />
    );
};

export default RestoreResult;
