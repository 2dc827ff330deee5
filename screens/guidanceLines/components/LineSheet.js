import React from 'react';
import {t as translate} from 'i18next';
import {useTranslation} from 'react-i18next';
import * as yup from 'yup';

import useServices from '../../../hooks/useServices';
import {cleanText} from '../../../utils/cleanText';
import {LIMITS} from '../../../utils/limits';
import {DocumentSheet, FormTextField} from '../../components';
import {createTextRule, getLengthError} from '../../components/forms/textRules';

const lineSchema = yup.object({
    name: createTextRule(text =>
        cleanText(text).trim() === ''
            ? translate('Enter a name')
            : getLengthError(text, LIMITS.shortTextLength)
    )
});

/** Renames or deletes `line`. It is open while it is mounted. */
const LineSheet = ({line, onClose}) => {
    const {t} = useTranslation();
    const {guidanceLines} = useServices();

    const renderFields = formik => (
        <FormTextField
            name="name"
            label={t('Name')}
            returnKeyType="done"
            onSubmitEditing={formik.submitForm}
        />
    );

    return (
        <DocumentSheet
            title={t('Guidance line')}
            initialValues={{name: line.name}}
            schema={lineSchema}
            renderFields={renderFields}
            deletionPrompt={{
                title: t('Delete “{{name}}”?', {name: line.name}),
                message: t(
                    'It is no longer offered. A job that is steering by it keeps it.'
                ),
                label: t('Delete line')
            }}
            notFoundMessage={t('This line was deleted on another device.')}
            onSave={({name}) => guidanceLines.renameLine(line.id, name)}
            onDelete={() => guidanceLines.deleteLine(line.id)}
            onClose={onClose}
        />
    );
};

export default LineSheet;
