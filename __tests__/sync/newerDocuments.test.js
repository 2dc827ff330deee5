import {v4 as createId} from 'uuid';

import {
    bringToForeground,
    createSignedInDevice,
    EMAIL,
    turnOnAutoBackup,
    waitForCloud
} from '../support/cloud';

const FIELD = {id: createId(), name: 'North 80'};

let device, backend;

const getFields = ({services}) => services.documents.getCollection('field');

// The fake backend stores no format above this app's, so the responses are rewritten.
beforeEach(async () => {
    const newerDevice = await createSignedInDevice();
    ({backend} = newerDevice.adapters);
    let formatVersion = 2;
    device = await createSignedInDevice({
        backend,
        async httpAdapter(config) {
            const response = await backend.httpAdapter(config);
            const data = response.data.replaceAll(
                '"formatVersion":2',
                `"formatVersion":${formatVersion}`
            );
            return {...response, data};
        }
    });
    await getFields(newerDevice).saveDocument(FIELD);
    await turnOnAutoBackup(newerDevice);
    await turnOnAutoBackup(device);
    formatVersion = 3;
    await getFields(newerDevice).saveDocument({...FIELD, soilType: 'loam'});
    await waitForCloud(newerDevice);
    await bringToForeground(device);
});

test('a document of a newer app does not arrive, and the app asks to be updated', async () => {
    expect(await getFields(device).listDocuments()).toEqual([FIELD]);
    expect(await device.services.backup.getSummary()).toMatchObject({
        errorCode: 'appOutdated'
    });
});

test('an edit does not replace it in the cloud', async () => {
    await getFields(device).saveDocument({...FIELD, name: 'Renamed'});

    await device.services.backup.backUpAll();

    expect(backend.listDocuments(EMAIL)).toMatchObject([
        {content: {soilType: 'loam'}}
    ]);
});
