import React, {useMemo} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';

import useQuery from '../../../hooks/useQuery';
import {
    FormRow,
    FormScreen,
    FormTextField,
    SectionHeading,
    SuggestionList
} from '../../components';
import {fieldSchema, toFieldValues} from '../fieldValues';
import useSaveField from '../useSaveField';
import BoundaryCard from './BoundaryCard';

/** The distinct customers of fields and jobs. */
const CUSTOMERS_QUERY = {
    async read({fields, jobs}) {
        const summaries = await fields.listFields();
        const {customers} = await jobs.getSuggestions();
        return [
            ...new Set([
                ...summaries.map(field => field.customer),
                ...customers
            ])
        ].filter(Boolean);
    }
};

/** `field` has no id when it is new. */
const FieldForm = ({field}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const customers = useQuery(CUSTOMERS_QUERY).value ?? [];
    const initialValues = useMemo(() => toFieldValues(field), [field]);
    const saveAction = useSaveField(field, initialValues);
    const formik = useFormik({
        initialValues,
        validationSchema: fieldSchema,
        onSubmit: values => saveAction.run(values)
    });

    // With only Home beneath, leaving would drop the new boundary itself.
    const isOnlyCopy = !field.id && navigation.getState().routes.length <= 2;

    return (
        <FormScreen
            title={field.id ? t('Edit Field') : t('New Field')}
            formik={formik}
            hasChanges={(formik.dirty || isOnlyCopy) && !saveAction.isSaved}
            isSaving={saveAction.isPending}
            getErrorTarget={errors =>
                Object.keys(initialValues).find(name => errors[name])
            }>
            <BoundaryCard boundary={field.boundary} />
            <FormTextField name="name" label={t('Field name')} />
            <FormTextField
                name="customer"
                label={t('Customer (optional)')}
                multiline={formik.values.customer.includes('\n')}
            />
            <SuggestionList
                items={customers}
                text={formik.values.customer}
                describeItem={customer => ({title: customer})}
                onSelect={customer =>
                    formik.setFieldValue('customer', customer)
                }
            />
            <SectionHeading>{t('FSA numbers (optional)')}</SectionHeading>
            <FormRow>
                <FormTextField name="fsaFarmNumber" label={t('Farm')} />
                <FormTextField name="fsaTractNumber" label={t('Tract')} />
                <FormTextField name="fsaFieldNumber" label={t('Field')} />
            </FormRow>
            <FormTextField multiline name="notes" label={t('Notes')} />
        </FormScreen>
    );
};

export default FieldForm;
