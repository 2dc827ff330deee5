import {encodeJobDocument} from '../../services/backup/jobDocument';
import {setUpExport} from '../support/exportFiles';
import {FULL_DETAILS, OFFSET_CHANGE} from '../support/jobRecord';

test('the summary has the UTC offset that applies at re-entry', async () => {
    const {adapters, services, job} = await setUpExport(FULL_DETAILS);
    adapters.clock.setOffsetChange(OFFSET_CHANGE);

    const {summary} = encodeJobDocument(
        await services.jobs.readJobSnapshot(job.id),
        adapters.clock
    );

    expect(summary.reentryUtcOffsetMinutes).toBe(-360);
});
