import React from 'react';
import {useTranslation} from 'react-i18next';

import useAction from '../../../hooks/useAction';
import useServices from '../../../hooks/useServices';
import {describeDrive} from '../../../utils/describeDrive';
import {Dialog} from '../../components';

/** Asks before a new drive replaces the unfinished one. */
const OtherDriveDialog = ({drive, onClose}) => {
    const {t} = useTranslation();
    const {boundaryDrive} = useServices();
    const discardAction = useAction(async () => {
        await boundaryDrive.discardDrive();
        onClose();
    });

    return (
        <Dialog
            isVisible
            title={t('A drive is not finished')}
            message={t('You began {{name}}. Starting over erases that drive.', {
                name: describeDrive(drive)
            })}
            actions={[
                {label: t('Continue it'), onPress: onClose},
                {
                    label: t('Erase it and start over'),
                    variant: 'danger',
                    onPress: discardAction.run
                }
            ]}
            onClose={onClose}
        />
    );
};

export default OtherDriveDialog;
