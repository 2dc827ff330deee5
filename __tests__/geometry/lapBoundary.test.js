import {generateCircleDrive} from '../../dev/drives';
import {buildLapBoundary} from '../../geometry/boundary/lap/buildLapBoundary';
import {createLap} from '../../geometry/boundary/lap/createLap';
import {
    getBoundaryAreaM2,
    isInsideBoundary
} from '../../geometry/boundary/measureBoundary';
import {filterFixes} from '../../geometry/fixFilter';
import {runStepsSync} from '../../utils/runSteps';
import {EDGE, FIELD_M2, generatePath, LAP_PATH} from '../support/boundaryDrive';
import {getFarmPosition} from '../support/fields';

function formatArc([x, y], radiusM, startDeg, endDeg) {
    return Array.from({length: 13}, (_, index) => {
        const angle =
            ((startDeg + ((endDeg - startDeg) * index) / 12) * Math.PI) / 180;
        return [x + radiusM * Math.cos(angle), y + radiusM * Math.sin(angle)];
    }).join(' ');
}

function driveLap(...passes) {
    const lap = createLap();
    passes.flatMap(filterFixes).forEach(lap.addPoint);
    return lap;
}

const buildBoundary = (positions, edge = EDGE) =>
    runStepsSync(buildLapBoundary(positions, edge));
const driveBoundary = (fixes, edge) =>
    buildBoundary(driveLap(fixes).getPositions(), edge);

const getAreaError = (boundary, expectedM2 = FIELD_M2) =>
    Math.abs(getBoundaryAreaM2(boundary) / expectedM2 - 1);

describe.each([
    ['a whole lap', LAP_PATH],
    [
        'a start in the middle of a side',
        '200,10 390,10 390,190 10,190 10,10 200,10'
    ],
    ['a lap that stops 100 m short', '10,10 390,10 390,190 10,190 10,110'],
    ['three sides', '10,10 390,10 390,190 10,190'],
    ['a lap overshot around a corner', `${LAP_PATH} 390,10 390,100`],
    [
        'two and a half laps',
        `${LAP_PATH} 390,10 390,190 10,190 10,10 390,10 390,190`
    ],
    [
        'a lead-in from the road and an overshoot',
        '100,-80 100,10 390,10 390,190 10,190 10,10 300,10'
    ],
    ['driving away without Finish', `${LAP_PATH} 10,-300 300,-300`],
    [
        'backing up along a side',
        '10,10 200,10 150,11 200,10 390,10 390,190 10,190 10,10'
    ],
    [
        'a trip out of the gate and back',
        '10,10 200,10 200,-60 201,10 390,10 390,190 10,190 10,10'
    ],
    [
        'a rounded turn',
        `10,10 ${formatArc([380, 20], 10, -90, 0)} 390,190 10,190 10,10`
    ],
    [
        'backing into a corner',
        `10,10 ${formatArc(
            [380, 20],
            10,
            -90,
            0
        )} 390,30 390,6 390,190 10,190 10,10`
    ],
    [
        'a three-point turn',
        `10,10 ${formatArc([397, 17], 7, -90, -180)} 390,4 390,190 10,190 10,10`
    ],
    [
        'a loop outside a corner',
        `10,10 ${formatArc([398, 2], 8, 90, -180)} 390,190 10,190 10,10`
    ]
])('%s', (name, path) => {
    test('gives the area of the field', () => {
        expect(getAreaError(driveBoundary(generatePath(path)))).toBeLessThan(
            0.002
        );
    });

    test('reaches the corner and does not pass it', () => {
        const boundary = driveBoundary(generatePath(path));
        const isInside = (x, y) =>
            isInsideBoundary(boundary, getFarmPosition(x, y));

        expect([
            isInside(398.5, 1.5),
            isInside(402, 2),
            isInside(398, -2)
        ]).toEqual([true, false, false]);
    });

    test('is within 1% with the drift of a phone, also in the preview', () => {
        const lap = driveLap(generatePath(path, {noiseM: 1, jitterM: 0.3}));

        expect(getAreaError(buildBoundary(lap.getPositions()))).toBeLessThan(
            0.01
        );
        expect(
            getAreaError(buildBoundary(lap.getPreview().positions))
        ).toBeLessThan(0.01);
    });
});

test.each([
    ['counterclockwise', 'left', LAP_PATH, 360 * 160],
    ['clockwise', 'left', '10,10 10,190 390,190 390,10 10,10', FIELD_M2],
    ['clockwise', 'right', '10,10 10,190 390,190 390,10 10,10', 360 * 160]
])('%s with the edge on the %s', (direction, side, path, expectedM2) => {
    const boundary = driveBoundary(generatePath(path), {side, offsetM: 10});

    expect(getAreaError(boundary, expectedM2)).toBeLessThan(0.002);
});

test('an overshoot around an inner corner neither adds nor removes ground', () => {
    const side = '190,190 10,190 10,10 390,10 390,90 190,90';
    const boundary = driveBoundary(
        generatePath(`390,90 190,90 ${side} 190,190 10,190`)
    );

    expect(getAreaError(boundary, 60000)).toBeLessThan(0.002);
});

test('a pause cuts straight across', () => {
    const lap = driveLap(
        generatePath('10,10 100,10'),
        generatePath('300,10 390,10 390,190 10,190 10,10')
    );

    expect(getAreaError(buildBoundary(lap.getPositions()))).toBeLessThan(0.002);
});

test('the two sides of a narrow neck do not close the lap', () => {
    const lap = driveLap(
        generatePath(
            '0,0 100,0 100,47 200,47 200,0 300,0 300,100 200,100 200,53 100,53 100,100 0,100 0,40'
        )
    );
    const boundary = buildBoundary(lap.getPositions(), {...EDGE, offsetM: 0});

    expect(lap.getPreview().isClosed).toBe(false);
    expect(getAreaError(boundary, 20600)).toBeLessThan(0.005);
});

test.each([25, 60, 400])('a circle of %d m stays round', radiusM => {
    const boundary = driveBoundary(
        generateCircleDrive({radiusM, speedMps: 2.5})
    );

    expect(getAreaError(boundary, Math.PI * (radiusM + 10) ** 2)).toBeLessThan(
        0.01
    );
});

test('the preview of a pivot is within 0.5% of its area', () => {
    const lap = driveLap(generateCircleDrive({radiusM: 400}));

    expect(
        getAreaError(
            buildBoundary(lap.getPreview().positions),
            Math.PI * 410 ** 2
        )
    ).toBeLessThan(0.005);
});

test('a drive there and back encloses nothing', () => {
    expect(driveBoundary(generatePath('0,0 300,0 0,1'))).toEqual([]);
});

test('the preview has as many positions after two hours as after two minutes', () => {
    const lap = createLap();
    const fixes = generateCircleDrive({radiusM: 5000}).slice(0, 7200);
    fixes.slice(0, 120).forEach(lap.addPoint);
    const earlyCount = lap.getPreview().positions.length;

    fixes.slice(120).forEach(lap.addPoint);

    expect(lap.getPreview().positions).toHaveLength(earlyCount);
});
