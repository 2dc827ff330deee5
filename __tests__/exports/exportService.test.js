import {generateStraightDrive} from '../../dev/drives';
import {EXPORT_FORMATS} from '../../exporters/exportFormats';
import {buildFileName} from '../../exporters/fileName';
import {createTestApplication} from '../support/createTestApplication';
import {parseCsv, setUpExport} from '../support/exportFiles';

const LONG_JOB = {drives: [generateStraightDrive({lengthM: 10000})]};

const listExports = ({files}) => files.listPaths(files.exportDirectory);

test.each([
    ['../../etc/passwd', 'etc-passwd'],
    ['=Smith & Søns <N 80>, "east"', 'Smith-Søns-N-80-east'],
    ['100% #2?\r\n', '100-2'],
    ['🌽', 'job'],
    ['田'.repeat(120), '田'.repeat(50)]
])('the title %j gives a safe file name', (title, expectedTitle) => {
    expect(
        buildFileName({title, dateLabel: '2026-05-05', extension: 'kml'})
    ).toBe(`${expectedTitle}_2026-05-05.kml`);
});

test("a file is shared under the job's name and first date, with its media type", async () => {
    const {exportJob, adapters} = await setUpExport();

    await exportJob('gpx');

    expect(adapters.share.sharedFiles).toEqual([
        {
            path: `${adapters.files.exportDirectory}/North-quarter_2026-05-05.gpx`,
            mimeType: 'application/gpx+xml',
            title: 'North quarter'
        }
    ]);
});

test.each(Object.keys(EXPORT_FORMATS))(
    'a job without points is refused as %s',
    async format => {
        const {exportJob} = await setUpExport({status: 'draft'});

        await expect(exportJob(format)).rejects.toMatchObject({
            code: 'nothingRecorded'
        });
    }
);

test('a job whose only pass is excluded is refused', async () => {
    const {exportJob, services, job} = await setUpExport();
    const [pass] = await services.jobs.listPasses(job.id);
    await services.jobs.excludePass(job.id, pass.id, true);

    await expect(exportJob('kml')).rejects.toMatchObject({
        code: 'nothingRecorded'
    });
});

test('a job that is recording exports its points so far', async () => {
    const {exportText} = await setUpExport({status: 'recording'});

    expect(parseCsv(await exportText('csv'))).toHaveLength(101);
});

test('two exports at once do not interleave in one file', async () => {
    const {exportJob, adapters, job} = await setUpExport(LONG_JOB);

    const [path] = await Promise.all([exportJob('csv'), exportJob('csv')]);

    expect(parseCsv(adapters.files.readText(path))).toHaveLength(
        job.pointCount
    );
});

test('progress rises to 1', async () => {
    const {exportJob} = await setUpExport(LONG_JOB);
    const progressValues = [];

    await exportJob('gpx', {onProgress: value => progressValues.push(value)});

    expect(progressValues).toEqual([...progressValues].sort((a, b) => a - b));
    expect(progressValues.at(-1)).toBe(1);
});

test('full storage is reported and leaves no partial file', async () => {
    const {exportJob, adapters} = await setUpExport(LONG_JOB);
    adapters.files.setFreeBytes(120000);

    await expect(exportJob('gpx')).rejects.toMatchObject({code: 'storageFull'});
    expect(listExports(adapters)).toEqual([]);
});

test('a cancelled export leaves no partial file', async () => {
    const {exportJob, adapters} = await setUpExport(LONG_JOB);
    const controller = new AbortController();
    const onProgress = progress => progress > 0.7 && controller.abort();

    await expect(
        exportJob('gpx', {onProgress, signal: controller.signal})
    ).rejects.toMatchObject({code: 'cancelled'});
    expect(listExports(adapters)).toEqual([]);
});

test('the first export of a launch removes those of earlier launches', async () => {
    const {exportJob, adapters, job} = await setUpExport();
    await exportJob('kml');
    const {services} = await createTestApplication(adapters);

    const paths = [
        await services.exports.exportJob(job.id, 'csv'),
        await services.exports.exportJob(job.id, 'gpx')
    ];

    expect(listExports(adapters).sort()).toEqual(paths);
});
