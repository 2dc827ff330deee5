import {calculateTotal, getAppliedAreaM2} from './amounts';
import {listWorkDays, mergePeriods} from './days';
import {summarizeUsage} from './usage';

const MS_PER_MINUTE = 60000;
const MINUTES_PER_HOUR = 60;

/**
 * The longest restricted-entry interval, counted from the end of the
 * application. It is rounded up, because times are shown without seconds.
 */
export function calculateReentryAt(products, days) {
    const intervals = products
        .map(product => product.reentryHours)
        .filter(hours => hours !== null);
    if (intervals.length === 0 || days.length === 0) {
        return null;
    }
    const minuteCount =
        Date.parse(mergePeriods(days).endedAt) / MS_PER_MINUTE +
        Math.max(...intervals) * MINUTES_PER_HOUR;
    return new Date(Math.ceil(minuteCount) * MS_PER_MINUTE).toISOString();
}

function calculateRecordTotal(product, productUsage, appliedAreaM2) {
    const total = calculateTotal(product, appliedAreaM2);
    return (
        total && {...total, amount: total.amount * (productUsage?.ratio ?? 1)}
    );
}

/**
 * The calculated part of a job's record. `productTotals` has one entry for
 * each product: `{amount, unit}`, or null when it has no rate or the job no area.
 * It is the amount used where `usage.products` has an entry, and otherwise the
 * rate times the applied area.
 */
export function summarizeJob(job, passes) {
    const days = listWorkDays(job, passes);
    const usage = summarizeUsage(job, passes);
    return {
        usage,
        productTotals: job.products.map((product, index) =>
            job.hasCoverageFailed
                ? null
                : calculateRecordTotal(
                      product,
                      usage?.products[index],
                      getAppliedAreaM2(job)
                  )
        ),
        reentryAt: calculateReentryAt(job.products, days),
        days
    };
}
