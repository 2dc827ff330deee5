import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useServices from '../../../hooks/useServices';
import {selectUserId} from '../../../reducers/account_reducer';
import {selectPendingActions} from '../../../reducers/backup_reducer';
import useInlineAction from '../../backup/hooks/useInlineAction';
import {Banner, Dialog, ListRow, showToast} from '../../components';

const SignOutRow = () => {
    const {t} = useTranslation();
    const {account} = useServices();
    const userId = useSelector(selectUserId);
    const hasPendingActions = useSelector(selectPendingActions).some(
        action => action.userId === userId
    );
    const [isDialogVisible, setIsDialogVisible] = useState(false);

    const signOut = useInlineAction(async () => {
        await account.signOut();
        showToast({
            message: t('Signed out. Your jobs are still on this device.')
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
                    'Your jobs stay on this device and in your backup. Uploads stop until you sign in again.'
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
                {hasPendingActions && (
                    <Banner
                        tone="warning"
                        message={t(
                            'Cloud copies and links that are waiting to be removed will stay until you sign in again.'
                        )}
                    />
                )}
                {signOut.errorMessage ? (
                    <Banner tone="error" message={signOut.errorMessage} />
                ) : null}
            </Dialog>
        </>
    );
};

export default SignOutRow;
