import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useSelector} from 'react-redux';

import useAction from '../../../hooks/useAction';
import useAdapters from '../../../hooks/useAdapters';
import useServices from '../../../hooks/useServices';
import {selectIsOnline} from '../../../reducers/connectivity_reducer';
import {selectLocationPermission} from '../../../reducers/location_reducer';
import {ApplicationError} from '../../../utils/ApplicationError';
import {
    WEATHER_MEMBERS,
    canFillForecast,
    getCurrentObservationTime,
    toWeatherValues
} from '../weatherValues';

const FIX_TIMEOUT_MS = 10000;

/** The forecast's values, except in fields that were typed in while it was loading. */
function applyForecast(reading, {requestValues, currentValues}) {
    const values = toWeatherValues([reading], currentValues.units);
    for (const member of WEATHER_MEMBERS) {
        if (currentValues[member] !== requestValues[member]) {
            values[member] = currentValues[member];
        }
    }
    return values;
}

/** Fills the form's `weather` from the forecast. `error` is the last failure, or null. */
export default function useFillWeather() {
    const {location, weather} = useServices();
    const {clock} = useAdapters();
    const isOnline = useSelector(selectIsOnline);
    const permission = useSelector(selectLocationPermission);
    const {values, setValues} = useFormikContext();
    const [error, setError] = useState(null);

    async function fetchReading() {
        if (isOnline === false) {
            throw new ApplicationError('offline');
        }
        if (permission?.access === 'undetermined') {
            await location.requestForegroundPermission();
        }
        const {lat, lon} = await location.getCurrentFix({
            timeoutMs: FIX_TIMEOUT_MS
        });
        const {windMph, windDir, tempF} = await weather.fetchWeather({
            lat,
            lon
        });
        return {
            ...getCurrentObservationTime(clock),
            source: 'forecast',
            windMph,
            windDir,
            tempF
        };
    }

    const {run, isPending} = useAction(async () => {
        setError(null);
        try {
            const reading = await fetchReading();
            // The reading's time can change while the forecast loads.
            setValues(current =>
                canFillForecast(current.weather, clock)
                    ? {
                          ...current,
                          weather: applyForecast(reading, {
                              requestValues: values.weather,
                              currentValues: current.weather
                          })
                      }
                    : current
            );
        } catch (fetchError) {
            setError(fetchError);
        }
    });

    return {
        canFill: canFillForecast(values.weather, clock),
        fillWeather: run,
        isPending,
        error
    };
}
