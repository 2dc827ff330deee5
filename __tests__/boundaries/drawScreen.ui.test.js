import {screen} from '@testing-library/react-native';

import {generateCircleDrive} from '../../dev/drives';
import {createTestField, FARM_ORIGIN, getFarmPosition} from '../support/fields';
import {renderFieldRoute, renderFieldsTab} from '../support/fieldScreens';
import {renderApp} from '../support/renderApp';

const getButton = name => screen.getByRole('button', {name});

async function panTo({adapters}, x, y) {
    await screen.findByRole('button', {name: 'Undo'});
    await adapters.MapView.panTo({...getFarmPosition(x, y), zoom: 17});
}

async function addPoints(app, ...corners) {
    for (const [x, y] of corners) {
        await panTo(app, x, y);
        await app.tapButton('Add point');
    }
}

test('a field is drawn, named and saved without a fix', async () => {
    const app = await renderFieldsTab();
    await app.tapButton('Add field');
    await app.tapButton('Draw it on the map');

    await addPoints(app, [0, 0], [400, 0], [400, 200], [0, 200]);
    expect(screen.getByLabelText('19.77 acres')).toBeVisible();
    await app.tapButton('Save');
    await app.user.paste(await screen.findByLabelText('Field name'), 'Creek');
    await app.tapButton('Save');

    expect(await screen.findByRole('button', {name: 'Boundary'})).toBeVisible();
    expect(await app.services.fields.listFields()).toMatchObject([
        {name: 'Creek', areaM2: expect.closeTo(80000, -1)}
    ]);
});

test('a point that Undo takes back leaves no area to save', async () => {
    const app = await renderApp({route: {name: 'DrawBoundary'}});
    await addPoints(app, [0, 0], [400, 0], [400, 200]);

    await app.tapButton('Undo');

    expect(getButton('Save')).toBeDisabled();
});

test('no point is added from the view of the whole country', async () => {
    await renderApp({route: {name: 'DrawBoundary'}});

    expect(await screen.findByText('Zoom in on your field.')).toBeVisible();
    expect(getButton('Add point')).toBeDisabled();
});

test('a moved corner is saved to the field', async () => {
    const app = await renderFieldRoute('Field');
    await app.tapButton('Boundary');
    await app.tapButton('Edit on the map');

    await panTo(app, 395, 195);
    await app.tapButton('Move');
    await panTo(app, 400, 300);
    await app.tapButton('Put it here');
    await app.tapButton('Save');

    expect(await screen.findByRole('button', {name: 'Boundary'})).toBeVisible();
    expect(
        (await app.services.fields.getField(app.field.id)).areaM2
    ).toBeCloseTo(100000, -1);
});

test('leaving with a change asks first', async () => {
    const app = await renderFieldRoute('DrawBoundary');
    await panTo(app, 400, 200);
    await app.tapButton('Remove');

    await app.tapButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('a boundary of thousands of vertices gets few handles', async () => {
    const ring = generateCircleDrive({
        origin: FARM_ORIGIN,
        radiusM: 400,
        speedMps: 1,
        jitterM: 0.1
    }).map(({lat, lon}) => [lon, lat]);
    const app = await renderApp({
        prepare: ({services}) =>
            createTestField(services, {boundary: [[ring]]}),
        route: field => ({name: 'DrawBoundary', params: {fieldId: field.id}})
    });

    await panTo(app, 400, 0);

    expect(app.prepared.boundary[0][0].length).toBeGreaterThan(2000);
    expect(app.adapters.MapView.getPolygons('handle')).toHaveLength(40);
    expect(getButton('Move')).toBeEnabled();
});
