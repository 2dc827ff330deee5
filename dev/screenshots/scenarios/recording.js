import {getDestination} from '../../../geometry/measure';
import {
    callPreview,
    createJob,
    driveFixes,
    navigate,
    pressButton,
    recordJob,
    setGpsQuality,
    setOnline,
    setPermission
} from '../../browser';
import {generateDrive, generateStraightDrive} from '../../drives';
import {DEFAULT_WIDTH_M, generateFarmDrive} from '../../sampleJobs/farmDrive';

const FIXES = generateFarmDrive({completedRatio: 0.66});
const LAST_FIX = FIXES.at(-1);

async function openJob(page, job) {
    await navigate(page, 'Recording', {jobId: job.id});
    await page.getByRole('button', {name: 'Finish', exact: true}).waitFor();
}

const waitForFix = page => page.getByLabel(/^GPS accuracy \d/).waitFor();

async function openDraft(page) {
    await openJob(page, await createJob(page));
}

async function openRecordedJob(
    page,
    {status = 'recording', fixes = FIXES} = {}
) {
    const job = await recordJob(page, {status, passes: [fixes]});
    await openJob(page, job);
    await waitForFix(page);
    return job;
}

/** A job in which one pass ran wide, with guidance lines 2 ft from the vehicle. */
async function openGuidedJob(page, status) {
    const fixes = generateDrive(
        [0, 0.93, 2.1, 3.05]
            .flatMap((widthCount, index) => {
                const x = widthCount * DEFAULT_WIDTH_M;
                const ends = [
                    {x, y: 0},
                    {x, y: 380}
                ];
                return index % 2 === 0 ? ends : ends.reverse();
            })
            .concat([
                {x: 3.95 * DEFAULT_WIDTH_M, y: 0},
                {x: 3.95 * DEFAULT_WIDTH_M, y: 230}
            ]),
        {origin: FIXES[4], speedMps: 5, noiseM: 0.2}
    );
    const job = await openRecordedJob(page, {status, fixes});
    const a = getDestination(fixes.at(-1), 0.6, 90);
    await callPreview(page, 'services.jobs.setGuidanceLine', job.id, {
        a,
        b: getDestination(a, 200, 0),
        shiftM: 0
    });
    return fixes.at(-1);
}

const createPermissionScenario = (name, permission, isFullest) => ({
    name,
    isFullest,
    async arrange(page) {
        await setPermission(page, permission);
        await openDraft(page);
    }
});

export default [
    createPermissionScenario(
        'permission-explained',
        {access: 'undetermined'},
        true
    ),
    createPermissionScenario('permission-denied', {access: 'denied'}),
    createPermissionScenario('permission-foreground', {access: 'foreground'}),
    createPermissionScenario('permission-approximate', {isPrecise: false}),
    createPermissionScenario('location-off', {isLocationEnabled: false}),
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
        async arrange(page) {
            await openDraft(page);
            await waitForFix(page);
        }
    },
    {name: 'recording', arrange: page => openRecordedJob(page)},
    {
        name: 'guidance',
        isFullest: true,
        arrange: page => openGuidedJob(page, 'recording')
    },
    {
        name: 'guidance-point-a',
        async arrange(page) {
            await openRecordedJob(page);
            await pressButton(page, 'Set point A');
            await driveFixes(
                page,
                generateStraightDrive({
                    lengthM: 60,
                    origin: LAST_FIX,
                    headingDeg: LAST_FIX.headingDeg
                })
            );
        }
    },
    {
        name: 'guidance-clear',
        async arrange(page) {
            await openGuidedJob(page, 'recording');
            await pressButton(page, 'Clear the A-B line');
        }
    },
    {
        name: 'everything-active',
        isFullest: true,
        async arrange(page) {
            const origin = await openGuidedJob(page, 'paused');
            await driveFixes(
                page,
                generateStraightDrive({
                    lengthM: 60,
                    origin,
                    headingDeg: 20,
                    accuracyM: 14
                })
            );
            await setGpsQuality(page, 'weak');
            await setOnline(page, false);
            await page.getByText('Weak GPS').waitFor();
        }
    },
    {
        name: 'heading-up-hectares',
        options: {
            preferences: {
                isHeadingUp: true,
                units: 'hectares',
                mapStyle: 'aerial'
            }
        },
        async arrange(page) {
            const fixes = generateFarmDrive({
                completedRatio: 0.7,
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
            await openRecordedJob(page);
            await setGpsQuality(page, 'weak');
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
        name: 'offline-without-tiles',
        async arrange(page) {
            await openRecordedJob(page);
            await setOnline(page, false);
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
            await page.getByRole('button', {name: 'Recenter'}).waitFor();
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
        isFullest: true,
        async arrange(page) {
            const origin = await openGuidedJob(page, 'recording');
            await driveFixes(
                page,
                generateStraightDrive({lengthM: 500, origin, speedMps: 14})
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
            await pressButton(page, 'Map style');
        }
    },
    {
        name: 'mapbox-attribution',
        options: {configuration: {mapboxToken: 'preview'}},
        arrange: page => openRecordedJob(page)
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
