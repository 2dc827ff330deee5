import {
    listAllBackups,
    listJobBackups,
    listPendingActions,
    saveBackup
} from '../../database/backups';
import {createObservable} from '../../utils/createObservable';
import {createSerialQueue} from '../../utils/createSerialQueue';

const ACCOUNT_ACTIVITY = {uploadProgressByJobId: {}, restore: null};

const setMember = (object, key, value) => {
    const {[key]: previousValue, ...others} = object;
    return value === null ? others : {...others, [key]: value};
};

function groupByJobId(backups) {
    const backupsByJobId = {};
    for (const backup of backups) {
        backupsByJobId[backup.jobId] = [
            ...(backupsByJobId[backup.jobId] ?? []),
            backup
        ];
    }
    return backupsByJobId;
}

/**
 * Mirrors the backup tables into observable state. The state holds the rows of every account, and
 * selectors pick those of the signed-in one, so that a change of account takes effect at once.
 */
export function createBackupStore({database}) {
    const {getState, setState, subscribe} = createObservable({
        backupsByJobId: {},
        pendingActions: [],
        ...ACCOUNT_ACTIVITY
    });
    const queuesByJobId = new Map();

    async function refreshJob(jobId) {
        const backups = await listJobBackups(database, jobId);
        const pendingActions = await listPendingActions(database);
        setState({
            backupsByJobId: setMember(
                getState().backupsByJobId,
                jobId,
                backups.length > 0 ? backups : null
            ),
            pendingActions
        });
    }

    async function updateJob(jobId, transaction) {
        await database.runTransaction(transaction);
        await refreshJob(jobId);
    }

    return {
        getState,
        subscribe,
        refreshJob,
        updateJob,

        async refreshAll() {
            const backups = await listAllBackups(database);
            const pendingActions = await listPendingActions(database);
            setState({backupsByJobId: groupByJobId(backups), pendingActions});
        },

        saveBackup: (key, patch) =>
            updateJob(key.jobId, connection =>
                saveBackup(connection, key, patch)
            ),

        /** `progress` is null when the job has no upload waiting or running. */
        setUploadProgress: (jobId, progress) =>
            setState({
                uploadProgressByJobId: setMember(
                    getState().uploadProgressByJobId,
                    jobId,
                    progress
                )
            }),

        setRestore: restore => setState({restore}),

        clearActivity: () => setState(ACCOUNT_ACTIVITY),

        /** Orders the requests about one job, so that a deletion cannot overtake an upload. */
        runExclusively(jobId, task) {
            if (!queuesByJobId.has(jobId)) {
                queuesByJobId.set(jobId, createSerialQueue());
            }
            return queuesByJobId.get(jobId).enqueue(task);
        }
    };
}
