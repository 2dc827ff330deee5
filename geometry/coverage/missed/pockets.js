import {shrinkRing, uniteRings} from '../../polygons/clipping';
import {getRingArea, getThickness, toExterior} from '../../polygons/rings';
import {listSquareKeys} from '../../polygons/squares';
import {MAX_STRIP_WIDTH_RATIO, MIN_STRIP_WIDTH} from './strips';

/**
 * Finds unpainted ground near a swath that paint encloses on all sides and that is nowhere as wide
 * as the widest strip, such as the triangle between two turns and a headland pass.
 */
export function findPockets({swath, halfWidth, cellSize, getCovered}) {
    const maxHalfWidth = MAX_STRIP_WIDTH_RATIO * halfWidth;
    const nearbyRings = listSquareKeys(
        swath,
        cellSize,
        2 * maxHalfWidth
    ).flatMap(getCovered);
    return uniteRings(nearbyRings)
        .filter(
            ring =>
                getRingArea(ring) < 0 && getThickness(ring) > MIN_STRIP_WIDTH
        )
        .map(toExterior)
        .filter(ring => shrinkRing(ring, maxHalfWidth).length === 0);
}
