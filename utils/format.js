import {UNIT_SYSTEMS} from './units';

const AREA_TWO_DECIMAL_LIMIT = 99.995;
const BYTES_PER_MEGABYTE = 1e6;
const BYTES_PER_GIGABYTE = 1e9;

/** `1234.5, 2` gives "1,234.50". */
export function formatFixed(value, decimalCount) {
    const rounded = Number(value.toFixed(decimalCount));
    const [integerPart, fractionPart] = rounded
        .toFixed(decimalCount)
        .split('.');
    const grouped = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
    return fractionPart ? `${grouped}.${fractionPart}` : grouped;
}

/** Like `formatFixed`, without trailing zeros: "1,234.5". */
export const formatNumber = (value, maximumDecimalCount = 2) =>
    formatFixed(value, maximumDecimalCount).replace(/\.0*$|(\.\d*?)0+$/, '$1');

/** A quantity is `{value, unit}`, both text, so that each can have its own style. */
export const joinQuantity = ({value, unit}) => `${value} ${unit}`;

function createQuantityGetter(dimension, formatValue) {
    return (baseValue, units) => {
        const scale = UNIT_SYSTEMS[units][dimension];
        return {
            value: formatValue(scale.fromBase(baseValue)),
            unit: scale.symbol
        };
    };
}

export const getAreaQuantity = createQuantityGetter('area', area =>
    formatFixed(area, area < AREA_TWO_DECIMAL_LIMIT ? 2 : 1)
);
export const getLengthQuantity = createQuantityGetter('length', length =>
    formatFixed(length, 0)
);
export const getSpeedQuantity = createQuantityGetter('speed', speed =>
    formatFixed(speed, 1)
);
const getLongDistanceQuantity = createQuantityGetter('distance', distance =>
    formatFixed(distance, 1)
);

/** Feet or meters below half a mile or kilometer, otherwise miles or kilometers. */
export const getDistanceQuantity = (distanceM, units) =>
    UNIT_SYSTEMS[units].distance.fromBase(distanceM) < 0.5
        ? getLengthQuantity(distanceM, units)
        : getLongDistanceQuantity(distanceM, units);

export const formatArea = (areaM2, units) =>
    joinQuantity(getAreaQuantity(areaM2, units));

/** Whether `formatArea` rounds the area to 0. */
export const isZeroArea = (areaM2, units) =>
    formatArea(areaM2, units) === formatArea(0, units);

export const formatDistance = (distanceM, units) =>
    joinQuantity(getDistanceQuantity(distanceM, units));

/** Miles or kilometers at any distance. */
export const formatLongDistance = (distanceM, units) =>
    joinQuantity(getLongDistanceQuantity(distanceM, units));

/** "45 s", "48 min" or "2:05 h". */
export function getDurationQuantity(durationS) {
    if (Math.round(durationS) < 60) {
        return {value: String(Math.round(durationS)), unit: 's'};
    }
    const minuteCount = Math.round(durationS / 60);
    if (minuteCount < 60) {
        return {value: String(minuteCount), unit: 'min'};
    }
    const minutes = String(minuteCount % 60).padStart(2, '0');
    return {value: `${Math.floor(minuteCount / 60)}:${minutes}`, unit: 'h'};
}

export const formatDuration = durationS =>
    joinQuantity(getDurationQuantity(durationS));

export const formatBytes = byteCount =>
    byteCount < BYTES_PER_GIGABYTE
        ? `${formatNumber(
              byteCount / BYTES_PER_MEGABYTE,
              byteCount < 10 * BYTES_PER_MEGABYTE ? 1 : 0
          )} MB`
        : `${formatNumber(byteCount / BYTES_PER_GIGABYTE, 1)} GB`;

/** Stands for a quantity that could not be calculated. */
export const UNKNOWN_QUANTITY = {value: '–'};
