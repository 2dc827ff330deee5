import {listJobVersions} from '../../database/backups';
import {
    belongsToOtherAccount,
    hasNewerFormat,
    isBackedUp,
    isJobUploadDue,
    isUploadRejected
} from '../../utils/backupRules';
import {hasUnsentChange, listDocumentStates} from '../sync/documentRules';

/**
 * Sorts what is on this device by what the account `userId` lacks. Each list has `{id, kind}`.
 *
 * `dueJobs` and `dueDocuments` are what Auto backup or "Back up now" uploads. `unsavedJobs` also has
 * those that are unfinished, in conflict or deleted from the cloud. `errorCode` is the reason for
 * which an item cannot be transferred, or null.
 */
export async function summarizeBackup({database, store}, session) {
    const {userId} = session;
    const jobStates = (await listJobVersions(database)).map(job => ({
        id: job.id,
        kind: 'job',
        local: job,
        backup: store.getJobBackup(session, job.id),
        isInOtherAccount: belongsToOtherAccount(
            store.getJobBackups(job.id),
            userId
        )
    }));
    const documentStates = await listDocumentStates(database, userId);
    const states = [...jobStates, ...documentStates];
    const rejectedState = states.find(
        ({local, backup}) => local && isUploadRejected(backup, local)
    );
    const isAppOutdated = states.some(({backup}) => hasNewerFormat(backup));

    return {
        dueJobs: jobStates.filter(({id, local}) =>
            isJobUploadDue(local, store.getJobBackups(id), {
                userId,
                isAutoBackupOn: true
            })
        ),
        unsavedJobs: jobStates.filter(
            ({local, backup, isInOtherAccount}) =>
                !isInOtherAccount && !isBackedUp(backup, local)
        ),
        otherAccountJobs: jobStates.filter(state => state.isInOtherAccount),
        dueDocuments: documentStates.filter(
            state => !state.isInOtherAccount && hasUnsentChange(state)
        ),
        otherAccountDocuments: documentStates.filter(
            state => state.isInOtherAccount
        ),
        errorCode: isAppOutdated
            ? 'appOutdated'
            : rejectedState?.backup.errorCode ?? null
    };
}
