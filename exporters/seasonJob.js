import {getAppliedAreaM2} from '../utils/record/amounts';
import {mergePeriods} from '../utils/record/days';
import {summarizeJob} from '../utils/record/summarizeJob';

/**
 * @typedef {object} SeasonJob the part of a job that lies in a report's dates
 * @property {object} job
 * @property {Array} allDays
 * @property {Array} days those in the range
 * @property {object} period `days` merged into one
 * @property {boolean} isWholeJob
 * @property {Array} productTotals for each product, `{amount, unit, isUsed}` in `period`, or null
 * @property {{lat: number, lon: number}|null} [center] of the field or the coverage
 */

/**
 * Only the days from `from` to `to` (local dates, inclusive) count, so the
 * reports of adjacent ranges add up.
 *
 * @returns {SeasonJob|null} null when the job has no such day
 */
export function selectSeasonJob({job, passes}, {from, to}) {
    const {days: allDays, productTotals, usage} = summarizeJob(job, passes);
    const days = allDays.filter(({date}) => date >= from && date <= to);
    if (days.length === 0) {
        return null;
    }
    const isWholeJob = days.length === allDays.length;
    const period = mergePeriods(days);
    const share = isWholeJob
        ? 1
        : getAppliedAreaM2(period) / getAppliedAreaM2(job) || 0;
    return {
        job,
        allDays,
        days,
        period,
        isWholeJob,
        productTotals: productTotals.map(
            (total, index) =>
                total && {
                    amount: total.amount * share,
                    unit: total.unit,
                    isUsed: Boolean(usage?.products[index])
                }
        )
    };
}
