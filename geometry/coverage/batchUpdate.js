import {getArea} from '../polygons/rings';
import {cutIntoSquares} from '../polygons/squares';
import {getDirection} from '../polygons/vectors';
import {createCellChanges} from './cellChanges';
import {updateMissed} from './missed/updateMissed';
import {planSections} from './sectionPlan';
import {hasSmoothJoint} from './swath';

export const NO_AREAS = {covered: 0, missed: 0, outside: 0, swept: 0};

export function addAreas(a, b) {
    return {
        covered: a.covered + b.covered,
        missed: a.missed + b.missed,
        outside: a.outside + b.outside,
        swept: a.swept + b.swept
    };
}

function updateOverlap({
    batch,
    isContinuation,
    plan,
    swathParts,
    cellSize,
    changes,
    getEarlierCovered
}) {
    const hasSharpJoint = batch.leadIn !== null && !isContinuation;
    const parts = hasSharpJoint
        ? cutIntoSquares(plan.buildRings({hasJoint: false}), cellSize)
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
export function computeBatchUpdate({batch, previousBatch, grid, field, boom}) {
    const {halfWidth} = boom;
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
    const plan = planSections({batch, boom, grid, field});
    const {swath} = plan;
    const swathParts = cutIntoSquares(swath, cellSize);
    // A continuation ignores the previous batch: their joint is neither overlap nor a gap.
    const getEarlierCovered = key =>
        (isContinuation && previousBatch.coveredBefore.get(key)) ||
        grid.getCell(key).covered;
    const context = {
        batch,
        previousBatch,
        isContinuation,
        plan,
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
    const missedSummary = updateMissed(context);
    const coveredBefore = new Map(
        [...swathParts.keys()].map(key => [key, grid.getCell(key).covered])
    );
    return {
        changedCells: changes.changedCells,
        addedAreas: {
            ...changes.addedAreas,
            swept: plan.getSweptArea(getArea(swath) - outsideArea)
        },
        summary: {
            ...missedSummary,
            coveredBefore,
            shutoffStates: plan.shutoffStates
        },
        addOverlapLayer: () => updateOverlap(context)
    };
}

/**
 * What consecutive `batches` would change, leaving the grid as it is: `addedAreas`, the last `summary`,
 * and `buildCells()`, which returns the changed cells with their overlap layer.
 */
export function previewBatches({batches, previousBatch, grid, field, boom}) {
    const cells = new Map();
    const previewGrid = {
        cellSize: grid.cellSize,
        getCell: key => cells.get(key) ?? grid.getCell(key)
    };
    let addedAreas = NO_AREAS;
    let summary = previousBatch;
    let update = null;

    function buildCells() {
        update?.addOverlapLayer();
        update?.changedCells.forEach((cell, key) => cells.set(key, cell));
        update = null;
        return cells;
    }

    for (const batch of batches) {
        buildCells();
        update = computeBatchUpdate({
            batch,
            previousBatch: summary,
            grid: previewGrid,
            field,
            boom
        });
        addedAreas = addAreas(addedAreas, update.addedAreas);
        summary = update.summary;
    }
    return {addedAreas, summary, buildCells};
}
