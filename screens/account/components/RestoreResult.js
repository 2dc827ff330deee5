import React from 'react';
import {useTranslation} from 'react-i18next';

import {getCloudErrorMessage} from '../../../utils/cloudErrorMessages';
import {Banner} from '../../components';
import {describeItems} from '../describeItems';

const MAX_LISTED_NAMES = 5;

const RestoreResult = ({restore}) => {
    const {t} = useTranslation();
    const {
        restoredCount,
        restoredDocuments,
        skippedCount,
        newerFormatCount,
        failedJobNames,
        errorCode
    } = restore;
    const restoredItems = [
        ...Array(restoredCount).fill({kind: 'job'}),
        ...restoredDocuments
    ];
    const hasRestoredItems = restoredItems.length > 0;
    const items = describeItems(restoredItems);
    const restoredText = hasRestoredItems
        ? t('{{items}} restored', {items})
        : t('Nothing was restored');

    if (errorCode) {
        const isCancelled = errorCode === 'cancelled';
        const hint = isCancelled
            ? t('Tap Restore jobs to get the rest.')
            : getCloudErrorMessage({code: errorCode}) ?? t('Try again.');
        return (
            <Banner
                tone={isCancelled ? 'neutral' : 'error'}
                title={
                    hasRestoredItems
                        ? t('Stopped after {{items}}', {items})
                        : t('Restore stopped')
                }
                message={hint}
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

    if (newerFormatCount > 0) {
        return (
            <Banner
                tone="warning"
                title={restoredText}
                message={t(
                    '{{count}} jobs were saved by a newer version of Swathline. Update the app to restore them.',
                    {count: newerFormatCount}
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

    return hasRestoredItems ? (
        <Banner tone="success" title={restoredText} message={skippedText} />
    ) : (
        <Banner
            title={t('Nothing to restore')}
            message={
                skippedText ??
                t('This account has no backed-up jobs or fields yet.')
            }
        />
    );
};

export default RestoreResult;
