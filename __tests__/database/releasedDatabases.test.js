import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {listJobBackups} from '../../database/backups';
import {listOfflineAreas} from '../../database/offlineAreas';
import {openDatabase} from '../../database/openDatabase';
import {createSqlDriver} from '../../dev/fakes/sqlDriver';
import {isBackedUp} from '../../utils/backupRules';
import {
    expectArea,
    generateStrip,
    launchTestServices,
    recordPasses,
    STRIP_AREA_M2
} from '../support/recordingServices';

// Written by release 1.0.0, with round areas. releases.test.js opens a fuller device of each release.
const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/databases');
const FINISHED_AREA_M2 = 1400;

async function readSchema(sqlDriver) {
    const database = await openDatabase(sqlDriver);
    const {rows} = await database.execute(
        'SELECT name, sql FROM sqlite_schema ORDER BY name'
    );
    return rows.map(({name, sql}) => [name, sql?.replace(/\s+/g, ' ')]);
}

describe.each(readdirSync(FIXTURE_DIRECTORY))('the database %s', fileName => {
    const openFixture = () =>
        createSqlDriver({
            bytes: readFileSync(path.join(FIXTURE_DIRECTORY, fileName))
        });

    async function launchFixture() {
        const services = await launchTestServices({
            sqlDriver: await openFixture()
        });
        await services.recorder.waitUntilIdle();
        const [finishedJob] = await services.jobs.listJobs({search: 'pena'});
        return {...services, jobId: finishedJob.id};
    }

    test('is upgraded to the schema of a fresh one', async () => {
        expect(await readSchema(await openFixture())).toEqual(
            await readSchema(await createSqlDriver())
        );
    });

    test('lists every job with its totals', async () => {
        const {jobs} = await launchFixture();

        expect(await jobs.listJobs()).toMatchObject([
            {name: 'Draft', status: 'draft', areaM2: 0},
            {
                name: 'Interrupted',
                status: 'paused',
                areaM2: expect.closeTo(1000, -1)
            },
            {
                name: 'Peña east',
                status: 'finished',
                areaM2: expect.closeTo(FINISHED_AREA_M2, -1)
            }
        ]);
    });

    test("has a year total that is the sum of its jobs' areas", async () => {
        const {jobs} = await launchFixture();

        expect((await jobs.getYearTotals(2026)).areaM2).toBeCloseTo(
            FINISHED_AREA_M2 + 1000,
            -1
        );
    });

    test('holds the whole record of the finished job', async () => {
        const {jobs, jobId} = await launchFixture();

        expect(await jobs.readJobSnapshot(jobId)).toMatchObject({
            job: {
                customer: 'Hill Farm',
                products: [{name: 'Urea', rate: 120}],
                weatherReadings: [{windDir: 'NW'}],
                guidanceLine: {a: {lat: 42.03}}
            },
            passes: [
                {pointCount: 26},
                {pointCount: 26, isExcluded: true},
                {
                    pointCount: 26,
                    removedRanges: [{startIndex: 11, endIndex: 26}]
                }
            ],
            outline: {covered: [expect.any(Array), expect.any(Array)]}
        });
    });

    test('keeps the totals of the finished job when it is opened', async () => {
        const {jobs, coverage, jobId} = await launchFixture();
        const job = await jobs.getJob(jobId);
        const warn = jest.spyOn(console, 'warn');

        await coverage.openJob(jobId);

        expect(await jobs.getJob(jobId)).toEqual(job);
        expect(warn).not.toHaveBeenCalled();
    });

    test('keeps the times of a trimmed pass when the job continues', async () => {
        const services = await launchFixture();
        const passes = await services.jobs.listPasses(services.jobId);

        await recordPasses(services, services.jobId, [generateStrip(5)]);

        const {startedAt, countedEndedAt} = passes[2];
        expect(Date.parse(countedEndedAt) - Date.parse(startedAt)).toBe(10000);
        expect(
            (await services.jobs.listPasses(services.jobId)).slice(0, 3)
        ).toEqual(passes);
    });

    test('keeps the backup state', async () => {
        const {database, jobs, jobId} = await launchFixture();

        const [backup] = await listJobBackups(database);

        expect(isBackedUp(backup, await jobs.getJob(jobId))).toBe(true);
    });

    test('keeps the offline area', async () => {
        const {database} = await launchFixture();

        expect(await listOfflineAreas(database)).toMatchObject([
            {state: 'ready', radiusMi: 10}
        ]);
    });

    test('lets the finished job continue', async () => {
        const services = await launchFixture();

        await recordPasses(services, services.jobId, [generateStrip(5)]);

        expectArea(
            (await services.jobs.getJob(services.jobId)).areaM2,
            FINISHED_AREA_M2 + STRIP_AREA_M2
        );
    });
});
