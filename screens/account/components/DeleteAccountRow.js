import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useInlineAction from '../../../hooks/useInlineAction';
import useServices from '../../../hooks/useServices';
import {selectAccount} from '../../../reducers/account_reducer';
import {
    Banner,
    CheckboxRow,
    Dialog,
    ListRow,
    palette,
    showToast
} from '../../components';

const DeleteAccountRow = () => {
    const {t} = useTranslation();
    const {account} = useServices();
    const {email} = useSelector(selectAccount);
    const [isDialogVisible, setIsDialogVisible] = useState(false);
    const [isAcknowledged, setIsAcknowledged] = useState(false);

    const deletion = useInlineAction(async () => {
        await account.deleteAccount();
        showToast({
            message: t(
                'Account deleted. Your jobs and fields are still on this device.'
            )
        });
    });

    const handleClose = () => {
        deletion.clearError();
        setIsAcknowledged(false);
        setIsDialogVisible(false);
    };

    return (
        <>
            <ListRow
                icon="account-remove-outline"
                title={t('Delete account')}
                color={palette.error}
                trailing={null}
                onPress={() => setIsDialogVisible(true)}
            />
            <Dialog
                isVisible={isDialogVisible}
                title={t('Delete your account?')}
                message={t(
                    'Every backup and link of {{email}} will be deleted for good. Jobs and fields on this device stay, so restore any others you need first.',
                    {email}
                )}
                actions={[
                    {
                        label: t('Delete for good'),
                        variant: 'danger',
                        isDisabled: !isAcknowledged,
                        isPending: deletion.isPending,
                        onPress: deletion.run
                    },
                    {
                        label: t('Cancel'),
                        variant: 'neutral',
                        isDisabled: deletion.isPending,
                        onPress: handleClose
                    }
                ]}
                onClose={handleClose}>
                <CheckboxRow
                    isInDialog
                    title={t('I understand')}
                    value={isAcknowledged}
                    onChange={setIsAcknowledged}
                />
                {deletion.errorMessage ? (
                    <Banner tone="error" message={deletion.errorMessage} />
                ) : null}
            </Dialog>
        </>
    );
};

export default DeleteAccountRow;
