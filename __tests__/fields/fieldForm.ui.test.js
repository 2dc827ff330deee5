import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {navigationRef} from '../../screens/navigationRef';
import {createRectangleRing} from '../support/fields';
import {renderFieldRoute} from '../support/fieldScreens';
import {renderApp} from '../support/renderApp';

const listRouteNames = () =>
    navigationRef.getRootState().routes.map(route => route.name);

const typeName = async name =>
    fireEvent.changeText(await screen.findByLabelText('Field name'), name);

const renderNewField = params =>
    renderApp({
        route: {
            name: 'FieldForm',
            params: {boundary: [[createRectangleRing()]], ...params}
        }
    });

describe('a new field', () => {
    test('is saved once by a double tap, and then shown', async () => {
        const {services} = await renderNewField({customer: 'Pine Farms'});
        await typeName('Creek');
        const saveButton = screen.getByRole('button', {name: 'Save'});

        await fireEvent.press(saveButton);
        await fireEvent.press(saveButton);

        await waitFor(() =>
            expect(listRouteNames()).toEqual(['Home', 'Field'])
        );
        expect(await services.fields.listFields()).toMatchObject([
            {name: 'Creek', customer: 'Pine Farms'}
        ]);
    });

    test('needs a name', async () => {
        const {tapButton} = await renderNewField();

        await tapButton('Save');

        expect(
            await screen.findByText('Enter a name for the field')
        ).toBeOnTheScreen();
    });

    test('can be saved again after a full disk', async () => {
        const {adapters, services, tapButton} = await renderNewField({
            name: 'Creek'
        });
        jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
        adapters.sqlDriver.setDiskFull(true);
        await tapButton('Save');
        await screen.findByText(/out of storage/);
        adapters.sqlDriver.setDiskFull(false);

        await tapButton('Save');

        await waitFor(() =>
            expect(listRouteNames()).toEqual(['Home', 'Field'])
        );
        expect(await services.fields.listFields()).toHaveLength(1);
    });

    test('is not dropped without a question when no earlier screen holds its boundary', async () => {
        const {tapButton} = await renderNewField();

        await tapButton('Back');

        expect(
            await screen.findByText('Discard your changes?')
        ).toBeOnTheScreen();
    });
});

describe('an edit', () => {
    test('keeps what another device changed meanwhile', async () => {
        const {services, field, tapButton} = await renderFieldRoute(
            'FieldForm'
        );
        await typeName('Home');
        await act(() =>
            services.fields.updateField(field.id, {notes: 'Tablet'})
        );

        await tapButton('Save');

        await waitFor(() => expect(listRouteNames()).toEqual(['Home']));
        expect(await services.fields.getField(field.id)).toMatchObject({
            name: 'Home',
            notes: 'Tablet'
        });
    });

    test('of a field that was deleted meanwhile says so and keeps the text', async () => {
        const {services, field, tapButton} = await renderFieldRoute(
            'FieldForm'
        );
        await typeName('Home');
        await act(() => services.fields.deleteField(field.id));

        await tapButton('Save');

        await screen.findByText('This field was deleted on another device.');
        expect(screen.getByLabelText('Field name')).toHaveDisplayValue('Home');
    });
});
