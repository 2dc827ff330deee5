import {createStripBoundary, createStripField} from '../support/fieldJobs';
import {createTestApplication} from '../support/createTestApplication';
import {
    createProduct,
    createReading,
    ENTERED_WORK,
    enterJob
} from '../support/jobRecord';
import {recordJob} from '../support/recordJob';
import {SPRAYER_DETAILS} from '../support/tank';
import {getRoundedLevel} from '../support/tankJob';
import {verifyAfterEachWrite} from '../support/verifyAfterEachWrite';
import {readFieldActivity} from '../../services/fields/readFieldActivity';
import {launchTestServices} from '../support/recordingServices';

const LAST_YEAR_WORK = {
    ...ENTERED_WORK,
    startedAt: '2026-01-01T03:00:00.000Z',
    endedAt: '2026-01-01T06:30:00.000Z'
};

async function launchEntered(details) {
    const services = await launchTestServices();
    const field = await createStripField(services);
    const job = await enterJob(services, {field, ...details});
    return {...services, field, job};
}

test('an entered job is finished, with its area and nothing of a drive', async () => {
    const {job} = await launchEntered();

    expect(job).toMatchObject({
        status: 'finished',
        areaM2: 10000,
        durationS: 12600,
        overlapM2: 0,
        distanceM: 0,
        pointCount: 0
    });
});

test('it is listed on the local date on which it started', async () => {
    const {jobs} = await launchEntered();

    expect(await jobs.listJobs()).toMatchObject([
        {firstDate: '2026-05-06', lastDate: '2026-05-06'}
    ]);
});

test('a corrected date moves it to the totals of that year', async () => {
    const {jobs, job} = await launchEntered();

    await jobs.updateJob(job.id, {enteredWork: LAST_YEAR_WORK});

    expect([
        await jobs.getYearTotals(2025),
        await jobs.getYearTotals(2026)
    ]).toMatchObject([{areaM2: 10000, enteredM2: 10000}, {areaM2: 0}]);
});

test('a corrected area does not change what was left in the tank', async () => {
    const {jobs, tank, job} = await launchEntered(SPRAYER_DETAILS);
    await tank.setUsage(job.id, {kind: 'left', amount: 30});

    const editedJob = await jobs.updateJob(job.id, {
        enteredWork: {...ENTERED_WORK, areaM2: 12000}
    });

    expect(getRoundedLevel(editedJob)).toBe(30);
});

test('automatic shut-off would take nothing from its area', async () => {
    const {coverage, job} = await launchEntered();

    expect(await coverage.estimateShutoffSavingM2(job.id)).toBe(0);
});

test('a reading typed for its start follows a corrected date', async () => {
    const {jobs, job} = await launchEntered({
        weatherReadings: [createReading({observedAt: ENTERED_WORK.startedAt})]
    });

    const {weatherReadings} = await jobs.updateJob(job.id, {
        enteredWork: LAST_YEAR_WORK
    });

    expect(weatherReadings).toMatchObject([
        {observedAt: LAST_YEAR_WORK.startedAt}
    ]);
});

test('it restricts entry to its field, counted from its end', async () => {
    const {database, field} = await launchEntered({
        products: [createProduct({reentryHours: 12})]
    });

    const activityByField = await readFieldActivity(
        database,
        Date.parse(ENTERED_WORK.endedAt)
    );

    expect(activityByField.get(field.id).reentry.timeMs).toBe(
        Date.parse('2026-05-07T18:30:00Z')
    );
});

test.each([
    ['another width', ({jobs, job}) => jobs.updateJob(job.id, {widthM: 20})],
    [
        'automatic shut-off',
        ({jobs, job}) => jobs.updateJob(job.id, {hasAutoShutoff: true})
    ],
    ['removing its field', ({jobs, job}) => jobs.setJobField(job.id, null)],
    [
        'another boundary',
        async ({jobs, fields, field, job}) =>
            jobs.setJobField(
                job.id,
                await fields.updateField(field.id, {
                    boundary: createStripBoundary({widthM: 30})
                })
            )
    ],
    ['opening its map', ({coverage, job}) => coverage.openJob(job.id)],
    ['a repair', ({coverage, job}) => coverage.repairJob(job.id)],
    [
        'an edit without enteredWork',
        ({jobs, job}) => jobs.updateJob(job.id, {enteredWork: null, widthM: 20})
    ]
])('its area and its mark survive %s', async (description, act) => {
    const context = await launchEntered();

    await act(context);

    expect(await context.jobs.getJob(context.job.id)).toMatchObject({
        areaM2: 10000,
        enteredWork: ENTERED_WORK
    });
});

test('it cannot be continued', async () => {
    const {recorder, job} = await launchEntered();

    await expect(recorder.startRecording(job.id)).rejects.toMatchObject({
        code: 'jobIsEntered'
    });
});

test.each([
    ['an end at the start', {endedAt: ENTERED_WORK.startedAt}],
    ['no area', {areaM2: 0}]
])('%s is refused', async (description, changes) => {
    await expect(
        launchEntered({enteredWork: {...ENTERED_WORK, ...changes}})
    ).rejects.toMatchObject({code: 'invalidJobDetails'});
});

test('entered work never replaces a drive', async () => {
    const application = await createTestApplication();
    const {id} = await recordJob(application);

    await expect(
        application.services.jobs.updateJob(id, {enteredWork: ENTERED_WORK})
    ).rejects.toMatchObject({code: 'jobHasPasses'});
});

test('process death leaves a draft as it was, or entered whole', () =>
    verifyAfterEachWrite({
        async arrange() {
            const application = await createTestApplication();
            return {
                application,
                job: await recordJob(application, {status: 'draft'})
            };
        },
        act: ({application, job}) =>
            application.services.jobs.updateJob(job.id, {
                enteredWork: ENTERED_WORK
            }),
        async verify({application, job}) {
            const {status, areaM2, enteredWork} =
                await application.services.jobs.getJob(job.id);
            expect([
                ['draft', 0, null],
                ['finished', 10000, ENTERED_WORK]
            ]).toContainEqual([status, areaM2, enteredWork]);
        }
    }));
