import {t} from 'i18next';

import {formatFixed} from '../../utils/format';
import {LIMITS} from '../../utils/limits';

const BYTES_PER_MB = 1000000;

// Translation keys.
const MESSAGE_BY_CODE = {
    unknownFormat:
        'Swathline reads zipped shapefiles, KML, KMZ, GeoJSON, GPX and ISOXML. Choose a file of one of these kinds.',
    unzippedShapefile:
        'A shapefile is several files. Put the .shp, .dbf and .prj files in one ZIP, and choose that.',
    nestedArchive:
        'This ZIP holds other ZIP or KMZ files. Unzip it, then import those one at a time.',
    unreadableFile:
        'This file could not be opened. If it is in the cloud, connect and download it, then try again.',
    emptyFile: 'This file is empty. Export or download it again.',
    damagedFile:
        'This file is damaged or incomplete. Export or download it again.',
    invalidXml:
        'This file is damaged or incomplete at line {{line}}. Export or download it again.',
    invalidJson:
        'This file is damaged or is not GeoJSON. Export or download it again.',
    wrongEncoding:
        'The text of this file cannot be read as {{encoding}}. Save it again with UTF-8 encoding.',
    noBoundaries:
        'There are no field boundaries in this file. Pins and open paths have no area; export the fields as polygons.',
    unknownCoordinateSystem:
        'The positions in this file are not longitude and latitude, and nothing names their coordinate system. Export it again in WGS 84, or for a shapefile, with its .prj file.',
    unsupportedCoordinateSystem:
        'The coordinate system {{name}} cannot be placed on the map exactly. Export the file again in WGS 84.',
    invalidPosition:
        '"{{name}}" has a position that is missing or not on the map. Correct it, and export the file again.',
    fieldTooLarge:
        '"{{name}}" is more than {{extentKm}} km across. Check the coordinate system of the file, or leave that shape out.',
    tooManyPositions:
        '"{{name}}" has more than {{positionCount}} points. Simplify it, and export the file again.',
    tooManyFields:
        'This file has more than {{fieldCount}} fields. Export them in several files.',
    fileTooLarge:
        'This file is larger than {{fileMb}} MB. Export fewer fields at a time.',
    archiveTooLarge:
        'This file unzips to more than {{unzippedMb}} MB. Export fewer fields at a time.',
    missingTaskFile:
        'The fields of this task file are in {{fileName}}. Put the whole TASKDATA folder in a ZIP, and choose that.',
    binaryPoints:
        'This task file keeps its boundaries in binary files, which Swathline cannot read. Export the fields as a shapefile.'
};

/** Why a file imported nothing, and what to do; undefined for any other error. */
export function getImportErrorMessage({code, details}) {
    return (
        MESSAGE_BY_CODE[code] &&
        t(MESSAGE_BY_CODE[code], {
            extentKm: LIMITS.fieldExtentM / 1000,
            positionCount: formatFixed(LIMITS.boundaryPositionCount, 0),
            fieldCount: formatFixed(LIMITS.importFieldCount, 0),
            fileMb: LIMITS.importFileBytes / BYTES_PER_MB,
            unzippedMb: LIMITS.importUnzippedBytes / BYTES_PER_MB,
            ...details
        })
    );
}
