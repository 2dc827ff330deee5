import {getBoundaryAreaM2} from '../../geometry/boundary/measureBoundary';
import {createCoverage} from '../../geometry/coverage/createCoverage';
import {
    createStripBoundary,
    createStripField,
    FIELD_AREA_M2,
    INSIDE_AREA_M2,
    launchFieldJob,
    OUTSIDE_AREA_M2,
    recordFieldJob
} from '../support/fieldJobs';
import {
    expectArea,
    generateStrip,
    getLiveTotals,
    launchFinished,
    launchRecording,
    launchTestServices,
    recordPasses,
    relaunchTestServices,
    suppressErrorLog,
    STRIP_AREA_M2
} from '../support/recordingServices';

/** Expects the totals of `stripCount` strips in the default field. */
function expectStrips({areaM2, outsideM2}, stripCount) {
    expectArea(areaM2, stripCount * INSIDE_AREA_M2);
    expectArea(outsideM2, stripCount * OUTSIDE_AREA_M2);
}

test('only the ground inside the boundary counts', async () => {
    const {jobs, jobId} = await launchFieldJob();

    expectStrips(await jobs.getJob(jobId), 1);
});

test('the stored outline has the outside layer and the boundary', async () => {
    const original = await launchFieldJob();
    const {coverage} = await relaunchTestServices(original);

    const outline = await coverage.getOutline(original.jobId);

    expectArea(getBoundaryAreaM2(outline.outside), OUTSIDE_AREA_M2);
    expect(outline.boundary).toEqual(original.field.boundary);
});

test('the remaining outline is the field without the covered ground', async () => {
    const original = await launchFieldJob();
    const {coverage} = await relaunchTestServices(original);

    const remaining = await coverage.getRemainingOutline(original.jobId);

    expectArea(getBoundaryAreaM2(remaining), FIELD_AREA_M2 - INSIDE_AREA_M2);
});

test('attaching a finished job recalculates it, and detaching undoes that', async () => {
    const services = await launchFinished();
    const {jobs, coverage, jobId} = services;
    const {areaM2} = await jobs.getJob(jobId);
    const outline = await coverage.getOutline(jobId);

    const field = await createStripField(services);
    expectStrips(await jobs.setJobField(jobId, field), 1);

    expect(await jobs.setJobField(jobId, null)).toMatchObject({
        areaM2,
        outsideM2: 0,
        field: null
    });
    expect(await coverage.getOutline(jobId)).toEqual(outline);
});

test('applying a changed boundary recalculates the job', async () => {
    const {jobs, fields, jobId, field} = await launchFieldJob();
    const changedField = await fields.updateField(field.id, {
        boundary: createStripBoundary({heightM: 100})
    });

    const job = await jobs.setJobField(jobId, changedField);

    expectArea(job.areaM2, STRIP_AREA_M2 / 2);
    expect(job.field.areaM2).toBe(changedField.areaM2);
});

test('a field that is set during a pass applies to the whole pass', async () => {
    const services = await launchRecording();
    const fixes = generateStrip();
    await services.deliverFixes(fixes.slice(0, 20));

    await services.jobs.setJobField(
        services.jobId,
        await createStripField(services)
    );
    await services.deliverFixes(fixes.slice(20));
    await services.recorder.pauseRecording();

    expectStrips(getLiveTotals(services, services.jobId), 1);
});

test('a width edit keeps the boundary', async () => {
    const {jobs, jobId} = await launchFieldJob();

    expectStrips(await jobs.updateJob(jobId, {widthM: 20}), 2);
});

test('removing the points outside leaves the covered area as it is', async () => {
    const {jobs, jobId} = await launchFieldJob();
    const [{id: passId}] = await jobs.listPasses(jobId);

    await jobs.removeRanges(jobId, [
        {passId, range: {startIndex: 41, endIndex: 51}}
    ]);

    const job = await jobs.getJob(jobId);
    expectArea(job.areaM2, INSIDE_AREA_M2);
    expectArea(job.outsideM2, 100);
});

test('a job continues from its checkpoint after its field is deleted', async () => {
    const original = await launchFieldJob();
    await original.fields.deleteField(original.field.id);
    const errorLog = suppressErrorLog();
    const services = await relaunchTestServices(original);

    await recordPasses(services, original.jobId, [generateStrip(1)]);

    expectStrips(await services.jobs.getJob(original.jobId), 2);
    expect(errorLog).not.toHaveBeenCalled();
});

test('an imported job continues within its boundary', async () => {
    const {jobs, jobId} = await launchFieldJob();
    const services = await launchTestServices();
    await services.jobs.importJobSnapshot(await jobs.readJobSnapshot(jobId));

    await recordPasses(services, jobId, [generateStrip(1)]);

    expectStrips(await services.jobs.getJob(jobId), 2);
});

async function importJobWithFailedGeometry() {
    suppressErrorLog();
    const source = await launchTestServices({
        createCoverage: options => ({
            ...createCoverage(options),
            addPoint() {
                throw new Error('Clipping failed');
            }
        })
    });
    const jobId = await recordFieldJob(source, await createStripField(source));
    const {jobs, coverage} = await launchTestServices();
    const job = await jobs.importJobSnapshot(
        await source.jobs.readJobSnapshot(jobId)
    );
    return {jobs, coverage, job};
}

test('a job whose geometry failed is imported with the failure', async () => {
    const {job} = await importJobWithFailedGeometry();

    expect(job).toMatchObject({hasCoverageFailed: true, outsideM2: 0});
});

test('a job whose geometry failed keeps its boundary for a later repair', async () => {
    const {jobs, coverage, job} = await importJobWithFailedGeometry();

    await coverage.repairJob(job.id);

    expectStrips(await jobs.getJob(job.id), 1);
});
