import {createBoundaryIndex} from '../../geometry/boundary/createBoundaryIndex';
import {isInsideBoundary} from '../../geometry/boundary/measureBoundary';
import {
    createRectangleRing,
    FARM_ORIGIN,
    getFarmPosition
} from '../support/fields';

test.each([
    ['in Iowa', FARM_ORIGIN],
    ['across the antimeridian', {lat: -16.8, lon: 179.998}]
])('the index agrees with isInsideBoundary %s', (_, origin) => {
    const boundary = [
        [
            createRectangleRing({origin}).slice(0, 3),
            createRectangleRing({
                origin,
                x: 300,
                y: 20,
                widthM: 60,
                heightM: 60
            })
        ],
        [createRectangleRing({origin, y: 250, heightM: 50})]
    ];
    const positions = Array.from({length: 900}, (__, index) =>
        getFarmPosition(
            17 * (index % 30) - 45,
            13 * Math.floor(index / 30) - 45,
            origin
        )
    );

    expect(
        positions.map(createBoundaryIndex(boundary).containsPosition)
    ).toEqual(positions.map(position => isInsideBoundary(boundary, position)));
});
