import {UNIT_SYSTEMS} from '../units';
import {RATE_UNITS} from './rateUnits';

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
