import {LIMITS} from '../../utils/limits';
import {
    countRows,
    createJobId,
    expectArea,
    generateStrip,
    getLiveTotals,
    launchTestServices,
    launchFinished,
    launchRecording,
    recordPasses,
    relaunchTestServices,
    STRIP_AREA_M2,
    STRIP_DURATION_S,
    STRIP_FIX_COUNT
} from '../support/recordingServices';

const readStatus = async ({jobs, jobId}) => (await jobs.getJob(jobId)).status;

describe('recording', () => {
    test('commits each kept fix as it arrives', async () => {
        const services = await launchRecording();

        await services.deliverFixes(generateStrip().slice(0, 3));

        expect(await countRows(services, 'points')).toBe(3);
    });

    test('publishes totals and paint', async () => {
        const services = await launchRecording();
        const {coverage, jobId} = services;
        const paintListener = jest.fn();
        coverage.subscribeToPaint(paintListener);

        await services.deliverFixes(generateStrip());

        expectArea(getLiveTotals(services, jobId).areaM2, STRIP_AREA_M2);
        expect(paintListener).toHaveBeenCalled();
        expect(coverage.getPaint(jobId)).not.toHaveLength(0);
    });

    test('returns the same paint until a point is added', async () => {
        const {coverage, deliverFixes, jobId} = await launchRecording();
        await deliverFixes(generateStrip());

        expect(coverage.getPaint(jobId)).toBe(coverage.getPaint(jobId));
    });

    test('continues while other jobs are opened', async () => {
        const services = await launchRecording();
        for (let index = 0; index < 5; index++) {
            await services.coverage.openJob(await createJobId(services));
        }

        await services.deliverFixes(generateStrip());

        expectArea(
            getLiveTotals(services, services.jobId).areaM2,
            STRIP_AREA_M2
        );
    });
});

describe('startRecording', () => {
    test('is refused while another job records', async () => {
        const services = await launchRecording();

        await expect(
            services.recorder.startRecording(await createJobId(services))
        ).rejects.toMatchObject({code: 'anotherJobRecording'});
    });

    test('is refused without location permission', async () => {
        const services = await launchTestServices();
        services.adapters.permissions.setPermission({access: 'denied'});

        await expect(
            services.recorder.startRecording(await createJobId(services))
        ).rejects.toMatchObject({code: 'locationPermissionDenied'});
    });

    test('continues a finished job as a new revision', async () => {
        const services = await launchFinished();
        const {jobs, jobId} = services;
        const {revision} = await jobs.getJob(jobId);

        await recordPasses(services, jobId, [generateStrip(1)]);

        const job = await jobs.getJob(jobId);
        expect(job).toMatchObject({status: 'paused', finishedAt: null});
        expect(job.revision).toBeGreaterThan(revision);
        expectArea(job.areaM2, 2 * STRIP_AREA_M2);
    });

    test('shows the old paint before the first fix', async () => {
        const original = await launchFinished();
        const {coverage, recorder} = await relaunchTestServices(original);

        await recorder.startRecording(original.jobId);

        expect(coverage.getPaint(original.jobId)).not.toHaveLength(0);
    });
});

describe('pauseRecording', () => {
    test('stops painting', async () => {
        const services = await launchRecording();

        await services.recorder.pauseRecording();
        await services.deliverFixes(generateStrip());

        expect(await countRows(services, 'points')).toBe(0);
    });

    test('keeps the fixes that were still queued', async () => {
        const {jobs, recorder, adapters, jobId} = await launchRecording();

        generateStrip().forEach(adapters.geolocation.emitFix);
        await recorder.pauseRecording();

        expect((await jobs.getJob(jobId)).pointCount).toBe(STRIP_FIX_COUNT);
    });

    test('takes effect when tapped before Start has settled', async () => {
        const services = await launchFinished();
        const {recorder, jobId} = services;

        await Promise.all([
            recorder.startRecording(jobId),
            recorder.pauseRecording()
        ]);

        expect(await readStatus(services)).toBe('paused');
    });

    test('drops a pass without points', async () => {
        const {jobs, recorder, jobId} = await launchRecording();

        await recorder.pauseRecording();

        expect(await jobs.listPasses(jobId)).toEqual([]);
    });

    test('leaves the time between passes out of the duration', async () => {
        const {jobs, jobId} = await launchFinished([
            generateStrip(0),
            generateStrip(1)
        ]);

        expect((await jobs.getJob(jobId)).durationS).toBe(2 * STRIP_DURATION_S);
    });

    test('marks the resume point where the paint ends', async () => {
        const {coverage, recorder, deliverFixes, jobId} =
            await launchRecording();
        const fixes = generateStrip().map(fix => ({...fix, headingDeg: null}));
        await deliverFixes(fixes);

        await recorder.pauseRecording();

        const resumePoint = coverage.getState().resumePointByJobId[jobId];
        expect(resumePoint.lat).toBeCloseTo(fixes[fixes.length - 1].lat, 7);
        expect(Math.cos((resumePoint.headingDeg * Math.PI) / 180)).toBeCloseTo(
            1
        );
    });

    test('gives the job a thumbnail', async () => {
        const services = await launchRecording();

        await recordPasses(services, services.jobId, [generateStrip()]);

        expect(
            (await services.jobs.getJob(services.jobId)).thumbnailPath
        ).toMatch(/^M/);
    });
});

describe('finishJob', () => {
    test('ends a recording with its totals and thumbnail', async () => {
        const {jobs, recorder, deliverFixes, jobId} = await launchRecording();
        await deliverFixes(generateStrip());

        await recorder.finishJob(jobId);

        expect(await jobs.getJob(jobId)).toMatchObject({
            status: 'finished',
            finishedAt: '2026-05-12T14:00:00.000Z',
            pointCount: STRIP_FIX_COUNT,
            thumbnailPath: expect.stringMatching(/^M/)
        });
    });

    test('of a paused job leaves the recording job alone', async () => {
        const services = await launchTestServices();
        const {recorder} = services;
        const pausedJobId = await createJobId(services);
        await recordPasses(services, pausedJobId, [generateStrip()]);
        const recordingJobId = await createJobId(services);
        await recorder.startRecording(recordingJobId);

        await recorder.finishJob(pausedJobId);

        expect(recorder.getState().recordingJobId).toBe(recordingJobId);
    });

    test('is refused for a draft', async () => {
        const services = await launchTestServices();

        await expect(
            services.recorder.finishJob(await createJobId(services))
        ).rejects.toMatchObject({code: 'jobNotStarted'});
    });
});

describe('a double tap', () => {
    test('on Start opens one pass', async () => {
        const services = await launchTestServices();
        const jobId = await createJobId(services);

        await Promise.all([
            services.recorder.startRecording(jobId),
            services.recorder.startRecording(jobId)
        ]);

        expect(await countRows(services, 'passes')).toBe(1);
    });

    test.each(['pauseRecording', 'finishJob'])(
        'on %s is one revision',
        async command => {
            const {jobs, recorder, jobId} = await launchRecording();
            const {revision} = await jobs.getJob(jobId);

            await Promise.all([
                recorder[command](jobId),
                recorder[command](jobId)
            ]);

            expect((await jobs.getJob(jobId)).revision).toBe(revision + 1);
        }
    );

    test("on Finish emits one 'finished' event", async () => {
        const {jobs, recorder, jobId} = await launchRecording();
        const types = [];
        jobs.subscribe(({type}) => types.push(type));

        await Promise.all([
            recorder.finishJob(jobId),
            recorder.finishJob(jobId)
        ]);

        expect(types.filter(type => type === 'finished')).toHaveLength(1);
    });

    test('on Delete succeeds twice', async () => {
        const {jobs, jobId} = await launchFinished();

        await Promise.all([jobs.deleteJob(jobId), jobs.deleteJob(jobId)]);

        expect(await jobs.getJob(jobId)).toBeNull();
    });
});

describe('limits', () => {
    test('recording pauses with a notice at the point limit', async () => {
        jest.replaceProperty(LIMITS, 'pointCount', 60);
        const services = await launchFinished();
        const {jobs, recorder, jobId} = services;
        await recorder.startRecording(jobId);

        await services.deliverFixes(generateStrip(1));

        expect(await jobs.getJob(jobId)).toMatchObject({
            status: 'paused',
            pointCount: 60
        });
        expect(recorder.getState().notices).toMatchObject([
            {code: 'pointLimitReached'}
        ]);
    });

    test.each([
        ['pointCount', STRIP_FIX_COUNT, 'pointLimitReached'],
        ['passCount', 1, 'passLimitReached']
    ])('a job at its %s limit cannot continue', async (name, limit, code) => {
        const {recorder, jobId} = await launchFinished();
        jest.replaceProperty(LIMITS, name, limit);

        await expect(recorder.startRecording(jobId)).rejects.toMatchObject({
            code
        });
    });
});
