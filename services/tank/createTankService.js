import isEqual from 'fast-deep-equal';

import {findPreviousImplementJob} from '../../database/jobLists';
import {requireJob, reviseJob} from '../../database/jobs';
import {listPassRows} from '../../database/passes';
import {readNextRowIndex} from '../../database/points';
import {ApplicationError} from '../../utils/ApplicationError';
import {hasSameMixContents} from '../../utils/implement';
import {LIMITS} from '../../utils/limits';
import {getJobContents, getTank} from '../../utils/record/tank';
import {calculateCarryover, countStoredPoints} from '../../utils/record/usage';
import {formatIsoTime} from '../../utils/time';
import {createTankMonitor} from './createTankMonitor';
import {findIntervention} from './findIntervention';
import {
    addFullStart,
    addLoad,
    confirmOutdatedLevel,
    correctLevel,
    createRemainderLevel,
    replaceLoads
} from './tankChanges';

function validateAmount(amount, minimum = 0) {
    if (
        !Number.isFinite(amount) ||
        amount < minimum ||
        amount > LIMITS.tankAmount
    ) {
        throw new ApplicationError(
            'invalidAmount',
            `amount must be from ${minimum} to ${LIMITS.tankAmount}, not ${amount}`
        );
    }
}

function requireTank(job) {
    const tank = getTank(job);
    if (!tank || tank.problem) {
        throw new ApplicationError(
            'noTank',
            `Job ${job.id} has no capacity with a matching rate`
        );
    }
    return tank;
}

const createOutdatedLevelError = (jobId, {jobName}) =>
    new ApplicationError(
        'levelOutdated',
        `The tankLevel of job ${jobId} precedes the use of its implement by job '${jobName}'`
    );

/** A job's loads, the level of its tank and the amount that it used. Each command is one write. */
export function createTankService({
    database,
    clock,
    createId,
    coverage,
    jobQueue,
    jobEvents,
    passWriter,
    location,
    recorder,
    vibration
}) {
    const monitor = createTankMonitor({
        database,
        clock,
        coverage,
        jobEvents,
        location,
        recorder,
        vibration
    });

    /** @returns {Promise<import('./tankChanges').JobProgress>} */
    async function readJobProgress(connection, job, passRows) {
        const lastRow = passRows.at(-1);
        const liveTotals = coverage.getState().totalsByJobId[job.id];
        return {
            time: formatIsoTime(clock.getTime()),
            utcOffsetMinutes: clock.getUtcOffsetMinutes(),
            totals: (job.status === 'recording' && liveTotals) || job,
            passIndex: lastRow?.index ?? 0,
            rowIndex: lastRow
                ? await readNextRowIndex(connection, lastRow.passKey)
                : 0,
            intervention: await findIntervention(connection, job, clock)
        };
    }

    async function writeChanges(connection, jobId, getChanges) {
        const job = await requireJob(connection, jobId);
        const passRows = await listPassRows(connection, jobId);
        const progress = await readJobProgress(connection, job, passRows);
        const changes = getChanges(job, progress, passRows);
        if (changes?.loads?.length > LIMITS.loadCount) {
            throw new ApplicationError(
                'loadLimitReached',
                `Job ${jobId} has ${job.loads.length} loads`
            );
        }
        if (!isEqual({...job, ...changes}, job)) {
            await reviseJob(connection, jobId, {
                ...changes,
                updatedAt: progress.time
            });
        }
    }

    /** `getChanges(job, progress, passRows)` returns null to change nothing. No recalculation or point intervenes. */
    async function changeJob(jobId, getChanges) {
        await jobQueue.enqueue(jobId, () =>
            passWriter.runAfterFlush(jobId, () =>
                database.runTransaction(connection =>
                    writeChanges(connection, jobId, getChanges)
                )
            )
        );
        jobEvents.emit({type: 'saved', jobId});
    }

    const omitLoad = (job, loadId) =>
        job.loads.filter(load => load.id !== loadId);

    return {
        ...monitor,

        /** What the implement's previous job left in the tank, as `{amount, unit, jobName, isSameMix}`; or null. */
        async findCarryover(jobId) {
            const job = await requireJob(database, jobId);
            const previousJob = await findPreviousImplementJob(database, job);
            if (
                !previousJob ||
                (await findIntervention(database, previousJob, clock))
            ) {
                return null;
            }
            const carryover = calculateCarryover(
                previousJob,
                await listPassRows(database, previousJob.id)
            );
            return (
                carryover && {
                    ...carryover,
                    jobName: previousJob.name,
                    isSameMix: hasSameMixContents(previousJob, job)
                }
            );
        },

        /** Another job's use of the implement since this job's level was last set; or null. */
        findIntervention: async jobId =>
            findIntervention(
                database,
                await requireJob(database, jobId),
                clock
            ),

        /** Logs `amount`, in the tank's unit, as added now. A repeated `id` is logged once. */
        async logLoad(jobId, {id = createId(), amount}) {
            validateAmount(amount, Number.MIN_VALUE);
            await changeJob(jobId, (job, progress) => {
                if (job.loads.some(load => load.id === id)) {
                    return null;
                }
                if (progress.intervention) {
                    throw createOutdatedLevelError(
                        jobId,
                        progress.intervention
                    );
                }
                return addLoad(job, requireTank(job), progress, {
                    id,
                    amount,
                    createId
                });
            });
        },

        /** For a job that began with a full tank and has no load logged. */
        logFullStart: jobId =>
            changeJob(jobId, (job, progress, passRows) =>
                job.loads.length > 0
                    ? null
                    : addFullStart(job, requireTank(job), {
                          id: createId(),
                          startedAt: passRows[0]?.startedAt ?? progress.time
                      })
            ),

        /** Sets what is in the tank now, in its unit. */
        async setLevel(jobId, amount) {
            validateAmount(amount);
            await changeJob(jobId, (job, progress) => {
                const getChanges = progress.intervention
                    ? confirmOutdatedLevel
                    : correctLevel;
                return getChanges(job, requireTank(job), progress, {
                    id: createId(),
                    amount
                });
            });
        },

        /** Replaces the Load with the id of `load`, or adds one that was not logged. */
        async saveLoad(jobId, load) {
            validateAmount(
                load.amount,
                load.kind === 'adjustment' ? -LIMITS.tankAmount : 0
            );
            await changeJob(jobId, job =>
                replaceLoads(job, [...omitLoad(job, load.id), load])
            );
        },

        deleteLoad: (jobId, loadId) =>
            changeJob(jobId, job => replaceLoads(job, omitLoad(job, loadId))),

        /** `kind` is 'left' or 'used', and `amount` is in the unit of `getJobContents`. */
        async setUsage(jobId, {kind, amount}) {
            validateAmount(amount, kind === 'used' ? Number.MIN_VALUE : 0);
            await changeJob(jobId, (job, progress, passRows) => {
                if (kind === 'left' && progress.intervention?.hasResumed) {
                    throw createOutdatedLevelError(
                        jobId,
                        progress.intervention
                    );
                }
                const {unit, isSprayMix} = getJobContents(job);
                const pointCount = countStoredPoints(passRows);
                return {
                    usage: {kind, amount, unit, isSprayMix, pointCount},
                    ...(kind === 'left' && {
                        tankLevel: createRemainderLevel(
                            job,
                            passRows,
                            progress,
                            {
                                amount,
                                unit
                            }
                        )
                    })
                };
            });
        },

        clearUsage: jobId => changeJob(jobId, () => ({usage: null}))
    };
}
