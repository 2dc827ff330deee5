import {getDistanceM} from '../measure';

export const MAX_ACCURACY_M = 30;
/** A slower machine is stationary. */
export const MIN_SPEED_MPS = 0.3;
/** Nothing is painted between fixes this far apart. */
export const MAX_GAP_MS = 10000;
/** Above the working speed of an agricultural aircraft. */
export const MAX_SPEED_MPS = 100;
/** An accuracy radius beyond the earth's circumference is a sentinel value. */
const MAX_REPORTED_ACCURACY_M = 4e7;

const toMeasurement = (value, maximum) =>
    Number.isFinite(value) && value >= 0 && value <= maximum ? value : null;

/** Whether a fix has a finite time and a position on the earth. */
export function isValidFix({t, lat, lon}) {
    return (
        [t, lat, lon].every(Number.isFinite) &&
        Math.abs(lat) <= 90 &&
        Math.abs(lon) <= 180
    );
}

/** Replaces an absent, negative or impossible accuracy, speed or heading with null. */
export function normalizeFix(fix) {
    return {
        ...fix,
        t: Math.round(fix.t),
        accuracyM:
            toMeasurement(fix.accuracyM, MAX_REPORTED_ACCURACY_M) || null,
        speedMps: toMeasurement(fix.speedMps, MAX_SPEED_MPS),
        headingDeg: toMeasurement(fix.headingDeg, 360)
    };
}

/** The time between two fixes that have passed the burst timer. */
export const getIntervalS = (from, to) =>
    (to.measuredMs - from.measuredMs) / 1000;

export const getMeanSpeedMps = (from, to) =>
    getDistanceM(from, to) / getIntervalS(from, to);
