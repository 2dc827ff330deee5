import {
    expectArea,
    generateStrip,
    launchFinished,
    recordPasses,
    relaunchTestServices,
    STRIP_AREA_M2
} from '../support/recordingServices';
import {removeRange} from '../support/removeRange';

const YEAR = 2026;

const listFirstPassId = async ({jobs, jobId}) =>
    (await jobs.listPasses(jobId))[0].id;

/** What the Jobs list shows of its first job and of the year. */
async function readFigures({jobs}) {
    const [job] = await jobs.listJobs();
    const {areaM2} = await jobs.getYearTotals(YEAR);
    return {thumbnailPath: job?.thumbnailPath ?? null, areaM2};
}

const EDITS = [
    ['a width edit', 4, ({jobs, jobId}) => jobs.updateJob(jobId, {widthM: 20})],
    [
        'an exclusion',
        1,
        async services =>
            services.jobs.excludePass(
                services.jobId,
                await listFirstPassId(services),
                true
            )
    ],
    [
        'a trim',
        1.5,
        async services =>
            removeRange(
                services.jobs,
                services.jobId,
                await listFirstPassId(services),
                26
            )
    ],
    [
        'another pass',
        3,
        services => recordPasses(services, services.jobId, [generateStrip(2)])
    ],
    [
        'a replacing import',
        1,
        async ({jobs, jobId}) => {
            const source = await launchFinished();
            const snapshot = await source.jobs.readJobSnapshot(source.jobId);
            await jobs.importJobSnapshot(
                {...snapshot, job: {...snapshot.job, id: jobId}},
                {shouldReplace: true}
            );
        }
    ],
    ['a deletion', 0, ({jobs, jobId}) => jobs.deleteJob(jobId)]
];

test.each(EDITS)(
    'a list that reloads on each event shows the result of %s',
    async (_, stripCount, applyEdit) => {
        const services = await launchFinished([
            generateStrip(0),
            generateStrip(1)
        ]);
        const previousFigures = await readFigures(services);
        let lastReload = null;
        services.jobs.subscribe(() => {
            lastReload = readFigures(services);
        });

        await applyEdit(services);

        const figures = await lastReload;
        expectArea(figures.areaM2, stripCount * STRIP_AREA_M2);
        expect(figures.thumbnailPath).not.toBe(previousFigures.thumbnailPath);
    }
);

test('the thumbnail of a job without counted points is cleared after process death', async () => {
    const original = await launchFinished();
    const {thumbnailPath} = await readFigures(original);
    await original.jobs.excludePass(
        original.jobId,
        await listFirstPassId(original),
        true
    );
    await original.database.execute('DELETE FROM outlines');
    await original.database.execute('UPDATE jobs SET thumbnail_path = ?', [
        thumbnailPath
    ]);

    const services = await relaunchTestServices(original);
    await services.recorder.waitUntilIdle();

    expect((await readFigures(services)).thumbnailPath).toBeNull();
});
