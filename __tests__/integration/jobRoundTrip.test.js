import {generateStraightDrive} from '../../dev/drives';
import {SPRAYER} from '../../dev/sampleJobs/sampleImplements';
import {jobSchema} from '../../screens/jobForm/jobSchema';
import {
    getNewValues,
    toJobDetails,
    toProductValues
} from '../../screens/jobForm/jobValues';
import {copyImplement, copyMix} from '../../utils/implement';
import {LIMITS} from '../../utils/limits';
import {
    readPortableSnapshot,
    recordEditedJob,
    waitForCloud
} from '../support/cloud';
import {createTestApplication} from '../support/createTestApplication';
import {createStripField} from '../support/fieldJobs';
import {createTestField} from '../support/fields';
import {createContour, NORTH_LINE, toPositions} from '../support/guidance';
import {
    createMix,
    createSprayer,
    recordImplementJob
} from '../support/implements';
import {enterJob, FULL_DETAILS} from '../support/jobRecord';
import {recordJob} from '../support/recordJob';
import {createEmail, sharedServer} from '../support/sharedServer';
import {recordTankJob} from '../support/tank';

const HOUR_MS = 3600000;
const DRIVE = generateStraightDrive({lengthM: 200});

async function createDevice(email) {
    const application = await createTestApplication({
        httpAdapter: 'http',
        configuration: {serverUrl: sharedServer.url}
    });
    await sharedServer.signIn(application.services.account, email);
    await waitForCloud(application);
    return application;
}

const createDriveRecorder = fixes => application =>
    recordJob(application, {drives: [fixes]});

async function recordExcludedJob(application) {
    const job = await recordJob(application);
    const [pass] = await application.services.jobs.listPasses(job.id);
    await application.services.jobs.excludePass(job.id, pass.id, true);
    return job;
}

async function recordSectionJob({services, adapters}) {
    const {jobs, recorder} = services;
    const job = await jobs.createJob({
        name: 'Point rows',
        ...copyImplement(SPRAYER)
    });
    await recorder.startRecording(job.id);
    for (const [index, states] of [
        '11111',
        '00111',
        '00001',
        '11111'
    ].entries()) {
        await recorder.setSections(job.id, states);
        DRIVE.slice(12 * index, 12 * (index + 1)).forEach(
            adapters.geolocation.emitFix
        );
    }
    await recorder.finishJob(job.id);
    return job;
}

/** Text of `length` code units, with an emoji, a NUL and an unpaired surrogate. */
const createText = length => '🌾\u0000\uD83C'.padEnd(length, 'é');

/** Every value is the most extreme that the job form accepts. */
async function recordExtremeJob(application) {
    const shortText = createText(LIMITS.shortTextLength);
    const newValues = getNewValues(
        {},
        {
            units: 'hectares',
            defaultWidthM: LIMITS.maximumWidthM,
            defaultWidthUnit: 'ft'
        }
    );
    const product = toProductValues({
        name: shortText,
        rate: LIMITS.rate,
        activeIngredient: '\u0000',
        reentryHours: LIMITS.reentryHours
    });
    const values = {
        ...newValues,
        name: 'n'.repeat(LIMITS.shortTextLength),
        crop: shortText,
        customer: createText(LIMITS.customerLength),
        notes: createText(LIMITS.notesLength),
        sprayVolume: '0.000001',
        products: Array(LIMITS.productCount).fill(product),
        weather: {...newValues.weather, windMph: '321', tempF: '-62'}
    };
    await jobSchema.validate(values);
    const {clock} = application.adapters;
    clock.setUtcOffsetMinutes(840);
    return recordJob(
        application,
        toJobDetails(values, {weatherReadings: [], clock})
    );
}

test.each([
    ["the form's extreme values", recordExtremeJob],
    [
        'an absurd reported speed and heading',
        createDriveRecorder(
            DRIVE.map(fix => ({
                ...fix,
                speedMps: Number.MAX_VALUE,
                headingDeg: 1e20
            }))
        )
    ],
    ['record details and pass edits', recordEditedJob],
    [
        'a field that it leaves',
        async application =>
            recordJob(application, {
                field: await createStripField(application.services, {
                    fsaFarmNumber: '1234'
                })
            })
    ],
    ['loads and what was left', recordTankJob],
    [
        'a shifted curve',
        async application => {
            const {guidanceLines} = application.services;
            const job = await recordJob(application);
            await guidanceLines.createLine(job.id, {
                kind: 'curve',
                positions: toPositions(createContour())
            });
            await guidanceLines.setShift(job.id, -1.5);
            return job;
        }
    ],
    [
        'an implement and an answer about shut-off',
        async application =>
            (
                await recordImplementJob(application, {
                    hasAutoShutoff: true,
                    isShutoffAnswered: true
                })
            ).job
    ],
    [
        'entered work in a field',
        async ({services}) =>
            enterJob(services, {
                ...FULL_DETAILS,
                field: await createStripField(services)
            })
    ],
    ['sections switched off', recordSectionJob],
    ['no points', createDriveRecorder([])],
    ['its only pass excluded', recordExcludedJob],
    [
        'unknown accuracy, speed and heading',
        createDriveRecorder(
            DRIVE.map(fix => ({
                ...fix,
                accuracyM: null,
                speedMps: null,
                headingDeg: null
            }))
        )
    ],
    [
        'fractional timestamps, as iOS reports',
        createDriveRecorder(DRIVE.map(fix => ({...fix, t: fix.t + 0.437})))
    ],
    [
        'a clock set back in its pass',
        createDriveRecorder(
            DRIVE.map((fix, index) =>
                index < 25 ? fix : {...fix, t: fix.t - HOUR_MS}
            )
        )
    ],
    [
        'a pass across the antimeridian',
        createDriveRecorder(
            generateStraightDrive({
                lengthM: 200,
                headingDeg: 90,
                origin: {lat: -16.8, lon: 179.9995}
            })
        )
    ]
])(
    'a job with %s is the same on a second device',
    async (description, createJob) => {
        const email = createEmail();
        const firstDevice = await createDevice(email);
        const secondDevice = await createDevice(email);
        const {id} = await createJob(firstDevice);

        await firstDevice.services.backup.uploadJob(id);
        await secondDevice.services.backup.restoreJobs();

        expect(await readPortableSnapshot(secondDevice, id)).toEqual(
            await readPortableSnapshot(firstDevice, id)
        );
    }
);

test('an implement and a mix are the same on a second device', async () => {
    const email = createEmail();
    const firstDevice = await createDevice(email);
    const {services} = firstDevice;
    const secondDevice = await createDevice(email);
    const implement = await createSprayer(services, {
        capacity: LIMITS.capacity
    });
    const mix = await createMix(services);
    const job = await recordJob(firstDevice, {
        ...copyImplement(implement),
        ...copyMix(mix)
    });

    await services.backup.uploadJob(job.id);
    await waitForCloud(firstDevice);
    await secondDevice.services.backup.restoreJobs();

    expect([
        await secondDevice.services.implements.listImplements(),
        await secondDevice.services.mixes.listMixes()
    ]).toEqual([[implement], [mix]]);
});

test('a guidance line of each kind reaches a second device with its field', async () => {
    const email = createEmail();
    const application = await createDevice(email);
    const {services} = application;
    const job = await recordJob(application);
    const field = await createTestField(services);
    await services.jobs.setJobField(job.id, field);
    for (const shape of [
        {...NORTH_LINE, isEdge: true},
        {...NORTH_LINE, kind: 'circle'},
        {kind: 'curve', positions: toPositions(createContour())},
        {kind: 'boundary'}
    ]) {
        await services.guidanceLines.createLine(job.id, shape);
    }
    await services.backup.uploadJob(job.id);
    await services.backup.waitUntilIdle();
    const secondDevice = await createDevice(email);

    await secondDevice.services.backup.restoreJobs();

    const listLines = ({guidanceLines}) =>
        guidanceLines.listLines({fieldId: field.id});
    expect(new Set(await listLines(secondDevice.services))).toEqual(
        new Set(await listLines(services))
    );
});
