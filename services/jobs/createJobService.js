import {
    addWorkDates,
    deleteJobRow,
    findJob,
    insertJob,
    listJobsWithPassInRange,
    requireJob,
    reviseJob,
    searchJobs,
    sumJobsOfYear
} from '../../database/jobs';
import {readMeanAccuracyM} from '../../database/points';
import {formatIsoTime} from '../../utils/time';
import {createJobTransfer} from './createJobTransfer';
import {createPassEditor} from './createPassEditor';
import {
    addSearchText,
    foldText,
    normalizeDetails,
    validateDetails
} from './jobDetails';

const isSameJson = (a, b) => JSON.stringify(a) === JSON.stringify(b);

const splitSearchTerms = search => foldText(search ?? '').match(/\S+/g) ?? [];

/**
 * Merges entries of the same name. The first one wins, and later ones supply
 * the `fillableMembers` that it lacks.
 */
function mergeByName(entries, nameMember, fillableMembers = []) {
    const entryByName = new Map();
    for (const entry of entries) {
        const name = foldText(entry[nameMember] ?? '').trim();
        const mergedEntry = entryByName.get(name) ?? {...entry};
        for (const member of fillableMembers) {
            mergedEntry[member] ??= entry[member];
        }
        entryByName.set(name, mergedEntry);
    }
    entryByName.delete('');
    return [...entryByName.values()];
}

/** Lists the distinct products, customers and operators of `jobs`, in order. */
function collectSuggestions(jobs) {
    return {
        products: mergeByName(
            jobs.flatMap(job => job.products),
            'name',
            ['registrationNumber', 'activeIngredient', 'reentryHours']
        ),
        customers: mergeByName(
            jobs.map(({customer}) => ({customer})),
            'customer'
        ).map(({customer}) => customer),
        operators: mergeByName(
            jobs.map(({operator, licenseNumber}) => ({
                operator,
                licenseNumber
            })),
            'operator',
            ['licenseNumber']
        )
    };
}

/** Creates, edits, lists, transfers and deletes jobs and their passes. */
export function createJobService({
    database,
    clock,
    createId,
    jobQueue,
    jobEvents,
    passWriter,
    coverage
}) {
    const getTimestamp = () => formatIsoTime(clock.getTime());

    async function createJob(values) {
        const details = normalizeDetails(values);
        validateDetails(details);
        const id = createId();
        const createdAt = getTimestamp();
        await insertJob(database, {
            ...addSearchText(details),
            id,
            status: 'draft',
            revision: 1,
            createdAt,
            updatedAt: createdAt,
            utcOffsetMinutes: clock.getUtcOffsetMinutes()
        });
        jobEvents.emit({type: 'saved', jobId: id});
        return requireJob(database, id);
    }

    async function saveDetails(job, details, onProgress) {
        const writeDetails = connection =>
            reviseJob(connection, job.id, {
                ...addSearchText(details),
                updatedAt: getTimestamp()
            });
        if (details.widthM === job.widthM) {
            await database.runTransaction(writeDetails);
            jobEvents.emit({type: 'saved', jobId: job.id});
        } else {
            await coverage.rebuildJob(
                {...job, ...details},
                {inTransaction: writeDetails, onProgress}
            );
        }
    }

    const updateJob = (jobId, changes, {onProgress} = {}) =>
        jobQueue.enqueue(jobId, async () => {
            const job = await requireJob(database, jobId);
            const details = normalizeDetails({...job, ...changes});
            validateDetails(details);
            if (!isSameJson(details, normalizeDetails(job))) {
                await saveDetails(job, details, onProgress);
            }
            return requireJob(database, jobId);
        });

    async function setGuidanceLine(jobId, guidanceLine) {
        await database.runTransaction(async connection => {
            const job = await requireJob(connection, jobId);
            if (!isSameJson(guidanceLine, job.guidanceLine)) {
                await reviseJob(connection, jobId, {
                    guidanceLine,
                    updatedAt: getTimestamp()
                });
            }
        });
        jobEvents.emit({type: 'saved', jobId});
    }

    const deleteJob = (jobId, {inTransaction} = {}) =>
        jobQueue.enqueue(jobId, () =>
            passWriter.runBetweenWrites(async () => {
                await database.runTransaction(async connection => {
                    await inTransaction?.(connection);
                    await deleteJobRow(connection, jobId);
                });
                jobEvents.emit({type: 'deleted', jobId});
            })
        );

    const listJobs = ({search, limit, offset} = {}) =>
        searchJobs(database, {
            searchTerms: splitSearchTerms(search),
            limit,
            offset
        });

    return {
        ...createPassEditor({database, clock, jobQueue, passWriter, coverage}),
        ...createJobTransfer({
            database,
            createId,
            jobQueue,
            jobEvents,
            coverage
        }),
        createJob,
        updateJob,
        setGuidanceLine,
        deleteJob,
        getJob: jobId => findJob(database, jobId),
        listJobs,
        listDatedJobs: async filter =>
            addWorkDates(database, await listJobs(filter)),
        listJobsInRange: ({from, to}) =>
            listJobsWithPassInRange(database, {
                from: formatIsoTime(from),
                to: formatIsoTime(to)
            }),
        getMeanAccuracyM: jobId => readMeanAccuracyM(database, jobId),
        getYearTotals: year => sumJobsOfYear(database, year),
        getSuggestions: async () =>
            collectSuggestions(await searchJobs(database, {})),
        subscribe: jobEvents.subscribe
    };
}
