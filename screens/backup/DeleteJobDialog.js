import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useServices from '../../hooks/useServices';
import {selectBackup} from '../../reducers/backup_reducer';
import {selectIsOnline} from '../../reducers/connectivity_reducer';
import {Dialog, showToast} from '../components';
import CloudCopyOptions from './components/CloudCopyOptions';
import DeletionNotes from './components/DeletionNotes';
import useCloudAction from './hooks/useCloudAction';

/** Confirms a deletion, then asks about the cloud copy. Nothing is deleted before the last answer. */
const DeleteJobDialog = ({job, isVisible, onClose, onDeleted}) => {
    const {t} = useTranslation();
    const services = useServices();
    const isOnline = useSelector(selectIsOnline);
    const backup = useSelector(state => selectBackup(state, job.id));
    const [isCloudPromptVisible, setIsCloudPromptVisible] = useState(false);
    const [cloudChoice, setCloudChoice] = useState(null);
    const mayHaveCloudCopy = Boolean(
        backup?.serverRevision ||
            backup?.unconfirmedUploadId ||
            backup?.conflict
    );

    const handleClose = () => {
        setIsCloudPromptVisible(false);
        setCloudChoice(null);
        onClose();
    };

    const deletion = useCloudAction(async () => {
        const shouldDeleteCloudCopy = cloudChoice === 'delete';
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

    const deleteAction = {
        label: t('Delete'),
        variant: 'danger',
        onPress: deletion.run
    };
    const cancelAction = {
        label: t('Cancel'),
        variant: 'neutral',
        onPress: handleClose
    };

    const confirmation = {
        title: t('Delete “{{name}}”?', {name: job.name}),
        message: t(
            'Its coverage and details will be removed from this device. This cannot be undone.'
        ),
        actions: [
            mayHaveCloudCopy
                ? {
                      ...deleteAction,
                      onPress: () => setIsCloudPromptVisible(true)
                  }
                : deleteAction,
            cancelAction
        ],
        children: <DeletionNotes job={job} />
    };

    const cloudPrompt = {
        title: t('Delete the cloud copy too?'),
        message: backup?.shareUrl && t('Its link is turned off either way.'),
        actions: [{...deleteAction, isDisabled: !cloudChoice}, cancelAction],
        children: (
            <CloudCopyOptions
                job={job}
                value={cloudChoice}
                onChange={setCloudChoice}
            />
        )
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
