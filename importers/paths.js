// What the name and directory of a file say about its content.
import {t} from 'i18next';
import {cleanText} from '../utils/cleanText';
import {createImportError} from './importError';

export const ARCHIVE_EXTENSIONS = ['zip', 'kmz'];
export const XML_EXTENSIONS = ['kml', 'gpx', 'xml'];
export const JSON_EXTENSIONS = ['geojson', 'json'];
export const SHAPEFILE_EXTENSIONS = ['shp', 'dbf', 'prj', 'cpg', 'shx'];
export const DATA_EXTENSIONS = [
    ...XML_EXTENSIONS,
    ...JSON_EXTENSIONS,
    ...SHAPEFILE_EXTENSIONS
];

const ISOXML_PATH_PATTERN = /(^|\/)(TASKDATA[^/]*|[A-Z]{3}\d{5})\.xml$/i;
// Trimble displays keep a field in AgGPS/Data/<client>/<farm>/<field>/, with these layers.
const TRIMBLE_BOUNDARY_PATTERN = /(^|\/)Boundary\.shp$/i;
const TRIMBLE_OTHER_LAYER_PATTERN =
    /(^|\/)(Coverage|Swaths|(Area|Line|Point)Feature)\.\w+$|(^|\/)origin\.kml$/i;
const TRIMBLE_DIRECTORY_PATTERN =
    /(?:^|\/)AgGPS\/Data\/([^/]+)\/[^/]+\/([^/]+)\/[^/]+$/i;
// The layers beside the boundary in this app's shapefile of a job.
const JOB_LAYER_PATTERN = /_(coverage|track|flags)\.\w+$/;
const GENERIC_TITLE_PATTERN = /^(doc|boundary|field)$/i;
const MAXIMUM_TITLE_LENGTH = 100;

export function splitPath(path) {
    const [, directory, title, extension = ''] =
        /^(.*\/|)(.*?)(?:\.([^./]*))?$/s.exec(path);
    return {directory, title, extension: extension.toLowerCase()};
}

export const hasExtension = (path, extensions) =>
    extensions.includes(splitPath(path).extension);

/** The paths in an archive that may hold boundaries. */
export function selectDataPaths(paths) {
    const archivePath = paths.find(path =>
        hasExtension(path, ARCHIVE_EXTENSIONS)
    );
    if (archivePath) {
        throw createImportError(
            'nestedArchive',
            `The archive holds ${archivePath}`
        );
    }
    const hasShapefile = paths.some(path => hasExtension(path, ['shp']));
    const isTrimble = paths.some(path => TRIMBLE_BOUNDARY_PATTERN.test(path));
    const isJobLayer = path =>
        JOB_LAYER_PATTERN.test(path) &&
        paths.includes(path.replace(JOB_LAYER_PATTERN, '_boundary.shp'));
    const isMetadata = path =>
        hasShapefile &&
        hasExtension(path, ['xml']) &&
        !ISOXML_PATH_PATTERN.test(path);

    return paths.filter(
        path =>
            hasExtension(path, DATA_EXTENSIONS) &&
            !isMetadata(path) &&
            !isJobLayer(path) &&
            !(isTrimble && TRIMBLE_OTHER_LAYER_PATTERN.test(path))
    );
}

/** The name for a field that has none in the file at `path`, which is or is in `pickedName`. */
export function getFileTitle(path, pickedName) {
    const {directory, title} = splitPath(path);
    const parentTitle =
        directory.split('/').at(-2) || splitPath(pickedName).title;
    // A second download of a file gets " (1)".
    const fileTitle = (
        GENERIC_TITLE_PATTERN.test(title) ? parentTitle : title
    ).replace(/ \(\d+\)$/, '');
    return (
        cleanText(fileTitle.slice(0, MAXIMUM_TITLE_LENGTH)).trim() || t('Field')
    );
}

/** The attributes that the directories of `path` stand for. */
export function readPathAttributes(path) {
    const [, client, field] = TRIMBLE_DIRECTORY_PATTERN.exec(path) ?? [];
    return field ? {client, fieldName: field} : {};
}
