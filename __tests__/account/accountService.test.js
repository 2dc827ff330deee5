import {createFakeKeychain} from '../../dev/fakes/keychain';
import {
    bringToForeground,
    countRequests,
    createSignedInDevice,
    EMAIL,
    getBackupState,
    listCloudJobs,
    OTHER_EMAIL,
    recordUploadedJob,
    relaunchApplication,
    signIn,
    waitForCloud
} from '../support/cloud';
import {createTestApplication} from '../support/createTestApplication';

const getAccount = application => application.store.getState().account;
const rejectKeychainCall = () =>
    Promise.reject(new Error('Keychain is locked'));

afterEach(() => jest.restoreAllMocks());

describe('sign-in', () => {
    test('accepts an address with spaces and capitals', async () => {
        const application = await createTestApplication();

        await signIn(application, '  Operator@Example.COM ');

        expect(getAccount(application).email).toBe(EMAIL);
    });

    test('survives a relaunch without a connection', async () => {
        const application = await createSignedInDevice();
        application.adapters.network.setOnline(false);

        expect(getAccount(await relaunchApplication(application)).email).toBe(
            EMAIL
        );
    });

    test('stores the token in the keychain and not in the Redux state', async () => {
        const {adapters, services, store} = await createSignedInDevice();
        const {accessToken} = services.account.getSession();

        expect(await adapters.keychain.readSecret()).toContain(accessToken);
        expect(JSON.stringify(store.getState())).not.toContain(accessToken);
    });
});

describe('sign-out', () => {
    test('revokes the token and empties the keychain', async () => {
        const application = await createSignedInDevice();

        await application.services.account.signOut();
        await waitForCloud(application);

        expect(countRequests(application, 'POST /auth/logout')).toBe(1);
        expect(await application.adapters.keychain.readSecret()).toBeNull();
    });

    test('without a connection lasts after a relaunch', async () => {
        const application = await createSignedInDevice();
        application.adapters.network.setOnline(false);
        await application.services.account.signOut();

        const relaunched = await relaunchApplication(application);

        expect(getAccount(relaunched).email).toBeNull();
    });

    test('without a connection revokes the token when one returns', async () => {
        const application = await createSignedInDevice();
        application.adapters.network.setOnline(false);
        await application.services.account.signOut();
        const relaunched = await relaunchApplication(application);

        relaunched.adapters.network.setOnline(true);
        await waitForCloud(relaunched);

        expect(countRequests(relaunched, 'POST /auth/logout')).toBe(1);
    });

    test('whose request fails revokes the token in the foreground', async () => {
        const application = await createSignedInDevice();
        application.adapters.backend.addFault({
            type: 'disconnect',
            request: 'POST /auth/logout',
            count: 1
        });
        await application.services.account.signOut();
        await waitForCloud(application);

        await bringToForeground(application);

        expect(await application.adapters.keychain.readSecret()).toBeNull();
    });

    test('keeps the jobs, which show as backed up again in the same account', async () => {
        const application = await createSignedInDevice();
        const job = await recordUploadedJob(application);

        await application.services.account.signOut();
        await signIn(application);

        expect(await getBackupState(application, job.id)).toBe('synced');
    });
});

describe('a 401', () => {
    test('signs out and keeps the jobs', async () => {
        const application = await createSignedInDevice();
        const job = await recordUploadedJob(application);
        application.adapters.backend.expireSessions();

        await expect(
            application.services.backup.uploadJob(job.id)
        ).rejects.toMatchObject({code: 'sessionExpired'});

        expect(getAccount(application)).toMatchObject({
            email: null,
            expiredEmail: EMAIL
        });
        expect(await application.services.jobs.getJob(job.id)).toEqual(job);
    });

    test('for an earlier token leaves the current session alone', async () => {
        const application = await createSignedInDevice();
        const earlierSession = application.services.account.getSession();
        await signIn(application, OTHER_EMAIL);

        await earlierSession.expireSession();

        expect(getAccount(application)).toMatchObject({
            email: OTHER_EMAIL,
            expiredEmail: null
        });
    });
});

describe('account deletion', () => {
    test('removes the cloud copies and keeps the local jobs', async () => {
        const application = await createSignedInDevice();
        const job = await recordUploadedJob(application);

        await application.services.account.deleteAccount();

        expect(listCloudJobs(application)).toEqual([]);
        expect(application.store.getState().backup.backupsByJobId).toEqual({});
        expect(await application.services.jobs.getJob(job.id)).toEqual(job);
    });

    test('that fails leaves the user signed in', async () => {
        const application = await createSignedInDevice();
        application.adapters.backend.addFault({type: 'status', status: 503});

        await expect(
            application.services.account.deleteAccount()
        ).rejects.toMatchObject({code: 'serverError'});

        expect(getAccount(application).email).toBe(EMAIL);
    });
});

describe('a keychain failure', () => {
    beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

    async function relaunchWithUnreadableKeychain() {
        const application = await createSignedInDevice();
        jest.spyOn(
            application.adapters.keychain,
            'readSecret'
        ).mockImplementationOnce(rejectKeychainCall);
        return relaunchApplication(application);
    }

    test('at launch is reported', async () => {
        const relaunched = await relaunchWithUnreadableKeychain();

        expect(getAccount(relaunched)).toMatchObject({
            email: null,
            isKeychainUnreadable: true
        });
    });

    test('at launch is repaired when the app next becomes active', async () => {
        const relaunched = await relaunchWithUnreadableKeychain();

        relaunched.adapters.appState.setActive(false);
        relaunched.adapters.appState.setActive(true);
        await new Promise(resolve =>
            relaunched.services.account.subscribe(resolve)
        );

        expect(getAccount(relaunched).email).toBe(EMAIL);
    });

    test('at sign-in is reported, and the user stays signed out', async () => {
        const keychain = {
            ...createFakeKeychain(),
            writeSecret: rejectKeychainCall
        };
        const application = await createTestApplication({keychain});

        await expect(signIn(application)).rejects.toMatchObject({
            code: 'keychainFailed'
        });

        expect(getAccount(application).email).toBeNull();
    });

    test('at sign-out is reported, since the token would return at the next launch', async () => {
        const application = await createSignedInDevice();
        application.adapters.keychain.writeSecret = rejectKeychainCall;

        await expect(
            application.services.account.signOut()
        ).rejects.toMatchObject({code: 'keychainFailed'});

        expect(getAccount(application).email).toBe(EMAIL);
    });
});

test('a weather request needs no sign-in and sends a coarse position', async () => {
    const application = await createTestApplication();
    const httpAdapter = jest.fn(application.adapters.backend.httpAdapter);
    const {services} = await createTestApplication({httpAdapter});

    const weather = await services.weather.fetchWeather({
        lat: 42.034567,
        lon: -93.621234
    });

    expect(weather).toMatchObject({windMph: 6, windDir: 'NW', tempF: 68});
    expect(httpAdapter.mock.calls[0][0].params).toEqual({
        lat: 42.03,
        lon: -93.62
    });
});
