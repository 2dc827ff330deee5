// The amount that a job really used, from what the user entered after it.
import {sumNumbers} from '../sumNumbers';
import {calculateTotal, getAppliedAreaM2} from './amounts';
import {convertAmount} from './amountUnits';
import {
    calculateLevel,
    getContents,
    getJobContents,
    getTank,
    isSignificantAmount
} from './tank';

export const canEnterUsage = job =>
    job.status === 'finished' &&
    getAppliedAreaM2(job) > 0 &&
    getJobContents(job) !== null;

export const countStoredPoints = passes =>
    passes.reduce((sum, pass) => sum + pass.pointCount, 0);

/** The sum of `loads` in `unit`; null without any, or if one has no amount or does not convert. */
export function sumLoads(loads, unit) {
    const amounts = loads.map(load =>
        load.amount === null ? null : convertAmount(load, unit)
    );
    return amounts.length === 0 || amounts.includes(null)
        ? null
        : sumNumbers(amounts);
}

/** The amount used in the unit of `usage`, or null if `loads` do not give one. */
export function calculateUsedAmount(usage, loads) {
    if (usage.kind === 'used') {
        return usage.amount;
    }
    const loadedAmount = sumLoads(loads, usage.unit);
    return loadedAmount > usage.amount ? loadedAmount - usage.amount : null;
}

/**
 * Why the job's `usage` does not count: 'continued', 'contentsChanged' or
 * 'loadsChanged'. Null if it counts, or if there is none.
 */
export function findUsageProblem(job, passes) {
    const {usage} = job;
    if (!usage) {
        return null;
    }
    if (countStoredPoints(passes) > usage.pointCount) {
        return 'continued';
    }
    if (getContents(job, usage.unit)?.isSprayMix !== usage.isSprayMix) {
        return 'contentsChanged';
    }
    return calculateUsedAmount(usage, job.loads) === null
        ? 'loadsChanged'
        : null;
}

/** What the job left in its tank, as `{amount, unit}`; null if that is unknown or negligible. */
export function calculateCarryover(job, passes) {
    const tank = getTank(job);
    if (!tank || tank.problem) {
        return null;
    }
    const {usage, loads, tankLevel} = job;
    const loadedAmount = sumLoads(loads, tank.unit);
    const isMeasured =
        usage?.kind === 'used' &&
        loadedAmount !== null &&
        !findUsageProblem(job, passes);
    const amount = isMeasured
        ? loadedAmount - convertAmount(usage, tank.unit)
        : calculateLevel(tank, tankLevel, job);
    return isSignificantAmount(tank, amount)
        ? {amount: Math.min(tank.capacity, amount), unit: tank.unit}
        : null;
}

/** The rate, in `contents.rateUnit`, at which `amount` covers `appliedM2`. */
export function calculateActualRate({unit, rateUnit}, amount, appliedM2) {
    const totalAtUnitRate = calculateTotal({rate: 1, rateUnit}, appliedM2);
    return {rate: amount / convertAmount(totalAtUnitRate, unit), rateUnit};
}

/**
 * Used beside calculated; null while the job's totals are only calculated. The
 * products of a mix keep their proportions, so they share one `ratio` of the two.
 */
export function summarizeUsage(job, passes) {
    const appliedM2 = getAppliedAreaM2(job);
    if (!job.usage || !(appliedM2 > 0) || findUsageProblem(job, passes)) {
        return null;
    }
    const {kind, amount, unit} = job.usage;
    const contents = getContents(job, unit);
    const usedAmount = calculateUsedAmount(job.usage, job.loads);
    const calculatedAmount = contents.amountPerM2 * appliedM2;
    const ratio = usedAmount / calculatedAmount;
    return {
        used: {amount: usedAmount, unit},
        calculated: {amount: calculatedAmount, unit},
        actualRate: calculateActualRate(contents, usedAmount, appliedM2),
        loaded: kind === 'left' ? {amount: usedAmount + amount, unit} : null,
        left: kind === 'left' ? {amount, unit} : null,
        products: job.products.map((product, index) =>
            contents.productIndexes.includes(index)
                ? {
                      calculated: calculateTotal(product, appliedM2),
                      actualRate: product.rate * ratio,
                      ratio
                  }
                : null
        )
    };
}
