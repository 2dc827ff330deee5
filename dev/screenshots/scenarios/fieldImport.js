import {
    callPreview,
    chooseFile,
    createFieldsFile,
    loadSampleFields,
    navigate,
    pressButton,
    pressControl
} from '../../browser';
import {generateFields, listSampleFields} from '../../sampleJobs/sampleFields';

const FIELDS = listSampleFields();
const FARM_FILE = createFieldsFile(
    FIELDS.map((field, index) => ({
        ...field,
        customer: index < 3 ? field.customer : null
    }))
);

const createPolygonFile = (ring, crs) => ({
    name: 'farm.geojson',
    text: JSON.stringify({type: 'Polygon', coordinates: [ring], crs})
});
const METER_RING = [
    [450000, 4650000],
    [450400, 4650000],
    [450400, 4650400]
];

const REJECTED_FILES = {
    format: {name: 'Spray record.pdf', text: '%PDF'},
    unzipped: {name: 'boundaries.shp', text: 'x'},
    damaged: {name: 'Pine Farms.kml', text: '<kml>\n<Placemark>'},
    'no-boundaries': {name: 'Pins.kml', text: '<kml/>'},
    'no-system': createPolygonFile(METER_RING),
    'old-datum': createPolygonFile(METER_RING, {
        properties: {name: 'EPSG:26715'}
    }),
    'too-many': createFieldsFile(generateFields({count: 5001, vertexCount: 3}))
};

async function openFile(page, file, expectedText = /selected$/) {
    await navigate(page, 'ImportFields');
    await chooseFile(page, file);
    await page.getByText(expectedText).first().waitFor();
}

const shiftEast = ({boundary}, offsetDeg) =>
    boundary.map(part =>
        part.map(ring => ring.map(([lon, lat]) => [lon + offsetDeg, lat]))
    );

export default [
    {
        name: 'start',
        arrange: page => navigate(page, 'ImportFields')
    },
    {
        name: 'reading',
        async arrange(page) {
            await callPreview(page, 'adapters.filePicker.setNextFile', {
                name: 'Pine Farms boundaries.zip',
                byteCount: null,
                isStalled: true
            });
            await navigate(page, 'ImportFields');
            await pressButton(page, 'Choose a file');
            await page.getByText('Reading the file').waitFor();
        }
    },
    {
        name: 'preview',
        hasAllVariants: true,
        async arrange(page) {
            await openFile(page, FARM_FILE);
            await pressControl(
                page.getByRole('checkbox', {name: /^East pivot/})
            );
        }
    },
    {
        name: 'preview-2000-fields',
        arrange: page =>
            openFile(
                page,
                createFieldsFile(generateFields({count: 2000, vertexCount: 24}))
            )
    },
    {
        name: 'search',
        async arrange(page) {
            await openFile(page, FARM_FILE);
            await pressButton(page, 'Search');
            await page.getByLabel('Search this file').fill('pine');
        }
    },
    {
        name: 'changed',
        async arrange(page) {
            await loadSampleFields(page);
            const [home, pivot] = FIELDS;
            await openFile(
                page,
                createFieldsFile([
                    {...home, boundary: shiftEast(home, -0.0004)},
                    pivot
                ])
            );
            await pressControl(page.getByRole('checkbox'));
        }
    },
    {
        name: 'all-known',
        async arrange(page) {
            await loadSampleFields(page);
            await openFile(page, FARM_FILE, 'You already have every field');
        }
    },
    {
        name: 'saving',
        async arrange(page) {
            await openFile(page, FARM_FILE);
            await page.evaluate(() => {
                window.swathline.adapters.sqlDriver.killAfterWrites(1);
            });
            await pressButton(page, 'Import 5 fields');
            await page.getByText('Saving the fields').waitFor();
        }
    },
    {
        name: 'result',
        async arrange(page) {
            await openFile(page, FARM_FILE);
            await pressButton(page, 'Import 5 fields');
            await page.getByText('5 fields added').waitFor();
        }
    },
    ...Object.entries(REJECTED_FILES).map(([name, file]) => ({
        name: `refused-${name}`,
        arrange: page => openFile(page, file, 'Nothing was imported')
    }))
];
