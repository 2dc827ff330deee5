import {getCustomerKey} from '../../utils/record/reportFilters';
import {createTestApplication} from '../support/createTestApplication';
import {
    parseCsv,
    readShapefileLayers,
    readSharedText
} from '../support/exportFiles';
import {createStripField} from '../support/fieldJobs';
import {
    createProduct,
    enterJob,
    FULL_DETAILS,
    generateTwoDays
} from '../support/jobRecord';
import {readPdfPages} from '../support/readPdfPages';
import {recordJob} from '../support/recordJob';

/**
 * Three jobs. For Pine Farms, in a field of 1.5 ha: 0.15 ha recorded and 1 ha entered.
 * For another customer, without a field: 0.4 ha on each of May 5 and 6.
 */
async function setUpSeason() {
    const application = await createTestApplication();
    const {services, adapters} = application;
    const field = await createStripField(services, {fsaFarmNumber: '1234'});
    await recordJob(application, {
        ...FULL_DETAILS,
        name: 'Côté nord',
        customer: 'Pine Farms\n1 Main St',
        field
    });
    await recordJob(application, {
        ...FULL_DETAILS,
        name: 'Two days',
        drives: generateTwoDays()
    });
    const enteredJob = await enterJob(services, {
        field,
        customer: 'pine  farms',
        products: [
            createProduct({name: 'HERBICIDE  a', rate: 500, rateUnit: 'mL/ha'}),
            createProduct({name: 'Dye'})
        ]
    });
    const exportReport = (request, options) =>
        services.exports.exportSeasonReport(
            {
                from: '2026-01-01',
                to: '2026-12-31',
                units: 'hectares',
                ...request
            },
            options
        );

    return {
        ...application,
        field,
        enteredJob,
        exportReport,
        exportBytes: async request =>
            adapters.files.readFile(await exportReport(request)),
        async exportRows(request) {
            await exportReport(request);
            return parseCsv(readSharedText(adapters));
        }
    };
}

const sumColumn = (rows, name) =>
    rows.reduce((sum, row) => sum + Number(row[name]), 0);

describe('the spreadsheet', () => {
    test('each additive column sums to the truth', async () => {
        const expectedSums = {
            'Covered (ha)': 1.95,
            'Overlap (ha)': 0,
            'Applied (ha)': 1.95,
            'Field area (ha)': 1.5,
            'Outside the field, whole job (ha)': 0.25,
            'Total in L': 0.95 * 2.5 + 0.5,
            'Total in kg': 0.95 * 3
        };

        const rows = await (await setUpSeason()).exportRows();

        expect(
            Object.keys(expectedSums).map(name => sumColumn(rows, name))
        ).toEqual(
            Object.values(expectedSums).map(sum => expect.closeTo(sum, 2))
        );
    });

    test('a customer matches whatever the case, spacing and address', async () => {
        const rows = await (
            await setUpSeason()
        ).exportRows({customerKey: 'pinefarms'});

        expect(new Set(rows.map(row => row.Job))).toEqual(
            new Set(['Côté nord', 'By hand'])
        );
    });

    test('a customer matches without accents and with either apostrophe', async () => {
        const {services, exportRows} = await setUpSeason();
        const job = await enterJob(services, {customer: 'Peña’s Farm'});
        await enterJob(services, {customer: "PENA'S FARM"});

        const rows = await exportRows({customerKey: getCustomerKey(job)});

        expect(sumColumn(rows, 'Covered (ha)')).toBe(2);
    });

    test('a customer and a product each have one spelling', async () => {
        const {exportRows} = await setUpSeason();

        const rows = await exportRows({customerKey: 'pinefarms'});

        expect([
            new Set(rows.map(row => row.Customer)),
            rows.filter(row => row.Product === 'Herbicide A').length
        ]).toEqual([new Set(['Pine Farms', 'Pine Farms\n1 Main St']), 2]);
    });

    test('rounding does not accumulate over small jobs', async () => {
        const {services, exportRows, enteredJob} = await setUpSeason();
        const enteredWork = {...enteredJob.enteredWork, areaM2: 149};
        for (let index = 0; index < 4; index += 1) {
            await enterJob(services, {customer: 'Lawns', enteredWork});
        }

        const rows = await exportRows({customerKey: 'lawns'});

        expect(sumColumn(rows, 'Covered (ha)')).toBeCloseTo(0.0596, 4);
    });

    test('a renamed field has its present name in every row', async () => {
        const {services, exportRows, field} = await setUpSeason();
        await services.fields.updateField(field.id, {name: 'Hill'});

        const rows = await exportRows({fieldId: field.id});

        expect(new Set(rows.map(row => row.Field))).toEqual(new Set(['Hill']));
    });

    test('each row of a field has its size and location', async () => {
        const {exportRows, field} = await setUpSeason();

        const rows = await exportRows({fieldId: field.id});

        const {south, north} = field.bounds;
        expect(
            rows.map(row => [row['Field size'], Number(row.Latitude)])
        ).toEqual(
            Array(4).fill(['1.50 ha', expect.closeTo((south + north) / 2, 4)])
        );
    });

    test('an entered job is marked, and has no overlap', async () => {
        const rows = await (await setUpSeason()).exportRows();

        expect(rows.find(row => row.Job === 'By hand')).toMatchObject({
            Start: '2026-05-06 22:00',
            End: '2026-05-07 01:30',
            'Area source': 'Entered',
            'Overlap (ha)': '',
            'Outside the field, whole job (ha)': ''
        });
    });
});

describe('the shapefile', () => {
    test('has one feature for each job, and no shape for an entered one', async () => {
        const {coverage} = await readShapefileLayers(
            await (await setUpSeason()).exportBytes({format: 'shapefile'})
        );

        expect(
            coverage
                .map(({properties, geometry}) => [
                    properties.name,
                    properties.source,
                    properties.area_ha,
                    geometry?.type
                ])
                .sort()
        ).toEqual([
            ['By hand', 'entered', 1, undefined],
            ['Côté nord', 'measured', expect.closeTo(0.15), 'Polygon'],
            ['Two days', 'measured', expect.closeTo(0.8), 'MultiPolygon']
        ]);
    });

    test('counts only the days in the range', async () => {
        const {coverage} = await readShapefileLayers(
            await (
                await setUpSeason()
            ).exportBytes({format: 'shapefile', from: '2026-05-06'})
        );

        expect(coverage[0].properties).toMatchObject({
            area_ha: expect.closeTo(0.4),
            total_1: expect.closeTo(1),
            t_unit_1: 'L',
            whole_job: 'no'
        });
    });
});

describe('the customer report', () => {
    let pages;

    beforeAll(async () => {
        pages = await readPdfPages(
            await (
                await setUpSeason()
            ).exportBytes({format: 'pdf', customerKey: 'pinefarms'})
        );
    });

    test.each([
        ['the address', '1 Main St'],
        ['the totals', '2 1 1.15 ha 1.15 ha'],
        [
            'one total for two spellings and units',
            'Herbicide A 00000-001 2 1.15 ha 0.875 L'
        ],
        ['a product without a rate', 'Dye – 1 1.00 ha No rate entered'],
        ['the field', /Home 80 1234 \/ – \/ – [-\d., ]+ 1.50 ha 2 1.15 ha/],
        ['the entered area', '1.00 ha was entered by hand']
    ])('the summary has %s', (description, expected) => {
        expect(pages[0]).toMatch(expected);
    });

    test("the customer's records follow, oldest first", () => {
        expect(pages.slice(1)).toEqual([
            expect.stringMatching(/Côté nord.*Record 1 of 2/),
            expect.stringMatching(/By hand.*Record 2 of 2/)
        ]);
    });

    test('the summary links a renamed field to the name in its records', async () => {
        const {services, exportBytes, field} = await setUpSeason();
        await services.fields.updateField(field.id, {name: 'Hill'});

        const [summary, record] = await readPdfPages(
            await exportBytes({format: 'pdf', fieldId: field.id})
        );

        expect([summary, record]).toEqual([
            expect.stringMatching(/Hill.*Earlier name: Home 80/),
            expect.not.stringContaining('Hill')
        ]);
    });

    test('cancelling shares nothing', async () => {
        const {exportReport, adapters} = await setUpSeason();
        const controller = new AbortController();

        const report = exportReport(
            {format: 'pdf'},
            {signal: controller.signal, onProgress: () => controller.abort()}
        );

        await expect(report).rejects.toMatchObject({code: 'cancelled'});
        expect(adapters.share.sharedFiles).toEqual([]);
    });
});

describe('a job whose coverage failed', () => {
    async function exportFailedJob(format) {
        const {adapters, exportBytes} = await setUpSeason();
        await adapters.sqlDriver.execute(
            `UPDATE jobs SET has_coverage_failed = 1, customer = 'Oak' WHERE name = 'Two days'`
        );
        return exportBytes({format, customerKey: 'oak'});
    }

    test('has no areas in the shapefile', async () => {
        const {coverage} = await readShapefileLayers(
            await exportFailedJob('shapefile')
        );

        const {area_m2, area_ac, overlap_m2} = coverage[0].properties;
        expect([area_m2, area_ac, overlap_m2]).toEqual([null, null, null]);
    });

    test('is not calculated in the table of fields', async () => {
        const [summary] = await readPdfPages(await exportFailedJob('pdf'));

        expect(summary).toMatch(/\(no field\)[ –]+1 Not calculated/);
    });
});
