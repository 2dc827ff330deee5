import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import useCloudCheck from '../../hooks/useCloudCheck';
import useDateTimeFormatter from '../../hooks/useDateTimeFormatter';
import {selectUserId} from '../../reducers/account_reducer';
import {
    selectBackup,
    selectBackupState,
    selectUploadErrorCode,
    selectUploadProgress
} from '../../reducers/backup_reducer';
import {isNonRetryableError} from '../../utils/backupRules';
import {getCloudErrorMessage} from '../../utils/cloudErrorMessages';
import {
    Button,
    Card,
    Divider,
    ProgressBar,
    spacing,
    StatusLine
} from '../components';
import {BACKUP_STATES} from './backupStates';
import ConflictDialog from './components/ConflictDialog';
import ShareStatus from './components/ShareStatus';

/** Job Detail's card about the job's cloud copy and link. It is absent while signed out. */
const BackupStatus = ({job}) => {
    const {t} = useTranslation();
    const formatLocalDateTime = useDateTimeFormatter();
    const userId = useSelector(selectUserId);
    const cloudCheck = useCloudCheck();
    const backup = useSelector(state => selectBackup(state, job.id));
    const backupState = useSelector(state => selectBackupState(state, job));
    const progress = useSelector(state => selectUploadProgress(state, job.id));
    const errorCode = useSelector(state => selectUploadErrorCode(state, job));
    const [isConflictVisible, setIsConflictVisible] = useState(false);

    const describeNextUpload = () =>
        job.status === 'finished'
            ? t('Tap Upload to back it up.')
            : t('Finish the job to back it up.');

    const describeFailure = () => {
        const error = {code: errorCode};
        if (isNonRetryableError(error)) {
            return getCloudErrorMessage(error);
        }
        return errorCode === 'serverBusy'
            ? t(
                  'The backup service is busy. The job is safe on this device, and the app tries again by itself.'
              )
            : t(
                  'The job is safe on this device. The app tries again by itself, or tap Upload.'
              );
    };

    const describeUpload = () => {
        const uploadTime = formatLocalDateTime(backup.uploadedAt);
        return cloudCheck.status === 'failed'
            ? `${uploadTime}\n${cloudCheck.lastCheckText}`
            : uploadTime;
    };

    const describersByState = {
        local: describeNextUpload,
        changed: describeNextUpload,
        otherAccount: () =>
            t(
                'Auto backup leaves it out. Tap Upload to put it in your backup too.'
            ),
        waiting: () =>
            t(
                'The job is safe on this device, and uploads when signal returns.'
            ),
        queued: () => t('It uploads in a moment.'),
        failed: describeFailure,
        synced: describeUpload,
        outdated: () =>
            t(
                'Another device changed this job. Its version arrives when there is signal.'
            ),
        appOutdated: () =>
            t(
                'A newer version of Swathline changed this job. Update the app to get it or to upload your changes.'
            ),
        cloudDeleted: () =>
            `${t(
                'Another device deleted the cloud copy.'
            )} ${describeNextUpload()}`,
        conflict: () =>
            job.status === 'finished'
                ? t('Nothing was overwritten. Choose which version to keep.')
                : t(
                      'Nothing was overwritten. Finish the job, then choose which version to keep.'
                  )
    };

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
                    description={describersByState[backupState]()}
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
