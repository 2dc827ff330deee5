import {MAX_GAP_MS} from '../../geometry/filter/fix';
import {generateStrip, launchTestServices} from '../support/recordingServices';

const POLL_INTERVAL_MS = 2000;
const [FIRST_FIX] = generateStrip();

beforeEach(() => {
    jest.useFakeTimers();
});

async function launchWatching() {
    const {location, adapters} = await launchTestServices();
    const release = location.acquireWatch();
    await jest.advanceTimersByTimeAsync(0);
    return {location, release, ...adapters};
}

describe('the watch', () => {
    test('does not run until it is held', async () => {
        const {adapters} = await launchTestServices();

        expect(adapters.geolocation.getWatchCount()).toBe(0);
    });

    test('is shared, and outlasts a holder that releases twice', async () => {
        const {location, geolocation, release} = await launchWatching();
        location.acquireWatch();

        release();
        release();

        expect(geolocation.getWatchCount()).toBe(1);
    });

    test('stops with its timers when the last holder releases', async () => {
        const {geolocation, release} = await launchWatching();

        release();

        expect(geolocation.getWatchCount()).toBe(0);
        expect(jest.getTimerCount()).toBe(0);
    });

    test('reports no loss after a fix listener has released it', async () => {
        const {location, geolocation, release} = await launchWatching();
        location.subscribeToFixes(release);

        geolocation.emitFix(FIRST_FIX);
        await jest.advanceTimersByTimeAsync(MAX_GAP_MS);

        expect(location.getState()).toMatchObject({
            fix: null,
            signal: 'waiting'
        });
    });

    test.each([
        [false, 0],
        [true, 1]
    ])(
        'with runsInBackground %p leaves %i watches while the app is hidden',
        async (runsInBackground, watchCount) => {
            const {location, adapters} = await launchTestServices();
            location.acquireWatch({runsInBackground});

            adapters.appState.setActive(false);

            expect(adapters.geolocation.getWatchCount()).toBe(watchCount);
        }
    );

    test.each([false, true])(
        'with runsInBackground %p has one watch when the app is visible again',
        async runsInBackground => {
            const {location, adapters} = await launchTestServices();
            location.acquireWatch({runsInBackground});
            adapters.appState.setActive(false);

            adapters.appState.setActive(true);

            expect(adapters.geolocation.getWatchCount()).toBe(1);
        }
    );

    test('starts when the permission is granted', async () => {
        const {location, adapters} = await launchTestServices();
        adapters.permissions.setPermission({access: 'undetermined'});
        await location.refreshPermission();
        location.acquireWatch();
        expect(adapters.geolocation.getWatchCount()).toBe(0);

        await location.requestForegroundPermission();

        expect(adapters.geolocation.getWatchCount()).toBe(1);
    });

    test('reports that location is switched off', async () => {
        const {location, permissions} = await launchWatching();

        permissions.setPermission({isLocationEnabled: false});
        await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

        expect(location.getState().signal).toBe('disabled');
    });

    test('restarts when location is switched on again', async () => {
        const {location, geolocation, permissions} = await launchWatching();
        permissions.setPermission({isLocationEnabled: false});
        await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

        permissions.setPermission({isLocationEnabled: true});
        await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
        geolocation.emitFix(FIRST_FIX);

        expect(location.getState().signal).toBe('good');
    });
});

describe('a revoked permission', () => {
    test.each([
        [
            'a watch error',
            ({geolocation}) => geolocation.emitError('permissionDenied')
        ],
        [
            'a return to the app',
            ({appState}) => [false, true].forEach(appState.setActive)
        ]
    ])('is noticed at once on %s', async (_, trigger) => {
        const context = await launchWatching();
        context.permissions.setPermission({access: 'denied'});

        trigger(context);
        await jest.advanceTimersByTimeAsync(0);

        expect(context.location.getState()).toMatchObject({
            signal: 'disabled',
            permission: {access: 'denied'}
        });
    });
});

describe('the signal', () => {
    test.each([
        [3, 'good'],
        [null, 'good'],
        [11, 'weak'],
        [45, 'weak']
    ])('for accuracy %p is %s', async (accuracyM, signal) => {
        const {location, geolocation} = await launchWatching();

        geolocation.emitFix({...FIRST_FIX, accuracyM});

        expect(location.getState().signal).toBe(signal);
    });

    test('is lost 10 s after the last fix', async () => {
        const {location, geolocation} = await launchWatching();
        geolocation.emitFix(FIRST_FIX);

        await jest.advanceTimersByTimeAsync(9999);
        expect(location.getState().signal).toBe('good');
        await jest.advanceTimersByTimeAsync(1);
        expect(location.getState().signal).toBe('lost');
    });

    test.each([
        ['stays good while fix times differ from the clock', 3, 'good'],
        ['is lost when the fixes are too inaccurate to paint', 45, 'lost']
    ])('%s', async (_, accuracyM, signal) => {
        const {location, geolocation, clock} = await launchWatching();

        for (const fix of generateStrip(0, {accuracyM}).slice(0, 15)) {
            clock.setTime(clock.getTime() + 3600000);
            geolocation.emitFix(fix);
            await jest.advanceTimersByTimeAsync(1000);
        }

        expect(location.getState().signal).toBe(signal);
    });
});

describe('getCurrentFix', () => {
    test('runs the watch until a fix arrives', async () => {
        const {location, adapters} = await launchTestServices();

        const fixPromise = location.getCurrentFix();
        await jest.advanceTimersByTimeAsync(0);
        adapters.geolocation.emitFix(FIRST_FIX);

        expect((await fixPromise).lat).toBe(FIRST_FIX.lat);
        expect(adapters.geolocation.getWatchCount()).toBe(0);
    });

    test.each([
        [{}, 'locationTimeout'],
        [{access: 'denied'}, 'locationPermissionDenied'],
        [{isLocationEnabled: false}, 'locationDisabled'],
        [{hasGpsProvider: false}, 'gpsProviderMissing']
    ])(
        'with the permission %p and no fix rejects with %s',
        async (permission, code) => {
            const {location, adapters} = await launchTestServices();
            adapters.permissions.setPermission(permission);

            const errorPromise = location
                .getCurrentFix({timeoutMs: 500})
                .catch(error => error);
            await jest.advanceTimersByTimeAsync(500);

            expect((await errorPromise).code).toBe(code);
        }
    );
});
