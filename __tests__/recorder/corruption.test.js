import {Clipper64} from 'clipper2-ts';
import {createCoverage} from '../../geometry/coverage/createCoverage';
import {
    countRows,
    expectArea,
    generateStrip,
    getLiveTotals,
    launchFinished,
    launchRecording,
    relaunchTestServices,
    silenceErrorLog,
    STRIP_AREA_M2,
    STRIP_FIX_COUNT
} from '../support/recordingServices';

beforeEach(() => {
    silenceErrorLog();
});

async function relaunchCorrupted(sql) {
    const original = await launchFinished([generateStrip(0), generateStrip(1)]);
    const record = await original.jobs.readJobSnapshot(original.jobId);
    await original.database.execute(sql);
    return {
        ...(await relaunchTestServices(original)),
        jobId: original.jobId,
        record
    };
}

test.each(['[[', '{}', '[[[["x",1]]]]'])(
    'an outline with the cached layer %s is rebuilt',
    async text => {
        const {coverage, jobId, record} = await relaunchCorrupted(
            `UPDATE outlines SET covered = '${text}'`
        );

        expect(await coverage.getOutline(jobId)).toEqual(record.outline);
    }
);

test.each([
    `UPDATE coverage_records SET value = 'x' WHERE rowid = (SELECT max(rowid) FROM coverage_records)`,
    'DELETE FROM coverage_records WHERE rowid = (SELECT min(rowid) FROM coverage_records)',
    'DELETE FROM coverage_records',
    `UPDATE checkpoints SET state = 'x'`,
    `UPDATE checkpoints SET state = '{}'`
])('the job opens with its totals after %s', async sql => {
    const services = await relaunchCorrupted(sql);

    await services.coverage.openJob(services.jobId);

    expect(services.record.job).toMatchObject(
        getLiveTotals(services, services.jobId)
    );
});

test.each([`lat = 'x'`, 'lon = 999', 't = 1e300'])(
    'a point row with %s is skipped',
    async assignment => {
        const {jobs, jobId, record} = await relaunchCorrupted(
            `UPDATE points SET ${assignment} WHERE pass_key = 1 AND point_index = 20`
        );

        const {passes} = await jobs.readJobSnapshot(jobId);

        expect(passes[0].points).toEqual(
            record.passes[0].points.filter((_, index) => index !== 20)
        );
    }
);

test('a corrupt first point does not join its pass to the previous one', async () => {
    const {jobs, jobId} = await relaunchCorrupted(
        `UPDATE points SET lat = 'x' WHERE pass_key = 2 AND point_index = 0`
    );

    const job = await jobs.updateJob(jobId, {widthM: 20});

    expectArea(job.areaM2, 20 * (200 + 196));
});

test('corrupt products do not hide the job from the list', async () => {
    const {jobs, jobId} = await relaunchCorrupted(
        `UPDATE jobs SET products = '[{'`
    );

    expect(await jobs.listJobs()).toMatchObject([{id: jobId, products: []}]);
});

test('a width edit during an outline build is not taken for corruption', async () => {
    const {jobs, coverage, drive, jobId} = await launchRecording();
    await drive(generateStrip());

    for (let delayCount = 0; delayCount < 10; delayCount += 1) {
        const edit = jobs.updateJob(jobId, {widthM: 11 + delayCount});
        // Each statement lets the edit advance by one of its own.
        for (let count = 0; count < delayCount; count += 1) {
            await jobs.getJob(jobId);
        }
        await Promise.all([edit, coverage.getOutline(jobId)]);
    }

    expect(console.warn).not.toHaveBeenCalled();
});

describe('a geometry exception', () => {
    /** A createCoverage whose `methodName` throws while `fault.isActive`. */
    const createFaultyCoverage = (methodName, fault) => options => {
        const coverage = createCoverage(options);
        return {
            ...coverage,
            [methodName](...parameters) {
                if (fault.isActive) {
                    throw new Error(`${methodName} failed`);
                }
                return coverage[methodName](...parameters);
            }
        };
    };

    test.each(['addPoint', 'getTotals', 'takeChangedRecords', 'buildOutline'])(
        'in %s loses no point',
        async methodName => {
            const services = await launchRecording({
                createCoverage: createFaultyCoverage(methodName, {
                    isActive: true
                })
            });

            await services.drive(generateStrip());
            await services.recorder.finish(services.jobId);

            expect(await countRows(services, 'points')).toBe(STRIP_FIX_COUNT);
            expect((await services.jobs.getJob(services.jobId)).status).toBe(
                'finished'
            );
        }
    );

    test('that recurs at one position does not stop the area from growing', async () => {
        const {addSubject} = Clipper64.prototype;
        // In the coverage plane's millimeters, from 50 to 60 m along the strip.
        const isAtFault = ({y}) => y > 50000 && y < 60000;
        jest.spyOn(Clipper64.prototype, 'addSubject').mockImplementation(
            function (rings) {
                if (rings.flat().some(isAtFault)) {
                    throw new Error('addSubject failed');
                }
                return addSubject.call(this, rings);
            }
        );
        const services = await launchRecording();

        await services.drive(generateStrip(0, {lengthM: 1000}));

        expect(getLiveTotals(services, services.jobId).areaM2).toBeGreaterThan(
            9000
        );
    });

    test('that does not recur is repaired while recording', async () => {
        const fault = {isActive: true};
        const services = await launchRecording({
            createCoverage: createFaultyCoverage('addPoint', fault)
        });
        const fixes = generateStrip();
        await services.drive(fixes.slice(0, 20));

        fault.isActive = false;
        await services.drive(fixes.slice(20));

        expectArea(
            getLiveTotals(services, services.jobId).areaM2,
            STRIP_AREA_M2
        );
    });
});
