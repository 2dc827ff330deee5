import {t} from 'i18next';

import {LIMITS} from '../../utils/limits';
import {parseNumber} from '../../utils/parseNumber';
import {getNumberError} from '../components/forms/textRules';
import {getAmbiguityError} from '../components/forms/rateRule';

const METRIC_UNITS = ['L', 'mL', 'kg', 'g', 't'];
const TEXT_DECIMAL_COUNT = 3;

export const toAmountText = amount =>
    amount === null ? '' : String(Number(amount.toFixed(TEXT_DECIMAL_COUNT)));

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
