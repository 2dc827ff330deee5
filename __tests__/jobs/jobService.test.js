import {
    countRows,
    createJobId,
    expectArea,
    generateStrip,
    getLiveTotals,
    launchTestServices,
    launchFinished,
    launchRecording,
    STRIP_AREA_M2,
    STRIP_FIX_COUNT
} from '../support/recordingServices';

const listNames = async ({jobs}, options) =>
    (await jobs.listJobs(options)).map(job => job.name);

describe('createJob', () => {
    test('fills in the members that are absent', async () => {
        const {jobs} = await launchTestServices();

        const job = await jobs.createJob({
            name: 'North field',
            widthM: 10,
            products: [{name: 'Urea'}]
        });

        expect(job).toMatchObject({
            status: 'draft',
            crop: null,
            products: [{name: 'Urea', rate: null}],
            weatherReadings: [],
            areaM2: 0,
            utcOffsetMinutes: -300
        });
    });

    test.each([{name: ' '}, {widthM: 0.49}, {widthM: 60.1}, {widthM: NaN}])(
        'refuses %p',
        async details => {
            await expect(
                createJobId(await launchTestServices(), details)
            ).rejects.toMatchObject({code: 'invalidJobDetails'});
        }
    );
});

describe('updateJob', () => {
    test('changes the given members and raises the revision', async () => {
        const {jobs, jobId} = await launchFinished();
        const job = await jobs.getJob(jobId);

        expect(await jobs.updateJob(jobId, {crop: 'Corn'})).toEqual({
            ...job,
            crop: 'Corn',
            revision: job.revision + 1
        });
    });

    test('keeps the revision when nothing differs', async () => {
        const {jobs, jobId} = await launchFinished();
        const job = await jobs.getJob(jobId);

        expect(await jobs.updateJob(jobId, {name: job.name})).toEqual(job);
    });

    test('recomputes totals and outline for a new width', async () => {
        const {jobs, coverage, jobId} = await launchFinished();
        const outline = await coverage.getOutline(jobId);

        const job = await jobs.updateJob(jobId, {widthM: 20});

        expectArea(job.areaM2, 2 * STRIP_AREA_M2);
        expect(await coverage.getOutline(jobId)).not.toEqual(outline);
    });

    test('loses no fix that arrives during a width change', async () => {
        const services = await launchRecording();
        const {jobs, adapters, jobId} = services;
        const fixes = generateStrip();
        await services.deliverFixes(fixes.splice(0, 20));

        await jobs.updateJob(
            jobId,
            {widthM: 20},
            {
                onProgress: () =>
                    fixes.splice(0, 10).forEach(adapters.geolocation.emitFix)
            }
        );
        await services.deliverFixes(fixes);

        expectArea(getLiveTotals(services, jobId).areaM2, 2 * STRIP_AREA_M2);
        expect(await countRows(services, 'points')).toBe(STRIP_FIX_COUNT);
    });

    test('rejects for an absent job', async () => {
        const {jobs} = await launchTestServices();

        await expect(jobs.updateJob('absent', {})).rejects.toMatchObject({
            code: 'jobNotFound'
        });
    });
});

describe('deleteJob', () => {
    afterEach(() => jest.restoreAllMocks());

    test.each([
        'jobs',
        'passes',
        'points',
        'checkpoints',
        'coverage_records',
        'outlines'
    ])('empties %s', async tableName => {
        const services = await launchFinished();

        await services.jobs.deleteJob(services.jobId);

        expect(await countRows(services, tableName)).toBe(0);
    });

    test('stops the recording of that job', async () => {
        const {jobs, recorder, adapters, deliverFixes, jobId} =
            await launchRecording();

        await Promise.all([
            jobs.deleteJob(jobId),
            deliverFixes(generateStrip())
        ]);

        expect(recorder.getState()).toMatchObject({
            recordingJobId: null,
            storageError: null
        });
        expect(adapters.geolocation.getWatchCount()).toBe(0);
        expect(adapters.backgroundService.notification).toBeNull();
    });

    test('ends a running build of its outline', async () => {
        const {jobs, coverage, database, jobId} = await launchFinished();
        await coverage.invalidateOutline(database, jobId);
        // Each step then ends a time slice, as in a long job.
        let timeMs = 0;
        jest.spyOn(performance, 'now').mockImplementation(
            () => (timeMs += 1000)
        );

        const build = coverage.getOutline(jobId, {
            onProgress: () => jobs.deleteJob(jobId)
        });

        await expect(build).rejects.toMatchObject({code: 'jobNotFound'});
    });

    test('keeps the job when inTransaction fails', async () => {
        const {jobs, jobId} = await launchFinished();
        const inTransaction = () => Promise.reject(new Error('refused'));

        await expect(jobs.deleteJob(jobId, {inTransaction})).rejects.toThrow(
            'refused'
        );
        expect(await jobs.getJob(jobId)).not.toBeNull();
    });
});

describe('listJobs', () => {
    test('pages from the newest job', async () => {
        const services = await launchTestServices();
        for (const name of ['First', 'Second', 'Third']) {
            await createJobId(services, {name});
        }

        expect(await listNames(services, {limit: 2, offset: 1})).toEqual([
            'Second',
            'First'
        ]);
    });

    test.each([
        ['  PENA ', ['Peña east']],
        ['urea corn', ['Peña east']],
        ['ÉAST', ['Peña east']],
        ['%', ['50% rate']],
        ['null', []]
    ])('searches for %p', async (search, expectedNames) => {
        const services = await launchTestServices();
        await createJobId(services, {
            name: 'Peña east',
            crop: 'Corn',
            products: [{name: 'Urea'}]
        });
        await createJobId(services, {name: '50% rate', crop: 'Corn'});

        expect(await listNames(services, {search})).toEqual(expectedNames);
    });

    test.each(["o'brien", 'O’Brien', 'obrien'])(
        'finds either apostrophe with %p, also in text stored with it',
        async search => {
            const services = await launchTestServices();
            await createJobId(services, {name: 'O’Brien west'});
            const jobId = await createJobId(services, {name: "O'Brien east"});
            await services.database.execute(
                'UPDATE jobs SET search_text = ? WHERE id = ?',
                ["o'brien east", jobId]
            );

            expect(await listNames(services, {search})).toHaveLength(2);
        }
    );
});

test('year totals follow the local date of each job', async () => {
    const services = await launchFinished();
    services.adapters.clock.setTime(Date.parse('2027-01-01T03:00:00Z'));
    await createJobId(services);

    const totals = await services.jobs.getYearTotals(2026);

    expect(totals.jobCount).toBe(2);
    expectArea(totals.areaM2, STRIP_AREA_M2);
});

test.each([
    ['2026-05-05T00:00:00Z', '2026-05-06T00:00:00Z', 1],
    ['2026-05-06T00:00:00Z', '2026-06-01T00:00:00Z', 0]
])('the range from %s to %s holds %i jobs', async (from, to, jobCount) => {
    const {jobs} = await launchFinished();

    expect(await jobs.listJobsInRange({from, to})).toHaveLength(jobCount);
});

test('suggestions are distinct and keep the numbers of older jobs', async () => {
    const services = await launchTestServices();
    await createJobId(services, {
        operator: 'day shift',
        licenseNumber: 'L-1',
        customer: 'Hill Farm',
        products: [{name: 'urea', rate: 100, registrationNumber: '1-2'}]
    });
    await createJobId(services, {
        operator: 'Day shift',
        products: [{name: 'Urea', rate: 120}]
    });

    expect(await services.jobs.getSuggestions()).toMatchObject({
        products: [{name: 'Urea', rate: 120, registrationNumber: '1-2'}],
        customers: ['Hill Farm'],
        operators: [{operator: 'Day shift', licenseNumber: 'L-1'}]
    });
});
