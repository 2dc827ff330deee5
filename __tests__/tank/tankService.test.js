import {LIMITS} from '../../utils/limits';
import {
    generateStrip,
    recordPasses,
    relaunchTestServices
} from '../support/recordingServices';
import {createImplement, createProduct} from '../support/tank';
import {getRoundedLevel, launchTankJob} from '../support/tankJob';

let services, jobId, tank, getJob, getLevel, logLoad, recordStrips;

beforeEach(async () => {
    ({services, jobId, tank, getJob, getLevel, logLoad, recordStrips} =
        await launchTankJob());
});

const listLoads = async () =>
    (await getJob()).loads.map(({kind, amount}) => [
        kind,
        amount && Math.round(amount)
    ]);

describe('the level', () => {
    test('is unknown until a load is logged', async () => {
        await recordStrips(0);

        expect(await getLevel()).toBeNull();
    });

    test('falls with overlap as with new ground', async () => {
        await logLoad(100);

        await recordPasses(services, jobId, [
            generateStrip(0),
            generateStrip(1, {x: 0})
        ]);

        expect(await getLevel()).toBe(60);
    });

    test('follows automatic shut-off only for the work since the refill', async () => {
        const recordOverlap = index =>
            recordPasses(services, jobId, [generateStrip(index, {x: 0})]);
        await recordOverlap(0);
        await recordOverlap(1);
        await logLoad(100);
        await recordOverlap(2);
        await recordStrips(3);

        await services.jobs.updateJob(jobId, {hasAutoShutoff: true});

        expect(await getLevel()).toBe(80);
    });

    test('includes what was in the tank at a refill', async () => {
        await logLoad(50);
        await recordStrips(0);

        await logLoad(40);

        expect(await getLevel()).toBe(70);
    });

    test('falls from a correction', async () => {
        await logLoad(100);
        await recordStrips(0);

        await tank.setLevel(jobId, 70);
        await recordStrips(1);

        expect(await getLevel()).toBe(50);
    });

    test('counts from the first point when the tank was full at the start', async () => {
        await recordStrips(0);

        await tank.logFullStart(jobId);

        expect(await getLevel()).toBe(80);
    });
});

describe('after a refill halfway through a pass, the level', () => {
    beforeEach(async () => {
        const fixes = generateStrip(0, {lengthM: 400});
        await logLoad(20);
        await services.recorder.startRecording(jobId);
        await services.deliverFixes(fixes.slice(0, 51));
        await logLoad(100);
        await services.deliverFixes(fixes.slice(51));
        await services.recorder.pauseRecording();
    });

    test.each([
        ['nothing', {}, 80],
        ['the width', {widthM: 20}, 60],
        ['the rate', {sprayVolume: 150}, 70],
        [
            'the unit of the capacity',
            {implement: createImplement(50, 'gal')},
            21
        ]
    ])('follows a change of %s', async (description, changes, expected) => {
        await services.jobs.updateJob(jobId, changes);

        expect(await getLevel()).toBe(expected);
    });

    test.each([
        ['before', {startIndex: 0, endIndex: 25}, 80],
        ['after', {startIndex: 76, endIndex: 101}, 90]
    ])('follows a trim %s the refill', async (description, range, expected) => {
        const [pass] = await services.jobs.listPasses(jobId);

        await services.jobs.removeRanges(jobId, [{passId: pass.id, range}]);

        expect(await getLevel()).toBe(expected);
    });

    test('is unknown once the capacity is a weight', async () => {
        await services.jobs.updateJob(jobId, {
            implement: createImplement(500, 'kg'),
            products: [createProduct(200, 'kg/ha')]
        });

        expect(await getLevel()).toBeNull();
    });

    test.each([
        ['that load', 1, 50, 30],
        ['an earlier load', 0, 10, 80]
    ])(
        'follows an edit of %s',
        async (description, index, amount, expected) => {
            const {loads} = await getJob();

            await tank.saveLoad(jobId, {...loads[index], amount});

            expect(await getLevel()).toBe(expected);
        }
    );

    test('is unknown once every load is deleted', async () => {
        for (const {id} of (await getJob()).loads) {
            await tank.deleteLoad(jobId, id);
        }

        expect(await getLevel()).toBeNull();
    });

    test('survives process death', async () => {
        const {jobs} = await relaunchTestServices(services);

        expect(getRoundedLevel(await jobs.getJob(jobId))).toBe(80);
    });
});

describe('the loads', () => {
    test('have a double tap once', async () => {
        const load = {id: services.adapters.createId(), amount: 40};

        await Promise.all([load, load].map(() => tank.logLoad(jobId, load)));

        expect(await listLoads()).toEqual([['load', 40]]);
    });

    test('begin with what was in the tank already', async () => {
        await tank.setLevel(jobId, 30);
        await logLoad(70);

        expect(await listLoads()).toEqual([
            ['opening', 30],
            ['load', 70]
        ]);
    });

    test('show that the first work came from an unlogged amount', async () => {
        await recordStrips(0);

        await logLoad(70);

        expect(await listLoads()).toEqual([
            ['opening', null],
            ['load', 70]
        ]);
    });

    test('include a correction that no work explains', async () => {
        await logLoad(100);

        await tank.setLevel(jobId, 90);

        expect(await listLoads()).toEqual([
            ['load', 100],
            ['adjustment', -10]
        ]);
    });

    test('take one that a full disk refused when it is logged again', async () => {
        const load = {id: services.adapters.createId(), amount: 40};
        services.adapters.sqlDriver.setDiskFull(true);
        const error = await tank.logLoad(jobId, load).catch(reason => reason);
        services.adapters.sqlDriver.setDiskFull(false);

        await tank.logLoad(jobId, load);

        expect([error.code, await getLevel()]).toEqual(['storageFull', 40]);
    });

    test.each([0, -1, NaN, LIMITS.tankAmount * 2])(
        'refuse the amount %d',
        async amount => {
            await expect(logLoad(amount)).rejects.toMatchObject({
                code: 'invalidAmount'
            });
        }
    );
});
