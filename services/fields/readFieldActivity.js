import {listFieldWork} from '../../database/fieldWork';
import {listPassRows} from '../../database/passes';
import {groupPassesByDay} from '../../utils/record/days';
import {calculateReentryAt} from '../../utils/record/summarizeJob';

const MS_PER_HOUR = 3600000;

/**
 * @typedef {object} FieldActivity
 * @property {{implementType: string, endedAt: string, utcOffsetMinutes: number}} lastWork
 * @property {number} reentryMs the latest re-entry time of the field's jobs; 0 when all are long past
 */

async function readReentryMs(database, {jobId, endedAt, reentryHours}, nowMs) {
    // The extra hour allows for the rounding of the exact time.
    const latestPossibleMs =
        Date.parse(endedAt) + (reentryHours + 1) * MS_PER_HOUR;
    if (!reentryHours || latestPossibleMs < nowMs) {
        return 0;
    }
    const days = groupPassesByDay(await listPassRows(database, jobId));
    const reentryAt = calculateReentryAt([{reentryHours}], days);
    return reentryAt ? Date.parse(reentryAt) : 0;
}

/** @returns {Promise<Map<string, FieldActivity>>} by field id, for the fields that have work */
export async function readFieldActivity(database, nowMs) {
    const activityByField = new Map();
    for (const work of await listFieldWork(database)) {
        activityByField.set(work.fieldId, {
            lastWork: work,
            reentryMs: Math.max(
                activityByField.get(work.fieldId)?.reentryMs ?? 0,
                await readReentryMs(database, work, nowMs)
            )
        });
    }
    return activityByField;
}
