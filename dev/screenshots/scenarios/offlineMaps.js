import {getDestination} from '../../../geometry/measure';
import {
    callPreview,
    navigate,
    pressButton,
    recordJob,
    saveNearestTiles,
    pressControl,
    setGpsQuality,
    setOnline,
    setPermission
} from '../../browser';
import {getFieldOrigin} from '../../sampleJobs/farmDrive';

const HOME_AREA = {center: getFieldOrigin(), radiusMi: 10, zoomMax: 16};
const EASTERN_AREA = {
    ...HOME_AREA,
    center: getDestination(getFieldOrigin(), 24000, 70)
};
const SASKATCHEWAN = {lat: 51.2, lon: -105.4};
const PARTIAL_TILE_COUNT = 2400;

/**
 * Answers the first `tileCount` downloads with one tile, which is much quicker
 * than rendering each, and the rest with a fault of the tile server. The overview
 * zooms, which the screen shows, are rendered.
 */
const serveTiles = (page, {tileCount = Infinity, fault} = {}) =>
    page.evaluate(
        // Not async: Babel's helper for that does not exist in the page.
        options => {
            const {adapters, setTileFault} = window.swathline;
            let requestCount = 0;
            let tile;
            adapters.files.setDownloadSource(({url}) => {
                if (++requestCount === options.tileCount) {
                    setTileFault(options.fault);
                }
                if (!tile || /aerial\/(8|9|10|11)\//.test(url)) {
                    tile = fetch(url)
                        .then(response => response.arrayBuffer())
                        .then(buffer => ({
                            statusCode: 200,
                            body: new Uint8Array(buffer)
                        }));
                }
                return tile;
            });
        },
        {tileCount, fault}
    );

async function openScreen(page, expectedText = 'Estimated') {
    await navigate(page, 'OfflineMaps');
    await page.getByText(expectedText).first().waitFor();
}

async function openWithAreas(page, areas) {
    await openScreen(page);
    await serveTiles(page);
    for (const area of areas) {
        await callPreview(page, 'services.offlineMaps.downloadArea', area);
        await callPreview(page, 'services.offlineMaps.waitUntilIdle');
    }
}

const selectOption = (page, name) =>
    pressControl(page.getByRole('radio', {name}));

async function startPartialDownload(page, fault) {
    await serveTiles(page, {tileCount: PARTIAL_TILE_COUNT, fault});
    await openScreen(page);
    await pressButton(page, 'Download');
    await page.getByText(/^2,\d+ of/).waitFor();
}

async function selectLargeArea(page) {
    await openScreen(page);
    await selectOption(page, '60 mi');
    await selectOption(page, 'Good');
    await page.getByText('Over 500 MB').scrollIntoViewIfNeeded();
}

export default [
    {name: 'empty', arrange: page => openScreen(page)},
    {
        name: 'no-fix',
        async arrange(page) {
            await setGpsQuality(page, 'off');
            await openScreen(page, 'Waiting for GPS');
        }
    },
    {
        name: 'location-denied',
        async arrange(page) {
            await setPermission(page, {access: 'denied'});
            await openScreen(page, 'Location is not allowed');
        }
    },
    {
        name: 'no-connection',
        async arrange(page) {
            await setOnline(page, false);
            await openScreen(page, 'No connection');
        }
    },
    {
        name: 'no-imagery',
        async arrange(page) {
            await callPreview(
                page,
                'simulator.setVehiclePosition',
                SASKATCHEWAN
            );
            await openScreen(page, 'No imagery here');
        }
    },
    {
        name: 'storage-low',
        async arrange(page) {
            await callPreview(page, 'adapters.files.setFreeBytes', 310e6);
            await openScreen(page, 'more storage needed');
        }
    },
    {
        name: 'estimate',
        hasAllVariants: true,
        async arrange(page) {
            await openWithAreas(page, [EASTERN_AREA]);
            await selectOption(page, '30 mi');
        }
    },
    {name: 'over-500-mb', arrange: selectLargeArea},
    {
        name: 'over-500-mb-prompt',
        async arrange(page) {
            await selectLargeArea(page);
            await pressButton(page, 'Download');
        }
    },
    {
        name: 'downloading',
        hasAllVariants: true,
        arrange: page => startPartialDownload(page, 'stall')
    },
    {
        name: 'failed',
        async arrange(page) {
            await startPartialDownload(page, 'fail');
            await page.getByText('Download failed').waitFor();
        }
    },
    {
        name: 'waiting-for-connection',
        async arrange(page) {
            await startPartialDownload(page, 'stall');
            await setOnline(page, false);
            await page.getByText('Waiting for the connection').waitFor();
        }
    },
    {
        name: 'partly-saved',
        hasAllVariants: true,
        async arrange(page) {
            await startPartialDownload(page, 'notFound');
            await page.getByText('Partly saved').waitFor();
        }
    },
    {
        name: 'gps-lost',
        async arrange(page) {
            await openWithAreas(page, [HOME_AREA]);
            await setGpsQuality(page, 'off');
            await page.getByText('GPS signal lost').scrollIntoViewIfNeeded();
        }
    },
    {
        name: 'job-detail-offline',
        async arrange(page) {
            const {id} = await recordJob(page, {});
            await saveNearestTiles(page, getFieldOrigin());
            await setOnline(page, false);
            await navigate(page, 'JobDetail', {jobId: id});
            await page.getByText('Imagery: USGS, USDA').waitFor();
        }
    },
    {
        name: 'cancelled',
        async arrange(page) {
            await startPartialDownload(page, 'stall');
            await callPreview(page, 'services.offlineMaps.cancelDownload');
        }
    },
    {
        name: 'saved-areas',
        async arrange(page) {
            await openWithAreas(page, [EASTERN_AREA, HOME_AREA]);
            await page.getByText('mi away').scrollIntoViewIfNeeded();
        }
    },
    {
        name: 'delete-prompt',
        async arrange(page) {
            await openWithAreas(page, [HOME_AREA]);
            await pressButton(page, 'Delete 10 mi area');
        }
    }
];
