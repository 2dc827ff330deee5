import {
    callPreview,
    driveFixes,
    navigate,
    pressButton,
    recordJob
} from '../../browser';
import {generateDrive, generateStraightDrive} from '../../drives';
import {DEFAULT_WIDTH_M} from '../../sampleJobs/farmDrive';
import {addGuidanceLine, FIXES, pressTool, waitForFix} from '../recordingSteps';
import {openFieldJob} from './fieldRecording';

const [ORIGIN] = FIXES;
const SHORT_PASS = generateStraightDrive({lengthM: 120, origin: ORIGIN});

const createSprayer = (sectionShares, values) => ({
    name: 'Pull-type sprayer',
    sectionWidthsM: sectionShares.map(share => share * DEFAULT_WIDTH_M),
    rearOffsetM: 6.7,
    sideOffsetM: 0,
    isTowed: true,
    plannedOverlapM: 0,
    capacity: 1000,
    capacityUnit: 'gal',
    ...values
});
const FIVE_SECTIONS = [0.2, 0.2, 0.2, 0.2, 0.2];
const SIXTEEN_SECTIONS = [
    ...Array(4).fill(0.04),
    ...Array(8).fill(0.085),
    ...Array(4).fill(0.04)
];

async function openJob(page, details, fixes = SHORT_PASS) {
    const job = await recordJob(page, {
        details,
        status: 'recording',
        passes: [fixes]
    });
    await navigate(page, 'Recording', {jobId: job.id});
    await waitForFix(page);
    return job;
}

/** Opens a job that has crossed its own paint at a slant, with the right end off by hand. */
async function openShutoffJob(page) {
    const fixes = generateDrive(
        [
            {x: 60, y: 130},
            {x: 0, y: 70},
            {x: -30, y: 0},
            {x: 30, y: -10},
            {x: 40, y: 104}
        ],
        {origin: ORIGIN}
    );
    const job = await openJob(
        page,
        {implement: createSprayer(SIXTEEN_SECTIONS), hasAutoShutoff: true},
        fixes.slice(0, -5)
    );
    await callPreview(
        page,
        'services.recorder.setSections',
        job.id,
        '1111111111110000'
    );
    await driveFixes(page, fixes.slice(-5));
}

/** A field, sections, a tank and guidance. */
async function openGuidedJob(page, options) {
    const {job, fix} = await openFieldJob(page, {
        ...options,
        implement: createSprayer(FIVE_SECTIONS)
    });
    await callPreview(page, 'services.tank.logFullStart', job.id);
    await addGuidanceLine(page, job, fix);
    return fix;
}

/** The guided job with flags and an alert. */
const openJobWithAllFeatures = page =>
    openGuidedJob(page, {hasFlagAhead: true});

export default [
    {
        name: 'everything-on',
        hasAllVariants: true,
        arrange: openJobWithAllFeatures
    },
    {
        name: 'everything-on-road-offer',
        hasAllVariants: true,
        async arrange(page) {
            const fix = await openGuidedJob(page);
            const road = generateStraightDrive({
                lengthM: 900,
                origin: fix,
                headingDeg: 0,
                speedMps: 16
            });
            await driveFixes(page, road.slice(1));
            await page.getByText('Driving on the road?').waitFor();
        }
    },
    {
        name: 'everything-on-overlap-alert',
        hasAllVariants: true,
        async arrange(page) {
            const fix = await openGuidedJob(page);
            await driveFixes(
                page,
                generateStraightDrive({lengthM: 80, origin: fix, accuracyM: 16})
            );
            await page.getByText('Overlap is unreliable').waitFor();
        }
    },
    {
        name: 'flag-dropped-with-alert',
        options: {viewport: {width: 360, height: 640}, textScale: 1.3},
        async arrange(page) {
            await openJobWithAllFeatures(page);
            await pressButton(page, 'Drop a flag');
        }
    },
    {
        name: 'nothing-on',
        hasAllVariants: true,
        arrange: page => openJob(page, {products: []})
    },
    {
        name: 'half-off',
        async arrange(page) {
            await openJob(page, {
                implement: createSprayer(FIVE_SECTIONS, {
                    sideOffsetM: 5,
                    isTowed: false,
                    capacity: null
                })
            });
            await pressButton(page, 'Stop left half');
            await driveFixes(
                page,
                generateStraightDrive({lengthM: 40, origin: SHORT_PASS.at(-1)})
            );
        }
    },
    {name: 'automatic-shutoff', arrange: openShutoffJob},
    {
        name: 'boom-sections',
        hasAllVariants: true,
        async arrange(page) {
            await openShutoffJob(page);
            await pressButton(page, 'Boom sections');
        }
    },
    {
        name: 'tones',
        async arrange(page) {
            await openJob(page);
            await pressTool(page, 'Hear the tones');
        }
    }
];
