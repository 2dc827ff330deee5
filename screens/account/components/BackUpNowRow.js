import React from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';

import useCloudAction from '../../../hooks/useCloudAction';
import useServices from '../../../hooks/useServices';
import {getCloudErrorMessage} from '../../../utils/cloudErrorMessages';
import {Banner, ListRow, palette, showToast, spacing} from '../../components';
import {describeItems} from '../describeItems';
import useBackupSummary from '../hooks/useBackupSummary';

const listDueItems = ({dueJobs, dueDocuments}) => [...dueJobs, ...dueDocuments];

/** Says what the backup lacks, and uploads it once. */
const BackUpNowRow = () => {
    const {t} = useTranslation();
    const {backup} = useServices();
    const summary = useBackupSummary();

    const describeSummary = currentSummary => {
        const dueItems = listDueItems(currentSummary);
        const {unsavedJobs} = currentSummary;
        if (dueItems.length > 0) {
            return t('To upload: {{items}}', {items: describeItems(dueItems)});
        }
        return unsavedJobs.length > 0
            ? t('{{count}} jobs are not backed up. Open each to see why.', {
                  count: unsavedJobs.length
              })
            : t('Nothing is waiting to upload');
    };

    const backupAction = useCloudAction(async () => {
        try {
            await backup.backUpAll();
        } catch (error) {
            if (error.code !== 'offline') {
                throw error;
            }
            showToast({
                tone: 'neutral',
                message: t('No signal. The backup starts when there is one.')
            });
            return;
        }
        const result = await backup.getSummary();
        if (listDueItems(result).length + result.unsavedJobs.length === 0) {
            showToast({message: t('Your backup is up to date.')});
        }
    });

    return (
        <>
            <ListRow
                icon="cloud-upload-outline"
                title={t('Back up now')}
                description={
                    summary ? describeSummary(summary) : t('Counting…')
                }
                aria-busy={backupAction.isPending}
                trailing={
                    backupAction.isPending ? (
                        <ActivityIndicator
                            aria-label={t('Uploading')}
                            color={palette.primary}
                        />
                    ) : null
                }
                onPress={backupAction.run}
            />
            {summary?.errorCode ? (
                <Banner
                    tone="warning"
                    message={getCloudErrorMessage({code: summary.errorCode})}
                    style={styles.banner}
                />
            ) : null}
        </>
    );
};

const styles = StyleSheet.create({
    banner: {marginHorizontal: spacing.lg, marginBottom: spacing.lg}
});

export default BackUpNowRow;
