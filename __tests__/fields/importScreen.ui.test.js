import {act, fireEvent, screen} from '@testing-library/react-native';

import {createTextFile} from '../support/boundaryFiles';
import {listNames} from '../support/fieldImport';
import {createFarmFile, createTestField} from '../support/fields';
import {renderApp} from '../support/renderApp';

const FARM_FILE = createFarmFile([
    {name: 'Home 80'},
    {name: 'Creek', rectangle: {x: 400}}
]);

async function openFile(file, prepare) {
    const app = await renderApp({prepare, route: {name: 'ImportFields'}});
    app.adapters.filePicker.setNextFile(file);
    await app.tapButton('Choose a file');
    return app;
}

const findRow = name => screen.findByRole('checkbox', {name}, {timeout: 20000});

test('only the selected fields are imported, with the typed customer', async () => {
    const app = await openFile(FARM_FILE);
    await app.user.press(await findRow(/^Creek/));
    await fireEvent.changeText(screen.getByLabelText('Customer'), 'Olson');

    await app.tapButton('Import 1 field');
    await screen.findByText('1 field added');
    await app.tapButton('View fields');

    await screen.findByRole('button', {name: /^Home 80/});
    expect(await app.services.fields.listFields()).toMatchObject([
        {name: 'Home 80', customer: 'Olson'}
    ]);
});

test('Select all takes only the fields that match the search', async () => {
    const app = await openFile(FARM_FILE);
    await findRow(/^Creek/);
    await app.tapButton('Select none');
    await app.tapButton('Search');
    await fireEvent.changeText(
        screen.getByLabelText('Search this file'),
        'cree'
    );

    await app.tapButton('Select all');

    expect(screen.getByText('1 of 2 selected')).toBeOnTheScreen();
    expect(await findRow(/^Creek/)).toBeChecked();
});

test('Select all leaves a boundary that the user made', async () => {
    const app = await openFile(FARM_FILE, ({services}) =>
        createTestField(services, {rectangle: {widthM: 300}})
    );
    await findRow(/^Creek/);

    await app.tapButton('Select none');
    await app.tapButton('Select all');

    expect(
        await findRow(/Replaces your own boundary of Home 80/)
    ).not.toBeChecked();
});

test.each([
    [createTextFile('farm.shp', 'x'), /Put the \.shp, \.dbf and \.prj files/],
    [{...FARM_FILE, isUnreadable: true}, /If it is in the cloud/]
])('a refusal names its cause: %#', async (file, message) => {
    await openFile(file);

    expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a full disk keeps the selection for another try', async () => {
    const app = await openFile(FARM_FILE);
    await app.user.press(await findRow(/^Creek/));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    app.adapters.sqlDriver.setDiskFull(true);
    await app.tapButton('Import 1 field');
    await screen.findByText(/out of storage/);
    app.adapters.sqlDriver.setDiskFull(false);

    await app.tapButton('Import 1 field');

    await screen.findByText('1 field added');
    expect(await listNames(app)).toEqual(['Home 80']);
});

test('Cancel leaves a stalled download at once, and its late result is dropped', async () => {
    const app = await renderApp({route: {name: 'ImportFields'}});
    let finishPreview;
    jest.spyOn(app.services.fieldImport, 'previewFile').mockReturnValue(
        new Promise(resolve => {
            finishPreview = resolve;
        })
    );
    app.adapters.filePicker.setNextFile(FARM_FILE);
    await app.tapButton('Choose a file');

    await app.tapButton('Cancel');
    await act(async () => finishPreview([]));

    expect(screen.getByText('Bring in your boundaries')).toBeOnTheScreen();
});
