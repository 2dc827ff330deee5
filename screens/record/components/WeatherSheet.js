import {FormikProvider, useFormik} from 'formik';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as yup from 'yup';

import useAction from '../../../hooks/useAction';
import useAdapters from '../../../hooks/useAdapters';
import useLayout from '../../../hooks/useLayout';
import useServices from '../../../hooks/useServices';
import useUnits from '../../../hooks/useUnits';
import {logError} from '../../../utils/logError';
import {WEATHER_PHASE_LABELS} from '../../../utils/record/formatRecord';
import {
    Banner,
    BottomSheet,
    Button,
    FormRow,
    SegmentedControl
} from '../../components';
import ObservationTimeField from '../../jobForm/components/ObservationTimeField';
import WeatherFields from '../../jobForm/components/WeatherFields';
import {
    listObservationReadings,
    replaceObservation,
    toWeatherReadings,
    toWeatherValues,
    validateObservationTime,
    weatherSchema
} from '../../jobForm/weatherValues';
import {listUnobservedTimes, selectDefaultTime} from '../observationTimes';

const schema = yup.object({weather: weatherSchema});

/** Edits the observation that `reading` belongs to or, without one, adds one of `phase`. */
const WeatherSheet = ({job, days, reading, phase, onSaved, onClose}) => {
    const {t} = useTranslation();
    const {jobs} = useServices();
    const {clock} = useAdapters();
    const units = useUnits();
    const {isShort} = useLayout();
    const [hasFailed, setHasFailed] = useState(false);
    const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
    const observation = listObservationReadings(job.weatherReadings, reading);
    const phaseOptions = Object.entries(WEATHER_PHASE_LABELS).map(
        ([value, label]) => ({value, label: t(label)})
    );

    const save = useAction(async readings => {
        try {
            await jobs.updateJob(job.id, {
                weatherReadings: replaceObservation(
                    job.weatherReadings,
                    observation,
                    readings
                )
            });
            onClose();
            onSaved?.();
        } catch (error) {
            // Shown in the sheet, which would hide a toast.
            logError(`Saving the weather of job ${job.id} failed`, error);
            setHasFailed(true);
        }
    });

    const initialPhase = reading?.phase ?? phase;
    const formik = useFormik({
        initialValues: {
            phase: initialPhase,
            weather: toWeatherValues(
                observation,
                units,
                selectDefaultTime(job, days, initialPhase)
            )
        },
        validationSchema: schema,
        validate: values =>
            validateObservationTime(values.weather, {
                phase: values.phase,
                clock,
                readings: job.weatherReadings,
                observation
            }),
        onSubmit: values =>
            save.run(
                toWeatherReadings(values.weather, {phase: values.phase, clock})
            )
    });

    // A stored reading or a forecast has its own time.
    const handlePhaseChange = nextPhase =>
        formik.setValues(({weather}) => ({
            phase: nextPhase,
            weather:
                weather.baseline.length > 0
                    ? weather
                    : {
                          ...weather,
                          time: selectDefaultTime(job, days, nextPhase)
                      }
        }));

    const footer = (
        <>
            {hasFailed && (
                <Banner
                    tone="error"
                    message={t(
                        'The weather was not saved. Check that this phone has free storage, then try again.'
                    )}
                />
            )}
            {isConfirmingRemoval ? (
                <Banner
                    tone="warning"
                    icon="trash-can-outline"
                    title={t('Remove this reading from the record?')}>
                    <FormRow>
                        <Button
                            variant="outline"
                            label={t('Keep')}
                            onPress={() => setIsConfirmingRemoval(false)}
                        />
                        <Button
                            variant="danger"
                            label={t('Remove')}
                            isPending={save.isPending}
                            onPress={() => save.run([])}
                        />
                    </FormRow>
                </Banner>
            ) : (
                <Button
                    label={t('Save weather')}
                    isPending={save.isPending}
                    onPress={formik.submitForm}
                />
            )}
        </>
    );

    return (
        <BottomSheet
            isVisible
            title={t('Weather')}
            hasChanges={formik.dirty}
            footer={!isShort && footer}
            onClose={onClose}>
            <FormikProvider value={formik}>
                <SegmentedControl
                    label={t('Start or end')}
                    options={phaseOptions}
                    value={formik.values.phase}
                    onChange={handlePhaseChange}
                />
                <ObservationTimeField
                    suggestedTimes={listUnobservedTimes(
                        job,
                        days,
                        formik.values.phase
                    )}
                    days={days}
                />
                <WeatherFields />
                {/* A fixed footer and the keyboard would leave no room for a field. */}
                {isShort && footer}
                {reading && !isConfirmingRemoval && (
                    <Button
                        variant="plain"
                        icon="trash-can-outline"
                        label={t('Remove this reading')}
                        onPress={() => setIsConfirmingRemoval(true)}
                    />
                )}
            </FormikProvider>
        </BottomSheet>
    );
};

export default WeatherSheet;
