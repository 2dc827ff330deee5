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
    SectionHeading,
    spacing,
    UnsavedChangesDialog
} from '../../components';
import useErrorScroll, {
    ErrorScrollContext
} from '../../components/forms/useErrorScroll';
import useSaveJob from '../hooks/useSaveJob';
import {isWeatherDatedByWork, validateEnteredWork} from '../enteredWorkValues';
import {findFirstError, jobSchema} from '../jobSchema';
import {hasRecordDetails, listStartReadings} from '../jobValues';
import {validateObservationTime} from '../weatherValues';
import EnteredWorkFields from './EnteredWorkFields';
import FieldChoice from './FieldChoice';
import FieldPlan from './FieldPlan';
import ImplementFields from './ImplementFields';
import MixChoice from './MixChoice';
import ObservationTimeField from '../ObservationTimeField';
import OperatorField from './OperatorField';
import ProductRateFields from './ProductRateFields';
import RecordDetailsSection from './RecordDetailsSection';
import WeatherFields from '../WeatherFields';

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
    shouldProposeField
}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {clock} = useAdapters();
    const {isShort} = useLayout();
    const save = useSaveJob(job, initialValues);
    const errorScroll = useErrorScroll();
    const [isRecordExpanded, setIsRecordExpanded] = useState(
        hasRecordDetails(initialValues)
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

    const {mix, enteredWork} = formik.values;
    const isWorkDone = enteredWork || job?.status === 'finished';
    const fieldPlan = !isWorkDone && <FieldPlan />;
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
                        {enteredWork && <EnteredWorkFields />}
                        <ImplementFields
                            job={job}
                            savedImplements={savedImplements}
                        />
                        {(savedMixes.length > 0 || mix) && (
                            <MixChoice options={savedMixes} />
                        )}
                        {mix && fieldPlan}
                        <SectionHeading>
                            {t('Application (optional)')}
                        </SectionHeading>
                        <FormTextField name="crop" label={t('Crop')} />
                        {!mix && (
                            <>
                                <ProductRateFields
                                    showsRegistration
                                    index={0}
                                    suggestions={suggestions.products}
                                />
                                {fieldPlan}
                            </>
                        )}
                        <OperatorField suggestions={suggestions.operators} />
                        <SectionHeading>
                            {t('Weather at the start')}
                        </SectionHeading>
                        {job && !isWeatherDatedByWork(formik.values) && (
                            <ObservationTimeField days={days} />
                        )}
                        <WeatherFields />
                        <FormTextField
                            multiline
                            name="notes"
                            label={t('Notes')}
                        />
                        <RecordDetailsSection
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
