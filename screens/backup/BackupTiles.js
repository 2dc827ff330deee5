import {useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useAdapters from '../../hooks/useAdapters';
import useCloudAction from '../../hooks/useCloudAction';
import useServices from '../../hooks/useServices';
import {selectAccount} from '../../reducers/account_reducer';
import {selectBackupState} from '../../reducers/backup_reducer';
import {ActionTile, Dialog, showToast} from '../components';
import ConflictDialog from './components/ConflictDialog';
import ShareDialog from './components/ShareDialog';

/** Job Detail's Upload and Share link actions. */
const BackupTiles = ({job}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {backup} = useServices();
    const {share} = useAdapters();
    const {isAvailable, userId} = useSelector(selectAccount);
    const backupState = useSelector(state => selectBackupState(state, job));
    const [visibleDialog, setVisibleDialog] = useState(null);
    const closeDialog = () => setVisibleDialog(null);

    /** Opens the comparison when `error` is another device's version, and rethrows any other. */
    const handleConflict = error => {
        if (error.code !== 'conflict') {
            throw error;
        }
        setVisibleDialog(navigation.isFocused() ? 'conflict' : null);
    };

    const uploadAction = useCloudAction(async () => {
        try {
            await backup.uploadJob(job.id);
            showToast({
                message: t('“{{name}}” is backed up.', {name: job.name})
            });
        } catch (error) {
            if (error.code === 'offline') {
                showToast({
                    tone: 'neutral',
                    message: t('No signal. The job uploads when there is one.')
                });
            } else {
                handleConflict(error);
            }
        }
    });

    const shareAction = useCloudAction(async ({shouldUpload}) => {
        closeDialog();
        try {
            if (shouldUpload) {
                await backup.uploadJob(job.id);
            }
            const url = await backup.shareJob(job.id);
            // A slow request must not open the share sheet over another screen.
            if (navigation.isFocused()) {
                await share.shareUrl({url, title: job.name});
            }
        } catch (error) {
            handleConflict(error);
        }
    });

    const getBlockingDialog = () => {
        if (job.status !== 'finished') {
            return 'unfinished';
        }
        if (!userId) {
            return 'signIn';
        }
        return backupState === 'conflict' ? 'conflict' : null;
    };

    const handleUpload = () =>
        getBlockingDialog()
            ? setVisibleDialog(getBlockingDialog())
            : uploadAction.run();

    const handleShare = () =>
        ['synced', 'outdated', 'appOutdated'].includes(backupState)
            ? shareAction.run({shouldUpload: false})
            : setVisibleDialog(getBlockingDialog() ?? 'share');

    const handleSignIn = () => {
        closeDialog();
        navigation.navigate('SignIn');
    };

    if (!isAvailable) {
        return null;
    }

    return (
        <>
            <ActionTile
                icon="cloud-upload-outline"
                label={t('Upload')}
                isPending={backupState === 'uploading'}
                onPress={handleUpload}
            />
            <ActionTile
                icon="link-variant"
                label={t('Share link')}
                isPending={shareAction.isPending}
                onPress={handleShare}
            />
            <Dialog
                isVisible={visibleDialog === 'unfinished'}
                title={t('Finish this job first')}
                message={t(
                    'Only finished jobs can be backed up or shared by link.'
                )}
                actions={[{label: t('OK'), onPress: closeDialog}]}
                onClose={closeDialog}
            />
            <Dialog
                isVisible={visibleDialog === 'signIn'}
                title={t('Sign in first')}
                message={t(
                    'Backup and links are free and need only your email address.'
                )}
                actions={[
                    {label: t('Sign in'), onPress: handleSignIn},
                    {
                        label: t('Cancel'),
                        variant: 'neutral',
                        onPress: closeDialog
                    }
                ]}
                onClose={closeDialog}
            />
            {visibleDialog === 'share' && (
                <ShareDialog
                    job={job}
                    onUploadAndShare={() =>
                        shareAction.run({shouldUpload: true})
                    }
                    onShare={() => shareAction.run({shouldUpload: false})}
                    onClose={closeDialog}
                />
            )}
            {visibleDialog === 'conflict' && (
                <ConflictDialog job={job} onClose={closeDialog} />
            )}
        </>
    );
};

export default BackupTiles;
