import {screen, waitFor} from '@testing-library/react-native';

import {readSharedText} from '../support/exportFiles';
import {renderFieldRoute, renderFieldsTab} from '../support/fieldScreens';
import {createTestField} from '../support/fields';

const createSecondField = ({services}) =>
    createTestField(services, {name: 'Creek', rectangle: {y: 500}});

/** Presses each button in turn, and resolves to the names in the shared GeoJSON file. */
async function exportFieldNames({user, adapters}, buttonNames) {
    for (const name of buttonNames) {
        await user.press(await screen.findByRole('button', {name}));
    }
    await waitFor(() => expect(adapters.share.sharedFiles).toHaveLength(1));
    return JSON.parse(readSharedText(adapters)).features.map(
        ({properties}) => properties.name
    );
}

test("a field's Export tile shares that field", async () => {
    const app = await renderFieldRoute('Field', createSecondField);

    const names = await exportFieldNames(app, ['Export', 'GeoJSON']);

    expect(names).toEqual(['Home 80']);
});

test('the menu of the Fields tab shares all fields', async () => {
    const app = await renderFieldsTab({
        async prepare(application) {
            await createTestField(application.services);
            await createSecondField(application);
        }
    });

    const names = await exportFieldNames(app, [
        'Menu',
        'Export all fields',
        'GeoJSON'
    ]);

    expect(names.sort()).toEqual(['Creek', 'Home 80']);
});
