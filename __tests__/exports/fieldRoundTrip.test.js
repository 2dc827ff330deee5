import {strFromU8, unzipSync} from 'fflate';

import {readBoundaryFile} from '../../importers/readBoundaryFile';
import {FIELD_TEXT_LIMITS} from '../../utils/limits';
import {createTextFile} from '../support/boundaryFiles';
import {previewFile} from '../support/fieldImport';
import {launchFieldJob} from '../support/fieldJobs';
import {createRectangleRing, createTestField} from '../support/fields';
import {launchTestServices} from '../support/recordingServices';

const FORMATS = ['shapefile', 'kml', 'geojson', 'isoxml'];

const createSquare = (x, y, sizeM) =>
    createRectangleRing({x, y, widthM: sizeM, heightM: sizeM});

const fillText = (member, pattern) =>
    pattern.repeat(FIELD_TEXT_LIMITS[member] / pattern.length);

const FIELD_VALUES = [
    {
        name: '=Søns  & <N 80> -- "true" ]]> 🌽',
        customer: 'Peña Farms\n12 Côte Road',
        fsaFarmNumber: '0012',
        fsaTractNumber: '345',
        fsaFieldNumber: '6A',
        notes: 'Gate code 1--2 -->\r\n\r\n\tWet… in spring…',
        // A pond with an island that has its own pond, and a second part.
        boundary: [
            [createSquare(0, 0, 400), createSquare(100, 100, 200)],
            [createSquare(150, 150, 100), createSquare(190, 190, 20)],
            [createSquare(500, 0, 150)]
        ]
    },
    {
        name: fillText('name', '田é🌽'),
        customer: fillText('customer', 'Ünal …'),
        fsaFarmNumber: fillText('fsaFarmNumber', '田'),
        fsaTractNumber: fillText('fsaTractNumber', '田'),
        fsaFieldNumber: fillText('fsaFieldNumber', '田'),
        notes: fillText('notes', '田 🌽\n'),
        rectangle: {y: 1000}
    },
    {name: 'true', rectangle: {y: 2000}},
    {name: 'true', customer: 'null', rectangle: {y: 2200}},
    // One piece of ground, kept as three fields.
    {name: 'Shared', customer: 'Owner', rectangle: {y: 3000}},
    {name: 'Shared', customer: 'Tenant', rectangle: {y: 3000}},
    {name: 'Double crop', customer: 'Owner', rectangle: {y: 3000}},
    {
        name: 'Across the 180th meridian',
        rectangle: {origin: {lat: -16.8, lon: 179.998}}
    }
];

/** A ring may start at any of its positions. */
const describeField = field => ({
    texts: Object.keys(FIELD_TEXT_LIMITS).map(member => field[member]),
    areaM2: field.areaM2,
    parts: field.boundary.map(rings =>
        rings.map(ring => ring.slice(1).map(String).sort())
    )
});

function readExportedFile({adapters}, path) {
    return {name: path.split('/').at(-1), bytes: adapters.files.readFile(path)};
}

async function exportFarm(format, valuesList = FIELD_VALUES) {
    const services = await launchTestServices();
    const fields = [];
    for (const values of valuesList) {
        fields.push(await createTestField(services, values));
    }
    const path = await services.exports.exportFields(
        fields.map(field => field.id),
        format
    );
    return {services, fields, file: readExportedFile(services, path)};
}

const previewOn = (services, file) =>
    previewFile({services, adapters: services.adapters}, file);

describe.each(FORMATS)('%s', format => {
    test('another phone imports every field unchanged', async () => {
        const {fields, file} = await exportFarm(format);
        const services = await launchTestServices();
        const items = await previewOn(services, file);

        await services.fieldImport.saveItems(items);

        const importedFields = await Promise.all(
            items.map(item => services.fields.getField(item.boundaryId))
        );
        expect(importedFields.map(describeField)).toEqual(
            fields.map(describeField)
        );
    });

    test('the same phone knows every field and is offered no change', async () => {
        const {services, fields, file} = await exportFarm(format);

        const items = await previewOn(services, file);

        expect(items.map(({status, match}) => [status, match.id])).toEqual(
            fields.map(field => ['known', field.id])
        );
    });
});

test.each([
    [[{name: 'Côte 80'}], /^Côte-80_\d{4}-\d\d-\d\d_shapefile\.zip$/],
    [FIELD_VALUES, /^Fields_\d{4}-\d\d-\d\d_shapefile\.zip$/]
])(
    'the file is named after its one field, or "Fields" (%#)',
    async (valuesList, expectedName) => {
        const {file} = await exportFarm('shapefile', valuesList);

        expect(file.name).toMatch(expectedName);
    }
);

test('a field that was deleted meanwhile is refused', async () => {
    const {services, fields} = await exportFarm('kml', [{}]);
    await services.fields.deleteField(fields[0].id);

    await expect(
        services.exports.exportFields([fields[0].id], 'kml')
    ).rejects.toMatchObject({code: 'noFields'});
});

test.each([
    ['C="Home 80"', 'C="Hill"', {name: 'Hill', customer: 'Pine', notes: null}],
    ['B="Pine"', 'B="Oak"', {name: 'Home 80', customer: 'Oak', notes: 'Wet'}]
])(
    'an edit of %s in an ISOXML file wins over the exported text',
    async (attribute, editedAttribute, expectedTexts) => {
        const {file} = await exportFarm('isoxml', [
            {customer: 'Pine', notes: 'Wet'}
        ]);
        const text = strFromU8(unzipSync(file.bytes)['TASKDATA/TASKDATA.XML']);

        const fields = await readBoundaryFile(
            createTextFile(
                'TASKDATA.XML',
                text.replace(attribute, editedAttribute)
            )
        );

        expect(fields).toMatchObject([expectedTexts]);
    }
);

test.each(['shapefile', 'isoxml'])(
    "a job's %s imports as its field alone",
    async format => {
        const services = await launchFieldJob({customer: 'Pine Farms'});
        const path = await services.exports.exportJob(services.jobId, format);

        const fields = await readBoundaryFile(readExportedFile(services, path));

        expect(fields).toMatchObject([
            {name: 'Home 80', customer: 'Pine Farms'}
        ]);
    }
);

test('a boundary across the antimeridian continues past 180 degrees in GeoJSON', async () => {
    const {file} = await exportFarm('geojson', FIELD_VALUES.slice(-1));

    const [{geometry}] = JSON.parse(strFromU8(file.bytes)).features;

    expect(
        Math.max(...geometry.coordinates[0][0].map(([lon]) => lon))
    ).toBeCloseTo(180.00175, 4);
});
