import {waitForCloud} from '../support/cloud';
import {createTestApplication} from '../support/createTestApplication';
import {createTestField, FARM_ORIGIN} from '../support/fields';
import {expectReleasedBackupToRestore} from '../support/releasedBackup';
import {createEmail, sharedServer} from '../support/sharedServer';
import {runSyncModel} from '../support/syncModel/runSyncModel';

let email;

beforeEach(() => {
    email = createEmail();
});

async function launchDevice(httpAdapter) {
    const application = await createTestApplication({
        httpAdapter,
        configuration: {serverUrl: sharedServer.url}
    });
    await sharedServer.signIn(application.services.account, email);
    await waitForCloud(application);
    return application;
}

test.each([101, 102, 103])(
    'three devices lose nothing and agree, with seed %d',
    seed =>
        runSyncModel({seed, stepCount: 100, httpAdapter: 'http', launchDevice})
);

test('a field and its flag arrive whole on a second device', async () => {
    const {services} = await launchDevice('http');
    const field = await createTestField(services, {customer: 'Prés 🌾'});
    const flag = await services.flags.createFlag({
        fieldId: field.id,
        type: 'rock',
        ...FARM_ORIGIN
    });
    await services.backup.backUpAll();
    const {backup, fields, flags} = (await launchDevice('http')).services;

    await backup.restoreJobs();

    expect(await fields.getField(field.id)).toEqual(field);
    expect(await flags.listFlags({fieldId: field.id})).toEqual([flag]);
});

test('a backup of release 1.0.0 restores whole', async () =>
    expectReleasedBackupToRestore(await launchDevice('http')));
