import isEqual from 'fast-deep-equal';

import {findPreviousImplementJob} from '../../database/jobLists';
import {requireJob, reviseJob} from '../../database/jobs';
import {listPassRows} from '../../database/passes';
import {readNextRowIndex} from '../../database/points';
import {ApplicationError} from '../../utils/ApplicationError';
import {hasSameMixContents} from '../../utils/implement';
import {LIMITS} from '../../utils/limits';
import {getJobContents, getTank} from '../../utils/record/tank';
import {calculateLeftover, countStoredPoints} from '../../utils/record/usage';
import {formatIsoTime} from '../../utils/time';
import {createTankMonitor} from './createTankMonitor';
import {
    addFullStart,
    addLoad,
    correctLevel,
    createTankLevel,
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
                : 0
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
        async findLeftover(jobId) {
            const job = await requireJob(database, jobId);
            const previousJob = await findPreviousImplementJob(database, job);
            const leftover =
                previousJob &&
                calculateLeftover(
                    previousJob,
                    await listPassRows(database, previousJob.id)
                );
            return (
                leftover && {
                    ...leftover,
                    jobName: previousJob.name,
                    isSameMix: hasSameMixContents(previousJob, job)
                }
            );
        },

        /** Another job that loaded or drove the implement after this job's level was last set; or null. */
        async findInterveningJob(jobId) {
            const job = await requireJob(database, jobId);
            const otherJob = await findPreviousImplementJob(database, job);
            if (!job.tankLevel || !otherJob) {
                return null;
            }
            const passRows = await listPassRows(database, otherJob.id);
            const isIntervening = [
                otherJob.tankLevel?.readAt,
                passRows.at(-1)?.startedAt
            ].some(time => time > job.tankLevel.readAt);
            return isIntervening ? otherJob : null;
        },

        /** Logs `amount`, in the tank's unit, as added now. A repeated `id` is logged once. */
        async logLoad(jobId, {id = createId(), amount}) {
            validateAmount(amount, Number.MIN_VALUE);
            await changeJob(jobId, (job, progress) =>
                job.loads.some(load => load.id === id)
                    ? null
                    : addLoad(job, requireTank(job), progress, {
                          id,
                          amount,
                          createId
                      })
            );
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
            await changeJob(jobId, (job, progress) =>
                correctLevel(job, requireTank(job), progress, {
                    id: createId(),
                    amount
                })
            );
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
                const {unit, isSprayMix} = getJobContents(job);
                const pointCount = countStoredPoints(passRows);
                return {
                    usage: {kind, amount, unit, isSprayMix, pointCount},
                    ...(kind === 'left' && {
                        tankLevel: createTankLevel(progress, {amount, unit})
                    })
                };
            });
        },

        clearUsage: jobId => changeJob(jobId, () => ({usage: null}))
    };
}
