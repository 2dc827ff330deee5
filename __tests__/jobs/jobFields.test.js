import {DEFAULT_ORIGIN} from '../../dev/drives';
import {
    createStripBoundary,
    createStripField,
    launchFieldJob,
    recordFieldJob
} from '../support/fieldJobs';
import {getFarmPosition} from '../support/fields';
import {
    generateStrip,
    launchFinished,
    launchTestServices
} from '../support/recordingServices';

const DETAILS = {name: 'Burndown', widthM: 10};

const listIds = jobs => jobs.map(job => job.id);

const createFlag = ({flags}, parent, x, y) =>
    flags.createFlag({
        ...parent,
        type: 'rock',
        ...getFarmPosition(x, y, DEFAULT_ORIGIN)
    });

const waitForJobEvent = ({jobs}) =>
    new Promise(resolve => jobs.subscribe(resolve));

test('a job copies its field, and lists carry no boundary', async () => {
    const services = await launchTestServices();
    const field = await createStripField(services, {fsaFarmNumber: '1234'});

    const {id} = await services.jobs.createJob(DETAILS, {field});

    const [job] = await services.jobs.listJobsOfField(field.id);
    expect(job).toMatchObject({id, fieldId: field.id});
    expect(job.field).toEqual({
        name: 'Home 80',
        fsaFarmNumber: '1234',
        fsaTractNumber: null,
        fsaFieldNumber: null,
        areaM2: field.areaM2
    });
    expect(job).not.toHaveProperty('boundary');
    expect(await services.jobs.getJobBoundary(id)).toEqual(field.boundary);
});

test('search finds a job by the name of its field, also after an edit', async () => {
    const {jobs, jobId} = await launchFieldJob();

    await jobs.updateJob(jobId, {crop: 'Corn'});

    expect(listIds(await jobs.listJobs({search: 'home'}))).toEqual([jobId]);
});

test.each([
    [
        'an edit',
        ({fields, field}) =>
            fields.updateField(field.id, {
                name: 'Creek',
                boundary: createStripBoundary({heightM: 50})
            })
    ],
    ['the deletion', ({fields, field}) => fields.deleteField(field.id)]
])('%s of its field leaves a job with points as it is', async (_, change) => {
    const services = await launchFieldJob();
    const snapshot = await services.jobs.readJobSnapshot(services.jobId);

    await change(services);
    await services.recorder.waitUntilIdle();

    expect(await services.jobs.readJobSnapshot(services.jobId)).toEqual(
        snapshot
    );
});

test('a draft follows an edit of its field', async () => {
    const services = await launchTestServices();
    const field = await createStripField(services);
    const {id} = await services.jobs.createJob(DETAILS, {field});
    const jobEvent = waitForJobEvent(services);

    const {boundary} = await services.fields.updateField(field.id, {
        boundary: createStripBoundary({heightM: 50})
    });
    await jobEvent;

    expect(await services.jobs.getJobBoundary(id)).toEqual(boundary);
});

test('a draft loses a field that is deleted', async () => {
    const services = await launchTestServices();
    const field = await createStripField(services);
    const {id} = await services.jobs.createJob(DETAILS, {field});
    const jobEvent = waitForJobEvent(services);

    await services.fields.deleteField(field.id);
    await jobEvent;

    expect(await services.jobs.getJob(id)).toMatchObject({
        fieldId: null,
        field: null
    });
    expect(await services.jobs.getJobBoundary(id)).toBeNull();
});

test('applying an unchanged field adds no revision', async () => {
    const {jobs, jobId, field} = await launchFieldJob();
    const job = await jobs.getJob(jobId);

    expect(await jobs.setJobField(jobId, field)).toEqual(job);
});

test('an imported job has the field and boundary of its snapshot', async () => {
    const source = await launchFieldJob();
    const snapshot = await source.jobs.readJobSnapshot(source.jobId);
    const {jobs} = await launchTestServices();

    const job = await jobs.importJobSnapshot(snapshot);

    expect(job.field).toEqual(snapshot.job.field);
    expect(await jobs.getJobBoundary(job.id)).toEqual(source.field.boundary);
    expect(listIds(await jobs.listJobs({search: 'home'}))).toEqual([job.id]);
});

test("a job's flags move to the field that it gets", async () => {
    const services = await launchFinished();
    const {jobs, flags, jobId} = services;
    const flag = await createFlag(services, {jobId}, 0, 10);
    const field = await createStripField(services);

    await jobs.setJobField(jobId, field);

    expect(await flags.listFlags({jobId})).toEqual([]);
    expect(await flags.listFlags({fieldId: field.id})).toEqual([
        {...flag, fieldId: field.id, jobId: null}
    ]);
});

test('correcting the field moves only the flags that lie in the new one', async () => {
    const services = await launchFieldJob();
    const {jobs, flags, jobId, field} = services;
    const otherField = await createStripField(services, {rectangle: {x: 500}});
    const parent = {fieldId: field.id};
    const unmovedFlag = await createFlag(services, parent, 0, 10);
    const moving = await createFlag(services, parent, 550, 10);

    await jobs.setJobField(jobId, otherField);

    expect(listIds(await flags.listFlags(parent))).toEqual([unmovedFlag.id]);
    expect(listIds(await flags.listFlags({fieldId: otherField.id}))).toEqual([
        moving.id
    ]);
});

describe('listJobsInside', () => {
    test('offers the jobs without a field that lie mostly inside', async () => {
        const services = await launchFieldJob();
        const recordJob = drives => recordFieldJob(services, null, {drives});
        const insideId = await recordJob([generateStrip(1)]);
        await recordJob([generateStrip(2, {x: 0, lengthM: 600})]);
        await recordJob([generateStrip(9)]);

        expect(
            listIds(await services.jobs.listJobsInside(services.field))
        ).toEqual([insideId]);
    });

    test('offers the job of a deleted field', async () => {
        const services = await launchFieldJob();
        await services.fields.deleteField(services.field.id);
        const field = await createStripField(services);

        expect(listIds(await services.jobs.listJobsInside(field))).toEqual([
            services.jobId
        ]);
    });

    test('ignores removed points', async () => {
        const services = await launchFinished([
            generateStrip(0, {lengthM: 600})
        ]);
        const {jobs, jobId} = services;
        const [pass] = await jobs.listPasses(jobId);
        await jobs.removeRanges(jobId, [
            {passId: pass.id, range: {startIndex: 40, endIndex: 151}}
        ]);
        const field = await createStripField(services);

        expect(listIds(await jobs.listJobsInside(field))).toEqual([jobId]);
    });
});
