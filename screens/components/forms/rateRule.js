import {t} from 'i18next';

import {LIMITS} from '../../../utils/limits';
import {RATE_UNITS} from '../../../utils/record/rateUnits';
import {createTextRule, getPositiveRangeError} from './textRules';

// The smallest rate that the record does not print as 0.
const MINIMUM_RATE = 0.000001;

// 1,250 and 1.250, but not 80,000 (no one pads decimals so) or 1.125 (the app's own notation).
const AMBIGUOUS_PATTERN = /^([1-9]\d{0,2})(,(?!000)\d{3}|\.\d\d0)$/;

/**
 * Both marks group thousands in some country that uses hectares, and a wrong
 * interpretation is 1000x off.
 */
export function getAmbiguityError(text) {
    const [, integerPart, suffix] = text.trim().match(AMBIGUOUS_PATTERN) ?? [];
    if (!suffix) {
        return undefined;
    }
    const fractionPart = suffix.endsWith('0')
        ? suffix.replace(/\.?0+$/, '')
        : `${suffix}0`;
    return t('Type {{whole}} or {{decimal}}. This could mean either.', {
        whole: integerPart + suffix.slice(1),
        decimal: integerPart + fractionPart
    });
}

/** `getUnit(siblingValues, formValues)` returns the rate's unit, a key of RATE_UNITS. */
export const createRateRule = getUnit =>
    createTextRule((text, siblingValues, formValues) => {
        const isPerHectare =
            RATE_UNITS[getUnit(siblingValues, formValues)]?.units ===
            'hectares';
        return (
            (isPerHectare && getAmbiguityError(text)) ||
            getPositiveRangeError(text, {
                minimum: MINIMUM_RATE,
                maximum: LIMITS.rate
            })
        );
    });
