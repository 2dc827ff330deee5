import {useFormikContext} from 'formik';
import React, {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import useAdapters from '../../hooks/useAdapters';
import {formatDateTime, splitLocalTime} from '../../utils/time';
import {DateField, FormRow, SelectField, spacing} from '../components';
import {HOUR_OPTIONS, MINUTE_OPTIONS} from '../components/forms/timeOptions';
import {useErrorTarget} from '../components/forms/useErrorScroll';
import {resolveObservationTime} from './weatherValues';

const CUSTOM_TIME = 'custom';

/**
 * The time of the Formik value `weather`: its own, one of `suggestedTimes`, the
 * present or any other, which takes the UTC offset of its date among `days`.
 */
const ObservationTimeField = ({suggestedTimes = [], days}) => {
    const {t} = useTranslation();
    const {clock} = useAdapters();
    const {values, initialValues, errors, setFieldValue} = useFormikContext();
    const {weather} = values;
    const {time, customTime} = weather;
    const containerRef = useRef(null);
    useErrorTarget('weather.time', containerRef);

    // Keyed by label, so that the chosen time replaces another of the same minute.
    const timeByLabel = new Map(
        [...suggestedTimes, initialValues.weather.time, time]
            .filter(Boolean)
            .map(option => [
                formatDateTime(option.observedAt, option.utcOffsetMinutes),
                option
            ])
    );
    const options = [
        ...[...timeByLabel].map(([label, value]) => ({label, value})),
        {value: null, label: t('Now')},
        {value: CUSTOM_TIME, label: t('Another time')}
    ];

    const handleSelect = value => {
        const {observedAt, utcOffsetMinutes} = resolveObservationTime(
            weather,
            clock
        );
        setFieldValue(
            'weather',
            value === CUSTOM_TIME
                ? {
                      ...weather,
                      customTime: splitLocalTime(observedAt, utcOffsetMinutes)
                  }
                : {...weather, time: value, customTime: null}
        );
    };

    const handleCustomChange = change =>
        setFieldValue('weather.customTime', {...customTime, ...change});

    const handleDateChange = date => {
        const {utcOffsetMinutes} =
            days.find(day => day.date === date) ?? customTime;
        handleCustomChange({date, utcOffsetMinutes});
    };

    return (
        <View ref={containerRef} style={styles.fields}>
            <SelectField
                label={t('Time of the reading')}
                options={options}
                value={customTime ? CUSTOM_TIME : time}
                error={errors.weather?.time}
                onChange={handleSelect}
            />
            {customTime && (
                <>
                    <DateField
                        label={t('Date')}
                        value={customTime.date}
                        onChange={handleDateChange}
                    />
                    <FormRow>
                        <SelectField
                            label={t('Hour')}
                            options={HOUR_OPTIONS}
                            value={customTime.hour}
                            onChange={hour => handleCustomChange({hour})}
                        />
                        <SelectField
                            label={t('Minute')}
                            options={MINUTE_OPTIONS}
                            value={customTime.minute}
                            onChange={minute => handleCustomChange({minute})}
                        />
                    </FormRow>
                </>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    fields: {gap: spacing.md}
});

export default ObservationTimeField;
