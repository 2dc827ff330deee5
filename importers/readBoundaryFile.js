import {t} from 'i18next';
import {ApplicationError} from '../utils/ApplicationError';
import {LIMITS} from '../utils/limits';
import {createTimeSlicer, runSteps, scaleProgress} from '../utils/runSteps';
import {extractArchive} from './archive';
import {buildFields} from './buildFields';
import {readGeoJson} from './geoJson';
import {readGpx} from './gpx';
import {checkShapeCount, createImportError} from './importError';
import {readIsoxml} from './isoxml';
import {parseJson} from './json';
import {readKml} from './kml';
import {
    ARCHIVE_EXTENSIONS,
    DATA_EXTENSIONS,
    getFileTitle,
    hasExtension,
    JSON_EXTENSIONS,
    readPathAttributes,
    selectDataPaths,
    SHAPEFILE_EXTENSIONS,
    splitPath,
    XML_EXTENSIONS
} from './paths';
import {readShapefile} from './shapefile';
import {readHead} from './text';
import {parseXml} from './xml';

const SIGNATURE_BY_EXTENSION = {
    zip: /^PK/,
    xml: /^(\xef\xbb\xbf)?\s*</,
    json: /^(\xef\xbb\xbf)?\s*[{[]/
};
const XML_READER_BY_ROOT = {kml: readKml, gpx: readGpx};
// XFC is the root of a file that a task file refers to.
const ISOXML_ROOTS = ['ISO11783_TaskData', 'XFC'];
const EXTRACTION_END = 0.15;
const PARSING_END = 0.5;

/** Refuses a file by its name and size, before its bytes are read. `byteCount` may be null. */
export function checkBoundaryFile({name, byteCount}) {
    if (hasExtension(name, SHAPEFILE_EXTENSIONS)) {
        throw createImportError(
            'unzippedShapefile',
            `${name} is one part of a shapefile`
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

/** Mail programs and file providers drop and change extensions, so the content decides first. */
async function listFiles({name, bytes}, onProgress) {
    const head = readHead(bytes);
    const extension =
        Object.keys(SIGNATURE_BY_EXTENSION).find(key =>
            SIGNATURE_BY_EXTENSION[key].test(head)
        ) ?? splitPath(name).extension;
    if (ARCHIVE_EXTENSIONS.includes(extension)) {
        return runSteps(extractArchive(bytes, selectDataPaths), {onProgress});
    }
    if (!DATA_EXTENSIONS.includes(extension)) {
        throw createImportError(
            'unknownFormat',
            `${name} has no known signature or extension`
        );
    }
    return [{path: `${splitPath(name).title}.${extension}`, bytes}];
}

const getStem = path => path.slice(0, path.lastIndexOf('.')).toLowerCase();

/** For each path without its extension, the bytes of its files by extension. */
function groupByStem(files) {
    const partsByStem = new Map();
    for (const {path, bytes} of files) {
        partsByStem.set(getStem(path), {
            ...partsByStem.get(getStem(path)),
            [splitPath(path).extension]: bytes
        });
    }
    return partsByStem;
}

/** The shapes that have a geometry, with what `buildFields` needs to name them. */
const labelShapes = (shapes, fileTitle, attributes) =>
    shapes
        .filter(({polygons, lines}) => polygons.length + lines.length > 0)
        .map((shape, index, {length}) => ({
            ...shape,
            attributes: {...attributes, ...shape.attributes},
            fileTitle,
            fileNumber: length > 1 ? index + 1 : null
        }));

async function readShapes(files, pickedName, onProgress) {
    const partsByStem = groupByStem(files);
    const taskSetByDirectory = new Map();

    async function readFileShapes({path, bytes}, options) {
        const {directory, title, extension} = splitPath(path);
        if (extension === 'shp') {
            return readShapefile(
                partsByStem.get(getStem(path)),
                options.onProgress
            );
        }
        if (JSON_EXTENSIONS.includes(extension)) {
            return readGeoJson(await runSteps(parseJson(bytes), options));
        }
        if (!XML_EXTENSIONS.includes(extension)) {
            return [];
        }
        const root = await runSteps(parseXml(bytes), options);
        if (ISOXML_ROOTS.includes(root.name)) {
            const taskSet = taskSetByDirectory.get(directory) ?? new Map();
            taskSet.set(`${title}.xml`.toUpperCase(), root);
            taskSetByDirectory.set(directory, taskSet);
        }
        const readXml = XML_READER_BY_ROOT[root.name];
        return readXml ? runSteps(readXml(root)) : [];
    }

    const shapeLists = [];
    const endStep = createTimeSlicer({onProgress});
    for (const [index, file] of files.entries()) {
        const end = (index + 1) / files.length;
        const shapes = await readFileShapes(file, {
            onProgress: scaleProgress(onProgress, index / files.length, end)
        });
        shapeLists.push(
            labelShapes(
                shapes,
                getFileTitle(file.path, pickedName),
                readPathAttributes(file.path)
            )
        );
        await endStep(end);
    }
    for (const taskSet of taskSetByDirectory.values()) {
        shapeLists.push(
            labelShapes(await runSteps(readIsoxml(taskSet)), t('Field'))
        );
        await endStep(1);
    }
    return shapeLists.flat();
}

async function readFields(file, onProgress) {
    const files = await listFiles(
        file,
        scaleProgress(onProgress, 0, EXTRACTION_END)
    );
    const shapes = await readShapes(
        files,
        file.name,
        scaleProgress(onProgress, EXTRACTION_END, PARSING_END)
    );
    checkShapeCount(shapes.length);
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
 * @returns {Promise<Array>} `{name, customer, fsaFarmNumber, fsaTractNumber, fsaFieldNumber, notes, boundary}`,
 *     and `isOwnExport` for a field that this app wrote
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
