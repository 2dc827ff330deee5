import isEqual from 'fast-deep-equal';

import {readJobBoundary, writeJobBoundary} from '../../database/jobBoundaries';
import {
    listJobsByFieldId,
    listJobsWithWorkInRange,
    searchJobs,
    sumJobsOfYear,
    sumSearchedJobs
} from '../../database/jobLists';
import {
    deleteJobRow,
    findJob,
    insertJob,
    requireJob,
    reviseJob
} from '../../database/jobs';
import {readMeanAccuracyM} from '../../database/points';
import {getCoverageSettings} from '../../utils/coverageSettings';
import {getNameKey, splitSearchTerms} from '../../utils/search';
import {formatIsoTime} from '../../utils/time';
import {createDraftUpdater} from './createDraftUpdater';
import {createJobTransfer} from './createJobTransfer';
import {createPassEditor} from './createPassEditor';
import {applyEnteredWork, moveWeatherReadings} from './enteredWork';
import {addSearchText, normalizeDetails, validateDetails} from './jobDetails';
import {copyField, listJobsInside, moveDocumentsToField} from './jobFields';

/**
 * Merges entries of the same name. The first one takes precedence, and later ones supply
 * the `fillableMembers` that it lacks.
 */
function mergeByName(entries, nameMember, fillableMembers = []) {
    const entryByName = new Map();
    for (const entry of entries) {
        const name = getNameKey(entry[nameMember]);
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
    coverage,
    documents
}) {
    const getTimestamp = () => formatIsoTime(clock.getTime());

    async function createJob(values, {field = null} = {}) {
        const details = normalizeDetails(values);
        validateDetails(details);
        const id = createId();
        const createdAt = getTimestamp();
        const {boundary, ...fieldMembers} = copyField(field);
        await database.runTransaction(async connection => {
            await insertJob(connection, {
                ...addSearchText({...details, ...fieldMembers}),
                id,
                status: 'draft',
                revision: 1,
                createdAt,
                updatedAt: createdAt,
                utcOffsetMinutes: clock.getUtcOffsetMinutes()
            });
            await writeJobBoundary(connection, id, boundary);
            if (details.enteredWork) {
                await applyEnteredWork(connection, {...details, id});
            }
        });
        jobEvents.emit({type: 'saved', jobId: id});
        return requireJob(database, id);
    }

    /** `job` and `editedJob` each have a `boundary`. */
    async function saveEdit(job, editedJob, {inTransaction, onProgress}) {
        const {boundary, fieldId, field} = editedJob;
        async function writeEdit(connection) {
            await reviseJob(connection, job.id, {
                ...addSearchText({
                    ...normalizeDetails(editedJob),
                    fieldId,
                    field
                }),
                updatedAt: getTimestamp()
            });
            await writeJobBoundary(connection, job.id, boundary);
            await inTransaction(connection);
        }
        if (editedJob.enteredWork) {
            // It has no points, so a rebuild would replace its area with 0.
            await database.runTransaction(async connection => {
                await writeEdit(connection);
                await applyEnteredWork(connection, editedJob);
                await coverage.invalidateOutline(connection, job.id);
            });
            coverage.closeJob(job.id);
            jobEvents.emit({type: 'saved', jobId: job.id});
        } else if (
            isEqual(getCoverageSettings(editedJob), getCoverageSettings(job)) &&
            isEqual(boundary, job.boundary)
        ) {
            await database.runTransaction(writeEdit);
            jobEvents.emit({type: 'saved', jobId: job.id});
        } else {
            await coverage.rebuildJob(editedJob, {
                boundary,
                inTransaction: writeEdit,
                onProgress
            });
        }
    }

    /** The caller holds the job's `jobQueue` turn. */
    async function editJob(jobId, changes, {field, onProgress} = {}) {
        const job = {
            ...(await requireJob(database, jobId)),
            boundary: await readJobBoundary(database, jobId)
        };
        const editedJob = {
            ...job,
            ...normalizeDetails({...job, ...changes}),
            // Without it, the entered area would pass for a measured one.
            enteredWork: changes.enteredWork ?? job.enteredWork,
            ...(field !== undefined && copyField(field))
        };
        editedJob.weatherReadings = moveWeatherReadings(
            editedJob,
            job.enteredWork
        );
        validateDetails(editedJob);
        const moveDocuments = writer =>
            field && moveDocumentsToField(writer, job, field);
        if (!isEqual(editedJob, {...job, ...normalizeDetails(job)})) {
            await documents.runTransaction(moveDocuments, inTransaction =>
                saveEdit(job, editedJob, {inTransaction, onProgress})
            );
        } else if (field) {
            await documents.runTransaction(moveDocuments);
        }
        return requireJob(database, jobId);
    }

    /** @param [options.field] a Field to copy, or null for none; without it, the job keeps its copy */
    const updateJob = (jobId, changes, options) =>
        jobQueue.enqueue(jobId, () => editJob(jobId, changes, options));

    const draftUpdater = createDraftUpdater({
        database,
        documents,
        jobQueue,
        editJob
    });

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

    const jobTransfer = createJobTransfer({
        database,
        createId,
        jobQueue,
        jobEvents,
        coverage
    });

    return {
        ...createPassEditor({database, clock, jobQueue, passWriter, coverage}),
        ...jobTransfer,
        async initializeService() {
            await jobTransfer.initializeService();
            await draftUpdater.applyPendingUpdates();
        },
        createJob,
        updateJob,
        setJobField: (jobId, field, options) =>
            updateJob(jobId, {}, {...options, field}),
        deleteJob,
        getJob: jobId => findJob(database, jobId),
        listJobs: ({search, limit, offset} = {}) =>
            searchJobs(database, {
                searchTerms: splitSearchTerms(search),
                limit,
                offset
            }),
        getJobBoundary: jobId => readJobBoundary(database, jobId),
        listJobsOfField: fieldId => listJobsByFieldId(database, [fieldId]),
        listJobsInside: field => listJobsInside(database, field),
        listJobsInRange: ({from, to}) =>
            listJobsWithWorkInRange(database, {
                from: formatIsoTime(from),
                to: formatIsoTime(to)
            }),
        getMeanAccuracyM: jobId => readMeanAccuracyM(database, jobId),
        getYearTotals: year => sumJobsOfYear(database, year),
        getSearchTotals: search =>
            sumSearchedJobs(database, splitSearchTerms(search)),
        getSuggestions: async () =>
            collectSuggestions(await searchJobs(database, {})),
        subscribe: jobEvents.subscribe
    };
}
