import {updateWorkDates} from '../../database/jobLists';
import {updateJobRow} from '../../database/jobs';
import {listPassRows} from '../../database/passes';
import {ApplicationError} from '../../utils/ApplicationError';
import {getEnteredDay} from '../../utils/record/days';

/** An edited job's readings, of which those typed for the start or the end of `previousWork` follow a correction of these times. */
export function moveWeatherReadings(
    {weatherReadings, enteredWork},
    previousWork
) {
    if (!previousWork) {
        return weatherReadings;
    }
    return weatherReadings.map(reading => {
        const member = reading.phase === 'start' ? 'startedAt' : 'endedAt';
        return reading.source === 'typed' &&
            reading.observedAt === previousWork[member]
            ? {
                  ...reading,
                  observedAt: enteredWork[member],
                  utcOffsetMinutes: enteredWork.utcOffsetMinutes
              }
            : reading;
    });
}

/**
 * Finishes a job with the totals of `enteredWork`, in the transaction that stores that member.
 *
 * @throws {ApplicationError} 'jobHasPasses': entered work never replaces a drive
 */
export async function applyEnteredWork(
    connection,
    {id, enteredWork, tankLevel = null}
) {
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
        durationS,
        // A level that was read after the work stays as it is when the area is corrected.
        tankLevel:
            tankLevel?.appliedM2 > 0
                ? {...tankLevel, appliedM2: areaM2}
                : tankLevel
    });
    await updateWorkDates(connection, id);
}
