import {TILE_SIZE_PX} from '../../geometry/mercator';
import {
    fitFields,
    layOutMarkers,
    zoomToFields
} from '../../screens/fields/mapLayout';

const SIZE = {width: 360, height: 192};
const CAMERA = {lat: 0, lon: 0, zoom: 12};
const DEGREES_PER_PIXEL = 360 / (TILE_SIZE_PX * 2 ** CAMERA.zoom);
const BUTTON_SIZE_PX = 72;

const createField = (name, west, south, widthDeg, heightDeg) => ({
    name,
    bounds: {west, south, east: west + widthDeg, north: south + heightDeg}
});

/** A field without extent, `x` and `y` pixels from the center of CAMERA. */
const createFieldAt = (x, y, name = 'Creek') =>
    createField(name, x * DEGREES_PER_PIXEL, -y * DEGREES_PER_PIXEL, 0, 0);

/** The names that get a marker of their own through taps on groups. */
function listReachableNames(fields, camera, buttonSizePx = 0) {
    return layOutMarkers(fields, camera, SIZE, {buttonSizePx}).flatMap(
        marker => {
            if (marker.fields.length === 1) {
                return marker.fields[0].name;
            }
            const nextCamera = zoomToFields(marker.fields, camera, SIZE);
            return nextCamera
                ? listReachableNames(marker.fields, nextCamera, BUTTON_SIZE_PX)
                : [];
        }
    );
}

test('a group is marked at the mean of its fields', () => {
    const fields = [
        createFieldAt(0, 0),
        createFieldAt(30, 0),
        createFieldAt(45, 30)
    ];

    expect(layOutMarkers(fields, CAMERA, SIZE)).toMatchObject([
        {x: expect.closeTo(25), y: expect.closeTo(10)}
    ]);
});

test('a dense row of fields gets a marker for each marker width', () => {
    const fields = Array.from({length: 29}, (_, index) =>
        createFieldAt(index * 5 - 70, 0, 'Hill')
    );

    expect(layOutMarkers(fields, CAMERA, SIZE)).toHaveLength(3);
});

test('long names share a marker at a distance that separates short ones', () => {
    const countMarkers = name =>
        layOutMarkers(
            [createFieldAt(0, 0, name), createFieldAt(70, 0, name)],
            CAMERA,
            SIZE
        ).length;

    expect(countMarkers('West')).toBe(2);
    expect(countMarkers('Schoolhouse')).toBe(1);
});

test('a name that can wrap needs no more room than a short one', () => {
    const fields = [
        createFieldAt(0, 0, 'Creek bottom'),
        createFieldAt(80, 0, 'North quarter')
    ];

    expect(layOutMarkers(fields, CAMERA, SIZE)).toHaveLength(2);
});

test('a marker keeps clear of the button in the corner', () => {
    const [{x, width}] = layOutMarkers(
        [createFieldAt(120, -60)],
        CAMERA,
        SIZE,
        {buttonSizePx: BUTTON_SIZE_PX}
    );

    expect(x + width / 2).toBeCloseTo(SIZE.width / 2 - BUTTON_SIZE_PX);
});

test('a neighbor is named only where it is in view and has room', () => {
    const markers = layOutMarkers([createFieldAt(0, 0)], CAMERA, SIZE, {
        neighbors: [
            createFieldAt(10, 0, 'Close'),
            createFieldAt(100, 0, 'Free'),
            createFieldAt(-400, 0, 'Far')
        ]
    });

    expect(markers.flatMap(({fields}) => fields.map(({name}) => name))).toEqual(
        ['Creek', 'Free']
    );
});

test.each([
    [
        'narrow strips side by side',
        [0, 1, 2].map(index =>
            createField(`Strip ${index}`, -93 + index * 0.001, 42, 0.001, 0.008)
        )
    ],
    [
        '60 fields over a county',
        Array.from({length: 60}, (_, index) =>
            createField(
                `Quarter ${index}`,
                -93 + ((index * 17) % 41) * 0.01,
                42 + ((index * 11) % 37) * 0.008,
                0.01,
                0.008
            )
        )
    ]
])('taps on groups reach each of %s', (_, fields) => {
    const names = listReachableNames(fields, fitFields(fields, SIZE));

    expect(names.sort()).toEqual(fields.map(field => field.name).sort());
});

test('fields that lie on top of each other end the zoom', () => {
    const fields = ['A', 'B'].map(name =>
        createField(name, -93, 42, 0.01, 0.01)
    );

    expect(listReachableNames(fields, fitFields(fields, SIZE))).toEqual([]);
});
