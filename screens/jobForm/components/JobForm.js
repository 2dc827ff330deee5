import {useFormik} from 'formik';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import useAdapters from '../../../hooks/useAdapters';
import {FormScreen, FormTextField, ProgressBar} from '../../components';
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
    const {clock} = useAdapters();
    const saveAction = useSaveJob(job, initialValues);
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
        onSubmit: values => saveAction.run(values)
    });

    /** Expands the record details if the first error is among them, and returns its field's name. */
    const revealFirstError = errors => {
        const firstError = findFirstError(errors, formik.values);
        if (firstError?.isInRecordDetails) {
            setIsRecordExpanded(true);
        }
        return firstError?.name;
    };

    const progressBar = saveAction.isPending && saveAction.progress > 0 && (
        <ProgressBar
            label={t('Recalculating the coverage…')}
            progress={saveAction.progress}
        />
    );

    return (
        <FormScreen
            title={title}
            formik={formik}
            hasChanges={formik.dirty && !saveAction.isSaved}
            isSaving={saveAction.isPending}
            progressBar={progressBar}
            getErrorTarget={revealFirstError}>
            {(hasFields || job?.field) && (
                <FieldChoice job={job} shouldPropose={shouldProposeField} />
            )}
            <FormTextField
                name="name"
                label={t('Job name')}
                placeholder={t('Field or job')}
            />
            {formik.values.enteredWork && <EnteredWorkFields />}
            <ImplementFields job={job} savedImplements={savedImplements} />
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
                onToggle={() => setIsRecordExpanded(!isRecordExpanded)}
            />
        </FormScreen>
    );
};

export default JobForm;
