import React from 'react';
import {useTranslation} from 'react-i18next';

import useInlineAction from '../../../hooks/useInlineAction';
import useServices from '../../../hooks/useServices';
import {getCloudErrorMessage} from '../../../utils/cloudErrorMessages';
import {Dialog, showToast} from '../../components';
import SignOutNotes from './SignOutNotes';

const SignOutDialog = ({onClose}) => {
    const {t} = useTranslation();
    const {account} = useServices();

    const signOutAction = useInlineAction(async () => {
        await account.signOut();
        showToast({
            message: t(
                'Signed out. Your jobs and fields are still on this device.'
            )
        });
    }, getCloudErrorMessage);

    return (
        <Dialog
            isVisible
            errorMessage={signOutAction.errorMessage}
            title={t('Sign out?')}
            message={t(
                'Your jobs and fields stay on this device. Uploads stop until you sign in again.'
            )}
            actions={[
                {
                    label: t('Yes, sign out'),
                    isPending: signOutAction.isPending,
                    onPress: signOutAction.run
                },
                {
                    label: t('Cancel'),
                    variant: 'neutral',
                    onPress: onClose
                }
            ]}
            onClose={onClose}>
            <SignOutNotes />
        </Dialog>
    );
};

export default SignOutDialog;
