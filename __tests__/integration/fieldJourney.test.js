import {
    assertNoPageError,
    callPreview,
    chooseFile,
    createFieldsFile,
    driveFixes,
    navigate,
    pressButton,
    pressControl,
    signIn
} from '../../dev/browser';
import {generateFarmDrive} from '../../dev/sampleJobs/farmDrive';
import {listSampleFields} from '../../dev/sampleJobs/sampleFields';
import {setUpBrowser} from '../support/setUpBrowser';
import {createEmail, sharedServer} from '../support/sharedServer';

const EMAIL = createEmail();
const FARM_FILE = createFieldsFile(listSampleFields());
// The home field is a square of 434.4 m.
const HOME_FIELD_AREA_M2 = 434.4 ** 2;

const environment = setUpBrowser();

async function openSignedInDevice() {
    const device = await environment.openPreview({serverUrl: sharedServer.url});
    await signIn(device, {email: EMAIL, server: sharedServer});
    return device;
}

async function openFarmFile(device) {
    await pressControl(device.getByRole('tab', {name: 'Fields'}));
    await pressButton(device, 'Add field');
    await pressButton(device, 'Import a file');
    await chooseFile(device, FARM_FILE);
}

async function readFieldAndJob(device) {
    const [{id, fieldId}] = await callPreview(device, 'services.jobs.listJobs');
    const job = await callPreview(device, 'services.jobs.getJob', id);
    return {
        field: await callPreview(device, 'services.fields.getField', fieldId),
        fieldCount: (await callPreview(device, 'services.fields.listFields'))
            .length,
        jobField: {id: job.fieldId, ...job.field},
        status: job.status,
        areaM2: job.areaM2,
        outsideM2: job.outsideM2
    };
}

test('an imported field gets a finished job, and both reach a second device', async () => {
    const firstDevice = await openSignedInDevice();
    await openFarmFile(firstDevice);
    await pressButton(firstDevice, 'Import 5 fields');
    await firstDevice.getByText('5 fields added').waitFor();
    await pressButton(firstDevice, 'View fields');

    await pressButton(firstDevice, 'On the map: Home place');
    await pressButton(firstDevice, 'New job here');
    await firstDevice.getByRole('textbox', {name: 'Width'}).fill('90');
    await pressButton(firstDevice, 'Save');
    await pressButton(firstDevice, 'Start');
    await firstDevice.getByRole('button', {name: 'Pause'}).waitFor();
    await driveFixes(firstDevice, generateFarmDrive());
    await pressButton(firstDevice, 'Finish');
    await pressButton(firstDevice, 'Finish job');
    await firstDevice.getByRole('button', {name: 'Export'}).waitFor();

    const original = await readFieldAndJob(firstDevice);
    expect(original).toMatchObject({
        status: 'finished',
        field: {
            name: 'Home place',
            customer: 'Pine Farms',
            fsaTractNumber: '5678'
        }
    });
    expect(original.field.areaM2 / HOME_FIELD_AREA_M2).toBeCloseTo(1, 2);
    expect(original.areaM2 / original.field.areaM2).toBeGreaterThan(0.98);
    expect(original.areaM2).toBeLessThanOrEqual(original.field.areaM2);
    await callPreview(firstDevice, 'services.backup.backUpAll');
    await assertNoPageError(firstDevice);
    await firstDevice.close();

    const secondDevice = await openSignedInDevice();
    await navigate(secondDevice, 'SignIn');
    await pressButton(secondDevice, 'Restore jobs');
    await pressButton(secondDevice, 'View jobs');
    expect(await readFieldAndJob(secondDevice)).toEqual(original);

    await openFarmFile(secondDevice);
    await secondDevice
        .getByText('You already have every field in this file.')
        .waitFor();
    await assertNoPageError(secondDevice);
});
