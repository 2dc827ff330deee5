import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import useInlineAction from '../../../hooks/useInlineAction';
import useServices from '../../../hooks/useServices';
import {Banner, Dialog, ListRow, showToast} from '../../components';
import SignOutNotes from './SignOutNotes';

const SignOutRow = () => {
    const {t} = useTranslation();
    const {account} = useServices();
    const [isDialogVisible, setIsDialogVisible] = useState(false);

    const signOut = useInlineAction(async () => {
        await account.signOut();
        showToast({
            message: t(
                'Signed out. Your jobs and fields are still on this device.'
            )
        });
    });

    const handleClose = () => {
        signOut.clearError();
        setIsDialogVisible(false);
    };

    return (
        <>
            <ListRow
                icon="logout"
                title={t('Sign out')}
                trailing={null}
                onPress={() => setIsDialogVisible(true)}
            />
            <Dialog
                isVisible={isDialogVisible}
                title={t('Sign out?')}
                message={t(
                    'Your jobs and fields stay on this device. Uploads stop until you sign in again.'
                )}
                actions={[
                    {
                        label: t('Yes, sign out'),
                        isPending: signOut.isPending,
                        onPress: signOut.run
                    },
                    {
                        label: t('Cancel'),
                        variant: 'neutral',
                        onPress: handleClose
                    }
                ]}
                onClose={handleClose}>
                <SignOutNotes />
                {signOut.errorMessage ? (
                    <Banner tone="error" message={signOut.errorMessage} />
                ) : null}
            </Dialog>
        </>
    );
};

export default SignOutRow;
