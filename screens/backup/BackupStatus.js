import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {
    selectIsAutoBackupOn,
    selectUserId
} from '../../reducers/account_reducer';
import {
    selectBackup,
    selectBackupState,
    selectUploadProgress
} from '../../reducers/backup_reducer';
import {isPermanentRefusal} from '../../utils/isPermanentRefusal';
import {Button, Card, Divider, ProgressBar, spacing} from '../components';
import {BACKUP_STATES} from './backupStates';
import {getCloudErrorMessage} from './cloudErrorMessages';
import ConflictDialog from './components/ConflictDialog';
import ShareStatus from './components/ShareStatus';
import StatusLine from './components/StatusLine';
import useDateTimeFormatter from './hooks/useDateTimeFormatter';

/** Job Detail's card about the job's cloud copy and link. It is absent while signed out. */
const BackupStatus = ({job}) => {
    const {t} = useTranslation();
    const formatLocalDateTime = useDateTimeFormatter();
    const userId = useSelector(selectUserId);
    const isAutoBackupOn = useSelector(selectIsAutoBackupOn);
    const backup = useSelector(state => selectBackup(state, job.id));
    const backupState = useSelector(state => selectBackupState(state, job));
    const progress = useSelector(state => selectUploadProgress(state, job.id));
    const [isConflictVisible, setIsConflictVisible] = useState(false);

    const describeNextUpload = () => {
        if (job.status !== 'finished') {
            return t('Finish the job to back it up.');
        }
        return isAutoBackupOn
            ? t('Auto backup will upload it when there is signal.')
            : t('Tap Upload to back it up.');
    };

    const describeFailure = () =>
        isPermanentRefusal(backup.errorCode)
            ? getCloudErrorMessage({code: backup.errorCode})
            : t(
                  'The job is safe on this device. Tap Upload, or it tries again when signal returns or the app next opens.'
              );

    const describeState = {
        local: describeNextUpload,
        changed: describeNextUpload,
        failed: describeFailure,
        synced: () => formatLocalDateTime(backup.uploadedAt),
        conflict: () =>
            t('Nothing was overwritten. Choose which version to keep.')
    }[backupState];

    if (!userId) {
        return null;
    }

    const {icon, tone, label} = BACKUP_STATES[backupState];

    return (
        <Card style={styles.card}>
            {backupState === 'uploading' ? (
                <ProgressBar label={t(label)} progress={progress} />
            ) : (
                <StatusLine
                    icon={icon}
                    tone={tone}
                    title={t(label)}
                    description={describeState()}
                />
            )}
            {backupState === 'conflict' && job.status === 'finished' && (
                <Button
                    variant="outline"
                    label={t('Compare versions')}
                    onPress={() => setIsConflictVisible(true)}
                />
            )}
            {backup?.shareUrl ? (
                <>
                    <Divider />
                    <ShareStatus jobId={job.id} />
                </>
            ) : null}
            {isConflictVisible && (
                <ConflictDialog
                    job={job}
                    onClose={() => setIsConflictVisible(false)}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({card: {gap: spacing.md}});

export default BackupStatus;
