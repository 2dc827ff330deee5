import {DEFAULT_ORIGIN, generateDrive} from '../../dev/drives';
import {preferencesChanged} from '../../reducers/preferences_reducer';
import {TONES} from '../../services/sound/tones';
import {createTestApplication} from '../support/createTestApplication';
import {createStripField} from '../support/fieldJobs';
import {getFarmPosition} from '../support/fields';
import {
    createJobId,
    generateStrip,
    launchRecording,
    launchTestServices,
    recordPasses,
    suppressErrorLog
} from '../support/recordingServices';

async function listTones({sound, adapters}) {
    await sound.waitUntilIdle();
    return adapters.audio.playedToneNames;
}

async function driveEachFix(services, fixes) {
    for (const fix of fixes) {
        await services.deliverFixes([fix]);
    }
}

async function interruptGpsSignal(services, stripIndex) {
    services.adapters.geolocation.emitError('locationDisabled');
    await services.location.refreshPermission();
    await services.deliverFixes(generateStrip(stripIndex).slice(0, 3));
}

async function addFlag(services, x) {
    await services.flags.createFlag({
        jobId: services.jobId,
        type: 'rock',
        ...getFarmPosition(x, 102, DEFAULT_ORIGIN)
    });
    await services.recorder.waitUntilIdle();
}

const generateBand = y =>
    generateDrive([
        {x: -60, y},
        {x: 60, y}
    ]);
const HEADLAND = generateBand(150);

test('a plain pass is silent', async () => {
    const services = await launchRecording();

    await driveEachFix(services, generateStrip());

    expect(await listTones(services)).toEqual([]);
});

test('covered ground sounds once, with the screen locked', async () => {
    const services = await launchTestServices();
    const jobId = await createJobId(services);
    await recordPasses(services, jobId, [HEADLAND]);
    await services.recorder.startRecording(jobId);
    services.adapters.appState.setActive(false);

    await driveEachFix(services, generateStrip(1, {x: 0}));

    expect(await listTones(services)).toEqual(['coveredAhead']);
});

test('covered ground is silent while every section is off', async () => {
    const services = await launchTestServices();
    const jobId = await createJobId(services, {
        implement: {name: 'Sprayer', sectionWidthsM: [5, 5]}
    });
    await recordPasses(services, jobId, [HEADLAND]);
    await services.recorder.startRecording(jobId);
    await services.recorder.setSections(jobId, '00');

    await driveEachFix(services, generateStrip(1, {x: 0}));

    expect(await listTones(services)).toEqual([]);
});

test.each([
    [false, ['coveredAhead', 'coveredAhead']],
    [true, ['coveredAhead']]
])(
    'with hasAutoShutoff %s, a band that lies 20 m past a covered one plays %j',
    async (hasAutoShutoff, expected) => {
        const services = await launchTestServices();
        const jobId = await createJobId(services, {hasAutoShutoff});
        await recordPasses(
            services,
            jobId,
            [70, 80, 90, 110].map(generateBand)
        );
        await services.recorder.startRecording(jobId);

        // Stops at y = 92, on the first band.
        for (const fix of generateStrip(1, {x: 0}).slice(0, 24)) {
            services.adapters.clock.advanceMonotonicTime(60000);
            await services.deliverFixes([fix]);
        }

        expect(await listTones(services)).toEqual(expected);
    }
);

test('the edge sounds for the implement, not for the phone', async () => {
    const services = await launchTestServices();
    const jobId = await createJobId(services, {
        implement: {
            name: 'Drill',
            sectionWidthsM: [],
            rearOffsetM: 12,
            sideOffsetM: 0,
            isTowed: true
        }
    });
    await services.jobs.setJobField(jobId, await createStripField(services));
    await services.recorder.startRecording(jobId);
    // 4 m a fix toward the edge at 150 m, whose tone plays from 24 m.
    const fixes = generateStrip(0, {x: 30});

    await driveEachFix(services, fixes.slice(0, 34));
    expect(await listTones(services)).toEqual([]);

    await driveEachFix(services, fixes.slice(34, 38));
    expect(await listTones(services)).toEqual(['edgeAhead']);
});

test('a flag sounds once an approach', async () => {
    const services = await launchRecording();
    await addFlag(services, 0);

    await services.deliverFixes(generateStrip());

    expect(await listTones(services)).toEqual(['flagAhead']);
});

test.each([
    [16, ['flagAhead']],
    [-7, []]
])(
    'with the boom 12 m to the right, a flag at %d m plays %j',
    async (x, expected) => {
        const services = await launchRecording();
        await services.jobs.updateJob(services.jobId, {
            implement: {name: 'Mower', sectionWidthsM: [], sideOffsetM: 12}
        });
        await addFlag(services, x);

        await services.deliverFixes(generateStrip());

        expect(await listTones(services)).toEqual(expected);
    }
);

test('a lost receiver sounds', async () => {
    const services = await launchRecording();

    await services.deliverFixes(
        generateStrip().map((fix, index) => ({
            ...fix,
            accuracyM: index < 5 ? 0.5 : 4
        }))
    );

    expect(await listTones(services)).toEqual(['receiverLost']);
});

test('a full disk sounds once, however many writes fail', async () => {
    suppressErrorLog();
    const services = await launchRecording();
    services.adapters.sqlDriver.setDiskFull(true);

    await driveEachFix(services, generateStrip().slice(0, 15));

    expect(await listTones(services)).toEqual(['storageFull']);
});

test('a tank that runs low and then empty sounds once within a minute', async () => {
    const services = await launchTestServices();
    const jobId = await createJobId(services, {
        products: [{name: 'Urea', rate: 100, rateUnit: 'kg/ha'}],
        implement: {
            name: 'Spreader',
            sectionWidthsM: [],
            capacity: 15,
            capacityUnit: 'kg'
        }
    });
    await services.tank.logLoad(jobId, {amount: 15});
    await services.recorder.startRecording(jobId);

    await driveEachFix(services, generateStrip());
    await services.tank.waitUntilIdle();

    expect(await listTones(services)).toEqual(['tankLow']);
});

test.each([
    [0, ['gpsLost']],
    [TONES.gpsLost.repeatIntervalMs, ['gpsLost', 'gpsLost']]
])('GPS lost again after %d ms plays %j', async (intervalMs, expected) => {
    const services = await launchRecording();
    await interruptGpsSignal(services, 0);

    services.adapters.clock.advanceMonotonicTime(intervalMs);
    await interruptGpsSignal(services, 1);

    expect(await listTones(services)).toEqual(expected);
});

test('GPS lost while nothing records is silent', async () => {
    const services = await launchTestServices();
    services.location.acquireWatch();

    await interruptGpsSignal(services, 0);

    expect(await listTones(services)).toEqual([]);
});

test('the tones that waited behind stalled playback are dropped', async () => {
    const services = await launchTestServices();
    const {audio, clock} = services.adapters;
    jest.spyOn(audio, 'playNotes').mockImplementationOnce(async () =>
        clock.advanceMonotonicTime(60000)
    );

    ['gpsLost', 'flagAhead', 'edgeAhead'].forEach(services.sound.playTone);

    expect(await listTones(services)).toEqual([]);
});

test('a tone that fails does not silence the next', async () => {
    suppressErrorLog();
    const services = await launchTestServices();
    jest.spyOn(services.adapters.audio, 'playNotes').mockRejectedValueOnce(
        new Error('Failed to resume audio context.')
    );

    services.sound.playTone('gpsLost');
    services.sound.playTone('flagAhead');

    expect(await listTones(services)).toEqual(['flagAhead']);
});

test.each([
    [{}, ['gpsLost']],
    [{isSoundOn: false}, []]
])('with the preferences %j the app plays %j', async (patch, expected) => {
    const {services, adapters, store} = await createTestApplication();
    store.dispatch(preferencesChanged(patch));
    await services.recorder.startRecording(await createJobId(services));

    adapters.geolocation.emitError('locationDisabled');

    expect(await listTones({...services, adapters})).toEqual(expected);
});
