import {formatFixed} from './format';
import {UNIT_SYSTEMS} from './units';

/** A length with one decimal below 1 ft or 10 m, where whole units are too coarse. */
export function getSmallLengthQuantity(lengthM, units) {
    const {fromBase, symbol} = UNIT_SYSTEMS[units].length;
    const length = fromBase(lengthM);
    const decimalLimit = symbol === 'm' ? 9.95 : 0.95;

    return {
        value: formatFixed(length, length < decimalLimit ? 1 : 0),
        unit: symbol
    };
}
