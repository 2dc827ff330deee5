import {createTestApplication} from '../support/createTestApplication';
import {setUpExport} from '../support/exportFiles';
import {
    FULL_DETAILS,
    OFFSET_CHANGE,
    createProduct,
    createReading,
    generateTwoDays
} from '../support/jobRecord';
import {readPdfPages} from '../support/readPdfPages';
import {removeRange} from '../support/removeRange';

async function exportPages(jobOptions) {
    const {exportBytes} = await setUpExport(jobOptions);
    return readPdfPages(await exportBytes('pdf'));
}

const createProducts = count =>
    Array.from({length: count}, (_, index) => ({
        ...FULL_DETAILS.products[0],
        name: `Herbicide ${index + 1}`
    }));

describe('a complete record', () => {
    let text;

    beforeAll(async () => {
        text = (await exportPages(FULL_DETAILS)).join(' ');
    });

    test.each([
        'Application record North quarter',
        'Area covered 0.40 ha (0.99 ac)',
        'Map center (latitude, longitude) 42.03180, -93.62000',
        'N Covered Overlap Missed 100 m',
        'Example Farms, 100 County Road 12 Soybeans Waterhemp',
        'May 5, 2026 10:00 AM 10:01 AM UTC-05:00',
        'Herbicide A 00000-001 Glyphosate 2.5 L/ha 1 L 12 h',
        'Adjuvant B 3 kg/ha 1.2 kg',
        'May 5, 2026, 10:02 PM (UTC-05:00) 15 gal/ac Spray · 10 m',
        'Start May 5, 2026, 9:55 AM (UTC-05:00) 9.7 km/h (6 mph) NW 20 °C (68 °F) Typed in',
        'Not every product has one: check the labels.',
        'Stayed back from the waterway.',
        'Applicator License number Signature Date signed Lead applicator CA-123'
    ])('reads "%s"', expectedText => {
        expect(text).toContain(expectedText);
    });

    test('claims no compliance', () => {
        expect(text).not.toMatch(/complian|complies|certif/i);
    });
});

test('the record names the implement and says that automatic shut-off was used', async () => {
    const [text] = await exportPages({
        implement: {name: 'Red sprayer'},
        hasAutoShutoff: true
    });

    expect(text).toContain(
        'Red sprayer · Spray · 10 m Automatic shut-off Used'
    );
});

test('a job in feet leads with acres', async () => {
    const [text] = await exportPages({widthUnit: 'ft'});

    expect(text).toContain('Area covered 0.99 ac (0.40 ha)');
});

test('a total is also given in its larger unit', async () => {
    const [text] = await exportPages({
        products: [createProduct({rate: 5000, rateUnit: 'mL/ha'})]
    });

    expect(text).toContain('2,000 mL (2.00 L)');
});

test('a bare job prints the labels of its missing fields and no placeholder', async () => {
    const [text] = await exportPages();

    expect(text).toContain(
        'Customer name and address Crop or site Target pest Dates and times'
    );
    expect(text).not.toMatch(/null|undefined|NaN/);
});

test.each(['ft', 'm'])(
    'a five-product mix fits one page when the width is in %s',
    async widthUnit => {
        const pages = await exportPages({
            ...FULL_DETAILS,
            widthUnit,
            products: createProducts(5),
            weatherReadings: [createReading(), createReading({phase: 'end'})]
        });

        expect(pages).toHaveLength(1);
    }
);

test('long notes continue on further pages without losing a word', async () => {
    const words = Array.from({length: 600}, (_, index) => `word${index}`);

    const pages = await exportPages({notes: words.join(' ')});

    expect(pages.length).toBeGreaterThan(1);
    expect(pages.join(' ').match(/word\d+/g)).toEqual(words);
});

test('a word wider than the page is broken and kept whole', async () => {
    const pages = await exportPages({notes: 'Q'.repeat(400)});

    expect(pages.join('').match(/Q/g)).toHaveLength(400);
});

test('a table that continues on the next page repeats its labels', async () => {
    const products = createProducts(20).map(product =>
        createProduct({
            ...product,
            activeIngredient: 'Diglycolamine salt of dicamba'
        })
    );

    const pages = await exportPages({products});

    expect(pages[1]).toMatch(/^Product Registration number .* Herbicide 20/);
});

test.each([
    'Søren Müller-Peña',
    'Łąka Șerban Čech',
    'Nguyễn Thị Hường',
    'Ферма Αγρός'
])('the name %s prints as typed', async operator => {
    const [text] = await exportPages({operator: operator.normalize('NFD')});

    expect(text).toContain(operator);
});

test('a character that no font has prints as a question mark', async () => {
    const [text] = await exportPages({name: 'North 田 🌽\u0007'});

    expect(text).toContain('North ? ?');
});

test('each day has its own times and area', async () => {
    const [text] = await exportPages({drives: generateTwoDays()});

    expect(text).toMatch(
        /May 5, 2026 10:00 AM .* 0\.40 ha .* May 6, 2026 10:00 AM .* 0\.40 ha/
    );
});

test('an unfinished job says so', async () => {
    const [text] = await exportPages({status: 'paused'});

    expect(text).toContain('job not finished');
});

test('a job of one point has a record without coverage', async () => {
    const {services, job, exportBytes} = await setUpExport();
    const [pass] = await services.jobs.listPasses(job.id);
    await removeRange(services.jobs, job.id, pass.id, 1);

    expect((await readPdfPages(await exportBytes('pdf')))[0]).toContain(
        'Area covered 0.00 ha'
    );
});

test.each(['pdf', 'geojson', 'kml', 'gpx', 'csv'])(
    'a job restored in another time zone gives the same %s, byte for byte',
    async format => {
        const {services, job, exportBytes} = await setUpExport({
            ...FULL_DETAILS,
            drives: generateTwoDays()
        });
        const [, lastPass] = await services.jobs.listPasses(job.id);
        await removeRange(services.jobs, job.id, lastPass.id, 60);
        const secondDevice = await createTestApplication();
        secondDevice.adapters.clock.setTime(Date.parse('2027-02-01T00:00Z'));
        secondDevice.adapters.clock.setUtcOffsetMinutes(600);

        await secondDevice.services.jobs.importJobSnapshot(
            await services.jobs.readJobSnapshot(job.id)
        );
        const path = await secondDevice.services.exports.exportJob(
            job.id,
            format
        );

        expect(secondDevice.adapters.files.readFile(path)).toEqual(
            await exportBytes(format)
        );
    }
);

test('re-entry after a daylight-saving change is in the new offset', async () => {
    const {adapters, exportBytes} = await setUpExport(FULL_DETAILS);
    adapters.clock.setOffsetChange(OFFSET_CHANGE);

    const [text] = await readPdfPages(await exportBytes('pdf'));

    expect(text).toContain('May 5, 2026, 9:02 PM (UTC-06:00)');
});
