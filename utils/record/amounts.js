import {UNIT_SYSTEMS} from '../units';
import {RATE_UNITS} from './rateUnits';

// The larger units of each unit of an amount, largest first, with their sizes in it.
const LARGER_UNITS = {
    'fl oz': {gal: 128},
    pt: {gal: 8},
    qt: {gal: 4},
    oz: {ton: 32000, lb: 16},
    lb: {ton: 2000},
    mL: {L: 1000},
    g: {t: 1e6, kg: 1000},
    kg: {t: 1000}
};

/** Ground that was driven twice received product twice. */
export const getAppliedAreaM2 = ({areaM2, overlapM2}) => areaM2 + overlapM2;

/**
 * The amount used on `appliedAreaM2`, in the unit of the rate's numerator.
 *
 * @returns {{amount: number, unit: string}|null} null without a rate and a known unit
 */
export function calculateTotal({rate, rateUnit}, appliedAreaM2) {
    if (rate === null || !Object.hasOwn(RATE_UNITS, rateUnit)) {
        return null;
    }
    const {amountUnit, units} = RATE_UNITS[rateUnit];
    return {
        amount: rate * UNIT_SYSTEMS[units].area.fromBase(appliedAreaM2),
        unit: amountUnit
    };
}

/** A total in the largest unit of which it holds at least one; null when that is its own. */
export function convertToLargerUnit({amount, unit}) {
    const [largerUnit, size] =
        Object.entries(LARGER_UNITS[unit] ?? {}).find(
            ([, unitSize]) => amount >= unitSize
        ) ?? [];
    return largerUnit ? {amount: amount / size, unit: largerUnit} : null;
}
