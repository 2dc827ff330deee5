export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;
const SQUARE_METERS_PER_ACRE = 4046.856;
const SQUARE_METERS_PER_HECTARE = 10000;
const SECONDS_PER_HOUR = 3600;

const createScale = (symbol, baseUnitsPerUnit) => ({
    symbol,
    fromBase: value => value / baseUnitsPerUnit,
    toBase: value => value * baseUnitsPerUnit
});

/** Length scales by symbol; the base unit is the meter. */
export const LENGTH_SCALES = {
    ft: createScale('ft', METERS_PER_FOOT),
    m: createScale('m', 1)
};

/**
 * The scales of each `units` preference. Base units are those that a job
 * stores: m², m, m/s, mph for wind and °F.
 */
export const UNIT_SYSTEMS = {
    acres: {
        area: createScale('ac', SQUARE_METERS_PER_ACRE),
        length: LENGTH_SCALES.ft,
        distance: createScale('mi', METERS_PER_MILE),
        speed: createScale('mph', METERS_PER_MILE / SECONDS_PER_HOUR),
        wind: createScale('mph', 1),
        temperature: createScale('°F', 1)
    },
    hectares: {
        area: createScale('ha', SQUARE_METERS_PER_HECTARE),
        length: LENGTH_SCALES.m,
        distance: createScale('km', 1000),
        speed: createScale('km/h', 1000 / SECONDS_PER_HOUR),
        wind: createScale('km/h', 1000 / METERS_PER_MILE),
        temperature: {
            symbol: '°C',
            fromBase: tempF => ((tempF - 32) * 5) / 9,
            toBase: tempC => (tempC * 9) / 5 + 32
        }
    }
};

/** The unit system that a job's documents lead with. */
export const getJobUnits = job =>
    job.widthUnit === 'm' ? 'hectares' : 'acres';
