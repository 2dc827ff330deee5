import {strFromU8} from 'fflate';

import {EXPORT_FORMATS} from '../../exporters/exportFormats';
import {selectPreferences} from '../../reducers/preferences_reducer';
import {getAreaQuantity} from '../../utils/format';
import {UNIT_SYSTEMS} from '../../utils/units';
import {
    buildTestApplication,
    createTestApplication
} from '../support/createTestApplication';
import {parseCsv, readShapefileLayers} from '../support/exportFiles';
import {readPdfPages} from '../support/readPdfPages';
import {readJobsWithPasses, RELEASES, sumAreasM2} from '../support/releases';
import {verifyAfterEachWrite} from '../support/verifyAfterEachWrite';

const SEASON = {from: '2026-01-01', to: '2026-12-31', units: 'acres'};

const formatAcres = areaM2 => getAreaQuantity(areaM2, 'acres').value;

async function readSchema({adapters}) {
    const {rows} = await adapters.sqlDriver.execute(
        'SELECT name, sql FROM sqlite_schema ORDER BY name'
    );
    return rows.map(({name, sql}) => [name, sql?.replace(/\s+/g, ' ')]);
}

describe.each(RELEASES)('a device of release %s', (name, release) => {
    let application, services, warn;

    async function exportSeason(format) {
        const path = await services.exports.exportSeasonReport({
            ...SEASON,
            format
        });
        return application.adapters.files.readFile(path);
    }

    const listWorkedJobs = async () =>
        (await services.jobs.listJobs()).filter(job => job.status !== 'draft');

    async function expectFinishedJobsUnchanged() {
        expect(
            await readJobsWithPasses(application, release.finishedJobs)
        ).toMatchObject(release.finishedJobs);
    }

    beforeEach(async () => {
        warn = jest.spyOn(console, 'warn');
        application = await createTestApplication(
            await release.createAdapters()
        );
        services = application.services;
        await services.recorder.waitUntilIdle();
    });

    afterEach(() => warn.mockRestore());

    test('gets the schema of a fresh one', async () => {
        expect(await readSchema(application)).toEqual(
            await readSchema(await createTestApplication())
        );
    });

    test('keeps its preferences', () => {
        expect(selectPreferences(application.store.getState())).toMatchObject({
            hasSeenWarnings: true,
            autoBackupUserId: expect.any(String)
        });
    });

    test('keeps its documents', async () => {
        const documents = {};
        for (const kind of Object.keys(release.documents)) {
            documents[kind] = await services.documents
                .getCollection(kind)
                .listDocuments();
        }

        expect(documents).toMatchObject(release.documents);
    });

    test('opens every job without a change to a finished one', async () => {
        for (const {job} of release.jobs) {
            await services.coverage.openJob(job.id);
            await services.jobs.readJobSnapshot(job.id);
        }

        await expectFinishedJobsUnchanged();
        expect(warn).not.toHaveBeenCalled();
    });

    test("keeps a finished job's totals when its notes are edited", async () => {
        const {id, areaM2, overlapM2} = release.getJob('Trimmed');

        const job = await services.jobs.updateJob(id, {notes: 'Edited'});

        expect(job).toMatchObject({areaM2, overlapM2});
    });

    test.each(['Paused', 'Continued'])(
        'has the job "%s" paused, with every point, and can finish it',
        async jobName => {
            const {id, areaM2} = release.getJob(jobName);

            await services.recorder.finishJob(id);

            const job = await services.jobs.getJob(id);
            expect(job.pointCount).toBe(release.getJob('Paused').pointCount);
            expect(job.areaM2 / areaM2).toBeCloseTo(1, 1);
        }
    );

    test('has the A-B line selected, with its shift', async () => {
        expect(
            await services.guidanceLines.readJobGuidance(
                release.getJob('Guided').id
            )
        ).toMatchObject({
            line: {
                positions: [
                    [-93.62, 42.03],
                    [-93.62, 42.031]
                ]
            },
            shiftM: 0.5
        });
    });

    test('exports the edited jobs in every format, without a change', async () => {
        for (const jobName of ['Trimmed', 'Excluded', 'Guided']) {
            for (const format of Object.keys(EXPORT_FORMATS)) {
                const {id} = release.getJob(jobName);
                await services.exports.exportJob(id, format);
            }
        }

        await expectFinishedJobsUnchanged();
    });

    test("has each job's area in the season's CSV", async () => {
        const rows = parseCsv(strFromU8(await exportSeason('csv')));

        for (const {job} of release.finishedJobs) {
            const row = rows.find(({Job}) => Job === job.name);
            expect(Number(row['Covered (ac)'])).toBeCloseTo(
                UNIT_SYSTEMS.acres.area.fromBase(job.areaM2),
                2
            );
        }
    });

    test("has the sum of the areas in the season's shapefile", async () => {
        const {coverage} = await readShapefileLayers(
            await exportSeason('shapefile')
        );

        const features = coverage.map(({properties}) => ({
            areaM2: properties.area_m2
        }));
        expect(sumAreasM2(features)).toBeCloseTo(
            sumAreasM2(await listWorkedJobs()),
            -1
        );
    });

    test("has each job's record in the customer report", async () => {
        const pages = await readPdfPages(await exportSeason('pdf'));
        const text = pages.join(' ');

        for (const {job} of release.finishedJobs) {
            expect(text).toContain(job.name);
            expect(text).toContain(formatAcres(job.areaM2));
        }
    });
});

test('an upgrade from release 1.0.0 survives process death after any write', async () => {
    const {createAdapters, finishedJobs} = new Map(RELEASES).get('1.0.0');

    await verifyAfterEachWrite({
        arrange: async () => ({
            application: await buildTestApplication(await createAdapters())
        }),
        act: ({application}) => application.launchServices(),
        async verify({application}) {
            expect(
                await readJobsWithPasses(application, finishedJobs)
            ).toMatchObject(finishedJobs);
        }
    });
});
