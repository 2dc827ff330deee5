import {
    createJobId,
    expectArea,
    generateStrip,
    launchFinished,
    launchTestServices,
    recordPasses,
    STRIP_AREA_M2
} from '../support/recordingServices';

async function launchAcrossNewYear() {
    const services = await launchTestServices();
    const {clock} = services.adapters;
    const newYearMs =
        Date.UTC(2027, 0, 1) - clock.getUtcOffsetMinutes() * 60000;
    clock.setTime(newYearMs - 20000);
    const jobId = await createJobId(services);
    await recordPasses(services, jobId, [
        generateStrip(0, {startTime: newYearMs - 20000})
    ]);
    return {...services, jobId};
}

test('a job is dated by the points that count', async () => {
    const {jobs, jobId} = await launchAcrossNewYear();
    expect((await jobs.listJobs())[0].firstDate).toBe('2026-12-31');
    const [pass] = await jobs.listPasses(jobId);

    await jobs.removeRanges(jobId, [
        {passId: pass.id, range: {startIndex: 0, endIndex: 25}}
    ]);

    expect((await jobs.listJobs())[0]).toMatchObject({
        firstDate: '2027-01-01',
        lastDate: '2027-01-01'
    });
    expect((await jobs.getYearTotals(2026)).jobCount).toBe(0);
    expectArea((await jobs.getYearTotals(2027)).areaM2, STRIP_AREA_M2 / 2);
});

test('an imported job has the dates of its passes', async () => {
    const source = await launchAcrossNewYear();
    const snapshot = await source.jobs.readJobSnapshot(source.jobId);
    const {jobs} = await launchTestServices();

    await jobs.importJobSnapshot({
        ...snapshot,
        job: {...snapshot.job, createdAt: '2026-03-01T12:00:00.000Z'}
    });

    expect((await jobs.listJobs())[0].lastDate).toBe('2026-12-31');
});

test('the first page is read through an index, without passes', async () => {
    const {jobs, database} = await launchFinished();
    const execute = jest.spyOn(database, 'execute');
    await jobs.listJobs({limit: 30});
    const [sql, parameters] = execute.mock.calls.find(([text]) =>
        text.includes('LIMIT')
    );

    const {rows} = await database.execute(
        `EXPLAIN QUERY PLAN ${sql}`,
        parameters
    );

    expect(rows.map(row => row.detail)).toEqual([
        'SCAN jobs USING INDEX jobs_by_work'
    ]);
});

test('the search totals sum the matching jobs only', async () => {
    const services = await launchFinished();
    const jobId = await createJobId(services, {customer: 'Pine Farms'});
    await recordPasses(services, jobId, [generateStrip(1), generateStrip(2)]);

    const totals = await services.jobs.getSearchTotals('pine');

    expect(totals.jobCount).toBe(1);
    expectArea(totals.areaM2, 2 * STRIP_AREA_M2);
});
