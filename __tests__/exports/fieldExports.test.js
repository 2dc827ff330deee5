import {createTestApplication} from '../support/createTestApplication';
import {parseCsv, parseXml, readSharedText} from '../support/exportFiles';
import {createStripField} from '../support/fieldJobs';
import {FULL_DETAILS} from '../support/jobRecord';
import {readPdfPages} from '../support/readPdfPages';
import {recordJob} from '../support/recordJob';

/** A 400 m pass, of which 150 m lie in a field of 1.5 ha. */
async function setUpFieldExport(fieldValues) {
    const application = await createTestApplication();
    const {services, adapters} = application;
    const field = await createStripField(services, {
        fsaFarmNumber: '1234',
        ...fieldValues
    });
    const job = await recordJob(application, {...FULL_DETAILS, field});
    const exportJob = format => services.exports.exportJob(job.id, format);
    return {
        services,
        adapters,
        field,
        exportText: async format =>
            adapters.files.readText(await exportJob(format)),
        exportBytes: async format =>
            adapters.files.readFile(await exportJob(format))
    };
}

test('the details name the field and its totals', async () => {
    const {exportText} = await setUpFieldExport();

    const [{properties}] = JSON.parse(await exportText('geojson')).features;

    expect(properties).toMatchObject({
        field: 'Home 80',
        fsa_farm: '1234',
        field_m2: expect.closeTo(15000, -1),
        covered_percent: 10,
        remaining_m2: expect.closeTo(13500, -1),
        outside_m2: expect.closeTo(2500, -1)
    });
});

test('GeoJSON keeps the boundary and the ground outside apart from the coverage', async () => {
    const {exportText, field} = await setUpFieldExport();

    const {features} = JSON.parse(await exportText('geojson'));

    expect(features.map(({properties}) => properties.kind)).toEqual([
        'coverage',
        'boundary',
        'outside',
        'track'
    ]);
    expect(features[1].geometry.coordinates).toEqual(field.boundary);
});

test("KML has a placemark for the boundary, whatever the field's name", async () => {
    const {exportText} = await setUpFieldExport({name: 'A & <B>'});

    const {Placemark} = parseXml(await exportText('kml')).kml.Document;

    expect(Placemark.map(({name, styleUrl}) => [name, styleUrl])).toEqual([
        ['North quarter', '#coverage'],
        ['A & <B>', '#boundary'],
        ['Outside the field', '#outside']
    ]);
});

test('the record shows the field and still fits one page', async () => {
    const {exportBytes} = await setUpFieldExport();

    const pages = await readPdfPages(await exportBytes('pdf'));

    expect(pages).toHaveLength(1);
    expect(pages[0]).toContain(
        'Home 80 · Farm 1234 1.50 ha (3.71 ac) 10% 0.25 ha (0.62 ac)'
    );
    expect(pages[0]).toContain('Covered Overlap Missed Left Outside');
});

test('the season report has the columns of the field', async () => {
    const {services, adapters} = await setUpFieldExport();

    await services.exports.exportSeasonReport({
        from: '2026-01-01',
        to: '2026-12-31',
        units: 'hectares'
    });

    expect(parseCsv(readSharedText(adapters))[0]).toMatchObject({
        Field: 'Home 80',
        'FSA farm': '1234',
        'Field area (ha)': '1.4999',
        'Share of the field covered (%)': '10',
        'Outside the field, whole job (ha)': '0.25'
    });
});
