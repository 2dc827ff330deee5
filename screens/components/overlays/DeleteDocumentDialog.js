import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useInlineAction from '../../../hooks/useInlineAction';
import {selectIsAutoBackupOn} from '../../../reducers/account_reducer';
import {joinTexts} from '../../../utils/record/formatRecord';
import Dialog from './Dialog';

const OpenDialog = ({name, message, failureMessage, onDelete, onClose}) => {
    const {t} = useTranslation();
    const isAutoBackupOn = useSelector(selectIsAutoBackupOn);
    const deletion = useInlineAction(onDelete, () => failureMessage);

    return (
        <Dialog
            isVisible
            errorMessage={deletion.errorMessage}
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
                {label: t('Cancel'), variant: 'neutral', onPress: onClose}
            ]}
            onClose={onClose}
        />
    );
};

/** Confirms the deletion of a field, implement or mix. `failureMessage` shows if `onDelete` rejects. */
const DeleteDocumentDialog = ({isVisible, ...dialogProps}) =>
    isVisible ? <OpenDialog {...dialogProps} /> : null;

export default DeleteDocumentDialog;
