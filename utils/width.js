import {t} from 'i18next';

import {formatNumber} from './format';
import {LIMITS} from './limits';
import {parseNumber} from './parseNumber';
import {LENGTH_SCALES} from './units';

/**
 * The typed width in meters, or NaN when the text is blank or no number. No
 * width has thousands, so the comma of 9,144 is a decimal mark.
 */
export const parseWidthM = (text, widthUnit) =>
    LENGTH_SCALES[widthUnit].toBase(parseNumber(text.replace(',', '.')) ?? NaN);

/** The text that a width field starts with: "90" for 27.432 m in feet. */
export const getWidthText = (widthM, widthUnit) =>
    formatNumber(LENGTH_SCALES[widthUnit].fromBase(widthM), 3);

/** The width in the unit that it was typed in: "90 ft". */
export const formatWidth = (widthM, widthUnit) =>
    `${getWidthText(widthM, widthUnit)} ${widthUnit}`;

/** The message for a typed width, or undefined when it is valid. */
export function getWidthError(text, widthUnit) {
    const widthM = parseWidthM(text, widthUnit);
    if (widthM >= LIMITS.minimumWidthM && widthM <= LIMITS.maximumWidthM) {
        return undefined;
    }
    // Rounded inward, so that both ends of the stated range are accepted.
    const {fromBase} = LENGTH_SCALES[widthUnit];
    return t('Enter a width from {{minimum}} to {{maximum}} {{unit}}', {
        minimum: Math.ceil(fromBase(LIMITS.minimumWidthM) * 100) / 100,
        maximum: Math.floor(fromBase(LIMITS.maximumWidthM) * 100) / 100,
        unit: widthUnit
    });
}
