import React from 'react';
import {useTranslation} from 'react-i18next';
import * as yup from 'yup';

import useServices from '../../../hooks/useServices';
import {FLAG_TYPES} from '../../../utils/flagTypes';
import {LIMITS} from '../../../utils/limits';
import {pickChangedMembers} from '../../../utils/pickChangedMembers';
import {DocumentSheet, FormTextField, SegmentedControl} from '../../components';
import {createLengthRule} from '../../components/forms/textRules';

const flagSchema = yup.object({note: createLengthRule(LIMITS.notesLength)});

/** Changes the type and note of `flag`, or deletes it. It is open while it is mounted. */
const FlagSheet = ({flag, onClose}) => {
    const {t} = useTranslation();
    const {flags} = useServices();

    const initialValues = {type: flag.type, note: flag.note ?? ''};
    const typeOptions = Object.entries(FLAG_TYPES).map(
        ([value, {label, icon}]) => ({value, icon, label: t(label)})
    );

    const renderFields = formik => (
        <>
            <SegmentedControl
                label={t('Type of flag')}
                options={typeOptions}
                value={formik.values.type}
                onChange={type => formik.setFieldValue('type', type)}
            />
            <FormTextField name="note" label={t('Note')} />
        </>
    );

    return (
        <DocumentSheet
            title={t('Flag')}
            initialValues={initialValues}
            schema={flagSchema}
            renderFields={renderFields}
            deletionPrompt={{
                title: t('Delete this flag?'),
                message: t('It will no longer warn you as you drive.'),
                label: t('Delete flag')
            }}
            notFoundMessage={t('This flag was deleted on another device.')}
            onSave={values =>
                flags.updateFlag(
                    flag.id,
                    pickChangedMembers(values, initialValues)
                )
            }
            onDelete={() => flags.deleteFlag(flag.id)}
            onClose={onClose}
        />
    );
};

export default FlagSheet;
