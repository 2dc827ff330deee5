import {DEFAULT_ORIGIN, generateDrive} from '../../dev/drives';
import {getLineLength} from '../../geometry/polygons/vectors';
import {createTestField} from '../support/fields';
import {
    createArc,
    createContour,
    NORTH_LINE,
    PLANE,
    toPositions
} from '../support/guidance';
import {
    countRows,
    createJobId,
    launchFinished,
    launchRecording,
    launchTestServices,
    relaunchTestServices
} from '../support/recordingServices';

const OTHER_LINE = {
    kind: 'straight',
    positions: toPositions([
        {x: 5, y: 0},
        {x: 5, y: 90}
    ])
};

async function launchInField() {
    const services = await launchTestServices();
    const field = await createTestField(services, {
        rectangle: {origin: DEFAULT_ORIGIN}
    });
    const createVisit = async () =>
        (await services.jobs.createJob({name: 'Visit', widthM: 10}, {field}))
            .id;
    return {...services, field, createVisit, jobId: await createVisit()};
}

describe('saved lines', () => {
    test('get names that differ', async () => {
        const {guidanceLines, field, jobId} = await launchInField();

        await guidanceLines.createLine(jobId, NORTH_LINE);
        await guidanceLines.createLine(jobId, OTHER_LINE);

        const lines = await guidanceLines.listLines({fieldId: field.id});
        expect(lines.map(({name}) => name).sort()).toEqual([
            'A-B line 0°',
            'A-B line 0° (2)'
        ]);
    });

    test('the same shape is saved once', async () => {
        const {guidanceLines, jobId, createVisit} = await launchInField();
        const line = await guidanceLines.createLine(jobId, NORTH_LINE);

        expect(
            await guidanceLines.createLine(await createVisit(), NORTH_LINE)
        ).toEqual(line);
    });

    test('the next visit is offered the one used last, without its shift', async () => {
        const {guidanceLines, jobId, createVisit} = await launchInField();
        const line = await guidanceLines.createLine(jobId, NORTH_LINE);
        await guidanceLines.createLine(jobId, OTHER_LINE);
        await guidanceLines.selectLine(jobId, line);
        await guidanceLines.setShift(jobId, 2);

        expect(
            await guidanceLines.readJobGuidance(await createVisit())
        ).toMatchObject({line: null, offeredLine: line, shiftM: 0});
    });

    test('a declined offer is not repeated', async () => {
        const {guidanceLines, jobId, createVisit} = await launchInField();
        await guidanceLines.createLine(jobId, NORTH_LINE);
        const nextJobId = await createVisit();

        await guidanceLines.selectLine(nextJobId, null);

        expect(
            (await guidanceLines.readJobGuidance(nextJobId)).offeredLine
        ).toBeNull();
    });

    test('a job steers on by a line that is deleted', async () => {
        const {guidanceLines, jobId} = await launchInField();
        const line = await guidanceLines.createLine(jobId, NORTH_LINE);

        await guidanceLines.deleteLine(line.id);

        expect(await guidanceLines.readJobGuidance(jobId)).toMatchObject({
            lines: [],
            line
        });
    });

    test('boundary laps end when the job loses its field', async () => {
        const {guidanceLines, jobs, jobId} = await launchInField();
        await guidanceLines.createLine(jobId, {kind: 'boundary'});

        await jobs.setJobField(jobId, null);

        expect((await guidanceLines.readJobGuidance(jobId)).line).toBeNull();
    });

    test("a job's own line moves to the field that it is attached to", async () => {
        const services = await launchInField();
        const {guidanceLines, jobs, field} = services;
        const jobId = await createJobId(services);
        const {id} = await guidanceLines.createLine(jobId, NORTH_LINE);

        await jobs.setJobField(jobId, field);

        expect(
            await guidanceLines.listLines({fieldId: field.id})
        ).toMatchObject([{id, jobId: null}]);
    });

    test('the line and its shift survive process death', async () => {
        const services = await launchInField();
        const {guidanceLines, jobId} = services;
        const line = await guidanceLines.createLine(jobId, NORTH_LINE);
        await guidanceLines.setShift(jobId, 2);

        const relaunched = await relaunchTestServices(services);

        expect(
            await relaunched.guidanceLines.readJobGuidance(jobId)
        ).toMatchObject({line, shiftM: 2});
    });

    test('a shift is a change of the job', async () => {
        const {guidanceLines, jobs, jobId} = await launchFinished();
        await guidanceLines.createLine(jobId, NORTH_LINE);
        const {revision} = await jobs.getJob(jobId);

        await guidanceLines.setShift(jobId, 2);

        expect((await jobs.getJob(jobId)).revision).toBe(revision + 1);
    });

    test('declining a line does not change the job', async () => {
        const {guidanceLines, jobs, jobId} = await launchFinished();
        const job = await jobs.getJob(jobId);

        await guidanceLines.selectLine(jobId, null);

        expect(await jobs.getJob(jobId)).toEqual(job);
    });

    test('a restored job keeps its line and its shift, also without the saved line', async () => {
        const {guidanceLines, jobs, jobId} = await launchFinished();
        await guidanceLines.createLine(jobId, NORTH_LINE);
        await guidanceLines.setShift(jobId, 2);
        const tablet = await launchTestServices();

        await tablet.jobs.importJobSnapshot(await jobs.readJobSnapshot(jobId));

        expect(await tablet.guidanceLines.readJobGuidance(jobId)).toMatchObject(
            {lines: [], line: NORTH_LINE, shiftM: 2}
        );
    });

    test('a job that is replaced by a version without a line loses its own', async () => {
        const {guidanceLines, jobs, jobId} = await launchFinished();
        const snapshot = await jobs.readJobSnapshot(jobId);
        await guidanceLines.createLine(jobId, NORTH_LINE);

        await jobs.importJobSnapshot(snapshot, {shouldReplace: true});

        expect((await guidanceLines.readJobGuidance(jobId)).line).toBeNull();
    });
});

describe('between A and B', () => {
    const CONTOUR_DRIVE = generateDrive(createContour({lengthM: 200}));

    async function driveFromA(kind, fixes) {
        const services = await launchRecording();
        await services.deliverFixes(fixes.slice(0, 1));
        await services.lineDraft.startDraft(services.jobId, kind);
        await services.deliverFixes(fixes.slice(1));
        await services.lineDraft.waitUntilIdle();
        return services;
    }

    async function resumeAfterDeath(services, fixes) {
        const relaunched = await relaunchTestServices(services);
        await relaunched.recorder.startRecording(services.jobId);
        await relaunched.deliverFixes(fixes);
        return relaunched;
    }

    test('a curve survives process death', async () => {
        const services = await driveFromA('curve', CONTOUR_DRIVE.slice(0, 25));
        const {lineDraft} = await resumeAfterDeath(
            services,
            CONTOUR_DRIVE.slice(27)
        );

        const {positions} = await lineDraft.finishDraft();

        expect(getLineLength(positions.map(PLANE.toVertex))).toBeGreaterThan(
            195
        );
    });

    test('a curve with a long gap is refused, also when parked after it', async () => {
        const services = await driveFromA('curve', CONTOUR_DRIVE.slice(0, 15));
        const {lineDraft} = await resumeAfterDeath(services, [
            {...CONTOUR_DRIVE[35], speedMps: 0}
        ]);

        await expect(lineDraft.finishDraft()).rejects.toMatchObject({
            code: 'curveHasGap'
        });
    });

    test('an arc that is too short is rejected', async () => {
        const fixes = generateDrive(createArc({radiusM: 100, sweptDeg: 120}));
        const {lineDraft} = await driveFromA('circle', fixes.slice(0, 12));

        await expect(lineDraft.finishDraft()).rejects.toMatchObject({
            code: 'arcTooShort'
        });
    });

    test('an arc that is too short can be driven on', async () => {
        const fixes = generateDrive(createArc({radiusM: 100, sweptDeg: 120}));
        const {lineDraft, deliverFixes} = await driveFromA(
            'circle',
            fixes.slice(0, 12)
        );
        await lineDraft.finishDraft().catch(() => {});

        await deliverFixes(fixes.slice(12));

        expect(await lineDraft.finishDraft()).toMatchObject({
            name: 'Pivot circle'
        });
    });

    test('a double tap on B saves one line and leaves no samples', async () => {
        const services = await driveFromA('curve', CONTOUR_DRIVE);

        await Promise.all([
            services.lineDraft.finishDraft(),
            services.lineDraft.finishDraft()
        ]);

        expect(await countRows(services, 'documents')).toBe(1);
        expect(await countRows(services, 'line_draft_samples')).toBe(0);
    });

    test('deleting the job ends the draft', async () => {
        const {lineDraft, recorder, jobs, jobId} = await driveFromA(
            'curve',
            CONTOUR_DRIVE
        );
        await recorder.finishJob(jobId);

        await jobs.deleteJob(jobId);

        expect(lineDraft.getState().draft).toBeNull();
    });
});
