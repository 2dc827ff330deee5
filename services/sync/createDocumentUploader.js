import {updateBackups} from '../../database/backups';
import {findDocumentRows} from '../../database/documents';
import {FORMAT_VERSION} from '../../utils/backupRules';
import {
    createCloudCopyPatch,
    createSyncedPatch,
    createTombstonePatch,
    getWriteBase
} from './backupPatches';

/** `row` is the document that was sent, or undefined for a deletion. */
function createResultPatch(backup, result, row) {
    if (result.status === 'conflict') {
        return createCloudCopyPatch(backup, result);
    }
    if (result.status === 'saved' && row) {
        const summary = {...result, formatVersion: FORMAT_VERSION};
        return {
            ...createSyncedPatch(backup, summary, row.revision),
            parentId: row.parentId
        };
    }
    if (result.status === 'deleted' && row) {
        return createTombstonePatch(backup, result);
    }
    if (['saved', 'deleted'].includes(result.status)) {
        return {
            ...createTombstonePatch(backup, result),
            uploadedRevision: null,
            isUploadRequested: false,
            pendingAction: null
        };
    }
    return {errorCode: result.status, failedRevision: row?.revision ?? null};
}

/** Sends this device's versions and deletions of documents to the account. */
export function createDocumentUploader({api, createId, database}) {
    async function prepareWrites(connection, userId, states) {
        const rows = await findDocumentRows(
            connection,
            states.map(state => state.id)
        );
        const rowsById = new Map(rows.map(row => [row.id, row]));
        const writes = [];
        await updateBackups(connection, userId, states, backup => {
            const {kind, id, pendingAction} = backup;
            const row = rowsById.get(id);
            if (!row && pendingAction !== 'deletion') {
                return null;
            }
            const uploadId = backup.unconfirmedUploadId ?? createId();
            writes.push({
                kind,
                id,
                baseRevision: getWriteBase(backup),
                uploadId,
                formatVersion: FORMAT_VERSION,
                content: row ? JSON.parse(row.content) : null
            });
            return {unconfirmedUploadId: uploadId};
        });
        return {writes, rowsById};
    }

    /** Resolves to the server's status for each write. */
    return async function uploadBatch(session, states, {signal}) {
        const {writes, rowsById} = await database.runTransaction(connection =>
            prepareWrites(connection, session.userId, states)
        );
        const results = await api.writeDocuments(session, writes, {signal});
        await database.runTransaction(connection =>
            updateBackups(
                connection,
                session.userId,
                results,
                (backup, result) =>
                    createResultPatch(backup, result, rowsById.get(result.id))
            )
        );
        return results.map(result => result.status);
    };
}
