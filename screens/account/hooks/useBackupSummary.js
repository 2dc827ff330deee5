import {useSelector} from 'react-redux';

import useQuery from '../../../hooks/useQuery';
import {selectUserId} from '../../../reducers/account_reducer';

const SUMMARY_QUERY = {
    read: ({account, backup}) =>
        account.getSession() ? backup.getSummary() : null,

    // Progress changes many times a second, and the summary reads every job.
    subscribe({backup}, userId, listener) {
        let previousState = backup.getState();
        return backup.subscribe(state => {
            const isChanged =
                state.isSynchronizing !== previousState.isSynchronizing ||
                state.restore?.isRunning !== previousState.restore?.isRunning ||
                state.backupsByJobId !== previousState.backupsByJobId;
            previousState = state;
            if (isChanged) {
                listener();
            }
        });
    }
};

/** What the signed-in account lacks (see services/backup/summarizeBackup.js), or null while it loads. */
export default function useBackupSummary() {
    return useQuery(SUMMARY_QUERY, useSelector(selectUserId)).value;
}
