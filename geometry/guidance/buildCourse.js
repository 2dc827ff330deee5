import {clampNumber} from '../../utils/clampNumber';
import {createBoundaryIndex} from '../boundary/createBoundaryIndex';
import {wrapDegrees} from '../ellipsoid';
import {getBounds, getDistanceM} from '../measure';
import {toLatLon} from '../positions';
import {buildReference} from './references';

// Farther from the line than the diagonal of a square mile, with a margin.
const FAR_DISTANCE_M = 3000;
// Beyond a field's extent: room for a turn, and for a boundary that is drawn short.
const FIELD_MARGIN_M = 200;

/**
 * @typedef {object} Course A line in its field: what does not depend on the implement or the shift.
 * @property {import('../../utils/entities').GuidanceLine} line
 * @property {import('./references').Reference} reference
 * @property {Function} isFar of a `{lat, lon}`
 * @property {Function} isInField of a point on the reference's plane; always true without a field
 */

function getDistanceToBoundsM({west, south, east, north}, position) {
    const centerLon = (west + east) / 2;
    const lon = centerLon + wrapDegrees(position.lon - centerLon);
    return getDistanceM(position, {
        lat: clampNumber(position.lat, south, north),
        lon: clampNumber(lon, west, east)
    });
}

/**
 * Steps that return a Course. `boundary` limits the line only if that was set
 * near it, since a job can name the wrong field.
 */
export function* buildCourse(line, boundary = null) {
    const reference = yield* buildReference(line, boundary);
    const fieldBounds = boundary && getBounds(boundary);
    const isFarFromField = position =>
        getDistanceToBoundsM(fieldBounds, position) > FIELD_MARGIN_M;
    const isInItsField =
        boundary !== null &&
        (line.kind === 'boundary' ||
            line.positions.some(
                position => !isFarFromField(toLatLon(position))
            ));

    if (isInItsField) {
        yield;
        const {containsPosition} = createBoundaryIndex(boundary);
        return {
            line,
            reference,
            isFar: isFarFromField,
            isInField: point =>
                containsPosition(reference.plane.unprojectPoint(point))
        };
    }
    const lineBounds = getBounds(line.positions);
    return {
        line,
        reference,
        isFar: position =>
            getDistanceToBoundsM(lineBounds, position) > FAR_DISTANCE_M,
        isInField: () => true
    };
}
