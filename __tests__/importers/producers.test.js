// Files laid out as particular programs write them.
import '../../i18n';
import {getBoundaryAreaM2} from '../../geometry/boundary/measureBoundary';
import {readBoundaryFile} from '../../importers/readBoundaryFile';
import {
    createRectangle,
    createShapefileParts,
    createTextFile,
    createZipFile,
    toDegreeRing
} from '../support/boundaryFiles';
import {
    createGeoJson,
    createGpx,
    createShapefile,
    FIELD,
    formatIsoPolygon,
    formatKmlRing,
    KML,
    POND,
    wrapTaskData
} from '../support/boundarySamples';

const NEIGHBOR = toDegreeRing(createRectangle(400, 0, 400, 200));
const UNNAMED_KML = KML.replace('<name> Home </name>', '');

const readSummaries = async file =>
    (await readBoundaryFile(file)).map(({name, customer, boundary}) => [
        name,
        customer,
        Math.round(getBoundaryAreaM2(boundary) / 100) * 100
    ]);

const formatFolder = (name, rings) =>
    `<Folder><name>${name}</name>${rings
        .map(
            (ring, index) =>
                `<Placemark>${
                    index === 0 ? '<name>Home</name>' : ''
                }<Polygon><outerBoundaryIs>${formatKmlRing(
                    ring
                )}</outerBoundaryIs></Polygon></Placemark>`
        )
        .join('')}</Folder>`;

test('an AgOpenGPS KML file is one field with its hole, without its painted sections', async () => {
    const folders =
        formatFolder('Boundaries', [FIELD, POND]) +
        formatFolder('AB_Lines', []) +
        formatFolder('Sections', [NEIGHBOR]);

    expect(
        await readSummaries(
            createTextFile(
                'Field.kml',
                `<kml><Document>${folders}</Document></kml>`
            )
        )
    ).toEqual([['Home', null, 78000]]);
});

test.each([
    ['an obstacle', 6, 78000],
    ['a water surface', 3, 78000],
    ['a treatment zone', 2, 80000]
])(
    '%s of ISOXML polygon type %d leaves %d m²',
    async (_, polygonType, areaM2) => {
        const polygons =
            formatIsoPolygon(1, FIELD) + formatIsoPolygon(1, POND, polygonType);
        const text = wrapTaskData(`<PFD A="PFD1" C="Home">${polygons}</PFD>`);

        expect(
            await readSummaries(createTextFile('TASKDATA.XML', text))
        ).toEqual([['Home', null, areaM2]]);
    }
);

test('a Trimble directory gives its boundary, named after its client and field', async () => {
    const directory = 'AgGPS/Data/Pine Farms/North/Home 80';
    const {shp, dbf} = createShapefileParts([
        {attributes: {Name: 'Boundary'}, rings: [FIELD]}
    ]);
    const file = createZipFile('usb.zip', {
        [`${directory}/Boundary.shp`]: shp,
        [`${directory}/Boundary.dbf`]: dbf,
        [`${directory}/Event_1/Coverage.shp`]: shp
    });

    expect(await readSummaries(file)).toEqual([
        ['Home 80', 'Pine Farms', 80000]
    ]);
});

test.each([
    [
        'John Deere',
        {CLIENT_NAM: 'Pine', FARM_NAME: 'North', FIELD_NAME: 'Home'}
    ],
    [
        'Ag Leader',
        {Grower: 'Pine', Farm: 'North', Field: 'Home', Bnd_Name: '1'}
    ],
    ['long Ag Leader', {Grower___N: 'Pine', Field___Na: 'Home'}]
])('%s attributes give the name and customer', async (_, attributes) => {
    expect(await readSummaries(createShapefile([FIELD], {attributes}))).toEqual(
        [['Home', 'Pine', 80000]]
    );
});

test('the metadata beside a shapefile is not read', async () => {
    const file = createShapefile([FIELD], {'a/f.shp.xml': '<a>R&D</a>'});

    expect(await readSummaries(file)).toEqual([['Home', null, 80000]]);
});

test('a record that is marked as deleted gives no field', async () => {
    const {shp, dbf} = createShapefileParts([
        {attributes: {NAME: 'Old'}, rings: [NEIGHBOR]},
        {attributes: {NAME: 'Home'}, rings: [FIELD]}
    ]);
    dbf[new DataView(dbf.buffer).getUint16(8, true)] = '*'.charCodeAt(0);

    expect(
        await readSummaries(
            createZipFile('farm.zip', {'f.shp': shp, 'f.dbf': dbf})
        )
    ).toEqual([['Home', null, 80000]]);
});

test.each([
    createTextFile('Creek', UNNAMED_KML),
    createTextFile('Creek.kml (1)', UNNAMED_KML),
    createTextFile('Creek (2).kml', UNNAMED_KML),
    createTextFile('Creek.kmz', UNNAMED_KML),
    createZipFile('Creek.bin', {'doc.kml': UNNAMED_KML}),
    createZipFile('farm.zip', {'Creek/Field.kml': UNNAMED_KML})
])('the unnamed field in $name is Creek', async file => {
    expect(await readSummaries(file)).toEqual([['Creek', null, 78000]]);
});

test('braces and quotes in a GeoJSON text stay text', async () => {
    const name = 'a "}{\\ b}';

    expect(
        await readSummaries(createGeoJson([FIELD], {properties: {name}}))
    ).toEqual([[name, null, 80000]]);
});

test('the back-and-forth track of a job is no boundary', async () => {
    const passes = Array.from({length: 20}, (_, index) => {
        const ends = [0, 800].map(y => [20 * index, y]);
        return index % 2 ? ends.reverse() : ends;
    });

    await expect(
        readBoundaryFile(createGpx(toDegreeRing(passes.flat())))
    ).rejects.toMatchObject({code: 'noBoundaries'});
});

test('a field in Ohio with latitude and longitude swapped is refused', async () => {
    const ring = toDegreeRing(createRectangle(0, 0, 400, 200), {
        lat: 40,
        lon: -83
    }).map(([lon, lat]) => [lat, lon]);

    await expect(readBoundaryFile(createGeoJson([ring]))).rejects.toMatchObject(
        {code: 'unknownCoordinateSystem'}
    );
});
