import {listFieldWork} from '../../database/fieldWork';
import {listPassRows} from '../../database/passes';
import {listWorkDays} from '../../utils/record/days';
import {calculateReentryAt} from '../../utils/record/summarizeJob';

const MS_PER_HOUR = 3600000;
// How long after its job a product without an interval may still restrict entry.
const UNKNOWN_INTERVAL_HOURS = 30 * 24;

/**
 * @typedef {object} FieldActivity
 * @property {{implementType: string, endedAt: string, utcOffsetMinutes: number}} lastWork
 * @property {{timeMs: number, lastDay: object}|null} reentry the latest re-entry time of the
 *     field's jobs, with the last day of its job; null when all are long past
 * @property {boolean} hasMissingInterval whether a product of a recent job has no interval
 * @property {boolean} hasUnfinishedJob whether a job with a running interval can still be continued
 */

const isWithinHours = ({endedAt}, hours, nowMs) =>
    Date.parse(endedAt) + hours * MS_PER_HOUR >= nowMs;

async function readReentry(database, work, nowMs) {
    const hours = Math.max(
        0,
        ...work.intervals.map(({reentryHours}) => reentryHours ?? 0)
    );
    // The extra hour allows for the rounding of the exact time.
    if (hours === 0 || !isWithinHours(work, hours + 1, nowMs)) {
        return null;
    }
    const days = listWorkDays(work, await listPassRows(database, work.jobId));
    const reentryAt = calculateReentryAt(work.intervals, days);
    return reentryAt && {timeMs: Date.parse(reentryAt), lastDay: days.at(-1)};
}

/** @returns {Promise<Map<string, FieldActivity>>} by field id, for the fields that have work */
export async function readFieldActivity(database, nowMs) {
    const activityByField = new Map();
    for (const work of await listFieldWork(database)) {
        const activity = activityByField.get(work.fieldId) ?? {
            reentry: null,
            hasMissingInterval: false,
            hasUnfinishedJob: false
        };
        const reentry = await readReentry(database, work, nowMs);
        if (reentry?.timeMs > (activity.reentry?.timeMs ?? 0)) {
            activity.reentry = reentry;
        }
        if (reentry && work.status !== 'finished') {
            activity.hasUnfinishedJob = true;
        }
        if (
            (reentry || isWithinHours(work, UNKNOWN_INTERVAL_HOURS, nowMs)) &&
            work.intervals.some(({reentryHours}) => reentryHours === null)
        ) {
            activity.hasMissingInterval = true;
        }
        activityByField.set(work.fieldId, {...activity, lastWork: work});
    }
    return activityByField;
}
