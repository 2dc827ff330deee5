import {
    bufferLine,
    intersectRings,
    subtractRings,
    uniteRings
} from '../polygons/clipping';
import {getArea, simplifyInBox} from '../polygons/rings';
import {cutIntoSquares, getSquareBox} from '../polygons/squares';
import {getDirection, getDotProduct, getLineLength} from '../polygons/vectors';
import {findPockets} from './missed/pockets';
import {findStrips, MIN_STRIP_WIDTH} from './missed/strips';
import {toUnits} from './units';

/** Simplification keeps the vertices of a cell from growing with every lap over it. */
const TOLERANCES = {
    covered: toUnits(0.005),
    overlap: toUnits(0.03),
    missed: toUnits(0.01)
};
/** A smaller change of a cell's area is rounding. */
const MIN_AREA_CHANGE = toUnits(0.05) ** 2;
const MIN_JOINT_COSINE = Math.cos(Math.PI / 3);

/** Whether the batch goes on from the previous one without a sharp turn or a reversal. */
function isSmoothContinuation({leadIn, vertices}) {
    return (
        leadIn !== null &&
        getDotProduct(
            getDirection(leadIn, vertices[0]),
            getDirection(vertices[0], vertices[1])
        ) >= MIN_JOINT_COSINE
    );
}

/** Collects changes to cells, and to the area of each layer, without touching the grid. */
function createCellChanges(grid) {
    const changedCells = new Map();
    const addedAreas = {covered: 0, overlap: 0, missed: 0};
    const getCell = key => changedCells.get(key) ?? grid.getCell(key);

    function setLayer(key, layer, rings) {
        const cell = getCell(key);
        const simplifiedRings = simplifyInBox(
            rings,
            TOLERANCES[layer],
            getSquareBox(key, grid.cellSize)
        );
        const addedArea = getArea(simplifiedRings) - getArea(cell[layer]);
        if (Math.abs(addedArea) >= MIN_AREA_CHANGE) {
            changedCells.set(key, {...cell, [layer]: simplifiedRings});
            addedAreas[layer] += addedArea;
        }
    }

    const addToLayer = (key, layer, rings) =>
        setLayer(key, layer, uniteRings([...getCell(key)[layer], ...rings]));

    return {changedCells, addedAreas, getCell, setLayer, addToLayer};
}

/**
 * Computes what one batch of the centerline changes, leaving the grid as it is. `previousBatch` is
 * the `summary` of the update before. The overlap layer costs time and the totals do not need it,
 * so it is computed only by `addOverlapLayer()`.
 */
export function computeBatchUpdate({batch, previousBatch, grid, halfWidth}) {
    const {cellSize} = grid;
    const changes = createCellChanges(grid);
    const isContinuation = isSmoothContinuation(batch);
    // The lead-in edge is painted again, which adds the joint's triangle and leaves no crack.
    const line = batch.leadIn
        ? [batch.leadIn, ...batch.vertices]
        : batch.vertices;
    const swath = bufferLine(line, halfWidth);
    const swathParts = cutIntoSquares(swath, cellSize);

    // Where a batch merely goes on from the previous one, their joint is neither overlap nor a gap.
    const getEarlierCovered = key =>
        (isContinuation && previousBatch.coveredBefore.get(key)) ||
        grid.getCell(key).covered;

    function eraseMissed() {
        if (
            [...swathParts.keys()].every(
                key => grid.getCell(key).missed.length === 0
            )
        ) {
            return;
        }
        // The margin erases remainders too thin to count; findStrips restores those that are wider.
        cutIntoSquares(
            bufferLine(line, halfWidth + MIN_STRIP_WIDTH),
            cellSize
        ).forEach((rings, key) =>
            changes.setLayer(
                key,
                'missed',
                subtractRings(changes.getCell(key).missed, rings)
            )
        );
    }

    function addMissed(candidateRings) {
        cutIntoSquares(candidateRings, cellSize).forEach((rings, key) => {
            const {covered, missed} = changes.getCell(key);
            changes.setLayer(
                key,
                'missed',
                subtractRings([...missed, ...rings], covered)
            );
        });
    }

    function addOverlapLayer() {
        const hasSharpJoint = batch.leadIn !== null && !isContinuation;
        const parts = hasSharpJoint
            ? cutIntoSquares(bufferLine(batch.vertices, halfWidth), cellSize)
            : swathParts;
        parts.forEach((rings, key) => {
            const overlapRings = intersectRings(rings, getEarlierCovered(key));
            if (overlapRings.length > 0) {
                changes.addToLayer(key, 'overlap', overlapRings);
            }
        });
    }

    swathParts.forEach((rings, key) =>
        changes.addToLayer(key, 'covered', rings)
    );
    eraseMissed();
    const strips = findStrips({
        line: isContinuation ? line : batch.vertices,
        previousDirection: isContinuation ? previousBatch.direction : null,
        swath,
        halfWidth,
        cellSize,
        getCovered: getEarlierCovered
    });
    const mayClosePocket =
        strips.hasIrregularGap || previousBatch?.hasIrregularGap;
    const pockets = mayClosePocket
        ? findPockets({
              swath,
              halfWidth,
              cellSize,
              getCovered: key => changes.getCell(key).covered
          })
        : [];
    addMissed([...strips.rings, ...pockets]);

    return {
        changedCells: changes.changedCells,
        addedAreas: {
            ...changes.addedAreas,
            swept: getLineLength(batch.vertices) * 2 * halfWidth
        },
        summary: {
            direction: strips.direction,
            hasIrregularGap: strips.hasIrregularGap,
            coveredBefore: new Map(
                [...swathParts.keys()].map(key => [
                    key,
                    grid.getCell(key).covered
                ])
            )
        },
        addOverlapLayer
    };
}
