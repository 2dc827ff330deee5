import {Geodesic} from 'geographiclib-geodesic';

import {toLatLon, toPosition} from '../../geometry/positions';
import {runStepsSync} from '../../utils/runSteps';
import {getGeodesicDestination} from '../support/geodesic';
import {createTestGuidance} from '../support/guidance';

const TOLERANCE_M = 0.05;

const createLine = (a, bearingDeg) => ({
    kind: 'straight',
    positions: [a, getGeodesicDestination(a, 400, bearingDeg)].map(toPosition)
});

/** The geodesic distance from a vertex to the geodesic through two others. */
function getCrossTrackM([lon, lat], [startLon, startLat], [endLon, endLat]) {
    const segment = Geodesic.WGS84.Inverse(startLat, startLon, endLat, endLon);
    const toVertex = Geodesic.WGS84.Inverse(startLat, startLon, lat, lon);
    const angleRad = ((toVertex.azi1 - segment.azi1) * Math.PI) / 180;
    return toVertex.s12 * Math.sin(angleRad);
}

/** Compares the ends of two adjacent lines, as drawn `rightM` beside A and 2 km ahead. */
function getLargestSpacingErrorM(line, widthM, rightM) {
    const [a, b] = line.positions.map(toLatLon);
    const bearingDeg = Geodesic.WGS84.Inverse(a.lat, a.lon, b.lat, b.lon).azi1;
    const position = getGeodesicDestination(
        getGeodesicDestination(a, 2000, bearingDeg),
        rightM,
        bearingDeg + 90
    );
    const {getSteering, buildLine} = createTestGuidance(line, {widthM});
    const steering = getSteering({
        ...position,
        headingDeg: bearingDeg,
        accuracyM: 1
    });
    const [[left], [right]] = [0, 1].map(offset =>
        runStepsSync(buildLine(steering, offset))
    );
    return Math.max(
        ...right.map(vertex =>
            Math.abs(getCrossTrackM(vertex, left[0], left.at(-1)) - widthM)
        )
    );
}

describe.each([0, 42, -35, 60, 70])('at latitude %d', lat => {
    test.each([0, 37, 90, 135, 200, 290])(
        'adjacent lines at heading %d are one width apart, also 2 km away',
        bearingDeg => {
            const line = createLine({lat, lon: 20}, bearingDeg);

            for (const widthM of [3, 27.432, 60]) {
                for (const rightM of [-2000, 0, 2000]) {
                    expect(
                        getLargestSpacingErrorM(line, widthM, rightM)
                    ).toBeLessThan(TOLERANCE_M);
                }
            }
        }
    );
});

test('lines keep their spacing across the antimeridian', () => {
    const line = createLine({lat: -17, lon: 179.999}, 80);

    expect(getLargestSpacingErrorM(line, 24, 5)).toBeLessThan(TOLERANCE_M);
});
