import fc from 'fast-check';
import {
    getBoundaryAreaM2,
    isInsideBoundary
} from '../../geometry/boundary/measureBoundary';
import {repairBoundary} from '../../geometry/boundary/repairBoundary';
import {
    createRectangle,
    toDegreePosition,
    toDegreeRing
} from '../support/boundaryFiles';
import {getGeodesicAreaM2} from '../support/geodesic';

const FIELD = createRectangle(0, 0, 400, 200);
const POND = createRectangle(100, 50, 50, 40);

const repairPolygons = (polygons, origin) =>
    repairBoundary(
        polygons.map(polygon => polygon.map(ring => toDegreeRing(ring, origin)))
    );

function isInside(boundary, position, origin) {
    const [lon, lat] = toDegreePosition(position, origin);
    return isInsideBoundary(boundary, {lat, lon});
}

test.each([
    ['a hole', [[FIELD, POND]], 78000],
    [
        'a clockwise ring that is not closed',
        [[FIELD.slice(1).reverse()]],
        80000
    ],
    ['a lap driven twice', [[[...FIELD, ...FIELD]]], 80000],
    [
        'a figure of eight',
        [
            [
                [
                    [0, 0],
                    [200, 200],
                    [200, 0],
                    [0, 200]
                ]
            ]
        ],
        20000
    ],
    [
        'overlapping parts',
        [[FIELD], [createRectangle(300, 0, 200, 200)]],
        100000
    ],
    [
        'a hole across the edge',
        [[FIELD, createRectangle(350, 50, 100, 100)]],
        75000
    ]
])('the repaired area of %s is right', (_, polygons, expectedM2) => {
    expect(
        getBoundaryAreaM2(repairPolygons(polygons)) / expectedM2
    ).toBeCloseTo(1, 3);
});

test.each([
    ['no ring', []],
    ['one position', [[[[0, 0]]]]],
    [
        'a line out and back',
        [
            [
                [
                    [0, 0],
                    [100, 0],
                    [0, 0]
                ]
            ]
        ]
    ],
    ['a hole as large as its field', [[FIELD, FIELD]]]
])('%s gives no boundary', (_, polygons) => {
    expect(repairPolygons(polygons)).toEqual([]);
});

test('the area agrees with the geodesic area anywhere on earth', () =>
    fc.assert(
        fc.property(
            fc.record({
                lat: fc.integer({min: -70, max: 70}),
                lon: fc.integer({min: -180, max: 180})
            }),
            origin => {
                const boundary = repairPolygons(
                    [[createRectangle(-900, -700, 3000, 2000), POND]],
                    origin
                );

                expect(
                    getBoundaryAreaM2(boundary) / getGeodesicAreaM2(boundary)
                ).toBeCloseTo(1, 5);
            }
        ),
        {seed: 20270110, numRuns: 30}
    ));

test('repairing a valid boundary keeps its positions', () => {
    const boundary = repairPolygons([[FIELD, POND]]);

    expect(new Set(repairBoundary(boundary).flat(2).map(String))).toEqual(
        new Set(boundary.flat(2).map(String))
    );
});

test.each([
    ['in the field', [20, 20], true],
    ['in a hole', [120, 70], false],
    ['beyond the edge', [-5, 20], false]
])('a position %s', (_, position, expected) => {
    expect(isInside(repairPolygons([[FIELD, POND]]), position)).toBe(expected);
});

test('a field across the antimeridian contains its middle', () => {
    const origin = {lat: -16.8, lon: 179.999};

    expect(
        isInside(repairPolygons([[FIELD]], origin), [200, 100], origin)
    ).toBe(true);
});
