import {generateCircleDrive, generateStraightDrive} from '../../dev/drives';
import {
    getBearingDeg,
    getBounds,
    getDestination,
    getDistanceM
} from '../../geometry/measure';
import {createProjection} from '../../geometry/projection';
import {createTrackMeter} from '../../geometry/trackMeter';
import {expectWithin, filterFixes} from '../support/coverDrive';
import {getGeodesicDestination} from '../support/geodesic';

describe.each([
    ['the equator', {lat: 0, lon: 30}, 10],
    ['Iowa', {lat: 42, lon: -93.6}, 135],
    ['the far north', {lat: 70, lon: 25}, 250],
    ['the antimeridian', {lat: -16.8, lon: 179.99}, 80]
])('2 km from an origin at %s', (_, origin, bearingDeg) => {
    const expected = getGeodesicDestination(origin, 2000, bearingDeg);

    test('the distance is the geodesic distance', () => {
        expect(getDistanceM(origin, expected)).toBeCloseTo(2000, 2);
    });

    test('the bearing is the geodesic azimuth', () => {
        expect(getBearingDeg(origin, expected)).toBeCloseTo(bearingDeg, 4);
    });

    test('the destination is the geodesic destination', () => {
        const {lat, lon} = getDestination(origin, 2000, bearingDeg);
        expect(lat).toBeCloseTo(expected.lat, 8);
        expect(lon).toBeCloseTo(expected.lon, 8);
    });
});

test('unproject inverts project far from the origin', () => {
    const {projectPosition, unprojectPoint} = createProjection({
        lat: 55,
        lon: 10
    });
    const {x, y} = projectPosition(unprojectPoint({x: 120000, y: -90000}));
    expect(x).toBeCloseTo(120000, 4);
    expect(y).toBeCloseTo(-90000, 4);
});

describe('getBounds', () => {
    test('spans nested coordinates', () => {
        expect(
            getBounds([
                [
                    [
                        [1, 5],
                        [3, 2]
                    ]
                ],
                [[[-1, 4]]]
            ])
        ).toEqual({west: -1, south: 2, east: 3, north: 5});
    });

    test('takes the short way across the antimeridian', () => {
        expect(
            getBounds([
                [-179, 0],
                [179, 1]
            ])
        ).toMatchObject({west: 179, east: 181});
    });

    test('is null without coordinates', () => {
        expect(getBounds([])).toBeNull();
    });
});

describe('the track meter', () => {
    function measurePoints(points, state) {
        const meter = createTrackMeter(state);
        points.forEach(meter.addPoint);
        return meter;
    }

    test('is not inflated by jitter at 10 Hz', () => {
        const fixes = generateStraightDrive({
            lengthM: 401,
            speedMps: 1,
            rateHz: 10,
            jitterM: 0.03
        });
        expectWithin(
            measurePoints(filterFixes(fixes)).getDistanceM(),
            401,
            0.5
        );
    });

    test('follows the tight turns of an exact receiver', () => {
        const fixes = generateCircleDrive({
            radiusM: 1,
            lapCount: 5,
            speedMps: 1,
            rateHz: 10,
            accuracyM: 0.02
        });
        expectWithin(measurePoints(fixes).getDistanceM(), 10 * Math.PI, 0.1);
    });

    test('leaves out the gap between segments', () => {
        const fixes = generateStraightDrive({lengthM: 400}).filter(
            (_, index) => index <= 40 || index >= 60
        );
        expect(measurePoints(filterFixes(fixes)).getDistanceM()).toBeCloseTo(
            320,
            1
        );
    });

    test('resumes exactly from its state', () => {
        const points = filterFixes(
            generateStraightDrive({lengthM: 100, rateHz: 10, noiseM: 1})
        );
        const state = JSON.parse(
            JSON.stringify(measurePoints(points.slice(0, 77)).getState())
        );
        expect(measurePoints(points.slice(77), state).getDistanceM()).toBe(
            measurePoints(points).getDistanceM()
        );
    });
});
