import {listDocumentBackups} from '../../database/backups';
import {listDocumentVersions} from '../../database/documents';
import {
    belongsToOtherAccount,
    hasCloudCopy,
    hasLocalChanges,
    hasNewerCloudVersion,
    hasNewerFormat
} from '../../utils/backupRules';
import {groupById} from '../../utils/groupById';

/**
 * @typedef {object} DocumentState One document, on this device and in one account.
 * @property {string} id
 * @property {string} kind
 * @property {{revision: number, parentId: string|null}|null} local
 * @property {import('../../database/backups').Backup|null} backup
 * @property {boolean} isInOtherAccount
 */

/** @returns {Promise<DocumentState[]>} The documents that are on this device or in the account. */
export async function listDocumentStates(database, userId) {
    const {versions, backups} = await database.runTransaction(
        async connection => ({
            versions: await listDocumentVersions(connection),
            backups: await listDocumentBackups(connection)
        })
    );
    const backupsById = groupById(backups);
    const createState = ({id, kind}, local) => ({
        id,
        kind,
        local,
        backup: backupsById[id]?.find(row => row.userId === userId) ?? null,
        isInOtherAccount: belongsToOtherAccount(backupsById[id] ?? [], userId)
    });
    const localIds = new Set(versions.map(version => version.id));
    return [
        ...versions.map(version => createState(version, version)),
        ...backups
            .filter(row => row.userId === userId && !localIds.has(row.id))
            .map(backup => createState(backup, null))
    ];
}

/** Whether this device has saved or deleted the document since the account last received it. */
export function hasUnsentChange({local, backup}) {
    return local
        ? hasLocalChanges(backup, local)
        : backup.pendingAction === 'deletion' && hasCloudCopy(backup);
}

export const canWriteDocument = ({backup}) =>
    !hasNewerCloudVersion(backup) && !hasNewerFormat(backup);

export const isDeletedRemotely = ({local, backup}) =>
    Boolean(local && backup?.isCloudDeleted) && !hasLocalChanges(backup, local);
