import {
    countBoundaryPositions,
    getBoundaryAreaM2
} from '../../geometry/boundary/measureBoundary';
import {createTestApplication} from '../support/createTestApplication';
import {
    createRectangleRing,
    createTestField,
    getFarmPosition
} from '../support/fields';

let services;
let fields;

beforeEach(async () => {
    ({services} = await createTestApplication());
    ({fields} = services);
});

const findNameAt = async (...position) =>
    (await fields.findFieldAt(getFarmPosition(...position)))?.name ?? null;

describe('saving', () => {
    test('a field has its area, trimmed texts and null for blank ones', async () => {
        const {id} = await createTestField(services, {
            name: ' Home 80 ',
            customer: '  '
        });

        const field = await fields.getField(id);

        expect(field).toMatchObject({name: 'Home 80', customer: null});
        expect(field.areaM2).toBeCloseTo(80000, -1);
    });

    test('a boundary that crosses itself is repaired', async () => {
        const [a, b, c, d] = createRectangleRing();

        const field = await createTestField(services, {
            boundary: [[[a, c, b, d]]]
        });

        expect(field.areaM2).toBeCloseTo(40000, -1);
    });

    test.each([
        ['emptyBoundary', {boundary: []}],
        ['emptyBoundary', {rectangle: {heightM: 0}}],
        ['fieldTooLarge', {rectangle: {widthM: 60000}}],
        ['invalidField', {name: ' '}],
        ['textTooLong', {name: 'x'.repeat(121)}]
    ])('%s saves nothing (%#)', async (code, values) => {
        await expect(createTestField(services, values)).rejects.toMatchObject({
            code
        });
        expect(await fields.listFields()).toEqual([]);
    });

    test('an edit of the name keeps the other members', async () => {
        const field = await createTestField(services, {customer: 'Pine Farms'});

        await fields.updateField(field.id, {name: 'Home'});

        expect(await fields.getField(field.id)).toEqual({
            ...field,
            name: 'Home',
            updatedAt: expect.any(String)
        });
    });
});

test('a summary has a small outline of the same shape in place of the boundary', async () => {
    const circle = Array.from({length: 2400}, (_, index) => {
        const angle = (index / 2400) * 2 * Math.PI;
        const {lat, lon} = getFarmPosition(
            400 * Math.cos(angle),
            400 * Math.sin(angle)
        );
        return [lon, lat];
    });
    await createTestField(services, {boundary: [[circle]]});

    const [summary] = await fields.listFields();

    expect(summary).not.toHaveProperty('boundary');
    expect(countBoundaryPositions(summary.outline)).toBeLessThan(100);
    expect(getBoundaryAreaM2(summary.outline) / summary.areaM2).toBeCloseTo(1);
});

describe('findFieldAt', () => {
    test('finds no field in a hole or outside', async () => {
        const pond = {x: 100, y: 50, widthM: 50, heightM: 50};
        await createTestField(services, {
            boundary: [[createRectangleRing(), createRectangleRing(pond)]]
        });

        expect(await findNameAt(10, 10)).toBe('Home 80');
        expect(await findNameAt(120, 70)).toBeNull();
        expect(await findNameAt(-10, 10)).toBeNull();
    });

    test('prefers the smaller of two fields', async () => {
        await createTestField(services);
        await createTestField(services, {
            name: 'Plot',
            rectangle: {widthM: 50}
        });

        expect(await findNameAt(10, 10)).toBe('Plot');
    });

    test('follows a changed boundary', async () => {
        const {id} = await createTestField(services);
        await findNameAt(10, 10);

        await fields.updateField(id, {
            boundary: [[createRectangleRing({x: 100})]]
        });

        expect(await findNameAt(10, 10)).toBeNull();
    });

    test('finds a field on both sides of the antimeridian', async () => {
        const origin = {lat: -16.8, lon: 179.999};
        await createTestField(services, {rectangle: {origin}});

        expect(await findNameAt(10, 10, origin)).toBe('Home 80');
        expect(await findNameAt(390, 10, origin)).toBe('Home 80');
    });
});
