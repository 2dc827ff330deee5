import React, {useState} from 'react';
import {
    useIsFocused,
    useNavigation,
    usePreventRemove
} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useAction from '../../../hooks/useAction';
import useServices from '../../../hooks/useServices';
import {
    selectDrive,
    selectIsDriveRecording
} from '../../../reducers/boundary_drive_reducer';
import {Dialog} from '../../components';

/** Asks what becomes of the unfinished drive when the user leaves its screen. */
const LeaveDriveDialog = () => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {boundaryDrive} = useServices();
    const hasDrive = useSelector(selectDrive) !== null;
    const isRecording = useSelector(selectIsDriveRecording);
    const isFocused = useIsFocused();
    const [blockedAction, setBlockedAction] = useState(null);

    usePreventRemove(hasDrive && isFocused, ({data}) =>
        setBlockedAction(data.action)
    );

    const handleClose = () => setBlockedAction(null);
    const handleLeave = () => {
        handleClose();
        navigation.dispatch(blockedAction);
    };
    const discardAction = useAction(async () => {
        await boundaryDrive.discardDrive();
        handleLeave();
    });

    return (
        <Dialog
            isVisible={blockedAction !== null}
            title={t('This boundary is not finished')}
            message={t(
                'If you keep it, you can return to it from Jobs or Fields.'
            )}
            actions={[
                {label: t('Stay here'), onPress: handleClose},
                {
                    label: isRecording
                        ? t('Leave and keep recording')
                        : t('Keep it for later'),
                    variant: 'outline',
                    onPress: handleLeave
                },
                {
                    label: t('Erase this drive'),
                    variant: 'danger',
                    onPress: discardAction.run
                }
            ]}
            onClose={handleClose}
        />
    );
};

export default LeaveDriveDialog;
