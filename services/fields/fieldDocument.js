import {
    countBoundaryPositions,
    getBoundaryAreaM2,
    getExtentM
} from '../../geometry/boundary/measureBoundary';
import {repairBoundary} from '../../geometry/boundary/repairBoundary';
import {simplifyBoundary} from '../../geometry/boundary/simplifyBoundary';
import {getBounds} from '../../geometry/measure';
import {ApplicationError} from '../../utils/ApplicationError';
import {cleanText} from '../../utils/cleanText';
import {FIELD_TEXT_LIMITS, LIMITS} from '../../utils/limits';

/** The trimmed text, or null when it is blank. */
export function normalizeText(name, value, maximumLength) {
    const text = cleanText(value ?? '').trim();
    if (text.length > maximumLength) {
        throw new ApplicationError(
            'textTooLong',
            `${name} has ${text.length} characters; the limit is ${maximumLength}`
        );
    }
    return text || null;
}

/** Exactly the text members of a field. */
export function normalizeFieldTexts(values) {
    const texts = Object.fromEntries(
        Object.entries(FIELD_TEXT_LIMITS).map(([name, maximumLength]) => [
            name,
            normalizeText(name, values[name], maximumLength)
        ])
    );
    if (texts.name === null) {
        throw new ApplicationError('invalidField', 'name must not be blank');
    }
    return texts;
}

function checkExtent(bounds) {
    const extentM = getExtentM(bounds);
    if (extentM > LIMITS.fieldExtentM) {
        throw new ApplicationError(
            'fieldTooLarge',
            `boundary spans ${extentM} m; the limit is ${LIMITS.fieldExtentM}`
        );
    }
}

/** A `boundary` that is already repaired, and the members that derive from it. */
export const describeBoundary = boundary => ({
    areaM2: getBoundaryAreaM2(boundary),
    bounds: getBounds(boundary),
    outline: simplifyBoundary(boundary),
    boundary
});

/** The repaired `boundary` of MultiPolygon coordinates, and the members that derive from it. */
export function createFieldGeometry(polygons) {
    const inputBounds = getBounds(polygons);
    if (inputBounds) {
        checkExtent(inputBounds);
    }
    const boundary = repairBoundary(polygons);
    if (boundary.length === 0) {
        throw new ApplicationError('emptyBoundary', 'boundary has no area');
    }
    const positionCount = countBoundaryPositions(boundary);
    if (positionCount > LIMITS.boundaryPositionCount) {
        throw new ApplicationError(
            'tooManyPositions',
            `boundary has ${positionCount} positions; the limit is ${LIMITS.boundaryPositionCount}`
        );
    }
    return describeBoundary(boundary);
}
