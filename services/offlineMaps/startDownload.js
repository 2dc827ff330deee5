import {iterateTiles, OVERVIEW_MAXIMUM_ZOOM} from '../../geometry/tiles';
import {ApplicationError} from '../../utils/ApplicationError';
import {createTimeSlicer} from '../../utils/runSteps';
import {createBackoff} from './createBackoff';

const WORKER_COUNT = 4;
const TIME_SLICE_MS = 8;
const CHECKPOINT_TILE_COUNT = 100;
// The service has overview tiles even where it has no imagery. When this many
// of the nearest detailed tiles are absent, and none is present, it has none.
const IMAGERY_PROBE_TILE_COUNT = 40;

function createImageryCheck() {
    let absentCount = 0;
    let hasImagery = false;

    return function checkImagery(tile, bytes) {
        if (hasImagery || tile.zoom <= OVERVIEW_MAXIMUM_ZOOM) {
            return;
        }
        hasImagery = bytes > 0;
        if (!hasImagery && ++absentCount >= IMAGERY_PROBE_TILE_COUNT) {
            throw new ApplicationError(
                'noImagery',
                `The ${absentCount} nearest tiles are absent`
            );
        }
    };
}

function createColumnCache(tileStore) {
    const columns = new Map();

    return function readColumn(tile) {
        const key = `${tile.zoom}/${tile.x}`;
        if (!columns.has(key)) {
            columns.set(key, tileStore.openColumn(tile));
        }
        return columns.get(key);
    };
}

/**
 * Fetches the tiles of `area` that are not yet stored.
 *
 * @param options.onProgress receives `{completedTileCount, bytes}`, counted from 0, after each tile; a tile that the service lacks is not counted
 * @param options.onCheckpoint awaited after the first fetched tile and then regularly
 * @param options.onFailure awaited after each failed request; like `onCheckpoint`, it can throw to end the download
 * @returns `{completion, cancelDownload}`. `completion` settles once all requests have
 *     ended. It resolves to the final progress, and rejects with the first error:
 *     'cancelled' after `cancelDownload`.
 */
export function startDownload(
    area,
    {tileStore, fetchTile, connectivity, onProgress, onCheckpoint, onFailure}
) {
    const controller = new AbortController();
    const {signal} = controller;
    const backoff = createBackoff({signal, connectivity, onFailure});
    const readColumn = createColumnCache(tileStore);
    const checkImagery = createImageryCheck();
    const endStep = createTimeSlicer({sliceMs: TIME_SLICE_MS});
    const failedTiles = [];
    let completedTileCount = 0;
    let absentTileCount = 0;
    let totalBytes = 0;
    let fetchedTileCount = 0;
    let firstError = null;

    function stopWorkers(error) {
        firstError ??= error;
        controller.abort();
    }

    async function processTile(tile) {
        const storedBytes = (await readColumn(tile)).get(tile.y);
        const bytes =
            storedBytes ??
            (await backoff.runWithRetries(() => fetchTile(tile, signal)));
        if (bytes === null) {
            failedTiles.push(tile);
            return;
        }
        backoff.resetFailures();
        if (bytes > 0) {
            completedTileCount += 1;
        } else {
            absentTileCount += 1;
        }
        totalBytes += bytes;
        onProgress({completedTileCount, bytes: totalBytes});
        checkImagery(tile, bytes);
        if (
            storedBytes === undefined &&
            fetchedTileCount++ % CHECKPOINT_TILE_COUNT === 0
        ) {
            await onCheckpoint();
        }
    }

    async function runWorker(tiles) {
        while (!signal.aborted) {
            const {value: tile, done} = tiles.next();
            if (done) {
                return;
            }
            await processTile(tile);
            await endStep();
        }
    }

    const runWorkers = tiles =>
        Promise.all(
            Array.from({length: WORKER_COUNT}, () =>
                runWorker(tiles).catch(stopWorkers)
            )
        );

    async function downloadTiles() {
        await tileStore.createTemporaryDirectory();
        await runWorkers(iterateTiles(area));
        // The tiles that met a brief outage of the service get a second pass.
        await runWorkers(failedTiles.splice(0).values());
        await tileStore.deleteTemporaryDirectory();
        const failedTileCount =
            area.tileCount - completedTileCount - absentTileCount;
        if (failedTileCount > 0) {
            throw (
                firstError ??
                new ApplicationError(
                    'requestFailed',
                    `${failedTileCount} of ${area.tileCount} tiles failed`
                )
            );
        }
        return {completedTileCount, bytes: totalBytes};
    }

    return {
        completion: downloadTiles(),
        cancelDownload: () => stopWorkers(new ApplicationError('cancelled'))
    };
}
