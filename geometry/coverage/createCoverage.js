import {getCoverageSettings} from '../../utils/coverageSettings';
import {runStepsSync} from '../../utils/runSteps';
import {decodeRing, encodeRing} from '../polygons/rings';
import {
    addAreas,
    computeBatchUpdate,
    NO_AREAS,
    previewBatches
} from './batchUpdate';
import {classifyGround} from './classifyGround';
import {createFieldMask} from './fieldMask';
import {createGrid, LAYERS} from './grid';
import {createImplementPath} from './implementPath';
import {buildOutline} from './outline/buildOutline';
import {createPaint} from './paint/createPaint';
import {createPlane} from './plane';
import {createBoom} from './sectionPlan';
import {createCacheStore} from './cacheStore';
import {toSquareMeters} from './units';

const COUNTERS_KEY = 'counters';
const PREVIOUS_BATCH_KEY = 'previousBatch';

function encodeSummary({coveredBefore, ...summary}) {
    return {
        ...summary,
        coveredBefore: [...coveredBefore].map(([key, rings]) => [
            key,
            rings.map(encodeRing)
        ])
    };
}

function decodeSummary({coveredBefore, ...summary}) {
    return {
        ...summary,
        coveredBefore: new Map(
            coveredBefore.map(([key, rings]) => [key, rings.map(decodeRing)])
        )
    };
}

function* selectRemaining(outlineSteps) {
    return (yield* outlineSteps).remaining;
}

/**
 * The ground that a job's implement covers along a growing list of points; see docs/acres.md. It takes
 * the job's `widthM` and, optionally, its `implement` and `hasAutoShutoff`.
 *
 * Closed batches of the centerline are merged into the grid. Open batches are only previewed, so
 * every result depends on the points alone and not on when it was asked for. `cacheEntries` is the set
 * that `takeChangedEntries()` has built up; if it is incomplete or damaged, this throws.
 *
 * With a `boundary`, the coordinates of a GeoJSON MultiPolygon, only the ground inside it counts. The
 * rest is the `outside` layer and `outsideM2`, which are absent without one.
 */
export function createCoverage({boundary = null, cacheEntries = [], ...job}) {
    const settings = getCoverageSettings(job);
    const {widthM, implement} = settings;
    const boom = createBoom(settings);
    const store = createCacheStore({cacheEntries, settings, boundary});
    const plane = createPlane(store);
    const grid = createGrid({store, widthM});
    const field = createFieldMask({
        boundary,
        plane,
        cellSize: grid.cellSize,
        widthM
    });
    const paint = createPaint({store, grid, plane});
    const path = createImplementPath({
        store,
        plane,
        implement,
        halfWidth: boom.halfWidth,
        maxBatchLength: grid.cellSize
    });
    const restoredSummary = store.readRestored(PREVIOUS_BATCH_KEY);
    let previousBatch = restoredSummary && decodeSummary(restoredSummary);
    let {pointCount = 0, areas = NO_AREAS} =
        store.readRestored(COUNTERS_KEY) ?? {};
    let preview = {};

    function mergeBatch(batch) {
        const batchBefore = previousBatch;
        // If the clipping throws, only this batch is lost: the next one is not a continuation.
        previousBatch = null;
        const update = computeBatchUpdate({
            batch,
            previousBatch: batchBefore,
            grid,
            field,
            boom
        });
        update.addOverlapLayer();
        update.changedCells.forEach((cell, key) => grid.setCell(key, cell));
        areas = addAreas(areas, update.addedAreas);
        const cellKeys = [...update.changedCells.keys()];
        previousBatch = {...update.summary, cellKeys, pointIndex: pointCount};
        store.scheduleWrite(PREVIOUS_BATCH_KEY, () =>
            encodeSummary(previousBatch)
        );
        paint.registerChangedCells(cellKeys, {
            pointCount,
            layerCount: areas.missed > 0 ? 3 : 2
        });
    }

    function getOpenUpdate() {
        preview.update ??= previewBatches({
            batches: path.listOpenBatches(),
            previousBatch,
            grid,
            field,
            boom
        });
        return preview.update;
    }

    function getOpenCells() {
        preview.cells ??= getOpenUpdate().buildCells();
        return preview.cells;
    }

    /**
     * The cells that are drawn apart from their chunks. Those of a closed batch stay so for one more
     * point, so that merging the batch and merging its chunks do not fall into the same frame.
     */
    function getDetachedCells() {
        const closedKeys =
            previousBatch?.pointIndex === pointCount - 1
                ? previousBatch.cellKeys
                : [];
        return new Map([
            ...closedKeys.map(key => [key, grid.getCell(key)]),
            ...getOpenCells()
        ]);
    }

    function addPoint(point) {
        preview = {};
        path.addPoint(point).forEach(mergeBatch);
        pointCount += 1;
        store.scheduleWrite(COUNTERS_KEY, () => ({pointCount, areas}));
    }

    function getTotals() {
        const {covered, missed, outside, swept} = addAreas(
            areas,
            getOpenUpdate().addedAreas
        );
        return {
            areaM2: toSquareMeters(covered),
            overlapM2: toSquareMeters(Math.max(0, swept - covered)),
            missedM2: toSquareMeters(Math.max(0, missed)),
            ...(boundary && {outsideM2: toSquareMeters(outside)})
        };
    }

    /** The implement's pose at the last point, or null. `shutoffSections` is null without automatic shut-off. */
    function getBoom() {
        const pose = path.getPose();
        const summary = boom.hasAutoShutoff ? getOpenUpdate().summary : null;
        return (
            pose && {...pose, shutoffSections: summary?.shutoffStates ?? null}
        );
    }

    /** A generator that returns the paint of the points added so far; more may be added meanwhile. */
    function* buildPaint() {
        const currentPreview = preview;
        currentPreview.polygons ??= yield* paint.buildPolygons(
            getDetachedCells()
        );
        return currentPreview.polygons;
    }

    /** A generator that yields its progress and returns the outline of the points added so far. */
    function buildCurrentOutline() {
        const openCells = getOpenCells();
        const getCell = grid.takeSnapshot(openCells);
        return buildOutline({
            layers: LAYERS.filter(layer => boundary || layer !== 'outside'),
            cellKeys: [
                ...new Set([...paint.listCellKeys(), ...openCells.keys()])
            ],
            getRings: (key, layer) => getCell(key)[layer],
            cellSize: grid.cellSize,
            plane,
            widthM,
            pointCount
        });
    }

    /** Like `buildOutline`, for the MultiPolygon coordinates of the field's ground that is not covered. */
    function buildRemainingOutline() {
        const getCell = grid.takeSnapshot(getOpenCells());
        return selectRemaining(
            buildOutline({
                layers: ['remaining'],
                cellKeys: field.listBlockKeys(),
                getRings: key => field.getRemainingRings(key, getCell),
                cellSize: field.blockSize,
                plane,
                widthM,
                pointCount
            })
        );
    }

    return {
        addPoint,
        getTotals,
        getPose: path.getPose,
        getBoom,
        classifyGround: position =>
            classifyGround({plane, grid, field}, position),
        buildPaint,
        getPaint: () => runStepsSync(buildPaint()),
        takeChangedEntries: store.takeChangedEntries,
        buildOutline: buildCurrentOutline,
        buildRemainingOutline
    };
}
