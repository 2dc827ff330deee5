// Each function returns the changes of a job's `loads`, `tankLevel` and `usage`.
import {hasCountedPoints} from '../../utils/passes';
import {convertAmount} from '../../utils/record/amountUnits';
import {
    calculateBalance,
    calculateLevel,
    getReadingAreas,
    hasAppliedSince
} from '../../utils/record/tank';

/**
 * @typedef {object} JobProgress the time of a reading, and the job's progress then
 * @property {string} time
 * @property {number} utcOffsetMinutes
 * @property {object} totals
 * @property {number} passIndex with `rowIndex`, the first point that is not recorded yet
 * @property {number} rowIndex
 * @property {import('./findIntervention').Intervention|null} intervention
 */

const sortLoads = loads =>
    [...loads].sort((a, b) => a.loadedAt.localeCompare(b.loadedAt));

const createLoad = ({time, utcOffsetMinutes}, members) => ({
    loadedAt: time,
    utcOffsetMinutes,
    ...members
});

const createTankLevel = (progress, {amount, unit, loadId = null}) => ({
    amount,
    unit,
    loadId,
    readAt: progress.time,
    passIndex: progress.passIndex,
    rowIndex: progress.rowIndex,
    ...getReadingAreas(progress.totals)
});

/** What was left at Finish no longer gives the amount used once the level changes. */
const clearRemainderUsage = usage => (usage?.kind === 'left' ? null : usage);

/** Work before the first reading came from an unlogged amount, which the loads record. */
function addUnloggedOpening(job, tank, progress, id) {
    const isUnlogged =
        job.loads.length === 0 && hasAppliedSince(tank, null, progress.totals);
    const opening = createLoad(
        {time: job.createdAt, utcOffsetMinutes: job.utcOffsetMinutes},
        {id, kind: 'opening', amount: null, unit: tank.unit}
    );
    return isUnlogged ? [opening] : job.loads;
}

export function addLoad(job, tank, progress, {id, amount, createId}) {
    const {unit, capacity} = tank;
    const level = calculateLevel(tank, job.tankLevel, progress.totals) ?? 0;
    return {
        loads: [
            ...addUnloggedOpening(job, tank, progress, createId()),
            createLoad(progress, {id, kind: 'load', amount, unit})
        ],
        tankLevel: createTankLevel(progress, {
            amount: Math.min(capacity, level + amount),
            unit,
            loadId: id
        }),
        usage: clearRemainderUsage(job.usage)
    };
}

/** Logs a full load before the job's first point. */
export function addFullStart(job, {capacity, unit}, {id, startedAt}) {
    const start = {
        time: startedAt,
        utcOffsetMinutes: job.utcOffsetMinutes,
        totals: {areaM2: 0, overlapM2: 0},
        passIndex: 0,
        rowIndex: 0
    };
    return {
        loads: [createLoad(start, {id, kind: 'load', amount: capacity, unit})],
        tankLevel: createTankLevel(start, {amount: capacity, unit, loadId: id})
    };
}

/**
 * After some work, a difference from the calculated level went onto the field.
 * Straight after the start, a load or Finish it cannot have, so it is logged
 * with the loads, whose sum then still gives the amount used.
 */
export function correctLevel(job, tank, progress, {id, amount}) {
    const {unit} = tank;
    const {loads, tankLevel, usage} = job;
    const level = calculateLevel(tank, tankLevel, progress.totals);
    const isStart = loads.length === 0 && tankLevel === null;
    const isLevelAccounted =
        isStart ||
        (level !== null &&
            (tankLevel.loadId !== null || usage?.kind === 'left'));
    if (
        !isLevelAccounted ||
        hasAppliedSince(tank, tankLevel, progress.totals)
    ) {
        return {
            loads: addUnloggedOpening(job, tank, progress, id),
            tankLevel: createTankLevel(progress, {amount, unit}),
            usage: clearRemainderUsage(usage)
        };
    }
    const difference = amount - (level ?? 0);
    const entry = createLoad(progress, {
        id,
        kind: loads.length === 0 ? 'opening' : 'adjustment',
        amount: difference,
        unit
    });
    return {
        loads: difference === 0 ? loads : [...loads, entry],
        tankLevel: createTankLevel(progress, {amount, unit, loadId: id}),
        usage: clearRemainderUsage(usage)
    };
}

/**
 * The difference from the job's own level is what the intervening job took or added.
 * It is logged with the loads, so that it does not count as used by this job.
 */
export function confirmOutdatedLevel(job, tank, progress, {id, amount}) {
    const {unit} = tank;
    // After a Resume, the job may have applied more than it had loaded itself.
    const calculateOwnLevel = progress.intervention.hasResumed
        ? calculateBalance
        : calculateLevel;
    const ownLevel = calculateOwnLevel(tank, job.tankLevel, progress.totals);
    const adjustment = createLoad(progress, {
        id,
        kind: 'adjustment',
        amount: ownLevel === null ? null : amount - ownLevel,
        unit
    });
    return {
        loads: adjustment.amount === 0 ? job.loads : [...job.loads, adjustment],
        tankLevel: createTankLevel(progress, {amount, unit, loadId: id}),
        usage: clearRemainderUsage(job.usage)
    };
}

/**
 * What the job left at its end. `readAt` is that of its last work or reading: the time
 * of entry, which can be weeks later, would outdate the level of a job in between.
 */
export function createRemainderLevel(job, passes, progress, quantity) {
    const times = [
        job.tankLevel?.readAt,
        job.enteredWork?.endedAt,
        ...passes.filter(hasCountedPoints).map(pass => pass.endedAt)
    ].filter(time => time && time <= progress.time);
    return {
        ...createTankLevel(progress, quantity),
        readAt: times.sort().at(-1) ?? progress.time
    };
}

/** The level follows an edit of the load that set it, and of any load after it. */
function shiftLevel(tankLevel, loads, editedLoads) {
    const {amount, unit, loadId, readAt} = tankLevel;
    const sumInLevel = entries =>
        entries
            .filter(({id, loadedAt}) => id === loadId || loadedAt > readAt)
            .reduce((sum, load) => sum + (convertAmount(load, unit) ?? 0), 0);
    const difference = sumInLevel(editedLoads) - sumInLevel(loads);
    const isUnconfirmed =
        loadId !== null && editedLoads.every(load => load.amount === null);
    return isUnconfirmed
        ? null
        : {...tankLevel, amount: Math.max(0, amount + difference)};
}

export const replaceLoads = ({loads, tankLevel, usage}, editedLoads) => ({
    loads: sortLoads(editedLoads),
    tankLevel:
        tankLevel === null || usage?.kind === 'left'
            ? tankLevel
            : shiftLevel(tankLevel, loads, editedLoads)
});
