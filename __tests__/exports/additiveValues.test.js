import {parseXml} from '../support/exportFiles';
import {createStripField, recordFieldJob} from '../support/fieldJobs';
import {FULL_DETAILS, HOUR_MS, generatePass} from '../support/jobRecord';
import {launchTestServices} from '../support/recordingServices';

// Two separate areas, one of them driven twice, with ground outside the field.
const DRIVES = [0, 0, 50].map((eastM, index) =>
    generatePass({eastM, delayMs: index * HOUR_MS})
);

const PROPERTY_READERS = {
    geojson: text =>
        JSON.parse(text).features.map(({properties}) => properties),
    kml: text =>
        parseXml(text).kml.Document.Placemark.map(({ExtendedData}) =>
            Object.fromEntries(
                ExtendedData?.Data.map(({name, value}) => [name, value]) ?? []
            )
        )
};

async function exportProperties(format, rectangle, usage) {
    const services = await launchTestServices();
    const field = await createStripField(services, {rectangle});
    const jobId = await recordFieldJob(services, field, {
        products: FULL_DETAILS.products.slice(0, 1),
        drives: DRIVES
    });
    if (usage) {
        await services.tank.setUsage(jobId, usage);
    }
    const path = await services.exports.exportJob(jobId, format);
    return {
        job: await services.jobs.getJob(jobId),
        rows: PROPERTY_READERS[format](services.adapters.files.readText(path))
    };
}

describe.each(['geojson', 'kml'])('%s', format => {
    test.each([
        ['partly inside', {}],
        ['wholly outside', {x: 500}]
    ])(
        'each total of a job %s its field sums to the truth',
        async (_, rectangle) => {
            const {job, rows} = await exportProperties(format, rectangle);
            const expectedSums = {
                area_m2: job.areaM2,
                area_ha: job.areaM2 / 10000,
                overlap_m2: job.overlapM2,
                missed_m2: job.missedM2,
                distance_m: job.distanceM,
                duration_s: job.durationS,
                field_m2: job.field.areaM2,
                remaining_m2: job.field.areaM2 - job.areaM2,
                outside_m2: job.outsideM2,
                calculated_total: (2.5 * (job.areaM2 + job.overlapM2)) / 10000
            };

            for (const [key, expectedSum] of Object.entries(expectedSums)) {
                const sum = rows.reduce(
                    (total, row) => total + Number(row[key] ?? 0),
                    0
                );
                expect([key, sum]).toEqual([
                    key,
                    expect.closeTo(expectedSum, /_m2?$/.test(key) ? 0 : 2)
                ]);
            }
        }
    );
});

test('each GeoJSON polygon has its own area and the rate', async () => {
    // The edge of the field takes 4 m from the width of the first area.
    const {rows} = await exportProperties('geojson', {x: -1});

    expect(rows.filter(({kind}) => kind === 'coverage')).toMatchObject([
        {area_m2: expect.closeTo(1500, -1), rate: 2.5},
        {area_m2: expect.closeTo(900, -1), rate: 2.5}
    ]);
});

test('the amount used is shared among the polygons, apart from the calculated one', async () => {
    const {rows} = await exportProperties(
        'geojson',
        {},
        {kind: 'used', amount: 6}
    );

    expect(rows.filter(({kind}) => kind === 'coverage')).toMatchObject([
        {used_total: expect.closeTo(3), calculated_total: expect.closeTo(0.56)},
        {used_total: expect.closeTo(3), calculated_total: expect.closeTo(0.56)}
    ]);
});
