import {t} from 'i18next';

import {
    clearUploadedRevisions,
    findBackup,
    saveBackup
} from '../../database/backups';
import {ApplicationError} from '../../utils/ApplicationError';
import {LIMITS} from '../../utils/limits';
import {assertFinished} from './assertFinished';
import {
    createConflictPatch,
    createSyncedPatch,
    NO_CLOUD_COPY_PATCH
} from './backupPatches';
import {decodeJobDocument} from './jobDocument';

function createCopyName(name) {
    const suffix = ` ${t('(copy)')}`;
    let baseName = name;
    while (baseName.length + suffix.length > LIMITS.shortTextLength) {
        baseName = [...baseName].slice(0, -1).join('');
    }
    return baseName + suffix;
}

/** Applies the user's choice between this device's version of a job and another device's. */
export function createConflictResolver({api, createId, database, jobs, store}) {
    /** Rejects, and updates the row, unless the server still holds the version that the user saw. */
    async function downloadCloudVersion(session, key, conflict) {
        const document = await api
            .getJob(session, key.jobId)
            .catch(async error => {
                if (error.code === 'notFound') {
                    await store.saveBackup(key, NO_CLOUD_COPY_PATCH);
                }
                throw error;
            });
        if (document.revision !== conflict.revision) {
            await store.saveBackup(
                key,
                createConflictPatch({...conflict, ...document.job, ...document})
            );
            throw new ApplicationError(
                'conflict',
                `Job ${key.jobId} has revision ${document.revision}`
            );
        }
        return document;
    }

    async function copyLocalVersion({userId, jobId}) {
        const {job, passes, outline} = await jobs.readJobSnapshot(jobId);
        const copyId = createId();
        await jobs.importJobSnapshot(
            {
                job: {...job, id: copyId, name: createCopyName(job.name)},
                passes,
                outline
            },
            {
                inTransaction: connection =>
                    saveBackup(
                        connection,
                        {userId, jobId: copyId},
                        {uploadRequest: 'manual'}
                    )
            }
        );
        return copyId;
    }

    async function replaceLocalVersion(
        key,
        document,
        {uploadedAt, localRevision}
    ) {
        await jobs.importJobSnapshot(decodeJobDocument(document), {
            shouldReplace: true,
            async inTransaction(connection, job) {
                // The import itself adds one revision; any other is an edit made after the choice.
                if (job.revision !== localRevision + 1) {
                    throw new ApplicationError(
                        'jobChanged',
                        `Job ${job.id} changed after revision ${localRevision}`
                    );
                }
                await clearUploadedRevisions(connection, key.jobId);
                await saveBackup(
                    connection,
                    key,
                    createSyncedPatch({...document, uploadedAt}, job.revision)
                );
            }
        });
        await store.refreshJob(key.jobId);
    }

    /**
     * @param {'device'|'cloud'|'both'} choice With 'both', the cloud version keeps the job's id and
     *     link, and this device's version becomes a new job.
     * @returns {Promise<string|null>} The id of the job that has to be uploaded next, if any.
     */
    return async function resolveConflict(session, jobId, choice) {
        const key = {userId: session.userId, jobId};
        const conflict = (await findBackup(database, key))?.conflict;
        if (!conflict) {
            return null;
        }
        if (choice === 'device') {
            await store.saveBackup(key, {
                serverRevision: conflict.revision,
                uploadedRevision: null,
                uploadRequest: 'manual',
                conflict: null
            });
            return jobId;
        }

        const job = await jobs.getJob(jobId);
        assertFinished(job, jobId);
        const document = await downloadCloudVersion(session, key, conflict);
        // The copy is committed first, so that process death between the two writes loses nothing.
        const copyId = choice === 'both' ? await copyLocalVersion(key) : null;
        await replaceLocalVersion(key, document, {
            uploadedAt: conflict.uploadedAt,
            localRevision: job.revision
        });
        return copyId;
    };
}
