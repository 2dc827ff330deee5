import '../../i18n';
import {
    checkBoundaryFile,
    readBoundaryFile
} from '../../importers/readBoundaryFile';
import {getImportErrorMessage} from '../../screens/fieldImport/importErrorMessages';
import {LIMITS} from '../../utils/limits';
import {
    createRectangle,
    createShapefileParts,
    createTextFile,
    createZipFile
} from '../support/boundaryFiles';
import {
    FIELD,
    UTM_FIELD,
    createUtmWkt,
    createGeoJson,
    createShapefile,
    KML,
    EXTERNAL_TASK_DATA,
    createGpx
} from '../support/boundarySamples';

function createUnderstatedArchive() {
    const file = createZipFile('farm.zip', {
        'doc.kml': new Uint8Array(LIMITS.importUnzippedBytes + 1)
    });
    const view = new DataView(file.bytes.buffer);
    const directoryOffset = view.getUint32(file.bytes.length - 6, true);
    // The uncompressed size in the directory's first entry.
    view.setUint32(directoryOffset + 24, 10, true);
    return file;
}

function createTruncatedShapefile() {
    const feature = {attributes: {NAME: 'Home'}, rings: [FIELD]};
    return createZipFile('farm.zip', {
        'f.shp': createShapefileParts([feature, feature]).shp.slice(0, -136)
    });
}

test.each([
    [
        'another format',
        () => createTextFile('farm.pdf', 'x'),
        /reads zipped shapefiles/
    ],
    ['a lone .shp file', () => createTextFile('farm.shp', 'x'), /in one ZIP/],
    ['an empty file', () => createTextFile('farm.kml', ''), /is empty/],
    ['a file that is no ZIP', () => createTextFile('farm.zip', 'x'), /damaged/],
    ['a truncated shapefile', createTruncatedShapefile, /damaged/],
    [
        'truncated XML',
        () => createTextFile('farm.kml', KML.slice(0, -20)),
        /incomplete at line 9/
    ],
    [
        'truncated JSON',
        () => createTextFile('farm.json', '{"type'),
        /not GeoJSON/
    ],
    [
        'bytes that are not UTF-8',
        () => ({name: 'farm.json', bytes: Uint8Array.of(0xff, 0xfe)}),
        /UTF-8/
    ],
    ['an open path', () => createGpx(FIELD.slice(0, 3)), /no field boundaries/],
    [
        'a blank coordinate',
        () => createGpx([...FIELD, ['', 42]]),
        /position that is missing/
    ],
    [
        'meters without a .prj file',
        () => createShapefile([UTM_FIELD]),
        /\.prj file/
    ],
    [
        'small meters without a .prj file',
        () => createShapefile([createRectangle(0, 0, 80, 40)]),
        /more than 50 km across/
    ],
    [
        'NAD27',
        () =>
            createShapefile([UTM_FIELD], {
                'a/f.prj': createUtmWkt(
                    'North_American_1927',
                    '"Clarke_1866",6378206.4,294.9786982'
                )
            }),
        /North_American_1927_UTM_Zone_15N cannot be placed/
    ],
    [
        'an unknown crs',
        () => createGeoJson([FIELD], {crs: 'EPSG:999999'}),
        /EPSG:999999 cannot be placed/
    ],
    [
        'a task file without its field file',
        () => createTextFile('TASKDATA.XML', EXTERNAL_TASK_DATA),
        /PFD00001\.XML/
    ],
    [
        'an archive of archives',
        () => createZipFile('farm.zip', {'a.zip': 'x'}),
        /other ZIP/
    ],
    [
        'an archive that understates its size',
        createUnderstatedArchive,
        /unzips to more than 60 MB/
    ],
    [
        'too many fields',
        () =>
            createTextFile(
                'farm.json',
                JSON.stringify(
                    Array(LIMITS.importFieldCount + 1).fill({
                        type: 'Polygon',
                        coordinates: [FIELD]
                    })
                )
            ),
        /more than 5,000 fields/
    ]
])('%s is refused with its cause', async (_, createFile, message) => {
    const error = await readBoundaryFile(createFile()).catch(reason => reason);

    expect(getImportErrorMessage(error)).toMatch(message);
});

test('a file past the limit is refused before it is read', () => {
    expect(() =>
        checkBoundaryFile({
            name: 'farm.zip',
            byteCount: LIMITS.importFileBytes + 1
        })
    ).toThrow(expect.objectContaining({code: 'fileTooLarge'}));
});
