import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow, palette} from '../../components';
import DeleteAccountDialog from './DeleteAccountDialog';

const DeleteAccountRow = () => {
    const {t} = useTranslation();
    const [isDialogVisible, setIsDialogVisible] = useState(false);

    return (
        <>
            <ListRow
                icon="account-remove-outline"
                title={t('Delete account')}
                color={palette.error}
                trailing={null}
                onPress={() => setIsDialogVisible(true)}
            />
            {isDialogVisible && (
                <DeleteAccountDialog
                    onClose={() => setIsDialogVisible(false)}
                />
            )}
        </>
    );
};

export default DeleteAccountRow;
