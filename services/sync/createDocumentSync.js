import {findBackups, updateBackups} from '../../database/backups';
import {ApplicationError} from '../../utils/ApplicationError';
import {
    belongsToOtherAccount,
    hasCloudCopy,
    hasNewerCloudVersion,
    hasNewerFormat,
    isUploadRejected,
    mayHaveCloudCopy
} from '../../utils/backupRules';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {groupById} from '../../utils/groupById';
import {UPLOAD_REQUEST_PATCH} from './backupPatches';
import {createDocumentDownloader} from './createDocumentDownloader';
import {createDocumentUploader} from './createDocumentUploader';
import {
    canWriteDocument,
    hasUnsentChange,
    isDeletedRemotely,
    listDocumentStates
} from './documentRules';

const BATCH_SIZE = 100;
// Another round follows a write that conflicted with another device's.
const MAXIMUM_ROUND_COUNT = 3;

async function mapBatches(states, processBatch) {
    const results = [];
    for (let start = 0; start < states.length; start += BATCH_SIZE) {
        results.push(
            await processBatch(states.slice(start, start + BATCH_SIZE))
        );
    }
    return results;
}

const canDownload = ({backup}) =>
    hasCloudCopy(backup) && !hasNewerFormat(backup);

const isFieldDeletion = ({kind, local}) => kind === 'field' && !local;

const isDownloadDue = (state, isAutoBackupOn) =>
    canDownload(state) &&
    hasNewerCloudVersion(state.backup) &&
    (isAutoBackupOn || state.backup.isUploadRequested);

function isUploadDue(state, isAutoBackupOn) {
    const {local, backup, isInOtherAccount} = state;
    if (
        !canWriteDocument(state) ||
        (local && isUploadRejected(backup, local))
    ) {
        return false;
    }
    return backup?.isUploadRequested
        ? Boolean(local) || hasUnsentChange(state)
        : isAutoBackupOn && !isInOtherAccount && hasUnsentChange(state);
}

/** Decides which small documents are transferred, and transfers them in batches. */
export function createDocumentSync({
    api,
    createId,
    database,
    documents,
    store
}) {
    const queue = createSerialQueue();
    const uploadBatch = createDocumentUploader({api, createId, database});
    const {downloadBatch, applyDeletions} = createDocumentDownloader({
        api,
        createId,
        documents
    });
    const listStates = session => listDocumentStates(database, session.userId);

    /** The cloud never deletes a job from a device, and so not its flags and lines either. */
    const belongsToDeletedJob = (session, {local}) =>
        Boolean(store.getJobBackup(session, local.parentId)?.isCloudDeleted);

    async function requestUploads({userId}, states) {
        if (states.length > 0) {
            await database.runTransaction(connection =>
                updateBackups(
                    connection,
                    userId,
                    states,
                    () => UPLOAD_REQUEST_PATCH
                )
            );
        }
    }

    const downloadDocuments = (session, states, {signal}) =>
        mapBatches(states, batch => downloadBatch(session, batch, {signal}));

    /**
     * Applies the deletions of other devices. A flag or line that was added or edited meanwhile counts
     * as an edit of its field, which therefore stays, whichever device deleted it.
     */
    async function reconcileDeletions(session, {isAutoBackupOn, signal}) {
        const states = await listStates(session);
        const keptParentIds = new Set(
            states
                .filter(state => state.local && !isDeletedRemotely(state))
                .filter(
                    ({backup}) => isAutoBackupOn || backup?.isUploadRequested
                )
                .map(state => state.local.parentId)
        );
        const isKept = state => keptParentIds.has(state.id);
        const cloudDeletions = states.filter(
            state =>
                isDeletedRemotely(state) &&
                !state.backup.isUploadRequested &&
                !belongsToDeletedJob(session, state)
        );
        const unsentDeletions = states.filter(
            state => !state.local && hasUnsentChange(state)
        );

        await requestUploads(session, cloudDeletions.filter(isKept));
        await downloadDocuments(
            session,
            unsentDeletions.filter(isKept).filter(canDownload),
            {signal}
        );
        if (isAutoBackupOn) {
            await mapBatches(
                cloudDeletions.filter(state => !isKept(state)),
                batch => applyDeletions(session, batch)
            );
        }
    }

    async function runRound(session, {isAutoBackupOn, signal}) {
        const downloads = (await listStates(session)).filter(state =>
            isDownloadDue(state, isAutoBackupOn)
        );
        await downloadDocuments(session, downloads, {signal});
        await reconcileDeletions(session, {isAutoBackupOn, signal});
        // Another device would keep a field whose deletion arrived before those of its children.
        const uploads = (await listStates(session))
            .filter(state => isUploadDue(state, isAutoBackupOn))
            .sort((a, b) => isFieldDeletion(a) - isFieldDeletion(b));
        const statuses = await mapBatches(uploads, batch =>
            uploadBatch(session, batch, {signal})
        );
        return new Set(statuses.flat());
    }

    async function runRounds(session, options) {
        for (let round = 0; round < MAXIMUM_ROUND_COUNT; round += 1) {
            const statuses = await runRound(session, options);
            if (statuses.has('serverOutdated')) {
                throw new ApplicationError(
                    'serverOutdated',
                    'The server does not support this formatVersion'
                );
            }
            if (!statuses.has('conflict') && !statuses.has('deleted')) {
                return;
            }
        }
    }

    async function restoreMissingDocuments(session, {signal}) {
        const states = (await listStates(session)).filter(
            state =>
                canDownload(state) &&
                (!state.local || hasNewerCloudVersion(state.backup))
        );
        return (await downloadDocuments(session, states, {signal})).flat();
    }

    async function saveLocalChanges(connection, userId, changes) {
        const backupsById = groupById(
            await findBackups(
                connection,
                changes.map(change => change.id)
            )
        );
        await updateBackups(connection, userId, changes, (backup, change) => {
            const backups = backupsById[change.id] ?? [];
            if (belongsToOtherAccount(backups, userId)) {
                return null;
            }
            const isDeletion = change.isDeleted && mayHaveCloudCopy(backup);
            return {pendingAction: isDeletion ? 'deletion' : null};
        });
    }

    return {
        transferDueDocuments: (session, options) =>
            queue.enqueue(() => runRounds(session, options)),

        /** Deletes nothing. Resolves to `{id, kind}` for each document that it saved. */
        restoreDocuments: (session, options) =>
            queue.enqueue(() => restoreMissingDocuments(session, options)),

        /**
         * Assigns new documents to the signed-in account, and marks deletions for that account only,
         * so that whoever uses the device cannot delete from the backup of another.
         */
        recordLocalChanges: (session, changes) =>
            database.runTransaction(connection =>
                saveLocalChanges(connection, session.userId, changes)
            ),

        /** Requests the documents that `job` refers to, and the flags and lines of its field and its own. */
        async requestJobUploads(session, {id, fieldId, implementId, mixId}) {
            const ids = [id, fieldId, implementId, mixId].filter(Boolean);
            const states = (await listStates(session)).filter(
                state =>
                    (ids.includes(state.id) ||
                        ids.includes((state.local ?? state.backup).parentId)) &&
                    (hasUnsentChange(state) || isDeletedRemotely(state))
            );
            await requestUploads(session, states);
        }
    };
}
