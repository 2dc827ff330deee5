import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useInlineAction from '../../../hooks/useInlineAction';
import {selectIsAutoBackupOn} from '../../../reducers/account_reducer';
import {joinTexts} from '../../../utils/record/formatRecord';
import Banner from '../Banner';
import Dialog from './Dialog';

/** Confirms the deletion of a field, implement or mix. `failureMessage` shows if `onDelete` rejects. */
const DeleteDocumentDialog = ({
    name,
    message,
    failureMessage,
    isVisible,
    onDelete,
    onClose
}) => {
    const {t} = useTranslation();
    const isAutoBackupOn = useSelector(selectIsAutoBackupOn);
    const deletion = useInlineAction(onDelete, () => failureMessage);

    const handleClose = () => {
        deletion.clearError();
        onClose();
    };

    return (
        <Dialog
            isVisible={isVisible}
            title={t('Delete “{{name}}”?', {name})}
            message={joinTexts(
                [
                    message,
                    isAutoBackupOn &&
                        t('Auto backup deletes it on your other devices too.')
                ],
                ' '
            )}
            actions={[
                {
                    label: t('Delete'),
                    variant: 'danger',
                    isPending: deletion.isPending,
                    onPress: deletion.run
                },
                {label: t('Cancel'), variant: 'neutral', onPress: handleClose}
            ]}
            onClose={handleClose}>
            {deletion.errorMessage ? (
                <Banner tone="error" message={deletion.errorMessage} />
            ) : null}
        </Dialog>
    );
};

export default DeleteDocumentDialog;
