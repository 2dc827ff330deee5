import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useCloudCheck from '../../../hooks/useCloudCheck';
import {selectUserId} from '../../../reducers/account_reducer';
import {
    selectLinkCount,
    selectPendingActions
} from '../../../reducers/backup_reducer';
import {AppText, Banner, palette} from '../../components';
import {describeItems} from '../describeItems';
import useBackupSummary from '../hooks/useBackupSummary';

/** What signing out leaves undone: work that the backup lacks, public links and pending deletions. */
const SignOutNotes = () => {
    const {t} = useTranslation();
    const {status, lastCheckText} = useCloudCheck();
    const summary = useBackupSummary();
    const userId = useSelector(selectUserId);
    const linkCount = useSelector(selectLinkCount);
    const hasPendingActions = useSelector(selectPendingActions).some(
        backup => backup.userId === userId
    );
    const unsavedItems = summary
        ? [...summary.unsavedJobs, ...summary.dueDocuments]
        : [];

    return (
        <>
            {unsavedItems.length > 0 && (
                <Banner
                    tone="warning"
                    icon="cloud-off-outline"
                    message={t('Not backed up: {{items}}.', {
                        items: describeItems(unsavedItems)
                    })}
                />
            )}
            {linkCount > 0 && (
                <Banner
                    icon="link-variant"
                    message={t('{{count}} shared links stay public.', {
                        count: linkCount
                    })}
                />
            )}
            {hasPendingActions && (
                <Banner
                    tone="warning"
                    message={t(
                        'Cloud copies and links that are waiting to be removed will stay until you sign in again.'
                    )}
                />
            )}
            {status === 'failed' && (
                <AppText variant="small" color={palette.secondaryText}>
                    {t('Your backup cannot be checked now. {{lastCheck}}', {
                        lastCheck: lastCheckText
                    })}
                </AppText>
            )}
        </>
    );
};

export default SignOutNotes;
