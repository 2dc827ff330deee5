import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useInlineAction from '../../../hooks/useInlineAction';
import useServices from '../../../hooks/useServices';
import {selectAccount} from '../../../reducers/account_reducer';
import {getCloudErrorMessage} from '../../../utils/cloudErrorMessages';
import {CheckboxRow, Dialog, showToast} from '../../components';

const DeleteAccountDialog = ({onClose}) => {
    const {t} = useTranslation();
    const {account} = useServices();
    const {email} = useSelector(selectAccount);
    const [isAcknowledged, setIsAcknowledged] = useState(false);

    const deletion = useInlineAction(async () => {
        await account.deleteAccount();
        showToast({
            message: t(
                'Account deleted. Your jobs and fields are still on this device.'
            )
        });
    }, getCloudErrorMessage);

    return (
        <Dialog
            isVisible
            errorMessage={deletion.errorMessage}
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
                    onPress: onClose
                }
            ]}
            onClose={onClose}>
            <CheckboxRow
                isInDialog
                title={t('I understand')}
                value={isAcknowledged}
                onChange={setIsAcknowledged}
            />
        </Dialog>
    );
};

export default DeleteAccountDialog;
