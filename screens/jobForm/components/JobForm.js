import {useNavigation} from '@react-navigation/native';
import {FormikProvider, useFormik} from 'formik';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';

import useAdapters from '../../../hooks/useAdapters';
import useLayout from '../../../hooks/useLayout';
import {
    Button,
    FormTextField,
    ProgressBar,
    Screen,
    spacing,
    UnsavedChangesDialog
} from '../../components';
import useErrorScroll, {
    ErrorScrollContext
} from '../../components/forms/useErrorScroll';
import useSaveJob from '../hooks/useSaveJob';
import {validateEnteredWork} from '../enteredWorkValues';
import {findFirstError, jobSchema} from '../jobSchema';
import {listStartReadings} from '../jobValues';
import {validateObservationTime} from '../weatherValues';
import ApplicationFields from './ApplicationFields';
import EnteredWorkFields from './EnteredWorkFields';
import FieldChoice from './FieldChoice';
import ImplementFields from './ImplementFields';
import RecordDetailsSection from './RecordDetailsSection';

/** `job` is the job to update, or null for a new one; `days` are those of its work. */
const JobForm = ({
    title,
    job,
    days,
    initialValues,
    suggestions,
    savedImplements,
    savedMixes,
    hasFields,
    shouldProposeField,
    isRecordInitiallyExpanded
}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {clock} = useAdapters();
    const {isShort} = useLayout();
    const save = useSaveJob(job, initialValues);
    const errorScroll = useErrorScroll();
    const [isRecordExpanded, setIsRecordExpanded] = useState(
        isRecordInitiallyExpanded
    );
    const formik = useFormik({
        initialValues,
        validationSchema: jobSchema,
        validate: values => ({
            ...validateEnteredWork(values, clock),
            ...validateObservationTime(values.weather, {
                phase: 'start',
                clock,
                readings: job?.weatherReadings ?? [],
                observation: listStartReadings(job?.weatherReadings)
            })
        }),
        onSubmit: values => save.run(values)
    });

    const handleSave = async () => {
        Keyboard.dismiss();
        await formik.submitForm();
        const firstError = findFirstError(
            await formik.validateForm(),
            formik.values
        );
        if (firstError) {
            setIsRecordExpanded(
                isRecordExpanded || firstError.isInRecordDetails
            );
            errorScroll.scrollToField(firstError.name);
        }
    };

    const saveAction = {
        label: t('Save'),
        isPending: save.isPending,
        onPress: handleSave
    };
    const progressBar = save.isPending && save.progress > 0 && (
        <ProgressBar
            label={t('Recalculating the coverage…')}
            progress={save.progress}
        />
    );
    // On a phone on its side, a footer and the keyboard leave no room for a field.
    const saveProps = isShort
        ? {action: saveAction, footer: progressBar}
        : {
              footer: (
                  <>
                      {progressBar}
                      <Button {...saveAction} />
                  </>
              )
          };

    return (
        <FormikProvider value={formik}>
            <ErrorScrollContext value={errorScroll.context}>
                <Screen
                    title={title}
                    onBack={navigation.goBack}
                    scrollRef={errorScroll.scrollRef}
                    {...saveProps}>
                    <View ref={errorScroll.contentRef} style={styles.fields}>
                        {(hasFields || job?.field) && (
                            <FieldChoice
                                job={job}
                                shouldPropose={shouldProposeField}
                            />
                        )}
                        <FormTextField
                            name="name"
                            label={t('Job name')}
                            placeholder={t('Field or job')}
                        />
                        {formik.values.enteredWork && <EnteredWorkFields />}
                        <ImplementFields
                            job={job}
                            savedImplements={savedImplements}
                        />
                        <ApplicationFields
                            job={job}
                            savedMixes={savedMixes}
                            suggestions={suggestions.products}
                        />
                        <RecordDetailsSection
                            job={job}
                            days={days}
                            suggestions={suggestions}
                            isExpanded={isRecordExpanded}
                            onToggle={() =>
                                setIsRecordExpanded(!isRecordExpanded)
                            }
                        />
                    </View>
                </Screen>
            </ErrorScrollContext>
            <UnsavedChangesDialog
                hasChanges={formik.dirty && !save.isSaved}
                isSaving={save.isPending}
            />
        </FormikProvider>
    );
};

const styles = StyleSheet.create({
    fields: {gap: spacing.md}
});

export default JobForm;
