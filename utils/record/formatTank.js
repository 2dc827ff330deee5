// Tank amounts and loads as text, for the screens and the PDF.
import {t} from 'i18next';

import {formatNumber} from '../format';
import {isLiquidUnit} from './amountUnits';
import {joinTexts} from './formatRecord';
import {getTank} from './tank';

const SIGNIFICANT_DIGIT_COUNT = 3;
const MAXIMUM_DECIMAL_COUNT = 6;
const THOUSAND = 1e3;
const MILLION = 1e6;
const SHORT_NUMBER_LIMIT = 1e5;

// Translation keys.
const PROBLEM_MESSAGES = {
    noRate: 'Enter a rate to see what is left and how much to load.',
    needsSprayVolume:
        'Enter the spray volume: the products’ rates do not say how fast the tank empties.',
    incompatibleUnits:
        'The size is in {{unit}} and the rate is in {{rateUnit}}. These cannot be converted, so enter both in the same kind of unit.'
};

/** The decimals that show three significant digits, and every integer digit: "1,176", "29.3" or "0.125". */
export function getSignificantDecimalCount(value) {
    const integerDigitCount = Math.floor(Math.log10(Math.abs(value) || 1)) + 1;
    const decimalCount = Math.max(
        0,
        SIGNIFICANT_DIGIT_COUNT - integerDigitCount
    );
    return Math.min(MAXIMUM_DECIMAL_COUNT, decimalCount);
}

const formatSignificant = value =>
    formatNumber(value, getSignificantDecimalCount(value));

/** "12,000", "850k" or "7.25M": at most six characters. */
export function formatShortNumber(value) {
    if (value < SHORT_NUMBER_LIMIT) {
        return formatSignificant(value);
    }
    const [size, suffix] = value < MILLION ? [THOUSAND, 'k'] : [MILLION, 'M'];
    return `${formatSignificant(value / size)}${suffix}`;
}

/** "176 gal" */
export const formatAmount = ({amount, unit}) =>
    `${formatSignificant(amount)} ${unit}`;

/** "14.5 gal/ac" */
export const formatActualRate = ({rate, rateUnit}) =>
    formatAmount({amount: rate, unit: rateUnit});

/** The i18next values that name the container: `{{tank}}` and `{{Tank}}`. */
export const getContainerNames = unit =>
    isLiquidUnit(unit)
        ? {tank: t('tank'), Tank: t('Tank')}
        : {tank: t('hopper'), Tank: t('Hopper')};

/** "1,176 gal: 1 full load and 176 gal" for the result of `planField`. */
export function formatFieldPlan({total, fullLoadCount, remainder}) {
    if (fullLoadCount === null) {
        return formatAmount(total);
    }
    const loadsText =
        fullLoadCount === 0
            ? t('less than one load')
            : joinTexts(
                  [
                      t('{{count}} full loads', {count: fullLoadCount}),
                      remainder && formatAmount(remainder)
                  ],
                  ` ${t('and')} `
              );
    return `${formatAmount(total)}: ${loadsText}`;
}

/** Why the job's tank cannot be followed, and what to enter; null if it can, or there is none. */
export function formatTankProblem(job) {
    const {problem, unit} = getTank(job) ?? {};
    if (!problem) {
        return null;
    }
    const rateUnit =
        job.products.find(product => product.rateUnit)?.rateUnit ??
        job.sprayVolumeUnit;
    return t(PROBLEM_MESSAGES[problem], {unit, rateUnit});
}

/** "Spray mix, with its water", or the names of the products in `contents`. */
export const formatContents = ({products}, {isSprayMix, productIndexes}) =>
    isSprayMix
        ? t('Spray mix, with its water')
        : productIndexes
              .map(
                  index =>
                      products[index].name ??
                      t('Product {{number}}', {number: index + 1})
              )
              .join(' + ');

/** The name of each of `loads`: "Load 2", or what else changed the amount in the tank. */
export function listLoadTitles(loads) {
    let loadNumber = 0;
    return loads.map(({kind, unit}) => {
        const names = getContainerNames(unit);
        if (kind === 'load') {
            loadNumber += 1;
            return t('Load {{number}}', {number: loadNumber});
        }
        return kind === 'opening'
            ? t('In the {{tank}} at the start', names)
            : t('Level corrected');
    });
}

export const formatLoadAmount = load =>
    load.amount === null ? t('Not logged') : formatAmount(load);

/** How the amount used was found, for a summary's `usage`. */
export const formatUsageSource = ({loaded, left}) =>
    left
        ? t('{{loaded}} loaded, less {{left}} left over.', {
              loaded: formatAmount(loaded),
              left: formatAmount(left)
          })
        : t('The amount used was entered by the operator.');
