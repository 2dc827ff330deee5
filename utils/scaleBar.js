import {formatNumber} from './format';
import {UNIT_SYSTEMS} from './units';

const ROUND_MULTIPLIERS = [5, 2, 1];

/** The longest round distance up to `maximumLengthM`: `{lengthM, label}`. */
export function selectScaleBar(maximumLengthM, units) {
    const {length, distance} = UNIT_SYSTEMS[units];
    const scale = distance.fromBase(maximumLengthM) >= 1 ? distance : length;
    const maximumValue = scale.fromBase(maximumLengthM);
    const magnitude = 10 ** Math.floor(Math.log10(maximumValue));
    const value = ROUND_MULTIPLIERS.map(factor => factor * magnitude).find(
        candidate => candidate <= maximumValue
    );

    return {
        lengthM: scale.toBase(value),
        label: `${formatNumber(value)} ${scale.symbol}`
    };
}
