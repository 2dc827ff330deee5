import {
    deleteDraftUpdate,
    insertDraftUpdate,
    listDraftUpdates
} from '../../database/draftUpdates';
import {listDraftJobs} from '../../database/jobLists';
import {findJob} from '../../database/jobs';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {copyImplement, copyMix} from '../../utils/implement';
import {logError} from '../../utils/logError';

// `createEdit` returns the arguments of `editJob` for `(document, job)`; the document is null after its deletion.
const SOURCE_BY_KIND = {
    field: {idMember: 'fieldId', createEdit: field => [{}, {field}]},
    implement: {
        idMember: 'implementId',
        createEdit: implement => [implement ? copyImplement(implement) : {}]
    },
    mix: {
        idMember: 'mixId',
        // A logged load was mixed at the job's present rates.
        createEdit: (mix, job) => [
            mix && job.loads.length === 0 ? copyMix(mix) : {}
        ]
    }
};

const isSourceChange = ({kind}) => kind in SOURCE_BY_KIND;

async function savePendingUpdates(connection, changes) {
    const sourceChanges = changes.filter(isSourceChange);
    if (sourceChanges.length === 0) {
        return;
    }
    for (const job of await listDraftJobs(connection)) {
        for (const {id, kind} of sourceChanges) {
            if (job[SOURCE_BY_KIND[kind].idMember] === id) {
                await insertDraftUpdate(connection, {jobId: job.id, kind});
            }
        }
    }
}

/**
 * Makes each job without points follow the edits of its field, implement and mix. It loses a
 * deleted field, and keeps its copy of a deleted implement or mix. An update that process death
 * or a full disk interrupts stays pending until the next `applyPendingUpdates`.
 */
export function createDraftUpdater({database, documents, jobQueue, editJob}) {
    const queue = createSerialQueue();

    async function applyUpdate({sequence, jobId, kind}) {
        const {idMember, createEdit} = SOURCE_BY_KIND[kind];
        const job = await findJob(database, jobId);
        if (job?.status === 'draft' && job[idMember]) {
            const document = await documents
                .getCollection(kind)
                .getDocument(job[idMember]);
            await editJob(jobId, ...createEdit(document, job));
        }
        await deleteDraftUpdate(database, sequence);
    }

    const logFailure = error =>
        logError('A draft did not follow its field, implement or mix', error);

    const applyPendingUpdates = () =>
        queue
            .enqueue(async () => {
                for (const update of await listDraftUpdates(database)) {
                    await jobQueue
                        .enqueue(update.jobId, () => applyUpdate(update))
                        .catch(logFailure);
                }
            })
            .catch(logFailure);

    documents.addBeforeCommitHook(savePendingUpdates);
    documents.subscribe(changes => {
        if (changes.some(isSourceChange)) {
            applyPendingUpdates();
        }
    });

    return {applyPendingUpdates};
}
