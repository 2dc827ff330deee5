import '../../i18n';
import {getBoundsCenter} from '../../geometry/boundary/boundaryPlane';
import {getBoundaryAreaM2} from '../../geometry/boundary/measureBoundary';
import {getDistanceM} from '../../geometry/measure';
import {readBoundaryFile} from '../../importers/readBoundaryFile';
import {
    createTextFile,
    createZipFile,
    toDegreeRing
} from '../support/boundaryFiles';
import {
    FIELD,
    POND,
    UTM_FIELD,
    createUtmWkt,
    createGeoJson,
    createShapefile,
    KML,
    PARTFIELD,
    wrapTaskData,
    EXTERNAL_TASK_DATA,
    createGpx
} from '../support/boundarySamples';

const readFirstField = async file => (await readBoundaryFile(file))[0];

test.each([
    ['GeoJSON', createGeoJson([FIELD, POND])],
    ['KML', createTextFile('farm.KML', KML)],
    ['KMZ', createZipFile('farm.kmz', {'doc.kml': KML, 'files/icon.png': 'x'})],
    ['a shapefile', createShapefile([[...FIELD].reverse(), POND])],
    [
        'a shapefile with reversed rings',
        createShapefile([FIELD, [...POND].reverse()])
    ],
    ['ISOXML', createTextFile('TASKDATA.XML', wrapTaskData(PARTFIELD))],
    [
        'ISOXML in several files',
        createZipFile('task.zip', {
            'TASKDATA/TASKDATA.XML': EXTERNAL_TASK_DATA,
            'TASKDATA/PFD00001.XML': `<XFC>${PARTFIELD}</XFC>`
        })
    ]
])('%s gives the field with its hole', async (_, file) => {
    const fields = await readBoundaryFile(file);

    expect(
        fields.map(({name, boundary}) => [name, getBoundaryAreaM2(boundary)])
    ).toEqual([['Home', expect.closeTo(78000, -1)]]);
});

test('a GPX lap that ends short of its start is closed', async () => {
    const {boundary} = await readFirstField(
        createGpx([...FIELD.slice(0, -1), ...toDegreeRing([[0, 10]])])
    );

    expect(getBoundaryAreaM2(boundary)).toBeCloseTo(80000, -1);
});

test.each([
    [
        'a .prj file',
        createShapefile([UTM_FIELD], {
            'a/f.prj': createUtmWkt(
                'WGS_1984',
                '"WGS_1984",6378137.0,298.257223563'
            )
        })
    ],
    [
        'a crs member',
        createGeoJson([UTM_FIELD], {crs: 'urn:ogc:def:crs:EPSG::26915'})
    ]
])('%s places projected positions', async (_, file) => {
    const {boundary} = await readFirstField(file);

    expect(
        getDistanceM(getBoundsCenter(boundary), {lat: 0, lon: -93})
    ).toBeLessThan(0.05);
});

describe('details', () => {
    test('come from the usual attributes', async () => {
        const properties = {
            Name: 'Layer 1',
            'Field Name': ' Home  80 ',
            CLIENT_NAM: 'Pine Farms',
            FARMNBR: 1234,
            TRACTNBR: '5678',
            CLUNBR: 1
        };

        expect(
            await readFirstField(createGeoJson([FIELD], {properties}))
        ).toMatchObject({
            name: 'Home 80',
            customer: 'Pine Farms',
            fsaFarmNumber: '1234',
            fsaTractNumber: '5678',
            fsaFieldNumber: '1'
        });
    });

    test('include the customer of an ISOXML field', async () => {
        const file = createTextFile('TASKDATA.XML', wrapTaskData(PARTFIELD));

        expect((await readFirstField(file)).customer).toBe('Pine Farms');
    });

    test('follow the code page of a .cpg file', async () => {
        const file = createShapefile([FIELD], {
            attributes: {NAME: '\xcf\xee\xeb\xe5'},
            'a/f.cpg': '1251'
        });

        expect((await readFirstField(file)).name).toBe('Поле');
    });

    test.each([
        [{TRACTNBR: 5678, CLUNBR: 2}, 'Tract 5678, field 2'],
        [null, 'farm']
    ])('%j name the field %s', async (properties, name) => {
        expect(
            (await readFirstField(createGeoJson([FIELD], {properties}))).name
        ).toBe(name);
    });
});
