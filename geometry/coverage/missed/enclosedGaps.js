import {shrinkRing} from '../../polygons/clipping';
import {getRingArea, toExterior} from '../../polygons/rings';
import {listSquareKeys} from '../../polygons/squares';
import {stitchRings} from '../../polygons/stitching';
import {MAX_STRIP_WIDTH_RATIO} from './strips';

const containsCircle = (ring, radius) =>
    getRingArea(ring) >= Math.PI * radius ** 2 &&
    shrinkRing(ring, radius).length > 0;

/**
 * Finds unpainted ground near a swath that paint encloses on all sides and that is nowhere as wide
 * as the widest strip, such as the triangle between two turns and a headland pass.
 */
export function findEnclosedGaps({
    swath,
    halfWidth,
    cellSize,
    getCovered,
    canResolveEnclosedGap
}) {
    const maxHalfWidth = MAX_STRIP_WIDTH_RATIO * halfWidth;
    const nearbyRings = listSquareKeys(
        swath,
        cellSize,
        2 * maxHalfWidth
    ).flatMap(getCovered);
    return stitchRings(nearbyRings, cellSize)
        .filter(ring => getRingArea(ring) < 0)
        .map(toExterior)
        .filter(
            ring =>
                canResolveEnclosedGap(ring) &&
                !containsCircle(ring, maxHalfWidth)
        );
}
