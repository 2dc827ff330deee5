// Yup rules for typed text. Messages are built at validation time, in the current language.
import {t} from 'i18next';
import * as yup from 'yup';

import {cleanText} from '../../../utils/cleanText';
import {formatNumber} from '../../../utils/format';
import {LIMITS} from '../../../utils/limits';
import {parseNumber} from '../../../utils/parseNumber';

/** A rule for text whose message is `getError(text, siblingValues, formValues)`; undefined means valid. */
export const createTextRule = getError =>
    yup.string().test((text, {parent, from, createError}) => {
        const message = getError(text ?? '', parent, from.at(-1).value);
        return message === undefined || createError({message});
    });

export const getLengthError = (text, maximumLength) =>
    text.trim().length > maximumLength
        ? t('Shorten this to {{maximum}} characters. It has {{length}}.', {
              maximum: formatNumber(maximumLength),
              length: formatNumber(text.trim().length)
          })
        : undefined;

export const createLengthRule = maximumLength =>
    createTextRule(text => getLengthError(text, maximumLength));

/** A required name. `blankMessage` is a translation key. */
export const createNameRule = blankMessage =>
    createTextRule(text =>
        cleanText(text).trim() === ''
            ? t(blankMessage)
            : getLengthError(text, LIMITS.shortTextLength)
    );

/** Blank text is valid. `rangeMessage` is for a number outside `minimum` to `maximum`. */
export function getNumberError(text, {minimum, maximum, rangeMessage}) {
    const value = parseNumber(text);
    if (Number.isNaN(value)) {
        return t('Enter a number, such as 12.5');
    }
    const isInRange = value === null || (value >= minimum && value <= maximum);
    return isInRange ? undefined : rangeMessage;
}

export const getRangeError = (text, {minimum, maximum, unit}) =>
    getNumberError(text, {
        minimum,
        maximum,
        rangeMessage: t('Enter {{minimum}} to {{maximum}} {{unit}}', {
            minimum: formatNumber(minimum),
            maximum: formatNumber(maximum),
            unit
        })
    });

/** `minimum` is too small to print, so the message says "more than 0". */
export const getPositiveRangeError = (text, {minimum, maximum}) =>
    getNumberError(text, {
        minimum,
        maximum,
        rangeMessage: t('Enter more than 0, up to {{maximum}}', {
            maximum: formatNumber(maximum)
        })
    });
