import {deleteOfflineArea} from '../../database/offlineAreas';
import {
    buildArea,
    canRetry,
    findEqualArea,
    planDownload
} from '../../geometry/offlineAreas';
import {ApplicationError} from '../../utils/ApplicationError';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {logError} from '../../utils/logError';
import {formatIsoTime} from '../../utils/time';
import {createAreaDownloader} from './createAreaDownloader';
import {createAreaStore} from './createAreaStore';
import {createReachabilityMonitor} from './createReachabilityMonitor';
import {createTileFetcher} from './createTileFetcher';
import {createTileStore} from './createTileStore';

const DOWNLOADING = {state: 'downloading', errorCode: null};

/**
 * Downloads and deletes areas of government imagery. A failed area's `errorCode`
 * is 'interrupted', 'offline', 'requestFailed', 'storageLow' or 'noImagery'.
 * A ready area's `completedTileCount` omits the tiles that the service lacks.
 */
export function createOfflineMapService({database, connectivity, adapters}) {
    const {clock, configuration, createId, files} = adapters;
    const areaStore = createAreaStore({database, files});
    const tileStore = createTileStore({files, createId});
    const downloader = createAreaDownloader({
        areaStore,
        tileStore,
        connectivity,
        fetchTile: createTileFetcher({files, configuration, tileStore})
    });
    const reachability = createReachabilityMonitor({
        adapters,
        connectivity,
        onChange: areaStore.setServiceReachable
    });
    const commandQueue = createSerialQueue();
    const deletionQueue = createSerialQueue();

    const findArea = id => areaStore.getAreas().find(area => area.id === id);

    async function assertCanDownload(area, {isRetry = false} = {}) {
        const freeBytes = await areaStore.refreshFreeBytes();
        const areas = areaStore.getAreas();
        const {isOnline} = connectivity.getState();
        const errorCode = areas.some(({state}) => state === 'downloading')
            ? 'anotherAreaDownloading'
            : planDownload(area, {areas, freeBytes, isOnline}).errorCode;
        // A stopped area inside a saved one completes from that one's tiles.
        if (errorCode && !(isRetry && errorCode === 'alreadySaved')) {
            throw new ApplicationError(
                errorCode,
                `Download refused: ${errorCode}`
            );
        }
    }

    async function retryDownload(id) {
        const area = findArea(id);
        if (area && canRetry(area)) {
            await assertCanDownload(area, {isRetry: true});
            await areaStore.saveArea(id, DOWNLOADING);
            downloader.startAreaDownload(area);
        }
    }

    async function downloadArea(selection) {
        const area = {
            ...buildArea(selection),
            ...DOWNLOADING,
            id: createId(),
            createdAt: formatIsoTime(clock.getTime())
        };
        const equalArea = findEqualArea(areaStore.getAreas(), area);
        if (equalArea) {
            await retryDownload(equalArea.id);
            return;
        }
        await assertCanDownload(area);
        await areaStore.addArea(area);
        downloader.startAreaDownload(area);
    }

    /** A failure leaves the row, so that the next launch tries again. */
    function scheduleDeletion(area) {
        deletionQueue
            .enqueue(async () => {
                await tileStore.deleteTiles(area, areaStore.getAreas);
                await deleteOfflineArea(database, area.id);
                await areaStore.refreshFreeBytes();
            })
            .catch(error =>
                logError(`Deleting offline area ${area.id} failed`, error)
            );
    }

    async function deleteArea(id) {
        const area = findArea(id);
        if (!area) {
            return;
        }
        if (area.state === 'downloading') {
            await downloader.cancelDownload();
        }
        await areaStore.markDeleting(id);
        scheduleDeletion(area);
    }

    const serializeCommand = command => parameter =>
        commandQueue.enqueue(() => command(parameter));

    return {
        getState: areaStore.getState,
        subscribe: areaStore.subscribe,
        refreshFreeBytes: areaStore.refreshFreeBytes,
        findTileUri: tileStore.findTileUri,
        /** Keeps `isServiceReachable` current until the returned function is called. */
        watchReachability: reachability.acquireWatch,

        dispose() {
            downloader.dispose();
            reachability.dispose();
        },

        async initializeService() {
            await tileStore
                .deleteTemporaryDirectory()
                .catch(error =>
                    logError('Deleting partial tiles failed', error)
                );
            (await areaStore.loadAreas()).forEach(scheduleDeletion);
        },

        /**
         * Starts the download of `{center, radiusMi, zoomMax}`, or retries an equal
         * area. It resolves at the start; the state shows progress and outcome.
         *
         * @throws {ApplicationError} 'anotherAreaDownloading', or a refusal of `planDownload`
         */
        downloadArea: serializeCommand(downloadArea),
        retryDownload: serializeCommand(retryDownload),
        cancelDownload: serializeCommand(downloader.cancelDownload),
        /** The area leaves the state at once; its files are deleted in the background. */
        deleteArea: serializeCommand(deleteArea),

        async waitUntilIdle() {
            await commandQueue.waitUntilIdle();
            await downloader.waitUntilIdle();
            await deletionQueue.waitUntilIdle();
        }
    };
}
