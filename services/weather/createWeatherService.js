// About 1 km: finer than the forecast's grid, and too coarse to identify a field.
const COORDINATE_DECIMALS = 2;

const roundCoordinate = degrees => Number(degrees.toFixed(COORDINATE_DECIMALS));

export function createWeatherService({api}) {
    return {
        /** Resolves to `{windMph, windDir, tempF, forecastAt}`. Needs no sign-in. */
        fetchWeather: ({lat, lon}) =>
            api.getWeather({
                lat: roundCoordinate(lat),
                lon: roundCoordinate(lon)
            })
    };
}
