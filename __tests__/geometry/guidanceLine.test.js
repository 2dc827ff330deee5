import {Geodesic} from 'geographiclib-geodesic';

import {
    buildParallelLine,
    createGuidanceFrame,
    createGuidanceLine,
    shiftGuidanceLine
} from '../../geometry/guidanceLine';
import {getGeodesicDestination} from '../support/geodesic';

const TOLERANCE_M = 0.05;
const A = {lat: 42, lon: -93.5};

const createLine = (a, bearingDeg, baselineM = 400) =>
    createGuidanceLine(a, getGeodesicDestination(a, baselineM, bearingDeg));

/** The geodesic distance from a vertex to the geodesic through two others. */
function getCrossTrackM([lon, lat], [startLon, startLat], [endLon, endLat]) {
    const segment = Geodesic.WGS84.Inverse(startLat, startLon, endLat, endLon);
    const toVertex = Geodesic.WGS84.Inverse(startLat, startLon, lat, lon);
    const angleRad = ((toVertex.azi1 - segment.azi1) * Math.PI) / 180;
    return toVertex.s12 * Math.sin(angleRad);
}

function getLargestSpacingErrorM(line, widthM, lineIndex) {
    const extent = {widthM, startM: -2000, endM: 2000};
    const left = buildParallelLine(line, {...extent, lineIndex});
    const right = buildParallelLine(line, {
        ...extent,
        lineIndex: lineIndex + 1
    });
    const errorsM = left
        .slice(1)
        .map((end, index) =>
            Math.abs(getCrossTrackM(right[index], left[index], end) - widthM)
        );
    return Math.max(...errorsM);
}

describe.each([0, 42, -35, 60, 70])('at latitude %d', lat => {
    test.each([0, 37, 90, 135, 200, 290])(
        'adjacent lines at heading %d are one width apart, also 2 km away',
        bearingDeg => {
            const line = createLine({lat, lon: 20}, bearingDeg);

            for (const widthM of [3, 27.432, 60]) {
                const farIndex = Math.ceil(2000 / widthM);
                for (const lineIndex of [-farIndex, 0, farIndex]) {
                    expect(
                        getLargestSpacingErrorM(line, widthM, lineIndex)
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

test('line 0 passes through A and B', () => {
    const line = createLine(A, 63);
    const frame = createGuidanceFrame(line);

    expect(frame.project(line.a).acrossM).toBeCloseTo(0, 3);
    expect(frame.project(line.b).acrossM).toBeCloseTo(0, 3);
});

test('A and B under 30 m apart are refused', () => {
    expect(() => createLine(A, 0, 29)).toThrow(
        expect.objectContaining({code: 'baselineTooShort'})
    );
});

test('a line stores only the coordinates of its fixes', () => {
    const b = getGeodesicDestination(A, 31, 0);

    expect(createGuidanceLine({...A, t: 1}, {...b, t: 2})).toEqual({
        a: A,
        b,
        shiftM: 0
    });
});

test.each([
    [32, 2],
    [27, -3],
    [-11, -1]
])('a shift at %d m moves the nearest line by %d m', (eastM, expectedM) => {
    const position = getGeodesicDestination(A, eastM, 90);

    const {shiftM} = shiftGuidanceLine(createLine(A, 0), 10, position);

    expect(shiftM).toBeCloseTo(expectedM, 2);
});

test('a second shift builds on the first', () => {
    const shifted = {...createLine(A, 0), shiftM: 4};
    const position = getGeodesicDestination(A, 7, 90);

    expect(shiftGuidanceLine(shifted, 10, position).shiftM).toBeCloseTo(7, 2);
});
