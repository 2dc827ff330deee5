import {updateWorkDates} from '../../database/jobLists';
import {updateJobRow} from '../../database/jobs';
import {listPassRows} from '../../database/passes';
import {ApplicationError} from '../../utils/ApplicationError';
import {getEnteredDay} from '../../utils/record/days';

/**
 * Finishes a job with the totals of `enteredWork`, in the transaction that stores that member.
 *
 * @throws {ApplicationError} 'jobHasPasses': entered work never replaces a drive
 */
export async function applyEnteredWork(connection, {id, enteredWork}) {
    if ((await listPassRows(connection, id)).length > 0) {
        throw new ApplicationError(
            'jobHasPasses',
            `Job ${id} has passes, so enteredWork must be null`
        );
    }
    const {areaM2, durationS, endedAt} = getEnteredDay(enteredWork);
    await updateJobRow(connection, id, {
        status: 'finished',
        finishedAt: endedAt,
        areaM2,
        durationS
    });
    await updateWorkDates(connection, id);
}
