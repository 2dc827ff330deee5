import {cutIntoSquares} from '../../polygons/squares';
import {getDotProduct} from '../../polygons/vectors';
import {mirrorSpan} from '../sectionPlan';
import {getEndBorder, getEndDirection, getSideBorders} from './borders';
import {findEnclosedGaps} from './enclosedGaps';
import {createResolutionTests} from './resolution';
import {findStrips, MAX_STRIP_WIDTH_RATIO, MIN_STRIP_WIDTH} from './strips';

const MIN_STRAIGHT_COSINE = Math.cos(Math.PI / 6);

/**
 * Erases what the swath covers and the remainders beside it that are too thin to count. The margin
 * also cuts into wider remainders, which are found again.
 */
function eraseUnderSwath({plan, cellSize, changes}, strips) {
    const erasedRings = [
        ...plan.buildRings({margin: MIN_STRIP_WIDTH}),
        ...strips.listUnresolvedRings()
    ];
    cutIntoSquares(erasedRings, cellSize).forEach((rings, key) =>
        changes.eraseMissed(key, rings)
    );
}

function listEndBorders({leadIn, vertices, endsSegment}, span) {
    return [
        ...(leadIn
            ? []
            : [getEndBorder(vertices[1], vertices[0], mirrorSpan(span))]),
        ...(endsSegment ? [getEndBorder(...vertices.slice(-2), span)] : [])
    ];
}

/**
 * Erases the missed ground that a batch covers and adds the missed ground that it borders.
 * Returns what the next batch needs: `{direction, mayBorderEnclosedGap}`.
 */
export function updateMissed(context) {
    const {
        batch,
        previousBatch,
        isContinuation,
        plan,
        swath,
        swathParts,
        halfWidth,
        cellSize,
        grid,
        changes,
        getEarlierCovered
    } = context;
    const line = isContinuation
        ? [batch.leadIn, ...batch.vertices]
        : batch.vertices;
    const direction = getEndDirection(line);
    if (swath.length === 0) {
        return {direction, mayBorderEnclosedGap: true};
    }
    const span = plan.outerSpan;
    const touchesMissed = [...swathParts].some(([key, rings]) =>
        changes.hasMissedNear(key, rings, MIN_STRIP_WIDTH)
    );
    const canResolveStrip =
        batch.accuracy < MAX_STRIP_WIDTH_RATIO * 2 * halfWidth;
    if (!canResolveStrip && !touchesMissed) {
        return {direction, mayBorderEnclosedGap: false};
    }

    const {canResolveGap, canResolveEnclosedGap} =
        createResolutionTests(context);
    const previousDirection = isContinuation ? previousBatch.direction : null;
    const strips = findStrips({
        borders: [
            ...getSideBorders({line, swath, span, previousDirection}),
            ...listEndBorders(batch, span)
        ],
        halfWidth,
        cellSize,
        getCovered: key =>
            getEarlierCovered(key).concat(grid.getCell(key).outside),
        canResolveGap
    });
    const isStraight =
        isContinuation &&
        getDotProduct(previousDirection, direction) >= MIN_STRAIGHT_COSINE;
    // The search for enclosed gaps costs more than the rest, and a straight run beside strips encloses none.
    const mayBorderEnclosedGap = strips.hasIrregularGap || !isStraight;
    const enclosedGaps =
        mayBorderEnclosedGap || previousBatch.mayBorderEnclosedGap
            ? findEnclosedGaps({
                  swath,
                  halfWidth,
                  cellSize,
                  getCovered: key => changes.getCell(key).covered,
                  canResolveEnclosedGap
              })
            : [];
    if (touchesMissed) {
        eraseUnderSwath(context, strips);
    }
    const gaps = plan.buildGapRings(Math.max(MIN_STRIP_WIDTH, batch.accuracy));
    cutIntoSquares(
        [...strips.rings, ...enclosedGaps, ...gaps],
        cellSize
    ).forEach((rings, key) => changes.addMissed(key, rings));
    return {direction, mayBorderEnclosedGap};
}
