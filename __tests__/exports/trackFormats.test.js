import {area as getGeodesicArea} from '@turf/area';

import {generateCircleDrive, generateStraightDrive} from '../../dev/drives';
import {parseCsv, parseXml, setUpExport} from '../support/exportFiles';
import {FULL_DETAILS, HOUR_MS, generatePass} from '../support/jobRecord';
import {removeRange} from '../support/removeRange';

const parsePositions = text =>
    text.split(' ').map(position => position.split(',').map(Number));

const toProperties = entries => Object.fromEntries(entries);

/** Each reader gives `{lines, rings, properties}`, with positions as `[lon, lat]`. */
const READERS = {
    geojson(text) {
        const {features} = JSON.parse(text);
        const listCoordinates = type =>
            features
                .filter(({geometry}) => geometry.type === type)
                .map(({geometry}) => geometry.coordinates);
        return {
            lines: listCoordinates('LineString'),
            rings: listCoordinates('Polygon').flat(),
            properties: features[0].properties
        };
    },
    kml(text) {
        const {
            Placemark: [coverage],
            Folder
        } = parseXml(text).kml.Document;
        return {
            lines: Folder.Placemark.map(line =>
                parsePositions(line.LineString.coordinates)
            ),
            rings: coverage.MultiGeometry.Polygon.flatMap(
                ({outerBoundaryIs, innerBoundaryIs = []}) =>
                    [outerBoundaryIs, ...innerBoundaryIs].map(boundary =>
                        parsePositions(boundary.LinearRing.coordinates)
                    )
            ),
            properties: toProperties(
                coverage.ExtendedData.Data.map(({name, value}) => [name, value])
            )
        };
    },
    gpx(text) {
        const {trk, metadata} = parseXml(text).gpx;
        const [lines, rings] = trk.map(({trkseg}) =>
            trkseg.map(({trkpt}) =>
                trkpt.map(({lon, lat}) => [Number(lon), Number(lat)])
            )
        );
        return {
            lines,
            rings,
            properties: toProperties(
                metadata.desc.split('\n').map(line => line.split(': '))
            )
        };
    },
    csv(text) {
        const rows = parseCsv(text);
        const linesByKey = {};
        for (const {pass, segment, lon, lat} of rows) {
            const key = `${pass}/${segment}`;
            linesByKey[key] ??= [];
            linesByKey[key].push([Number(lon), Number(lat)]);
        }
        return {lines: Object.values(linesByKey), properties: rows[0]};
    }
};

const TWO_PASSES = [
    generatePass(),
    generatePass({eastM: 100, delayMs: HOUR_MS})
];

describe.each(Object.keys(READERS))('%s', format => {
    const readExport = async ({exportText}) =>
        READERS[format](await exportText(format));

    test('holds every stored position of a track longer than one chunk', async () => {
        const context = await setUpExport({
            drives: [generateStraightDrive({lengthM: 10000})]
        });
        const {passes} = await context.services.jobs.readJobSnapshot(
            context.job.id
        );

        const {lines} = await readExport(context);

        expect(lines).toEqual([
            passes[0].points.map(({lon, lat}) => [lon, lat])
        ]);
    });

    test('has separate lines across a pause', async () => {
        const {lines} = await readExport(
            await setUpExport({drives: TWO_PASSES})
        );

        expect(lines.map(line => line.length)).toEqual([101, 101]);
    });

    test('has separate lines across a gap in the signal', async () => {
        const fixes = generatePass().filter(
            (_, index) => index < 30 || index >= 60
        );

        const {lines} = await readExport(await setUpExport({drives: [fixes]}));

        expect(lines.map(line => line.length)).toEqual([30, 41]);
    });

    test('leaves out excluded and removed points, and draws no line across them', async () => {
        const context = await setUpExport({drives: TWO_PASSES});
        const {services, job} = context;
        const [firstPass, secondPass] = await services.jobs.listPasses(job.id);
        await services.jobs.excludePass(job.id, firstPass.id, true);
        await removeRange(services.jobs, job.id, secondPass.id, 40);
        await removeRange(services.jobs, job.id, secondPass.id, 10, 25);

        const {lines} = await readExport(context);

        expect(lines.map(line => line.length)).toEqual([10, 15]);
    });

    test("carries the job's details", async () => {
        const {properties} = await readExport(await setUpExport(FULL_DETAILS));
        const textProperties = toProperties(
            Object.entries(properties).map(([key, value]) => [
                key,
                String(value)
            ])
        );

        expect(textProperties).toMatchObject({
            name: 'North quarter',
            width_m: '10',
            area_ha: '0.4',
            crop: 'Soybeans',
            operator: 'Lead applicator',
            product: 'Herbicide A',
            rate: '2.5',
            rate_unit: 'L/ha',
            calculated_total: '1',
            product_2: 'Adjuvant B',
            wind_mph: '6',
            weather_source: 'typed',
            notes: 'Stayed back from the waterway.'
        });
    });

    test('keeps markup, quotes and accents in a name, and drops control characters', async () => {
        const name = 'Søns\u0001 & <b>"80", ]]> 🌽\u000B\uFFFF';

        const {properties} = await readExport(await setUpExport({name}));

        expect(properties.name).toBe('Søns & <b>"80", ]]> 🌽');
    });
});

test.each(['geojson', 'kml', 'gpx'])(
    '%s holds the covered area of a ring with its hole',
    async format => {
        const {exportText, job} = await setUpExport({
            drives: [generateCircleDrive({radiusM: 100, lapCount: 1.1})]
        });

        const {rings} = READERS[format](await exportText(format));

        expect(rings).toHaveLength(2);
        expect(
            getGeodesicArea({type: 'Polygon', coordinates: rings}) / job.areaM2
        ).toBeCloseTo(1, 2);
    }
);

test('geojson has no LineString for a pass trimmed to one point', async () => {
    const {services, job, exportText} = await setUpExport({drives: TWO_PASSES});
    const [firstPass] = await services.jobs.listPasses(job.id);
    await removeRange(services.jobs, job.id, firstPass.id, 1);

    expect(READERS.geojson(await exportText('geojson')).lines).toHaveLength(1);
});

test('gpx uses no exponent next to the prime meridian', async () => {
    const fixes = generateStraightDrive({
        lengthM: 40,
        origin: {lat: 52, lon: 1e-7}
    });
    const {exportText} = await setUpExport({drives: [fixes]});

    expect(
        parseXml(await exportText('gpx')).gpx.trk[0].trkseg[0].trkpt[0].lon
    ).toBe('0.00000010');
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '=1+1\nsecond line'])(
    'csv stops the text %j from running as a formula',
    async notes => {
        const {exportText} = await setUpExport({notes});

        expect(parseCsv(await exportText('csv'))[0].notes).toBe(`'${notes}`);
    }
);

test('csv leaves a negative number as a number', async () => {
    const {exportText} = await setUpExport();

    expect(parseCsv(await exportText('csv'))[0].lon).toBe('-93.62');
});

test.each(['kml', 'gpx', 'geojson', 'csv'])(
    'the re-entry time in %s comes with its warning',
    async format => {
        const {exportText} = await setUpExport(FULL_DETAILS);

        expect(await exportText(format)).toContain(
            'Not every product has one: check the labels.'
        );
    }
);
