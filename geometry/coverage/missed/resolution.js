import {subtractRings} from '../../polygons/clipping';
import {getMeanWidth, isThickerThan} from '../../polygons/rings';
import {getSquareKey, listSquareKeys} from '../../polygons/squares';
import {moveAlong} from '../../polygons/vectors';
import {getDistanceToRings} from './rays';
import {MIN_STRIP_WIDTH} from './strips';

/**
 * Tests of whether unpainted ground beside `batch` is wide enough to be distinguished from GPS drift.
 * Only its part in the field counts, so the rim of a waterway between two passes is evaluated separately.
 */
export function createResolutionTests({batch, cellSize, field, changes}) {
    /** A gap is as uncertain as the less accurate of its two sides. */
    const getMinWidth = farPosition =>
        Math.max(
            MIN_STRIP_WIDTH,
            batch.accuracy,
            changes.getCell(getSquareKey(farPosition, cellSize)).accuracy
        );

    function canResolveGap(edge, normal, gapWidth) {
        const farEdge = moveAlong(edge, normal, gapWidth + 1);
        const minWidth = getMinWidth(farEdge);
        const isContainedInField = (origin, direction) =>
            getDistanceToRings({
                origin,
                direction,
                maxDistance: minWidth,
                cellSize,
                getRings: field.getExcludedRings
            }) === Infinity;
        return (
            gapWidth > minWidth &&
            (isContainedInField(edge, normal) ||
                isContainedInField(farEdge, {x: -normal.x, y: -normal.y}))
        );
    }

    function canResolveEnclosedGap(ring) {
        const minWidth = getMinWidth(ring[0]);
        if (!isThickerThan(ring, minWidth)) {
            return false;
        }
        const excludedRings = listSquareKeys([ring], cellSize).flatMap(
            field.getExcludedRings
        );
        return (
            excludedRings.length === 0 ||
            getMeanWidth(subtractRings([ring], excludedRings)) > minWidth
        );
    }

    return {canResolveGap, canResolveEnclosedGap};
}
