import {useFormikContext} from 'formik';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import useLocationAccessAction from '../../hooks/useLocationAccessAction';
import {LOCATION_PROBLEMS} from '../../utils/locationProblems';
import {formatDateTime} from '../../utils/time';
import {
    Banner,
    Button,
    FormRow,
    FormTextField,
    SelectField
} from '../components';
import useFillWeather from './hooks/useFillWeather';
import {getMemberScale, hasForecastValue} from './weatherValues';

const COMPASS_POINTS =
    'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

// The decimal keypad has no minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.select({
    ios: 'numbers-and-punctuation',
    default: 'numeric'
});

// Translation keys, by error code.
const FAILURE_CAUSES = {
    offline: 'This phone has no connection.',
    locationPermissionDenied: 'Location is not allowed for Swathline.',
    locationDisabled: 'Location is switched off.',
    gpsProviderMissing: 'No GPS receiver is connected.',
    locationTimeout: 'GPS has not found your position yet.'
};

const LOCATION_PROBLEM_BY_CODE = {
    locationPermissionDenied: LOCATION_PROBLEMS.denied,
    locationDisabled: LOCATION_PROBLEMS.disabled
};

const FailureBanner = ({code}) => {
    const {t} = useTranslation();
    const accessAction = useLocationAccessAction();
    const problem = LOCATION_PROBLEM_BY_CODE[code];

    return (
        <Banner
            tone="warning"
            title={t('Weather unavailable — enter manually')}
            message={t(FAILURE_CAUSES[code] ?? 'The forecast did not arrive.')}>
            {problem && (
                <Button
                    variant="outline"
                    label={t(problem.actionLabel)}
                    onPress={() => accessAction.run(problem.command)}
                />
            )}
        </Banner>
    );
};

/** The fields of the Formik value `weather`, with the Fill weather button. */
const WeatherFields = () => {
    const {t} = useTranslation();
    const {values, setFieldValue} = useFormikContext();
    const {
        canFill: isCurrent,
        fillWeather,
        isPending,
        error
    } = useFillWeather();
    // Entered work lies in the past, and a forecast is for the present.
    const canFill = isCurrent && !values.enteredWork;
    const {windDir, units, baseline} = values.weather;
    const directionOptions = [
        {value: '', label: t('Not set')},
        ...COMPASS_POINTS.map(point => ({value: point, label: point}))
    ];

    return (
        <>
            {canFill && (
                <Button
                    variant="outline"
                    icon="weather-windy"
                    label={
                        isPending
                            ? t('Getting the weather…')
                            : t('Fill weather')
                    }
                    isPending={isPending}
                    onPress={fillWeather}
                />
            )}
            {canFill && error && <FailureBanner code={error.code} />}
            {hasForecastValue(values.weather) && (
                <Banner
                    icon="weather-partly-cloudy"
                    title={t('Forecast, {{time}}', {
                        time: formatDateTime(
                            baseline[0].observedAt,
                            baseline[0].utcOffsetMinutes
                        )
                    })}
                    message={t(
                        'From MET Norway. Type over any value that you measure yourself.'
                    )}
                />
            )}
            <FormRow>
                <FormTextField
                    name="weather.windMph"
                    label={t('Wind speed')}
                    suffix={getMemberScale('windMph', units).symbol}
                    inputMode="decimal"
                />
                <SelectField
                    label={t('Wind from')}
                    options={directionOptions}
                    value={windDir}
                    onChange={point => setFieldValue('weather.windDir', point)}
                />
            </FormRow>
            <FormTextField
                name="weather.tempF"
                label={t('Temperature')}
                suffix={getMemberScale('tempF', units).symbol}
                keyboardType={SIGNED_KEYBOARD_TYPE}
            />
        </>
    );
};

export default WeatherFields;
