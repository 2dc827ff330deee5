import {copyImplement} from '../../utils/implement';
import {generateDrive} from '../drives';
import {getFarmPosition, PARCEL_SIZE_M} from '../tiles/layout';
import {
    DEFAULT_SPEED_MPS,
    generateFarmDrive,
    getFieldOrigin
} from './farmDrive';
import {recordJob} from './recordJob';
import {
    PLANT_DETAILS,
    SPRAY_DETAILS,
    SPREAD_DETAILS,
    TILLAGE_DETAILS
} from './sampleDetails';
import {loadSampleFields} from './sampleFields';
import {loadSampleImplements} from './sampleImplements';

const DAY_MS = 24 * 60 * 60 * 1000;
const PIVOT_RADIUS_M = 205;
const LAP_WAYPOINT_COUNT = 180;

/** A spiral from the rim of a center-pivot field to its middle. */
function generatePivotDrive({widthM}) {
    const spacingM = 0.96 * widthM;
    const lapCount = Math.floor(PIVOT_RADIUS_M / spacingM);
    const waypoints = Array.from(
        {length: lapCount * LAP_WAYPOINT_COUNT},
        (_, index) => {
            const laps = index / LAP_WAYPOINT_COUNT;
            const radiusM =
                PIVOT_RADIUS_M - spacingM * Math.max(0, laps - 0.75);
            return {
                x: radiusM * Math.cos(2 * Math.PI * laps),
                y: radiusM * Math.sin(2 * Math.PI * laps)
            };
        }
    );
    return generateDrive(waypoints, {
        origin: getFarmPosition({
            x: 1.5 * PARCEL_SIZE_M,
            y: 0.5 * PARCEL_SIZE_M
        }),
        speedMps: DEFAULT_SPEED_MPS
    });
}

/** Oldest first. `refillRatios` are the parts of the drive after which the operator pauses. */
const SAMPLE_JOBS = [
    {
        details: {...TILLAGE_DETAILS, name: 'Railroad strip'},
        ageDays: 9,
        drive: {
            origin: getFieldOrigin({north: -2}),
            fieldWidthM: 140,
            headingDeg: 32,
            speedMps: 3.5
        }
    },
    {
        details: {...PLANT_DETAILS, name: 'Home place'},
        ageDays: 6,
        drive: {speedMps: 4}
    },
    {
        details: {...SPRAY_DETAILS, name: 'East pivot', crop: 'Corn'},
        ageDays: 3,
        generateFixes: generatePivotDrive
    },
    {
        details: {...SPREAD_DETAILS, name: 'Creek bottom'},
        ageDays: 1,
        drive: {
            origin: getFieldOrigin({east: 2}),
            fieldLengthM: 730,
            speedMps: 6.5,
            noiseM: 0.5,
            skippedPassIndexes: [9]
        },
        refillRatios: [0.35, 0.7]
    },
    {
        details: SPRAY_DETAILS,
        ageDays: 0.05,
        drive: {origin: getFieldOrigin({north: 1}), completedRatio: 0.62},
        status: 'paused'
    }
];

function splitIntoPasses(fixes, refillRatios) {
    const bounds = [0, ...refillRatios, 1].map(ratio =>
        Math.round(ratio * (fixes.length - 1))
    );
    return bounds
        .slice(1)
        .map((end, index) => fixes.slice(bounds[index], end + 1));
}

/**
 * Records five varied jobs through the app's services, each with the sample field of its name and
 * the sample implement of its type, if there are any. Resolves to the jobs, newest first.
 */
export async function loadSampleJobs(application) {
    const fieldsByName = await loadSampleFields(application);
    const implementsByType = await loadSampleImplements(application);
    const jobs = [];
    for (const sample of SAMPLE_JOBS) {
        const {
            details,
            status,
            refillRatios = [],
            generateFixes = generateFarmDrive
        } = sample;
        const field = fieldsByName[details.name];
        const implement = implementsByType[details.implementType];
        const fixes = generateFixes({widthM: details.widthM, ...sample.drive});
        jobs.unshift(
            await recordJob(application, {
                details: {
                    customer: field?.customer,
                    ...details,
                    ...(implement && copyImplement(implement))
                },
                field,
                status,
                passes: splitIntoPasses(fixes, refillRatios),
                ageMs: Math.round(sample.ageDays * DAY_MS)
            })
        );
    }
    return jobs;
}
