import {area as getGeodesicArea} from '@turf/area';
import {unzipSync} from 'fflate';

import {generateCircleDrive} from '../../dev/drives';
import {
    encodeFeature,
    streamShapefileZip
} from '../../exporters/shapefile/writeShapefile';
import {concatenateBytes} from '../../utils/concatenateBytes';
import {readShapefileLayers, setUpExport} from '../support/exportFiles';
import {launchFieldJob} from '../support/fieldJobs';
import {FULL_DETAILS, HOUR_MS, generatePass} from '../support/jobRecord';

const POINT = {type: 'Point', coordinates: [-93.6, 41.9]};

const writeLayer = (type, features) =>
    concatenateBytes([
        ...streamShapefileZip([{name: 'layer', type, features}])
    ]);

async function exportLayers(jobOptions) {
    const {exportBytes, job} = await setUpExport(jobOptions);
    return {
        job,
        ...(await readShapefileLayers(await exportBytes('shapefile')))
    };
}

test('a job without a field or flags has two layers of five files', async () => {
    const {exportBytes} = await setUpExport({name: 'Søns / east'});

    const paths = Object.keys(unzipSync(await exportBytes('shapefile')));

    expect(paths).toEqual(
        ['coverage', 'track'].flatMap(layer =>
            ['shp', 'shx', 'dbf', 'prj', 'cpg'].map(
                extension => `Søns-east_${layer}.${extension}`
            )
        )
    );
});

test("the coverage has the job's details, with their accents", async () => {
    const {coverage} = await exportLayers({
        ...FULL_DETAILS,
        name: 'Søns 田 🌽'
    });

    expect(coverage[0].properties).toMatchObject({
        name: 'Søns 田 🌽',
        date: '2026-05-05',
        field: null,
        products: 'Herbicide A; Adjuvant B',
        rates: expect.stringMatching(/^2\.5 L\/ha; /),
        area_m2: expect.closeTo(4000, 0),
        rate_1: 2.5,
        total_1: 1
    });
});

test('separate areas and holes are one feature with the area of the job', async () => {
    const {coverage, job} = await exportLayers({
        drives: [
            generateCircleDrive({radiusM: 100, lapCount: 1.1}),
            generatePass({eastM: 500, delayMs: HOUR_MS})
        ]
    });

    expect(coverage).toHaveLength(1);
    expect(
        coverage[0].geometry.coordinates.map(rings => rings.length).sort()
    ).toEqual([1, 2]);
    expect(getGeodesicArea(coverage[0]) / job.areaM2).toBeCloseTo(1, 2);
});

test('the track has a line for each pass', async () => {
    const {track} = await exportLayers({
        drives: [generatePass(), generatePass({eastM: 100, delayMs: HOUR_MS})]
    });

    expect(
        track.map(({properties, geometry}) => [
            properties.pass,
            geometry.coordinates.length
        ])
    ).toEqual([
        [1, 101],
        [2, 101]
    ]);
});

test('a job in a field adds its boundary and flags', async () => {
    const {exports, flags, adapters, field, jobId} = await launchFieldJob();
    await flags.createFlag({
        fieldId: field.id,
        type: 'rock',
        lat: 42,
        lon: -93
    });

    const layers = await readShapefileLayers(
        adapters.files.readFile(await exports.exportJob(jobId, 'shapefile'))
    );

    expect(layers).toMatchObject({
        boundary: [
            {
                properties: {name: 'Home 80'},
                geometry: {coordinates: [[...field.boundary[0][0]].reverse()]}
            }
        ],
        flags: [
            {properties: {name: 'Rock'}, geometry: {coordinates: [-93, 42]}}
        ]
    });
});

test('text over 254 bytes is cut between characters and continues in a further column', async () => {
    const bytes = writeLayer('Point', [
        encodeFeature(POINT, {fsa_tract: '田'.repeat(100), name: 'After'})
    ]);

    const {layer} = await readShapefileLayers(bytes);

    expect(layer[0].properties).toEqual({
        fsa_tract: `${'田'.repeat(83)}…`,
        fsa_tra_c1: `…${'田'.repeat(17)}`,
        name: 'After'
    });
});

test('a column is numeric when only a later row has a value', async () => {
    const bytes = writeLayer('Point', [
        encodeFeature(POINT, {rate: null}),
        encodeFeature(POINT, {rate: 0.125, total: 3})
    ]);

    const {layer} = await readShapefileLayers(bytes);

    expect(layer.map(feature => feature.properties)).toEqual([
        {rate: null, total: null},
        {rate: 0.125, total: 3}
    ]);
});

test('a feature without polygons keeps its row', async () => {
    const bytes = writeLayer('MultiPolygon', [
        encodeFeature({type: 'MultiPolygon', coordinates: []}, {name: 'Empty'})
    ]);

    const {layer} = await readShapefileLayers(bytes);

    expect(layer).toMatchObject([
        {geometry: null, properties: {name: 'Empty'}}
    ]);
});

test('a column name over 10 characters is refused', () => {
    expect(() => encodeFeature(POINT, {registration: 'A'})).toThrow(
        'registration'
    );
});
