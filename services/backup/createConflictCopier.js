import {v5 as createNameUuid} from 'uuid';

import {updateBackups, updateJobBackup} from '../../database/backups';
import {CHILD_KINDS} from '../../database/documents';
import {UPLOAD_REQUEST_PATCH} from '../sync/backupPatches';
import {createCopyName} from '../sync/createCopyName';

const CHILD_COPY_NAMESPACE = 'c2a7d0e4-5b1f-4c83-9e6a-41f8b3d75c20';

/** The same on each attempt, so that a retry finds the flags and lines that it has copied. */
const getChildCopyId = (childId, copyId) =>
    createNameUuid(`${copyId}/${childId}`, CHILD_COPY_NAMESPACE);

/** `job` as a new job with the id `copyId`. If it has selected one of its `children`, it selects the copy. */
function buildJobCopy(job, copyId, children) {
    const copy = {...job, id: copyId, name: createCopyName(job.name)};
    const line = job.guidance?.line;
    if (children.some(({content}) => content.id === line?.id)) {
        copy.guidance = {
            ...job.guidance,
            line: {...line, id: getChildCopyId(line.id, copyId)}
        };
    }
    return copy;
}

/**
 * Returns `copyLocalVersion(session, jobId)`, which saves this device's version of a job as a new
 * job, with its own flags and guidance lines, and requests their upload.
 */
export function createConflictCopier({createId, documents, jobs, store}) {
    /** Resolves to `{kind, content}` for each flag and line whose parent is the job. */
    async function listChildren(jobId) {
        const children = [];
        for (const kind of CHILD_KINDS) {
            const collection = documents.getCollection(kind);
            for (const content of await collection.listChildren([jobId])) {
                children.push({kind, content});
            }
        }
        return children;
    }

    /** Copies those of `children` that the job `copyId` does not have yet. */
    async function buildChildCopies(children, copyId) {
        const existingIds = new Set(
            (await listChildren(copyId)).map(({content}) => content.id)
        );
        return children
            .map(({kind, content}) => ({
                kind,
                content: {
                    ...content,
                    id: getChildCopyId(content.id, copyId),
                    jobId: copyId
                }
            }))
            .filter(({content}) => !existingIds.has(content.id));
    }

    /** The id of the copy that an interrupted attempt left, unless the user has edited it; or null. */
    async function findReplaceableCopyId(session, jobId) {
        const {conflictCopy} = store.getJobBackup(session, jobId);
        const copy = conflictCopy && (await jobs.getJob(conflictCopy.id));
        return copy && copy.revision === conflictCopy.revision ? copy.id : null;
    }

    return async function copyLocalVersion(session, jobId) {
        const {userId} = session;
        const replacedId = await findReplaceableCopyId(session, jobId);
        const copyId = replacedId ?? createId();
        const snapshot = await jobs.readJobSnapshot(jobId);
        const children = await listChildren(jobId);
        const childCopies = await buildChildCopies(children, copyId);
        const uploads = [
            {kind: 'job', id: copyId},
            ...childCopies.map(({kind, content}) => ({kind, id: content.id}))
        ];

        async function saveBackups(connection, {revision}) {
            await updateBackups(
                connection,
                userId,
                uploads,
                () => UPLOAD_REQUEST_PATCH
            );
            await updateJobBackup(connection, {userId, id: jobId}, () => ({
                conflictCopy: {id: copyId, revision}
            }));
        }

        const importCopy = saveChildren =>
            jobs.importJobSnapshot(
                {
                    ...snapshot,
                    job: buildJobCopy(snapshot.job, copyId, children)
                },
                {
                    shouldReplace: replacedId !== null,
                    async inTransaction(connection, copy) {
                        await saveChildren(connection);
                        await saveBackups(connection, copy);
                    }
                }
            );

        await documents.runTransaction(
            writer => writer.saveDocuments(childCopies),
            importCopy
        );
        await store.loadBackups([copyId, jobId]);
    };
}
