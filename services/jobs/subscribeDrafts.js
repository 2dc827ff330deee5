import {listDraftJobs} from '../../database/jobLists';
import {findJob} from '../../database/jobs';
import {copyImplement, copyMix} from '../../utils/implement';
import {logError} from '../../utils/logError';

// `createEdit` returns the arguments of `editJob` for `(document, job)`; the document is null after its deletion.
const SOURCES = [
    {kind: 'field', idMember: 'fieldId', createEdit: field => [{}, {field}]},
    {
        kind: 'implement',
        idMember: 'implementId',
        createEdit: implement => [implement ? copyImplement(implement) : {}]
    },
    {
        kind: 'mix',
        idMember: 'mixId',
        // A logged load was mixed at the job's present rates.
        createEdit: (mix, job) => [
            mix && job.loads.length === 0 ? copyMix(mix) : {}
        ]
    }
];

/**
 * Makes each job without points follow the edits of its field, implement and mix. It loses a
 * deleted field, and keeps its copy of a deleted implement or mix.
 */
export function subscribeDrafts({database, documents, jobQueue, editJob}) {
    async function updateDraft(jobId, {kind, idMember, createEdit}) {
        const job = await findJob(database, jobId);
        if (job?.status === 'draft' && job[idMember]) {
            const document = await documents
                .getCollection(kind)
                .getDocument(job[idMember]);
            await editJob(jobId, ...createEdit(document, job));
        }
    }

    async function updateDrafts(source, changedIds) {
        for (const job of await listDraftJobs(database)) {
            if (changedIds.includes(job[source.idMember])) {
                await jobQueue.enqueue(job.id, () =>
                    updateDraft(job.id, source)
                );
            }
        }
    }

    for (const source of SOURCES) {
        documents
            .getCollection(source.kind)
            .subscribe(({savedIds, deletedIds}) =>
                updateDrafts(source, [...savedIds, ...deletedIds]).catch(
                    error =>
                        logError(
                            `Drafts did not follow their ${source.kind}`,
                            error
                        )
                )
            );
    }
}
