import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useCloudAction from '../../hooks/useCloudAction';
import useCloudCheck from '../../hooks/useCloudCheck';
import useServices from '../../hooks/useServices';
import {selectBackup} from '../../reducers/backup_reducer';
import {selectIsOnline} from '../../reducers/connectivity_reducer';
import {mayHaveCloudCopy} from '../../utils/backupRules';
import {Dialog, showToast} from '../components';
import CloudCopyOptions from './components/CloudCopyOptions';
import DeletionNotes from './components/DeletionNotes';

const OpenDialog = ({job, onClose, onDeleted}) => {
    const {t} = useTranslation();
    const services = useServices();
    const isOnline = useSelector(selectIsOnline);
    const backup = useSelector(state => selectBackup(state, job.id));
    const cloudCheck = useCloudCheck();
    const [isCloudPromptVisible, setIsCloudPromptVisible] = useState(false);
    // An answer holds for the cloud version that it was given about, and not for a later one.
    const [answer, setAnswer] = useState(null);
    const cloudRevision = backup?.cloudRevision;
    const cloudChoice =
        answer && answer.cloudRevision === cloudRevision ? answer.choice : null;

    const deletion = useCloudAction(async () => {
        const shouldDeleteCloudCopy = cloudChoice === 'delete';
        const isCloudChangePending =
            !isOnline && (shouldDeleteCloudCopy || backup?.shareUrl);
        onClose();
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
        onPress: onClose
    };

    const confirmation = {
        title: t('Delete “{{name}}”?', {name: job.name}),
        message: t(
            'Its coverage and details will be removed from this device. This cannot be undone.'
        ),
        actions: [
            mayHaveCloudCopy(backup)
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
        actions: [
            {
                ...deleteAction,
                isDisabled:
                    !cloudChoice ||
                    (cloudChoice === 'keep' && cloudCheck.status === 'checking')
            },
            cancelAction
        ],
        children: (
            <CloudCopyOptions
                job={job}
                cloudCheck={cloudCheck}
                value={cloudChoice}
                onChange={choice => setAnswer({cloudRevision, choice})}
            />
        )
    };

    // The check can show that the copy is deleted, and the first prompt then shows again.
    const shouldPromptForCloud =
        isCloudPromptVisible && mayHaveCloudCopy(backup);

    return (
        <Dialog
            isVisible
            onClose={onClose}
            {...(shouldPromptForCloud ? cloudPrompt : confirmation)}
        />
    );
};

/** Confirms a deletion, then asks about the cloud copy. Nothing is deleted before the last answer. */
const DeleteJobDialog = ({isVisible, ...dialogProps}) =>
    isVisible ? <OpenDialog {...dialogProps} /> : null;

export default DeleteJobDialog;
