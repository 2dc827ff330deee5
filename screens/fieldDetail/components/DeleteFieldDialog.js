import React from 'react';
import {useTranslation} from 'react-i18next';

import useServices from '../../../hooks/useServices';
import {joinTexts} from '../../../utils/record/formatRecord';
import {DeleteDocumentDialog} from '../../components';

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

    const handleDelete = async () => {
        await fields.deleteField(field.id);
        onDeleted();
    };

    return (
        <DeleteDocumentDialog
            name={field.name}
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
                    t('Its jobs stay, with their totals.')
                ],
                ' '
            )}
            failureMessage={t('The field was not deleted. Try again.')}
            isVisible={isVisible}
            onDelete={handleDelete}
            onClose={onClose}
        />
    );
};

export default DeleteFieldDialog;
