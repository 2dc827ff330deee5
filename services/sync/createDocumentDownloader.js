import isEqual from 'fast-deep-equal';

import {findBackups, updateBackups} from '../../database/backups';
import {findDocumentRows} from '../../database/documents';
import {FORMAT_VERSION, hasLocalChanges} from '../../utils/backupRules';
import {createCloudCopyPatch, createSyncedPatch} from './backupPatches';
import {createCopyName} from './createCopyName';
import {isDeletedRemotely} from './documentRules';

const indexById = items => new Map(items.map(item => [item.id, item]));

// Each device derives a migrated line for itself, which is no edit to keep.
const hasOwnEdit = (localContent, cloudContent) =>
    !localContent.isMigrated && !isEqual(localContent, cloudContent);

/** Reads `{local, backup}` by id again, since either may have changed during a request. */
async function readCurrentStates(connection, userId, items) {
    const ids = items.map(item => item.id);
    const rowsById = indexById(await findDocumentRows(connection, ids));
    const backupsById = indexById(
        (await findBackups(connection, ids)).filter(
            backup => backup.userId === userId
        )
    );
    return id => ({local: rowsById.get(id), backup: backupsById.get(id)});
}

/** Applies the account's versions and deletions of documents to this device. */
export function createDocumentDownloader({api, createId, documents}) {
    function createCopy({kind, content}, backup) {
        const document = {...JSON.parse(content), id: createId()};
        if (document.name) {
            document.name = createCopyName(document.name);
        }
        return {
            id: document.id,
            kind,
            content: document,
            isUploadRequested: backup.isUploadRequested
        };
    }

    /** One transaction saves a version and the copy of the local one, so a retry makes no second copy. */
    async function saveCloudVersions(writer, userId, cloudVersions) {
        const {connection} = writer;
        const updateRows = (items, createPatch) =>
            updateBackups(connection, userId, items, createPatch);
        await updateRows(cloudVersions, createCloudCopyPatch);
        const getState = await readCurrentStates(
            connection,
            userId,
            cloudVersions
        );
        const newVersions = cloudVersions.filter(version => {
            const {local, backup} = getState(version.id);
            return (
                version.formatVersion <= FORMAT_VERSION &&
                !(local && backup.baseRevision === version.revision)
            );
        });
        const copies = newVersions.flatMap(({id, content}) => {
            const {local, backup} = getState(id);
            const isConflict =
                local &&
                hasLocalChanges(backup, local) &&
                hasOwnEdit(JSON.parse(local.content), content);
            return isConflict ? [createCopy(local, backup)] : [];
        });

        await writer.saveDocuments([...newVersions, ...copies]);
        const savedRows = indexById(
            await findDocumentRows(
                connection,
                newVersions.map(version => version.id)
            )
        );
        await updateRows(newVersions, (backup, version) => {
            const {revision, parentId} = savedRows.get(version.id);
            return {
                ...createSyncedPatch(backup, version, revision),
                parentId,
                pendingAction: null
            };
        });
        await updateRows(copies, (backup, {isUploadRequested}) => ({
            isUploadRequested
        }));
        return newVersions.map(({id, kind}) => ({id, kind}));
    }

    return {
        /** Resolves to `{id, kind}` for each cloud version that it saved. */
        async downloadBatch(session, states, {signal}) {
            const cloudVersions = await api.readDocuments(
                session,
                states.map(({kind, id}) => ({kind, id})),
                {signal}
            );
            return documents.runTransaction(writer =>
                saveCloudVersions(writer, session.userId, cloudVersions)
            );
        },

        applyDeletions: (session, states) =>
            documents.runTransaction(async writer => {
                const getState = await readCurrentStates(
                    writer.connection,
                    session.userId,
                    states
                );
                await writer.deleteDocuments(
                    states
                        .map(state => state.id)
                        .filter(id => isDeletedRemotely(getState(id)))
                );
            })
    };
}
