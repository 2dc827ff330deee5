import {STORAGE_RESERVE_BYTES} from '../../geometry/offlineAreas';
import {ApplicationError} from '../../utils/ApplicationError';
import {logError} from '../../utils/logError';
import {startDownload} from './startDownload';

const PUBLISH_INTERVAL_MS = 250;

/** Runs one download at a time, and keeps its area's state and row current. */
export function createAreaDownloader({
    areaStore,
    tileStore,
    fetchTile,
    connectivity
}) {
    let download = null;
    let completion = Promise.resolve();
    let isDisposed = false;

    async function assertReserveIsFree() {
        const freeBytes = await areaStore.refreshFreeBytes();
        if (freeBytes < STORAGE_RESERVE_BYTES) {
            throw new ApplicationError(
                'storageLow',
                `freeBytes ${freeBytes} is under the reserve of ${STORAGE_RESERVE_BYTES}`
            );
        }
    }

    function describeFailure(error) {
        if (error.code === 'cancelled') {
            return {state: 'cancelled'};
        }
        if (['noImagery', 'offline', 'storageLow'].includes(error.code)) {
            return {state: 'failed', errorCode: error.code};
        }
        logError('Downloading tiles failed', error);
        return {state: 'failed', errorCode: 'requestFailed'};
    }

    async function runDownload(area) {
        let progress = {
            completedTileCount: area.completedTileCount,
            bytes: area.bytes
        };
        let publishTimer = null;

        function handleProgress(currentProgress) {
            // A retry counts the stored tiles again; the display does not go back.
            if (
                currentProgress.completedTileCount >=
                progress.completedTileCount
            ) {
                progress = currentProgress;
            }
            areaStore.setRetrying(false);
            publishTimer ??= setTimeout(() => {
                publishTimer = null;
                areaStore.publishArea(area.id, progress);
            }, PUBLISH_INTERVAL_MS);
        }

        download = startDownload(area, {
            tileStore,
            fetchTile,
            connectivity,
            onProgress: handleProgress,
            async onCheckpoint() {
                await areaStore.writeArea(area.id, progress);
                await assertReserveIsFree();
            },
            async onFailure() {
                areaStore.setRetrying(true);
                await assertReserveIsFree();
            }
        });
        const outcome = await download.completion.then(
            finalProgress => ({...finalProgress, state: 'ready'}),
            describeFailure
        );
        clearTimeout(publishTimer);
        if (!isDisposed) {
            await areaStore.saveArea(area.id, {...progress, ...outcome});
            areaStore.setRetrying(false);
            await areaStore.refreshFreeBytes();
        }
    }

    return {
        startAreaDownload(area) {
            completion = runDownload(area).catch(error =>
                logError(`Finishing offline area ${area.id} failed`, error)
            );
        },
        /** Resolves once the last request has ended and the area is saved. */
        cancelDownload() {
            download?.cancelDownload();
            return completion;
        },
        waitUntilIdle: () => completion,
        dispose() {
            isDisposed = true;
            download?.cancelDownload();
        }
    };
}
