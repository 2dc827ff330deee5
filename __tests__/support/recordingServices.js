import {DEFAULT_START_TIME, generateDrive} from '../../dev/drives';
import {createSqlDriver} from '../../dev/fakes/sqlDriver';
import {launchServices} from '../../dev/replay/launchServices';

export const WIDTH_M = 10;
export const STRIP_LENGTH_M = 200;
export const STRIP_AREA_M2 = WIDTH_M * STRIP_LENGTH_M;
export const STRIP_DURATION_S = 50;
export const STRIP_FIX_COUNT = 51;

const STRIP_INTERVAL_MS = 600000;
const launchedServices = [];

afterEach(() => {
    launchedServices.splice(0).forEach(services => services.dispose());
    jest.restoreAllMocks();
    jest.useRealTimers();
});

/** Launches the recording services, which are disposed after the test. */
export async function launchTestServices(options) {
    const services = await launchServices(options);
    launchedServices.push(services);
    return services;
}

/** Launches again from what is committed, as after process death. */
export async function relaunchTestServices(services, options) {
    services.dispose();
    const bytes = services.adapters.sqlDriver.exportBytes();
    return launchTestServices({
        ...options,
        sqlDriver: await createSqlDriver({bytes})
    });
}

/** For tests that cause a handled failure. */
export const suppressErrorLog = () =>
    jest.spyOn(console, 'warn').mockImplementation(() => {});

/** A northbound drive at 1 Hz. Strips of different indexes are later in time. */
export function generateStrip(index = 0, {x = index * 50, ...options} = {}) {
    const waypoints = [
        {x, y: 0},
        {x, y: options.lengthM ?? STRIP_LENGTH_M}
    ];
    const startTime = DEFAULT_START_TIME + index * STRIP_INTERVAL_MS;
    return generateDrive(waypoints, {startTime, ...options});
}

export async function createJobId({jobs}, details) {
    const job = await jobs.createJob({
        name: 'North field',
        widthM: WIDTH_M,
        ...details
    });
    return job.id;
}

/** Launches the services with one job, which is recording. */
export async function launchRecording(options) {
    const services = await launchTestServices(options);
    const jobId = await createJobId(services);
    await services.recorder.startRecording(jobId);
    return {...services, jobId};
}

/** Records one pass for each array of fixes and leaves the job paused. */
export async function recordPasses(services, jobId, drives) {
    for (const fixes of drives) {
        await services.recorder.startRecording(jobId);
        await services.deliverFixes(fixes);
        await services.recorder.pauseRecording();
    }
    await services.recorder.waitUntilIdle();
}

/** Launches the services with one finished job. */
export async function launchFinished(drives = [generateStrip()]) {
    const services = await launchTestServices();
    const jobId = await createJobId(services);
    await recordPasses(services, jobId, drives);
    await services.recorder.finishJob(jobId);
    return {...services, jobId};
}

export const pickTotals = ({
    areaM2,
    overlapM2,
    missedM2,
    distanceM,
    durationS,
    pointCount
}) => ({areaM2, overlapM2, missedM2, distanceM, durationS, pointCount});

export const getLiveTotals = ({coverage}, jobId) =>
    coverage.getState().totalsByJobId[jobId];

export async function countRows({database}, tableName) {
    const {rows} = await database.execute(
        `SELECT count(*) AS rowCount FROM ${tableName}`
    );
    return rows[0].rowCount;
}

/** Returns the job and passes that a copy derives from the points alone. */
export async function rebuildFromPoints({adapters}, jobId) {
    const sqlDriver = await createSqlDriver({
        bytes: adapters.sqlDriver.exportBytes()
    });
    await sqlDriver.execute('DELETE FROM checkpoints');
    // A finished job would keep its stored totals.
    await sqlDriver.execute(
        `UPDATE jobs SET area_m2 = 0, distance_m = 0, status = 'paused'`
    );
    await sqlDriver.execute('UPDATE passes SET area_m2 = 0, distance_m = 0');
    const {coverage, recorder, jobs} = await launchTestServices({sqlDriver});
    await coverage.openJob(jobId);
    await recorder.waitUntilIdle();
    return {
        job: await jobs.getJob(jobId),
        passes: await jobs.listPasses(jobId)
    };
}

/** Matches an area within 1%. */
export function expectArea(actualM2, expectedM2) {
    expect(actualM2).toBeGreaterThanOrEqual(expectedM2 * 0.99);
    expect(actualM2).toBeLessThanOrEqual(expectedM2 * 1.01);
}
