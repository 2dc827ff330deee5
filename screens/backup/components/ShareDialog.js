import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectBackup} from '../../../reducers/backup_reducer';
import {hasCloudCopy} from '../../../utils/backupRules';
import {AppText, Dialog, palette} from '../../components';

/** Asks before Share link uploads a job that is local or has changed since its backup. */
const ShareDialog = ({job, onUploadAndShare, onShare, onClose}) => {
    const {t} = useTranslation();
    const hasOlderVersion = useSelector(state =>
        hasCloudCopy(selectBackup(state, job.id))
    );

    const actions = [
        {label: t('Upload and share'), onPress: onUploadAndShare},
        hasOlderVersion && {
            label: t('Share older version'),
            variant: 'outline',
            onPress: onShare
        },
        {label: t('Cancel'), variant: 'neutral', onPress: onClose}
    ];

    return (
        <Dialog
            isVisible
            title={
                hasOlderVersion
                    ? t('Upload your changes first?')
                    : t('Upload this job to share it?')
            }
            message={
                hasOlderVersion
                    ? t(
                          'The link shows the backed-up version, which lacks your latest changes.'
                      )
                    : t('A link needs a copy of the job in your backup.')
            }
            actions={actions.filter(Boolean)}
            onClose={onClose}>
            <AppText color={palette.secondaryText}>
                {t(
                    'Anyone with the link sees the map and the job’s details, except the customer and license number.'
                )}
            </AppText>
        </Dialog>
    );
};

export default ShareDialog;
