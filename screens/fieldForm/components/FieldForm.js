import React, {useMemo} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {FormikProvider, useFormik} from 'formik';
import {useTranslation} from 'react-i18next';

import useLayout from '../../../hooks/useLayout';
import useQuery from '../../../hooks/useQuery';
import {
    Button,
    FormRow,
    FormTextField,
    Screen,
    SectionHeading,
    spacing,
    SuggestionList,
    UnsavedChangesDialog
} from '../../components';
import useErrorScroll, {
    ErrorScrollContext
} from '../../components/forms/useErrorScroll';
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
    const {isShort} = useLayout();
    const customers = useQuery(CUSTOMERS_QUERY).value ?? [];
    const initialValues = useMemo(() => toFieldValues(field), [field]);
    const save = useSaveField(field, initialValues);
    const errorScroll = useErrorScroll();
    const formik = useFormik({
        initialValues,
        validationSchema: fieldSchema,
        onSubmit: values => save.run(values)
    });

    const handleSave = async () => {
        Keyboard.dismiss();
        await formik.submitForm();
        const errors = await formik.validateForm();
        errorScroll.scrollToField(
            Object.keys(initialValues).find(name => errors[name]) ?? null
        );
    };

    // With only Home beneath, leaving would drop the new boundary itself.
    const isOnlyCopy = !field.id && navigation.getState().routes.length <= 2;
    const saveAction = {
        label: t('Save'),
        isPending: save.isPending,
        onPress: handleSave
    };

    return (
        <FormikProvider value={formik}>
            <ErrorScrollContext value={errorScroll.context}>
                <Screen
                    title={field.id ? t('Edit Field') : t('New Field')}
                    onBack={navigation.goBack}
                    scrollRef={errorScroll.scrollRef}
                    action={isShort ? saveAction : null}
                    footer={!isShort && <Button {...saveAction} />}>
                    <View ref={errorScroll.contentRef} style={styles.inputs}>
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
                        <SectionHeading>
                            {t('FSA numbers (optional)')}
                        </SectionHeading>
                        <FormRow>
                            <FormTextField
                                name="fsaFarmNumber"
                                label={t('Farm')}
                            />
                            <FormTextField
                                name="fsaTractNumber"
                                label={t('Tract')}
                            />
                            <FormTextField
                                name="fsaFieldNumber"
                                label={t('Field')}
                            />
                        </FormRow>
                        <FormTextField
                            multiline
                            name="notes"
                            label={t('Notes')}
                        />
                    </View>
                </Screen>
            </ErrorScrollContext>
            <UnsavedChangesDialog
                hasChanges={(formik.dirty || isOnlyCopy) && !save.isSaved}
                isSaving={save.isPending}
            />
        </FormikProvider>
    );
};

const styles = StyleSheet.create({inputs: {gap: spacing.md}});

export default FieldForm;
