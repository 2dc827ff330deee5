import {
    assignUnownedItems,
    findBackups,
    listCloudAccounts,
    listJobBackups,
    updateJobBackup
} from '../../database/backups';
import {createObservable} from '../../utils/createObservable';
import {groupById} from '../../utils/groupById';

const ACCOUNT_ACTIVITY = {
    uploadProgressByJobId: {},
    restore: null,
    isSynchronizing: false,
    /** Why the last synchronization stopped before it had tried every item, or null. */
    syncErrorCode: null
};

/**
 * Mirrors the backups of jobs into observable state. The state holds the rows of every account, and
 * selectors pick those of the signed-in one, so that a change of account takes effect at once.
 */
export function createBackupStore({database}) {
    const {getState, setState, subscribe} = createObservable({
        accountsByUserId: {},
        backupsByJobId: {},
        ...ACCOUNT_ACTIVITY
    });

    async function loadAccounts() {
        const accounts = await listCloudAccounts(database);
        setState({
            accountsByUserId: Object.fromEntries(
                accounts.map(account => [account.userId, account])
            )
        });
    }

    async function loadBackups(ids) {
        if (ids.length === 0) {
            return;
        }
        const backups = await findBackups(database, ids);
        const backupsByJobId = {...getState().backupsByJobId};
        ids.forEach(id => delete backupsByJobId[id]);
        const jobBackups = backups.filter(backup => backup.kind === 'job');
        setState({
            backupsByJobId: Object.assign(backupsByJobId, groupById(jobBackups))
        });
    }

    /** The job's backups in all accounts. */
    const getJobBackups = jobId => getState().backupsByJobId[jobId] ?? [];

    return {
        getState,
        subscribe,
        loadBackups,
        getJobBackups,

        getJobBackup: ({userId}, jobId) =>
            getJobBackups(jobId).find(backup => backup.userId === userId) ??
            null,

        listAccountBackups: ({userId}) =>
            Object.values(getState().backupsByJobId)
                .flat()
                .filter(backup => backup.userId === userId),

        async loadAll() {
            const backups = await listJobBackups(database);
            setState({backupsByJobId: groupById(backups)});
            await loadAccounts();
        },

        async loadAccountsAndBackups(ids) {
            await loadBackups(ids);
            await loadAccounts();
        },

        async assignUnownedItems({userId}) {
            await loadBackups(
                await database.runTransaction(connection =>
                    assignUnownedItems(connection, userId)
                )
            );
        },

        async updateBackup({userId}, jobId, createPatch) {
            await database.runTransaction(connection =>
                updateJobBackup(connection, {userId, id: jobId}, createPatch)
            );
            await loadBackups([jobId]);
        },

        /** `progress` is null when the job has no upload waiting or running. */
        setUploadProgress(jobId, progress) {
            const {[jobId]: previous, ...others} =
                getState().uploadProgressByJobId;
            setState({
                uploadProgressByJobId:
                    progress === null ? others : {...others, [jobId]: progress}
            });
        },

        /** Sets members of the state that end with the session. */
        setActivity(session, patch) {
            if (!session.signal.aborted) {
                setState(patch);
            }
        },

        clearActivity: () => setState(ACCOUNT_ACTIVITY)
    };
}
