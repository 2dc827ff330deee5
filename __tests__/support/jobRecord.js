import {
    DEFAULT_ORIGIN,
    DEFAULT_START_TIME,
    generateStraightDrive
} from '../../dev/drives';
import {getDestination} from '../../geometry/measure';

export const HOUR_MS = 3600000;

/** Sets the clocks back an hour between the work of FULL_DETAILS and its re-entry. */
export const OFFSET_CHANGE = {
    timeMs: DEFAULT_START_TIME + 6 * HOUR_MS,
    utcOffsetMinutes: -360
};

export const createProduct = members => ({
    name: null,
    rate: null,
    rateUnit: null,
    registrationNumber: null,
    activeIngredient: null,
    reentryHours: null,
    ...members
});

export const createReading = members => ({
    phase: 'start',
    observedAt: '2026-05-05T14:55:00.000Z',
    utcOffsetMinutes: -300,
    source: 'typed',
    windMph: 6,
    windDir: 'NW',
    tempF: 68,
    ...members
});

export const FULL_DETAILS = {
    crop: 'Soybeans',
    operator: 'Lead applicator',
    licenseNumber: 'CA-123',
    customer: 'Example Farms\n100 County Road 12',
    targetPest: 'Waterhemp',
    sprayVolume: 15,
    sprayVolumeUnit: 'gal/ac',
    notes: 'Stayed back from the waterway.',
    products: [
        createProduct({
            name: 'Herbicide A',
            rate: 2.5,
            rateUnit: 'L/ha',
            registrationNumber: '00000-001',
            activeIngredient: 'Glyphosate',
            reentryHours: 12
        }),
        createProduct({name: 'Adjuvant B', rate: 3, rateUnit: 'kg/ha'})
    ],
    weatherReadings: [createReading()]
};

/** 400 m north in 100 s, `eastM` from the origin and `delayMs` after 10:00 on May 5, 2026 (UTC-5). */
export const generatePass = ({eastM = 0, delayMs = 0} = {}) =>
    generateStraightDrive({
        lengthM: 400,
        origin: getDestination(DEFAULT_ORIGIN, eastM, 90),
        startTime: DEFAULT_START_TIME + delayMs
    });

/** Two separate passes, a day apart. */
export const generateTwoDays = () => [
    generatePass(),
    generatePass({eastM: 100, delayMs: 24 * HOUR_MS})
];

/** One hectare, from 22:00 on May 6, 2026 to 01:30 the next day (UTC-5). */
export const ENTERED_WORK = {
    startedAt: '2026-05-07T03:00:00.000Z',
    endedAt: '2026-05-07T06:30:00.000Z',
    utcOffsetMinutes: -300,
    areaM2: 10000
};

/** Creates a job without a drive. */
export const enterJob = ({jobs}, {field, ...details} = {}) =>
    jobs.createJob(
        {name: 'By hand', widthM: 10, enteredWork: ENTERED_WORK, ...details},
        {field}
    );
