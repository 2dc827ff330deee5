import {
    assignUnownedItems,
    clearUploadErrors,
    deleteCloudAccount,
    insertCloudAccount,
    listCloudAccounts,
    listUnconfirmedCopies,
    resetCloudState,
    saveFeedCursor,
    updateBackups
} from '../../database/backups';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {formatIsoTime} from '../../utils/time';
import {createCloudCopyPatch, createTombstonePatch} from './backupPatches';

function createJobPatch(backup, summary) {
    const patch = createCloudCopyPatch(backup, summary);
    return patch && {...patch, shareUrl: summary.shareUrl};
}

/** Resolves to the ids of the backups that it changed. */
async function saveEntries(connection, userId, {jobs, documents, tombstones}) {
    const jobEntries = jobs.map(job => ({...job, kind: 'job'}));
    await updateBackups(connection, userId, jobEntries, createJobPatch);
    await updateBackups(connection, userId, documents, createCloudCopyPatch);
    await updateBackups(connection, userId, tombstones, createTombstonePatch);
    // A deletion frees space.
    const unblockedIds =
        tombstones.length > 0
            ? await clearUploadErrors(connection, userId, 'quotaExceeded')
            : [];
    const entries = [...jobs, ...documents, ...tombstones];
    return [...entries.map(entry => entry.id), ...unblockedIds];
}

/** Servers before the change feed left no tombstone: a copy that the whole feed omits is deleted. */
async function listImpliedTombstones(connection, userId) {
    const backups = await listUnconfirmedCopies(connection, userId);
    return backups.map(({id, kind}) => ({id, kind, revision: null}));
}

/**
 * Copies the account's change feed into the backup rows. It transfers no job or document;
 * `onChange` is called when there may be one to transfer.
 */
export function createChangeFeed({api, clock, database, store, onChange}) {
    const queue = createSerialQueue();

    async function registerAccount({userId, email}) {
        const accounts = await listCloudAccounts(database);
        if (accounts.some(account => account.userId === userId)) {
            return;
        }
        await database.runTransaction(async connection => {
            // An address has a new user id only when its earlier account has been deleted.
            for (const account of accounts) {
                if (account.email === email) {
                    await deleteCloudAccount(connection, account.userId);
                }
            }
            await insertCloudAccount(connection, {userId, email});
            await assignUnownedItems(connection, userId);
        });
        await store.loadAll();
    }

    async function savePage(connection, {userId, checkedAt}, page) {
        const changedIds = await saveEntries(connection, userId, page);
        if (!page.hasMore && checkedAt === null) {
            const tombstones = await listImpliedTombstones(connection, userId);
            changedIds.push(
                ...(await saveEntries(connection, userId, {
                    jobs: [],
                    documents: [],
                    tombstones
                }))
            );
        }
        await saveFeedCursor(connection, {
            userId,
            feedRevision: page.revision,
            checkedAt: page.hasMore ? checkedAt : formatIsoTime(clock.getTime())
        });
        return changedIds;
    }

    async function readPages(session, signal) {
        let page;
        do {
            const account = store.getState().accountsByUserId[session.userId];
            page = await api.listChanges(session, account.feedRevision, {
                signal
            });
            const changedIds = await database.runTransaction(connection =>
                savePage(connection, account, page)
            );
            await store.loadAccountsAndBackups(changedIds);
            if (changedIds.length > 0) {
                onChange();
            }
        } while (page.hasMore);
    }

    async function readFeed(session, signal) {
        api.assertCanSend({session, signal});
        await registerAccount(session);
        try {
            await readPages(session, signal);
        } catch (error) {
            if (error.code !== 'feedReset') {
                throw error;
            }
            // The server was restored from a dump, and may lack what it once confirmed.
            await database.runTransaction(connection =>
                resetCloudState(connection, session.userId)
            );
            await store.loadAll();
            onChange();
            await readPages(session, signal);
        }
    }

    return {
        readChanges: (session, {signal} = {}) =>
            queue.enqueue(() => readFeed(session, signal)),

        /**
         * Runs a request whose response has no revision (a link change or a deletion), so that a page
         * that was read before it cannot be saved after it.
         */
        runBetweenReads: queue.enqueue
    };
}
