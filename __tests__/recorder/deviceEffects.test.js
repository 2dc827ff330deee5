import {
    createJobId,
    generateStrip,
    launchTestServices,
    launchRecording,
    suppressErrorLog
} from '../support/recordingServices';

const listNoticeCodes = ({recorder}) =>
    recorder.getState().notices.map(notice => notice.code);

describe('the background service', () => {
    test('names the recording job', async () => {
        const {adapters} = await launchRecording();

        expect(adapters.backgroundService.notification.title).toBe(
            'Recording North field'
        );
    });

    test('follows a new name', async () => {
        const {jobs, recorder, adapters, jobId} = await launchRecording();

        await jobs.updateJob(jobId, {name: 'Creek & hill'});
        await recorder.waitUntilIdle();

        expect(adapters.backgroundService.notification.title).toBe(
            'Recording Creek & hill'
        );
    });

    test.each(['pauseRecording', 'finishJob'])(
        'and the watch stop on %s',
        async command => {
            const {recorder, adapters, jobId} = await launchRecording();

            await recorder[command](jobId);

            expect(adapters.backgroundService.notification).toBeNull();
            expect(adapters.geolocation.getWatchCount()).toBe(0);
        }
    );

    test('and the watch keep running when the app is left', async () => {
        const {recorder, adapters} = await launchRecording();

        adapters.appState.setActive(false);
        await recorder.waitUntilIdle();

        expect(adapters.backgroundService.notification).not.toBeNull();
        expect(adapters.geolocation.getWatchCount()).toBe(1);
    });

    test('starts only once the app is visible', async () => {
        const services = await launchTestServices();
        const {recorder, adapters} = services;
        adapters.appState.setActive(false);
        await recorder.startRecording(await createJobId(services));
        expect(adapters.backgroundService.notification).toBeNull();

        adapters.appState.setActive(true);
        await recorder.waitUntilIdle();

        expect(adapters.backgroundService.notification).not.toBeNull();
    });

    test('stops when the permission is revoked', async () => {
        const {recorder, location, adapters} = await launchRecording();

        adapters.permissions.setPermission({access: 'denied'});
        await location.refreshPermission();
        await recorder.waitUntilIdle();

        expect(adapters.backgroundService.notification).toBeNull();
    });

    test('failing to start raises a notice, and recording goes on', async () => {
        suppressErrorLog();
        const backgroundService = {
            startService: () => Promise.reject(new Error('not allowed'))
        };

        const services = await launchRecording({backgroundService});

        expect(services.recorder.getState().recordingJobId).toBe(
            services.jobId
        );
        expect(listNoticeCodes(services)).toEqual(['backgroundUnavailable']);
    });
});

describe('the receiver notice', () => {
    async function recordAccuracies(getAccuracyM) {
        const services = await launchRecording();
        await services.deliverFixes(
            generateStrip().map((fix, index) => ({
                ...fix,
                accuracyM: getAccuracyM(index)
            }))
        );
        return services;
    }

    test.each([
        [0.5, 4],
        [1.5, 8]
    ])(
        'is raised once when accuracy falls from %d m to %d m',
        async (beforeM, afterM) => {
            const services = await recordAccuracies(index =>
                index < 5 ? beforeM : afterM
            );

            expect(listNoticeCodes(services)).toEqual(['receiverLost']);
        }
    );

    test('is raised for a loss during a Pause', async () => {
        const services = await recordAccuracies(() => 0.5);
        await services.recorder.pauseRecording();

        await services.recorder.startRecording(services.jobId);
        await services.deliverFixes(generateStrip(1, {accuracyM: 4}));

        expect(listNoticeCodes(services)).toEqual(['receiverLost']);
    });

    test('clears when the receiver returns', async () => {
        const services = await recordAccuracies(index => (index < 5 ? 0.5 : 4));

        await services.deliverFixes(generateStrip(1, {accuracyM: 0.5}));

        expect(listNoticeCodes(services)).toEqual([]);
    });

    test('does not return after it is dismissed', async () => {
        const services = await recordAccuracies(index => (index < 5 ? 0.5 : 4));
        const [notice] = services.recorder.getState().notices;

        services.recorder.dismissNotice(notice.id);
        await services.deliverFixes(generateStrip(1, {accuracyM: 4}));

        expect(listNoticeCodes(services)).toEqual([]);
    });

    test.each([
        ['without a receiver', () => 4],
        ['for a phone that varies', index => (index < 5 ? 2 : 5)],
        ['for lapses under 10 s', index => (index % 9 === 0 ? 0.5 : 4)],
        ['for unknown accuracy', index => (index < 5 ? null : 4)]
    ])('is not raised %s', async (_, getAccuracyM) => {
        expect(listNoticeCodes(await recordAccuracies(getAccuracyM))).toEqual(
            []
        );
    });
});

test('losing GPS while recording vibrates once', async () => {
    jest.useFakeTimers();
    const {adapters} = await launchRecording();

    await jest.advanceTimersByTimeAsync(30000);

    expect(adapters.vibration.count).toBe(1);
});

test('losing GPS while only viewing the map does not vibrate', async () => {
    jest.useFakeTimers();
    const {location, adapters} = await launchTestServices();
    location.acquireWatch();

    await jest.advanceTimersByTimeAsync(30000);

    expect(adapters.vibration.count).toBe(0);
});
