import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useInlineAction from '../../../hooks/useInlineAction';
import useServices from '../../../hooks/useServices';
import {selectIsAutoBackupOn} from '../../../reducers/account_reducer';
import {joinTexts} from '../../../utils/record/formatRecord';
import {Banner, Dialog} from '../../components';

const DeleteFieldDialog = ({
    field,
    flagCount,
    lineCount,
    isVisible,
    onClose,
    onDeleted
}) => {
    const {t} = useTranslation();
    const {fields} = useServices();
    const isAutoBackupOn = useSelector(selectIsAutoBackupOn);
    const deletion = useInlineAction(
        async () => {
            await fields.deleteField(field.id);
            onDeleted();
        },
        () => t('The field was not deleted. Try again.')
    );

    const handleClose = () => {
        deletion.clearError();
        onClose();
    };

    return (
        <Dialog
            isVisible={isVisible}
            title={t('Delete “{{name}}”?', {name: field.name})}
            message={joinTexts(
                [
                    flagCount > 0
                        ? t('Its boundary and {{count}} flags go with it.', {
                              count: flagCount
                          })
                        : t('Its boundary goes with it.'),
                    lineCount > 0 &&
                        t('So do its {{count}} guidance lines.', {
                            count: lineCount
                        }),
                    t('Its jobs stay, with their totals.'),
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

export default DeleteFieldDialog;
