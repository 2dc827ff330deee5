import {getBounds} from '../geometry/measure';
import {roundNumber} from './roundNumber';

const DEGREE_DECIMAL_COUNT = 7;

/**
 * Continues the longitudes of a boundary across the antimeridian past 180 degrees, since GIS programs
 * would draw it around the globe. Cutting it instead would add positions, which an import would keep.
 */
export function unwrapBoundary(boundary) {
    if (!(getBounds(boundary)?.east > 180)) {
        return boundary;
    }
    const unwrapPosition = ([lon, lat]) => [
        lon < 0 ? roundNumber(lon + 360, DEGREE_DECIMAL_COUNT) : lon,
        lat
    ];
    return boundary.map(rings => rings.map(ring => ring.map(unwrapPosition)));
}
