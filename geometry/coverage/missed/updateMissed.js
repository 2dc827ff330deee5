import {bufferLine} from '../../polygons/clipping';
import {cutIntoSquares} from '../../polygons/squares';
import {getDotProduct} from '../../polygons/vectors';
import {getEndBorder, getEndDirection, getSideBorders} from './borders';
import {findPockets} from './pockets';
import {findStrips, MIN_STRIP_WIDTH} from './strips';

const MIN_STRAIGHT_COSINE = Math.cos(Math.PI / 6);

/** The margin erases remainders too thin to count; those that are wider are found again. */
function eraseUnderSwath({line, swathParts, halfWidth, cellSize, changes}) {
    if (
        [...swathParts].some(([key, rings]) =>
            changes.hasMissedNear(key, rings, MIN_STRIP_WIDTH)
        )
    ) {
        const widenedSwath = bufferLine(line, halfWidth + MIN_STRIP_WIDTH);
        cutIntoSquares(widenedSwath, cellSize).forEach((rings, key) =>
            changes.eraseMissed(key, rings)
        );
    }
}

function listEndBorders({leadIn, vertices, endsSegment}, halfWidth) {
    return [
        ...(leadIn ? [] : [getEndBorder(vertices[1], vertices[0], halfWidth)]),
        ...(endsSegment ? [getEndBorder(...vertices.slice(-2), halfWidth)] : [])
    ];
}

/**
 * Erases the missed ground that a batch covers and adds the missed ground that it borders.
 * Returns what the next batch needs: `{direction, mayBorderPocket}`.
 */
export function updateMissed(context) {
    const {
        batch,
        previousBatch,
        isContinuation,
        swath,
        halfWidth,
        cellSize,
        changes,
        getEarlierCovered
    } = context;
    const line = isContinuation ? context.line : batch.vertices;
    const direction = getEndDirection(line);
    const previousDirection = isContinuation ? previousBatch.direction : null;
    const borders = [
        ...getSideBorders({line, swath, halfWidth, previousDirection}),
        ...listEndBorders(batch, halfWidth)
    ];
    const {rings, hasIrregularGap} = findStrips({
        borders,
        halfWidth,
        cellSize,
        getCovered: getEarlierCovered
    });
    const isStraight =
        isContinuation &&
        getDotProduct(previousDirection, direction) >= MIN_STRAIGHT_COSINE;
    // The search for pockets costs more than the rest, and a straight run beside strips encloses none.
    const mayBorderPocket = hasIrregularGap || !isStraight;
    if (mayBorderPocket || previousBatch.mayBorderPocket) {
        rings.push(
            ...findPockets({
                swath,
                halfWidth,
                cellSize,
                getCovered: key => changes.getCell(key).covered
            })
        );
    }
    eraseUnderSwath(context);
    cutIntoSquares(rings, cellSize).forEach((cellRings, key) =>
        changes.addMissed(key, cellRings)
    );
    return {direction, mayBorderPocket};
}
