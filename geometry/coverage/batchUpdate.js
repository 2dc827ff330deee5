import {getArea} from '../polygons/rings';
import {cutIntoSquares} from '../polygons/squares';
import {getDirection, getLineLength} from '../polygons/vectors';
import {createCellChanges} from './cellChanges';
import {updateMissed} from './missed/updateMissed';
import {buildSwath, hasSmoothJoint} from './swath';

function updateOverlap({
    batch,
    isContinuation,
    swathParts,
    halfWidth,
    cellSize,
    changes,
    getEarlierCovered
}) {
    const hasSharpJoint = batch.leadIn !== null && !isContinuation;
    const parts = hasSharpJoint
        ? cutIntoSquares(
              buildSwath({...batch, leadIn: null}, halfWidth),
              cellSize
          )
        : swathParts;
    parts.forEach((rings, key) =>
        changes.addOverlap(key, rings, getEarlierCovered(key))
    );
}

/**
 * Computes what one batch of the centerline changes, leaving the grid as it is. `previousBatch` is
 * the `summary` of the update before. The overlap layer costs time and the totals do not need it,
 * so it is computed only by `addOverlapLayer()`.
 */
export function computeBatchUpdate({
    batch,
    previousBatch,
    grid,
    field,
    halfWidth
}) {
    const {cellSize} = grid;
    const changes = createCellChanges({
        grid,
        field,
        direction: getDirection(
            batch.vertices[0],
            batch.vertices[batch.vertices.length - 1]
        )
    });
    const isContinuation = previousBatch !== null && hasSmoothJoint(batch);
    const swath = buildSwath(batch, halfWidth);
    const swathParts = cutIntoSquares(swath, cellSize);
    // A continuation ignores the previous batch: their joint is neither overlap nor a gap.
    const getEarlierCovered = key =>
        (isContinuation && previousBatch.coveredBefore.get(key)) ||
        grid.getCell(key).covered;
    const context = {
        batch,
        previousBatch,
        isContinuation,
        swath,
        swathParts,
        halfWidth,
        cellSize,
        grid,
        field,
        changes,
        getEarlierCovered
    };

    let outsideArea = 0;
    swathParts.forEach((rings, key) => {
        outsideArea += changes.addSwath(key, rings, batch.accuracy);
    });
    const insideRatio = Math.max(0, 1 - outsideArea / getArea(swath));
    const missedSummary = updateMissed(context);
    const coveredBefore = new Map(
        [...swathParts.keys()].map(key => [key, grid.getCell(key).covered])
    );
    return {
        changedCells: changes.changedCells,
        addedAreas: {
            ...changes.addedAreas,
            swept: getLineLength(batch.vertices) * 2 * halfWidth * insideRatio
        },
        summary: {...missedSummary, coveredBefore},
        addOverlapLayer: () => updateOverlap(context)
    };
}
