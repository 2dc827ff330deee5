import {useFormik} from 'formik';
import React from 'react';
import {useTranslation} from 'react-i18next';
import * as yup from 'yup';

import useAdapters from '../../../hooks/useAdapters';
import useInlineAction from '../../../hooks/useInlineAction';
import useServices from '../../../hooks/useServices';
import useUnits from '../../../hooks/useUnits';
import {WEATHER_PHASE_LABELS} from '../../../utils/record/formatRecord';
import {FormSheet, SegmentedControl} from '../../components';
import ObservationTimeField from '../../jobForm/ObservationTimeField';
import WeatherFields from '../../jobForm/WeatherFields';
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
    const observation = listObservationReadings(job.weatherReadings, reading);
    const phaseOptions = Object.entries(WEATHER_PHASE_LABELS).map(
        ([value, label]) => ({value, label: t(label)})
    );

    const saveAction = useInlineAction(async readings => {
        await jobs.updateJob(job.id, {
            weatherReadings: replaceObservation(
                job.weatherReadings,
                observation,
                readings
            )
        });
        onClose();
        onSaved?.();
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
            saveAction.run(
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

    return (
        <FormSheet
            title={t('Weather')}
            formik={formik}
            action={saveAction}
            saveLabel={t('Save weather')}
            removeLabel={t('Remove this reading')}
            removeConfirmation={t('Remove this reading from the record?')}
            onRemove={reading && (() => saveAction.run([]))}
            onClose={onClose}>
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
        </FormSheet>
    );
};

export default WeatherSheet;
