import {DEFAULT_ORIGIN} from '../../dev/drives';
import {createProjection} from '../../geometry/projection';
import {createBoomMeter} from '../../geometry/road/createBoomMeter';
import {createBox} from '../support/implementDrives';

// Northbound along the west edge of the field.
const SAMPLE = {x: 0, y: 50, direction: {x: 0, y: 1}, lengthM: 10};
const LEFT_HALF = {states: '10', widthsM: [5, 5]};

test.each([
    ['a centered boom', {}, undefined, [0.4, 0.6]],
    ['a side offset', {implement: {sideOffsetM: 6}}, undefined, [1, 0]],
    ['the left half alone', {}, LEFT_HALF, [0, 0.5]],
    ['automatic shut-off', {hasAutoShutoff: true}, undefined, [0.4, 0]]
])(
    'measures road travel with %s',
    (description, job, sections, [inside, outside]) => {
        const measureBoom = createBoomMeter({widthM: 10, ...job}, [
            [createBox(1, 0, 100, 100)]
        ]);

        expect(
            measureBoom(SAMPLE, sections, createProjection(DEFAULT_ORIGIN))
        ).toEqual({
            insideShare: expect.closeTo(inside),
            outsideShare: expect.closeTo(outside)
        });
    }
);
