// What a job's tank or hopper holds, how fast it empties, and what to load.
import {clampNumber} from '../clampNumber';
import {calculateTotal, getAppliedAreaM2} from './amounts';
import {
    convertAmount,
    convertToMeasuringUnit,
    isLiquidUnit
} from './amountUnits';
import {getFieldTotals} from './fieldTotals';

// About 2 gal/ac. A liquid at a lower rate is a concentrate, and a tank full of
// it is never what the operator means.
const MINIMUM_UNDILUTED_LITERS_PER_M2 = 0.0018;
// The tolerance, as a share of the capacity, for the rounding of unit conversions.
const ROUNDING_TOLERANCE = 1e-6;
// A smaller remainder, as a share of the capacity, is below the precision of the displayed total.
const MINIMUM_REMAINDER_SHARE = 0.001;
// The share of the capacity that a short move with the boom on takes.
const NEGLIGIBLE_SHARE = 0.01;

/**
 * @typedef {object} Contents what the implement applies from its tank
 * @property {string} unit
 * @property {number} amountPerM2 in `unit`
 * @property {string} rateUnit the unit in which the user entered that rate
 * @property {boolean} isSprayMix the rate is the spray volume, which includes the products
 * @property {number[]} productIndexes the products that are part of it
 */

/** The amount of `product` for 1 m² in `unit`; null without a rate that converts. */
function getAmountPerM2(product, unit) {
    const total = calculateTotal(product, 1);
    return total && convertAmount(total, unit);
}

const getSprayRate = ({sprayVolume = null, sprayVolumeUnit}) => ({
    rate: sprayVolume,
    rateUnit: sprayVolumeUnit
});

/** The unit of the spray volume, else that of the first product's rate; null without a rate. */
const getRateAmountUnit = job =>
    [getSprayRate(job), ...job.products]
        .map(product => calculateTotal(product, 1))
        .find(Boolean)?.unit ?? null;

const sumAmountsPerM2 = (products, unit) =>
    products.reduce((sum, product) => sum + getAmountPerM2(product, unit), 0);

const listProductIndexes = (products, isMatch) =>
    [...products.keys()].filter(index => isMatch(products[index]));

/**
 * The spray mix, one liquid product, or the blend of all products that convert to `unit`.
 *
 * @returns {Contents|null}
 */
export function getContents(job, unit) {
    const sprayAmountPerM2 = getAmountPerM2(getSprayRate(job), unit);
    if (sprayAmountPerM2) {
        return {
            unit,
            amountPerM2: sprayAmountPerM2,
            rateUnit: job.sprayVolumeUnit,
            isSprayMix: true,
            productIndexes: listProductIndexes(job.products, product =>
                isInSprayMix(job, product)
            )
        };
    }
    const productIndexes = listProductIndexes(job.products, product =>
        getAmountPerM2(product, unit)
    );
    const maximumCount = isLiquidUnit(unit) ? 1 : Infinity;
    if (productIndexes.length === 0 || productIndexes.length > maximumCount) {
        return null;
    }
    const products = productIndexes.map(index => job.products[index]);
    return {
        unit,
        amountPerM2: sumAmountsPerM2(products, unit),
        rateUnit: products[0].rateUnit,
        isSprayMix: false,
        productIndexes
    };
}

/** Liquids are. Dry products dissolve in it too, unless they are a planter's or spreader's own. */
const isInSprayMix = ({implementType = 'spray'}, product) =>
    getAmountPerM2(product, 'L') !== null ||
    (implementType === 'spray' && getAmountPerM2(product, 'kg') !== null);

const isConcentrate = ({isSprayMix, amountPerM2, unit}) =>
    !isSprayMix &&
    isLiquidUnit(unit) &&
    convertAmount({amount: amountPerM2, unit}, 'L') <
        MINIMUM_UNDILUTED_LITERS_PER_M2;

function findProblem(job, unit, contents) {
    if (contents && !isConcentrate(contents)) {
        return null;
    }
    if (getRateAmountUnit(job) === null) {
        return 'noRate';
    }
    return isLiquidUnit(unit) &&
        job.products.some(product => isInSprayMix(job, product))
        ? 'needsSprayVolume'
        : 'incompatibleUnits';
}

/**
 * Null without a capacity. Otherwise `{capacity, unit, problem}`, with the members
 * of Contents unless `problem` is 'noRate', 'needsSprayVolume' or 'incompatibleUnits'.
 */
export function getTank(job) {
    const {capacity, capacityUnit: unit} = job.implement ?? {};
    if (!capacity || !unit) {
        return null;
    }
    const contents = getContents(job, unit);
    const problem = findProblem(job, unit, contents);
    return {capacity, unit, problem, ...(!problem && contents)};
}

/** The contents of the job's tank or, without a usable one, in the unit of its rate; or null. */
export function getJobContents(job) {
    const tank = getTank(job);
    if (tank && !tank.problem) {
        return tank;
    }
    const unit = getRateAmountUnit(job);
    return unit && getContents(job, unit);
}

/**
 * What `areaM2` takes, as `{total, fullLoadCount, remainder}`; null without a rate.
 * Without a usable tank, the last two are null.
 */
export function planField(job, areaM2) {
    const contents = getJobContents(job);
    if (!contents) {
        return null;
    }
    const {capacity, unit, amountPerM2} = contents;
    const total = {amount: amountPerM2 * areaM2, unit};
    if (!capacity) {
        return {
            total: convertToMeasuringUnit(total),
            fullLoadCount: null,
            remainder: null
        };
    }
    const fullLoadCount = Math.floor(
        total.amount / capacity + ROUNDING_TOLERANCE
    );
    const amount = total.amount - fullLoadCount * capacity;
    return {
        total: fullLoadCount > 0 ? total : convertToMeasuringUnit(total),
        fullLoadCount,
        remainder:
            amount > capacity * MINIMUM_REMAINDER_SHARE ? {amount, unit} : null
    };
}

/** The areas of `totals` that empty the tank, as members of a TankLevel. */
export const getReadingAreas = totals => ({
    appliedM2: getAppliedAreaM2(totals),
    outsideM2: totals.outsideM2 ?? 0
});

/** Ground outside the boundary counts toward no total of the record, but it does empty the tank. */
function calculateAmountSince(tank, tankLevel, totals) {
    const sumAreas = ({appliedM2 = 0, outsideM2 = 0}) => appliedM2 + outsideM2;
    const areaM2 =
        sumAreas(getReadingAreas(totals)) - sumAreas(tankLevel ?? {});
    return tank.amountPerM2 * Math.max(0, areaM2);
}

export const isSignificantAmount = (tank, amount) =>
    amount > tank.capacity * NEGLIGIBLE_SHARE;

/** `tankLevel` less what the job has applied since, which can be negative; null like `calculateLevel`. */
export function calculateBalance(tank, tankLevel, totals) {
    const amount = tankLevel && convertAmount(tankLevel, tank.unit);
    return amount === null || totals.hasCoverageFailed
        ? null
        : amount - calculateAmountSince(tank, tankLevel, totals);
}

/**
 * What is in `tank` after the job's `totals`, in its unit. Null until the user
 * has confirmed a level, and while the applied area is unknown.
 */
export function calculateLevel(tank, tankLevel, totals) {
    const balance = calculateBalance(tank, tankLevel, totals);
    return balance === null ? null : clampNumber(balance, 0, tank.capacity);
}

/** The level if nothing was applied outside the boundary since `tankLevel`. */
export const calculateLevelWithoutOutside = (tank, tankLevel, totals) =>
    calculateLevel(tank, tankLevel, {
        ...totals,
        outsideM2: tankLevel?.outsideM2
    });

/** Whether the job has applied a noticeable amount since `tankLevel` or, if that is null, at all. */
export const hasAppliedSince = (tank, tankLevel, totals) =>
    isSignificantAmount(tank, calculateAmountSince(tank, tankLevel, totals));

/**
 * The amounts to add to a tank that holds `level`.
 *
 * @returns `{fullAmount, neededAmount}`; the second finishes the field, may
 *     exceed the first, and is null without a field
 */
export function planRefill(tank, {level, field, totals}) {
    const fieldTotals = getFieldTotals(field, totals);
    return {
        fullAmount: tank.capacity - level,
        neededAmount:
            fieldTotals &&
            Math.max(0, fieldTotals.remainingM2 * tank.amountPerM2 - level)
    };
}

/** Each product's part of `addedAmount`, as `{index, quantity, isInTank}`; `quantity` is null without a rate. */
export const listLoadProducts = (job, tank, addedAmount) =>
    job.products.map((product, index) => {
        const total = calculateTotal(product, addedAmount / tank.amountPerM2);
        return {
            index,
            quantity: total && convertToMeasuringUnit(total),
            isInTank: tank.productIndexes.includes(index)
        };
    });

/** Whether the liquid products alone are more than the spray volume, so that no load can hold them. */
export const exceedsSprayVolume = (job, tank) =>
    tank.isSprayMix &&
    sumAmountsPerM2(job.products, tank.unit) >
        tank.amountPerM2 * (1 + ROUNDING_TOLERANCE);
