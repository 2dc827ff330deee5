import {
    callPreview,
    driveFixes,
    pressButton,
    recordJob,
    saveNearestTiles,
    setGpsQuality,
    setOnline,
    setPermission
} from '../../browser';
import {generateStraightDrive} from '../../drives';
import {generateFarmDrive} from '../../sampleJobs/farmDrive';
import {
    FIXES,
    LAST_FIX,
    openDraft,
    openGuidedJob,
    openRecordedJob,
    pressTool,
    waitForFix
} from '../recordingSteps';

const createPermissionScenario = (name, permission, hasAllVariants) => ({
    name,
    hasAllVariants,
    async arrange(page) {
        await setPermission(page, permission);
        await openDraft(page);
    }
});

/** No request reaches Mapbox. */
const serveMapboxTilesLocally = (page, tileServerUrl) =>
    page.route('https://api.mapbox.com/**', async route => {
        const [zoom, x, y] = new URL(route.request().url()).pathname
            .split('/')
            .slice(-3);
        const url = `${tileServerUrl}/satellite/${zoom}/${y}/${x}`;
        await route.fulfill({response: await route.fetch({url})});
    });

export default [
    createPermissionScenario(
        'permission-explained',
        {access: 'undetermined'},
        true
    ),
    createPermissionScenario('permission-denied', {access: 'denied'}),
    createPermissionScenario(
        'permission-foreground',
        {access: 'foreground'},
        true
    ),
    createPermissionScenario('permission-approximate', {isPrecise: false}),
    createPermissionScenario('location-off', {isLocationEnabled: false}),
    createPermissionScenario('no-receiver', {hasGpsProvider: false}, true),
    {
        name: 'permission-lost',
        async arrange(page) {
            await openRecordedJob(page);
            await setPermission(page, {access: 'denied'});
        }
    },
    {
        name: 'waiting-for-gps',
        async arrange(page) {
            await setGpsQuality(page, 'off');
            await openDraft(page);
        }
    },
    {
        name: 'ready',
        hasAllVariants: true,
        async arrange(page) {
            await openDraft(page);
            await waitForFix(page);
        }
    },
    {name: 'recording', arrange: page => openRecordedJob(page)},
    {
        name: 'north-up-hectares',
        options: {
            preferences: {
                isHeadingUp: false,
                units: 'hectares',
                mapStyle: 'aerial'
            }
        },
        async arrange(page) {
            const fixes = generateFarmDrive({
                completedRatio: 0.67,
                skippedPassIndexes: [3]
            });
            await openRecordedJob(page, {fixes});
        }
    },
    {
        name: 'paused',
        async arrange(page) {
            await openRecordedJob(page, {status: 'paused'});
            await driveFixes(
                page,
                generateStraightDrive({
                    lengthM: 80,
                    origin: LAST_FIX,
                    headingDeg: 60
                })
            );
        }
    },
    {
        name: 'weak-gps',
        async arrange(page) {
            const fixes = [...FIXES.slice(0, -1), {...LAST_FIX, accuracyM: 14}];
            await openRecordedJob(page, {fixes});
            await page.getByText('Weak GPS').waitFor();
        }
    },
    {
        name: 'no-gps',
        async arrange(page) {
            await openGuidedJob(page, 'recording');
            await setGpsQuality(page, 'off');
            await page
                .getByText('No GPS', {exact: true})
                .waitFor({timeout: 15000});
        }
    },
    {
        name: 'offline-with-tiles',
        async arrange(page) {
            await saveNearestTiles(page, LAST_FIX);
            await openRecordedJob(page);
            await setOnline(page, false);
            await page.getByText('Offline map', {exact: true}).waitFor();
        }
    },
    {
        name: 'one-bar-of-signal',
        async arrange(page) {
            await saveNearestTiles(page, LAST_FIX);
            await callPreview(page, 'adapters.network.setStalled', true);
            await openRecordedJob(page);
            await page.getByText('Offline map', {exact: true}).waitFor();
        }
    },
    {
        name: 'offline-without-tiles',
        async arrange(page) {
            await openRecordedJob(page);
            await setOnline(page, false);
        }
    },
    {
        name: 'map-not-ready',
        async arrange(page) {
            await page.evaluate(() => {
                window.swathline.application.adapters.MapView = () => null;
            });
            await openGuidedJob(page, 'recording');
            await page.getByText('Map imagery did not load').waitFor();
        }
    },
    {
        name: 'panned-away',
        async arrange(page) {
            await openRecordedJob(page);
            await page.mouse.move(200, 400);
            await page.mouse.down();
            await page.mouse.move(290, 300, {steps: 5});
            await page.mouse.up();
            await page.getByRole('button', {name: 'Center the map'}).waitFor();
        }
    },
    {
        name: 'storage-full',
        async arrange(page) {
            await openRecordedJob(page);
            await callPreview(page, 'adapters.sqlDriver.setDiskFull', true);
            await driveFixes(
                page,
                generateStraightDrive({
                    lengthM: 20,
                    origin: LAST_FIX,
                    headingDeg: LAST_FIX.headingDeg
                })
            );
            await page.getByText('Storage is full').waitFor();
        }
    },
    {
        name: 'not-painting',
        hasAllVariants: true,
        async arrange(page) {
            const fixes = FIXES.map((fix, index) =>
                index < FIXES.length - 15 ? fix : {...FIXES.at(-16), t: fix.t}
            );
            await setGpsQuality(page, 'off');
            await openRecordedJob(page, {fixes});
            await page.getByText('Not painting').waitFor();
        }
    },
    {
        name: 'receiver-lost',
        async arrange(page) {
            const fixes = FIXES.map((fix, index) => ({
                ...fix,
                accuracyM: index < FIXES.length - 15 ? 0.4 : 4
            }));
            await openRecordedJob(page, {fixes});
        }
    },
    {
        name: 'road-offer',
        hasAllVariants: true,
        async arrange(page) {
            const origin = await openGuidedJob(page, 'recording');
            await driveFixes(
                page,
                generateStraightDrive({lengthM: 700, origin, speedMps: 14})
            );
            await page.getByText('Driving on the road?').waitFor();
        }
    },
    {
        name: 'road-offer-on-jobs',
        async arrange(page) {
            await recordJob(page, {
                status: 'recording',
                passes: [generateStraightDrive({lengthM: 500, speedMps: 14})]
            });
        }
    },
    {
        name: 'style-sheet',
        async arrange(page) {
            await openRecordedJob(page);
            await pressTool(page, 'Map style');
        }
    },
    {
        name: 'mapbox-attribution',
        options: {configuration: {mapboxToken: 'preview'}},
        async arrange(page, {preview}) {
            await serveMapboxTilesLocally(page, preview.tileServerUrl);
            await openRecordedJob(page);
        }
    },
    {
        name: 'overlap-unreliable',
        hasAllVariants: true,
        async arrange(page) {
            const origin = await openGuidedJob(page, 'recording');
            await driveFixes(
                page,
                generateStraightDrive({lengthM: 80, origin, accuracyM: 16})
            );
            await page.getByText('GPS accuracy dropped').waitFor();
            await pressButton(page, 'Dismiss');
            await page.getByText('Overlap is unreliable').waitFor();
        }
    },
    {
        name: 'other-job-notice',
        async arrange(page) {
            await recordJob(page, {
                status: 'recording',
                details: {name: 'Creek bottom'}
            });
            await openDraft(page);
        }
    },
    {
        name: 'another-job-recording',
        async arrange(page) {
            await recordJob(page, {
                status: 'recording',
                details: {name: 'Creek bottom'}
            });
            await openDraft(page);
            await pressButton(page, 'Start');
        }
    },
    {
        name: 'finish-confirmation',
        async arrange(page) {
            await openGuidedJob(page, 'recording');
            await pressButton(page, 'Finish');
        }
    }
];
