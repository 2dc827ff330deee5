import {t} from 'i18next';

import {LIMITS} from '../../utils/limits';
import {parseNumber} from '../../utils/parseNumber';
import {getSignificantDecimalCount} from '../../utils/record/formatTank';
import {getNumberError} from '../components/forms/textRules';
import {getAmbiguityError} from '../components/forms/rateRule';

const METRIC_UNITS = ['L', 'mL', 'kg', 'g', 't'];
const TYPED_DECIMAL_COUNT = 2;

/** A stored amount as a person types it. One with more decimals was calculated, and is rounded as in the record. */
export function toAmountText(amount) {
    if (amount === null) {
        return '';
    }
    const isTyped = Number(amount.toFixed(TYPED_DECIMAL_COUNT)) === amount;
    return String(
        isTyped
            ? amount
            : Number(amount.toFixed(getSignificantDecimalCount(amount)))
    );
}

/** The amount that `text` stands for: `storedAmount` itself while its text is unedited. */
export const parseAmountText = (text, storedAmount) =>
    text === toAmountText(storedAmount) ? storedAmount : parseNumber(text);

/** The message for `text` as an amount in `unit`; undefined means valid. */
export function getAmountError(text, {unit, canBeZero, canBeNegative}) {
    const amount = parseNumber(text);
    if (amount === null) {
        return t('Enter an amount');
    }
    if (amount <= 0 && !canBeNegative && !(amount === 0 && canBeZero)) {
        return canBeZero ? t('Enter 0 or more') : t('Enter more than 0');
    }
    return (
        (METRIC_UNITS.includes(unit) && getAmbiguityError(text)) ||
        getNumberError(text, {
            minimum: -LIMITS.tankAmount,
            maximum: LIMITS.tankAmount,
            rangeMessage: t('This amount is too large')
        })
    );
}
