import {generateDrive} from '../../dev/drives';
import {parseTrack} from '../../dev/replay/parseTrack';
import {getDistanceM} from '../../geometry/measure';
import {selectAppliedSections} from '../../reducers/recording_reducer';
import {toPosition, toWaypoints} from '../support/coverDrive';
import {
    createJobId,
    expectArea,
    generateStrip,
    launchTestServices,
    pickTotals,
    rebuildFromPoints,
    recordPasses,
    relaunchTestServices,
    STRIP_AREA_M2
} from '../support/recordingServices';

const IMPLEMENT = {sectionWidthsM: [2, 8], rearOffsetM: 6, isTowed: true};
const FIXES = generateStrip();
// 100 m at the full 10 m, then 100 m with the left 2 m.
const NARROWED_AREA_M2 = 1200;

const getStates = ({recorder}, jobId) =>
    recorder.getState().sectionStatesByJobId[jobId];

async function launchJob(details) {
    const services = await launchTestServices();
    const jobId = await createJobId(services, {
        implement: IMPLEMENT,
        ...details
    });
    return {...services, jobId};
}

/** A job that is recording, and narrowed its boom halfway along a strip. */
async function launchNarrowed() {
    const services = await launchJob();
    await services.recorder.startRecording(services.jobId);
    await services.deliverFixes(FIXES.slice(0, 26));
    await services.recorder.setSections(services.jobId, '10');
    await services.deliverFixes(FIXES.slice(26));
    return services;
}

describe('section states', () => {
    test('apply from the next fix', async () => {
        const {recorder, jobs, jobId} = await launchNarrowed();

        await recorder.finishJob(jobId);

        expectArea((await jobs.getJob(jobId)).areaM2, NARROWED_AREA_M2);
    });

    test('give the same totals when rebuilt from the points', async () => {
        const services = await launchNarrowed();
        await services.recorder.finishJob(services.jobId);

        const {job} = await rebuildFromPoints(services, services.jobId);

        expect(pickTotals(job)).toEqual(
            pickTotals(await services.jobs.getJob(services.jobId))
        );
    });

    test('survive process death, for the paint and for the next pass', async () => {
        const {jobId, ...services} = await launchNarrowed();

        const relaunched = await relaunchTestServices(services);
        await recordPasses(relaunched, jobId, [generateStrip(1)]);

        expectArea(
            (await relaunched.jobs.getJob(jobId)).areaM2,
            NARROWED_AREA_M2 + 400
        );
    });

    test('return to full at Finish', async () => {
        const {jobId, ...services} = await launchNarrowed();
        await services.recorder.finishJob(jobId);

        const relaunched = await relaunchTestServices(services);
        await relaunched.recorder.startRecording(jobId);

        expect([
            getStates(services, jobId),
            getStates(relaunched, jobId)
        ]).toEqual([null, null]);
    });

    test('keep their area when another implement is applied', async () => {
        const {recorder, jobs, jobId} = await launchNarrowed();
        await recorder.finishJob(jobId);

        const job = await jobs.updateJob(jobId, {
            implement: {sectionWidthsM: [3, 4, 3]}
        });

        expectArea(job.areaM2, NARROWED_AREA_M2);
    });

    test('apply to an implement without an offset', async () => {
        const {recorder, jobs, jobId, deliverFixes} = await launchJob({
            implement: {sectionWidthsM: [2, 8]}
        });
        await recorder.startRecording(jobId);

        await recorder.setSections(jobId, '10');
        await deliverFixes(FIXES.slice(0, 26));
        await recorder.setSections(jobId, '11');
        await deliverFixes(FIXES.slice(26));
        await recorder.finishJob(jobId);

        expectArea((await jobs.getJob(jobId)).areaM2, NARROWED_AREA_M2);
    });

    test('stay with their points when the start of the pass is removed', async () => {
        const {recorder, jobs, jobId} = await launchNarrowed();
        await recorder.finishJob(jobId);
        const [{id: passId}] = await jobs.listPasses(jobId);

        await jobs.removeRanges(jobId, [
            {passId, range: {startIndex: 0, endIndex: 20}}
        ]);

        // 20 m at the full 10 m, then 100 m with the left 2 m.
        expectArea((await jobs.getJob(jobId)).areaM2, 400);
    });

    test('are in the CSV export, which replay reads', async () => {
        const {recorder, exports, adapters, jobId} = await launchNarrowed();
        await recorder.finishJob(jobId);

        const path = await exports.exportJob(jobId, 'csv');

        const text = Buffer.from(adapters.files.readFile(path)).toString();
        expect(
            parseTrack(text, {sectionCount: 2}).map(fix => fix.sectionStates)
        ).toEqual([...Array(26).fill('11'), ...Array(25).fill('10')]);
    });

    test.each(['1', '101', '1x', null])('are refused as %s', async states => {
        const {recorder, jobId} = await launchJob();

        await expect(recorder.setSections(jobId, states)).rejects.toMatchObject(
            {code: 'invalidSections'}
        );
    });
});

test("the resume point is the implement's position", async () => {
    const {recorder, coverage, jobId} = await launchNarrowed();

    await recorder.pauseRecording();

    const resumePoint = coverage.getState().resumePointByJobId[jobId];
    expect(getDistanceM(resumePoint, toPosition(0, 194))).toBeLessThan(0.1);
});

describe('automatic shut-off', () => {
    async function launchDrivenTwice() {
        const services = await launchJob();
        await recordPasses(services, services.jobId, [
            FIXES,
            generateStrip(1, {x: 0})
        ]);
        await services.recorder.finishJob(services.jobId);
        return services;
    }

    test('shows on the boom', async () => {
        const {jobId, ...services} = await launchJob({hasAutoShutoff: true});
        await recordPasses(services, jobId, [FIXES]);
        await services.recorder.startRecording(jobId);

        await services.deliverFixes(
            generateDrive(
                toWaypoints([
                    [7, 0],
                    [7, 60]
                ])
            )
        );

        const state = {recording: services.recorder.getState()};
        expect(
            selectAppliedSections(state, await services.jobs.getJob(jobId))
        ).toBe('01');
    });

    test('is estimated without changing the job', async () => {
        const {coverage, jobs, jobId} = await launchDrivenTwice();
        const job = await jobs.getJob(jobId);

        expectArea(
            await coverage.estimateShutoffSavingM2(jobId),
            STRIP_AREA_M2
        );
        expect(await jobs.getJob(jobId)).toEqual(job);
    });

    test('can be applied to a finished job and undone', async () => {
        const {jobs, jobId} = await launchDrivenTwice();
        const job = await jobs.getJob(jobId);

        const changedJob = await jobs.updateJob(jobId, {hasAutoShutoff: true});
        const restoredJob = await jobs.updateJob(jobId, {
            hasAutoShutoff: false
        });

        expect(changedJob.overlapM2).toBeCloseTo(0, 0);
        expect(pickTotals(restoredJob)).toEqual(pickTotals(job));
    });
});
