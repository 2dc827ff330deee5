import {ApplicationError} from '../utils/ApplicationError';
import {LIMITS} from '../utils/limits';
import {runSteps, scaleProgress} from '../utils/runSteps';
import {extractArchive} from './archive';
import {buildFields} from './buildFields';
import {readGeoJson} from './geoJson';
import {readGpx} from './gpx';
import {createImportError} from './importError';
import {readIsoxml} from './isoxml';
import {readKml} from './kml';
import {readShapefile} from './shapefile';
import {parseXml} from './xml';

const ARCHIVE_EXTENSIONS = ['zip', 'kmz'];
const XML_EXTENSIONS = ['kml', 'gpx', 'xml'];
const JSON_EXTENSIONS = ['geojson', 'json'];
const SHAPEFILE_EXTENSIONS = ['shp', 'dbf', 'prj', 'cpg', 'shx'];
const DATA_EXTENSIONS = [
    ...XML_EXTENSIONS,
    ...JSON_EXTENSIONS,
    ...SHAPEFILE_EXTENSIONS
];
const XML_READER_BY_ROOT = {kml: readKml, gpx: readGpx};
// XFC is the root of a file that a task file refers to.
const ISOXML_ROOTS = ['ISO11783_TaskData', 'XFC'];
const EXTRACTION_END = 0.15;
const PARSING_END = 0.5;
const MAXIMUM_TITLE_LENGTH = 100;

function splitPath(path) {
    const [, directory, title, extension = ''] =
        /^(.*\/|)(.*?)(?:\.([^./]*))?$/s.exec(path);
    return {directory, title, extension: extension.toLowerCase()};
}

const hasExtension = (path, extensions) =>
    extensions.includes(splitPath(path).extension);

/** Refuses a file by its name and size, before its bytes are read. */
export function checkBoundaryFile({name, byteCount}) {
    if (hasExtension(name, SHAPEFILE_EXTENSIONS)) {
        throw createImportError(
            'unzippedShapefile',
            `${name} is one part of a shapefile`
        );
    }
    if (!hasExtension(name, [...ARCHIVE_EXTENSIONS, ...DATA_EXTENSIONS])) {
        throw createImportError(
            'unknownFormat',
            `${name} has no known extension`
        );
    }
    if (byteCount > LIMITS.importFileBytes) {
        throw createImportError(
            'fileTooLarge',
            `${name} has ${byteCount} bytes`
        );
    }
    if (byteCount === 0) {
        throw createImportError('emptyFile', `${name} has 0 bytes`);
    }
}

async function listFiles({name, bytes}, onProgress) {
    if (!hasExtension(name, ARCHIVE_EXTENSIONS)) {
        return [{path: name, bytes}];
    }
    const isRelevant = path =>
        hasExtension(path, [...ARCHIVE_EXTENSIONS, ...DATA_EXTENSIONS]);
    const files = await runSteps(extractArchive(bytes, isRelevant), {
        onProgress
    });
    const innerArchive = files.find(({path}) =>
        hasExtension(path, ARCHIVE_EXTENSIONS)
    );
    if (innerArchive) {
        throw createImportError(
            'nestedArchive',
            `${name} holds ${innerArchive.path}`
        );
    }
    return files;
}

/** The bytes of the files that share the name of a .shp file, by extension. */
function collectShapefile(files, shpPath) {
    const getStem = path => path.slice(0, path.lastIndexOf('.')).toLowerCase();
    return Object.fromEntries(
        files
            .filter(({path}) => getStem(path) === getStem(shpPath))
            .map(({path, bytes}) => [splitPath(path).extension, bytes])
    );
}

async function readShapes(files, onProgress) {
    const shapeLists = [];
    const taskSetByDirectory = new Map();
    const addShapes = (shapes, title) =>
        shapeLists.push(
            shapes.map(shape => ({
                ...shape,
                fileTitle: title.slice(0, MAXIMUM_TITLE_LENGTH)
            }))
        );

    for (const [index, {path, bytes}] of files.entries()) {
        const {directory, title, extension} = splitPath(path);
        if (extension === 'shp') {
            addShapes(
                await readShapefile(collectShapefile(files, path)),
                title
            );
        } else if (JSON_EXTENSIONS.includes(extension)) {
            addShapes(await readGeoJson(bytes), title);
        } else if (XML_EXTENSIONS.includes(extension)) {
            const root = await runSteps(parseXml(bytes), {
                onProgress: scaleProgress(
                    onProgress,
                    index / files.length,
                    (index + 1) / files.length
                )
            });
            const readXml = XML_READER_BY_ROOT[root.name];
            if (readXml) {
                addShapes(await runSteps(readXml(root)), title);
            } else if (ISOXML_ROOTS.includes(root.name)) {
                const taskSet = taskSetByDirectory.get(directory) ?? new Map();
                taskSetByDirectory.set(
                    directory,
                    taskSet.set(`${title}.xml`.toUpperCase(), root)
                );
            }
        }
    }
    for (const taskSet of taskSetByDirectory.values()) {
        addShapes(await runSteps(readIsoxml(taskSet)), 'Field');
    }
    return shapeLists
        .flat()
        .filter(({polygons, lines}) => polygons.length + lines.length > 0);
}

async function readFields(file, onProgress) {
    const files = await listFiles(
        file,
        scaleProgress(onProgress, 0, EXTRACTION_END)
    );
    const shapes = await readShapes(
        files,
        scaleProgress(onProgress, EXTRACTION_END, PARSING_END)
    );
    if (shapes.length > LIMITS.importFieldCount) {
        throw createImportError(
            'tooManyFields',
            `${file.name} has ${shapes.length} shapes`
        );
    }
    const fields = await runSteps(buildFields(shapes), {
        onProgress: scaleProgress(onProgress, PARSING_END, 1)
    });
    if (fields.length === 0) {
        throw createImportError(
            'noBoundaries',
            `${file.name} has no shape with an area`
        );
    }
    return fields;
}

/**
 * Reads the fields of a zipped shapefile, KML, KMZ, GeoJSON, GPX or ISOXML
 * file, in file order and in short time slices.
 *
 * @param {{name: string, bytes: Uint8Array}} file
 * @returns {Promise<Array>} `{name, customer, fsaFarmNumber, fsaTractNumber, fsaFieldNumber, boundary}`
 * @throws {ApplicationError} with a code and `details` for the user's message
 */
export async function readBoundaryFile(file, {onProgress} = {}) {
    checkBoundaryFile({name: file.name, byteCount: file.bytes.length});
    try {
        return await readFields(file, onProgress);
    } catch (error) {
        // Anything else is a library or a reader meeting a structure that its format forbids.
        throw error instanceof ApplicationError
            ? error
            : createImportError(
                  'damagedFile',
                  `${file.name}: ${error.message}`
              );
    }
}
