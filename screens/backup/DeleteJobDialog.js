import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useServices from '../../hooks/useServices';
import {selectBackup, selectBackupState} from '../../reducers/backup_reducer';
import {selectIsOnline} from '../../reducers/connectivity_reducer';
import {AppText, Dialog, palette, showToast} from '../components';
import DeletionNotes from './components/DeletionNotes';
import useCloudAction from './hooks/useCloudAction';

/** Confirms a deletion, then asks about the cloud copy. Nothing is deleted before the last answer. */
const DeleteJobDialog = ({job, isVisible, onClose, onDeleted}) => {
    const {t} = useTranslation();
    const services = useServices();
    const isOnline = useSelector(selectIsOnline);
    const backup = useSelector(state => selectBackup(state, job.id));
    const backupState = useSelector(state => selectBackupState(state, job));
    const [isCloudPromptVisible, setIsCloudPromptVisible] = useState(false);
    const mayHaveCloudCopy = Boolean(
        backup?.serverRevision ||
            backup?.unconfirmedUploadId ||
            backup?.conflict
    );

    const handleClose = () => {
        setIsCloudPromptVisible(false);
        onClose();
    };

    const deletion = useCloudAction(async shouldDeleteCloudCopy => {
        const isCloudChangePending =
            !isOnline && (shouldDeleteCloudCopy || backup?.shareUrl);
        handleClose();
        await services.backup.deleteJob(job.id, {shouldDeleteCloudCopy});
        showToast({
            message: isCloudChangePending
                ? t(
                      'Job deleted here. Your backup will follow when there is signal.'
                  )
                : t('Job deleted.')
        });
        onDeleted();
    });

    const describeCloudCopy = () => {
        if (backupState === 'synced') {
            return t(
                'If you keep the cloud copy, you can restore this job later.'
            );
        }
        if (backupState === 'conflict') {
            return t('The cloud copy is another device’s version of this job.');
        }
        return backup?.serverRevision
            ? t('The cloud copy does not have your latest changes.')
            : t(
                  'The upload did not finish, so there may be no cloud copy to restore.'
              );
    };

    const cancelAction = {
        label: t('Cancel'),
        variant: 'neutral',
        onPress: handleClose
    };

    const cloudPrompt = {
        title: t('Delete the cloud copy too?'),
        message: describeCloudCopy(),
        actions: [
            {
                label: t('Keep cloud copy'),
                variant: 'outline',
                onPress: () => deletion.run(false)
            },
            {
                label: t('Delete both'),
                variant: 'danger',
                onPress: () => deletion.run(true)
            },
            cancelAction
        ],
        children: backup?.shareUrl ? (
            <AppText color={palette.secondaryText}>
                {t('Its link is turned off either way.')}
            </AppText>
        ) : null
    };

    const confirmation = {
        title: t('Delete “{{name}}”?', {name: job.name}),
        message: t(
            'Its coverage and details will be removed from this device. This cannot be undone.'
        ),
        actions: [
            {
                label: t('Delete'),
                variant: 'danger',
                onPress: () =>
                    mayHaveCloudCopy
                        ? setIsCloudPromptVisible(true)
                        : deletion.run(false)
            },
            cancelAction
        ],
        children: <DeletionNotes job={job} />
    };

    return (
        <Dialog
            isVisible={isVisible}
            onClose={handleClose}
            {...(isCloudPromptVisible ? cloudPrompt : confirmation)}
        />
    );
};

export default DeleteJobDialog;
