import {t} from 'i18next';
import {
    countBoundaryPositions,
    getExtentM
} from '../geometry/boundary/measureBoundary';
import {repairBoundary} from '../geometry/boundary/repairBoundary';
import {getBounds, getDistanceM} from '../geometry/measure';
import {toLatLon} from '../geometry/positions';
import {LIMITS} from '../utils/limits';
import {isOwnExport, readFieldDetails} from './attributes';
import {createImportError} from './importError';
import {groupRings} from './rings';

/**
 * @typedef {object} Shape a feature as a reader finds it
 * @property {object} attributes
 * @property {Array} polygons MultiPolygon coordinates
 * @property {Array} lines MultiLineString coordinates
 * @property {Function} [transform] converts a position to `[lon, lat]`
 * @property {boolean} [hasUngroupedRings] `polygons` does not distinguish exteriors from holes
 */

// A line is a lap when its ends are at most this share of the way around it apart.
const MAXIMUM_LAP_GAP_RATIO = 0.1;
// Farther south is Antarctica, where North American fields land when latitude and longitude are swapped.
const MINIMUM_LATITUDE = -60;
const MAXIMUM_LATITUDE = 85;
// Some programs write western longitudes as 180 to 360.
const MAXIMUM_LONGITUDE = 360;

function getBoundsPerimeterM(line) {
    const {west, south, east, north} = getBounds(line);
    const corner = {lat: south, lon: west};
    return (
        2 * getDistanceM(corner, {lat: south, lon: east}) +
        2 * getDistanceM(corner, {lat: north, lon: west})
    );
}

function isLap(line) {
    if (line.length < 3) {
        return false;
    }
    const positions = line.map(toLatLon);
    const lengthM = positions
        .slice(1)
        .reduce(
            (sum, position, index) =>
                sum + getDistanceM(positions[index], position),
            0
        );
    // The passes of a job are long enough to make any gap a small share of their length.
    const perimeterM = Math.min(lengthM, getBoundsPerimeterM(line));
    return (
        getDistanceM(positions[0], positions[line.length - 1]) <=
        perimeterM * MAXIMUM_LAP_GAP_RATIO
    );
}

const createPlacementError = ({transform}, name, reason) =>
    createImportError(
        transform ? 'invalidPosition' : 'unknownCoordinateSystem',
        `Shape ${name}: ${reason}`,
        {name}
    );

function convertToDegrees(positions, shape, name) {
    return positions.map(position => {
        if (!Number.isFinite(position[0]) || !Number.isFinite(position[1])) {
            throw createImportError(
                'invalidPosition',
                `Shape ${name} has position ${position}`,
                {name}
            );
        }
        const [lon, lat] = shape.transform?.(position) ?? position;
        if (
            !(
                Math.abs(lon) <= MAXIMUM_LONGITUDE &&
                lat >= MINIMUM_LATITUDE &&
                lat <= MAXIMUM_LATITUDE
            )
        ) {
            throw createPlacementError(
                shape,
                name,
                `${lon}, ${lat} is not in degrees`
            );
        }
        return [lon, lat];
    });
}

/** Local meters or feet can pass for degrees, but they make a field as large as a country. */
function checkExtent(polygons, name) {
    const extentM = getExtentM(getBounds(polygons));
    if (extentM > LIMITS.fieldExtentM) {
        throw createImportError(
            'fieldTooLarge',
            `Shape ${name} is ${extentM} m across`,
            {name}
        );
    }
}

function checkPositionCount(polygons, name) {
    const positionCount = countBoundaryPositions(polygons);
    if (positionCount > LIMITS.boundaryPositionCount) {
        throw createImportError(
            'tooManyPositions',
            `Shape ${name} has ${positionCount} positions`,
            {name}
        );
    }
}

function buildBoundary(shape, name) {
    // Before the conversion, so that the refusal is quick.
    checkPositionCount(shape.polygons, name);
    const convertRings = rings =>
        rings.map(ring => convertToDegrees(ring, shape, name));
    const areas = shape.polygons.map(convertRings);
    const polygons = [
        ...(shape.hasUngroupedRings ? groupRings(areas.flat()) : areas),
        ...groupRings(convertRings(shape.lines).filter(isLap))
    ];
    if (countBoundaryPositions(polygons) === 0) {
        return [];
    }
    checkExtent(polygons, name);
    checkPositionCount(polygons, name);
    const boundary = repairBoundary(polygons);
    // Each repaired crossing adds positions.
    checkPositionCount(boundary, name);
    return boundary;
}

function getDefaultName(
    {fsaTractNumber: tract, fsaFieldNumber: field},
    {fileTitle, fileNumber}
) {
    if (tract && field) {
        return t('Tract {{tract}}, field {{field}}', {tract, field});
    }
    return fileNumber ? `${fileTitle} ${fileNumber}` : fileTitle;
}

/**
 * Steps for runSteps that yield their progress and return a field for each of
 * `shapes` that encloses ground. Each shape also has its `fileTitle` and, unless
 * it is alone in that file, its `fileNumber`.
 */
export function* buildFields(shapes) {
    const fields = [];
    for (const [index, shape] of shapes.entries()) {
        const details = readFieldDetails(shape.attributes);
        const name = details.name ?? getDefaultName(details, shape);
        const boundary = buildBoundary(shape, name);
        if (boundary.length > 0) {
            fields.push({
                ...details,
                name,
                boundary,
                ...(isOwnExport(shape.attributes) && {isOwnExport: true})
            });
        }
        yield index / shapes.length;
    }
    return fields;
}
