import {
    DEFAULT_ORIGIN,
    generateCircleDrive,
    generateDrive,
    generateFieldDrive
} from '../../dev/drives';
import {createApproachDetector} from '../../geometry/createApproachDetector';
import {createProjection} from '../../geometry/projection';

const {projectPosition} = createProjection(DEFAULT_ORIGIN);
const NOISE = {noiseM: 0.5, jitterM: 0.15};
const toWaypoints = pairs => pairs.map(([x, y]) => ({x, y}));
const driveNorth = (x, options) =>
    generateDrive(
        toWaypoints([
            [x, 0],
            [x, 300]
        ]),
        options
    );
const isInSquare = ({x, y}, inset = 0) =>
    Math.min(x, y) >= inset && Math.max(x, y) <= 300 - inset;

/** Each warning with the `{x, y}` at which it began. The predicates take `{x, y}`. */
function listWarnings(
    fixes,
    {widthM = 10, isCovered = () => false, isInField = () => true}
) {
    const detector = createApproachDetector({
        widthM,
        getGround(position) {
            const vertex = projectPosition(position);
            if (!isInField(vertex)) {
                return 'outside';
            }
            return isCovered(vertex) ? 'covered' : 'open';
        }
    });
    const approaches = fixes.map(detector.addPosition);
    return approaches.flatMap((approach, index) =>
        approach && approach !== approaches[index - 1]
            ? {approach, ...projectPosition(fixes[index])}
            : []
    );
}

test.each([
    [2, 1],
    [4, 1],
    [4, 10],
    [8, 1]
])(
    'at %d m/s and %d Hz, a headland is announced once, 4.5 to 6 s ahead',
    (speedMps, rateHz) => {
        const warnings = listWarnings(driveNorth(0, {speedMps, rateHz}), {
            isCovered: ({y}) => y > 201 && y < 230
        });

        const leadTimeS = (201 - warnings[0].y) / speedMps;
        expect(warnings.map(({approach}) => approach)).toEqual(['covered']);
        expect(leadTimeS).toBeGreaterThanOrEqual(4.5);
        expect(leadTimeS).toBeLessThanOrEqual(6);
    }
);

test.each([2, 4, 8])(
    "at %d m/s, a phone's jitter hides no headland",
    speedMps => {
        const seeds = [...Array(20).keys()];

        const warningCounts = seeds.map(
            seed =>
                listWarnings(
                    driveNorth(0, {speedMps, seed, noiseM: 1.5, jitterM: 0.4}),
                    {isCovered: ({y}) => y > 200}
                ).length
        );

        expect(warningCounts).toEqual(seeds.map(() => 1));
    }
);

test('the edge is announced on a pass through the field', () => {
    const warnings = listWarnings(driveNorth(150), {isInField: isInSquare});

    expect(warnings).toMatchObject([{approach: 'outside'}]);
});

test('the edge behind a covered headland is not announced as well', () => {
    const warnings = listWarnings(driveNorth(150), {
        isInField: isInSquare,
        isCovered: ({y}) => y > 290
    });

    expect(warnings).toMatchObject([{approach: 'covered'}]);
});

test('a headland at 30 degrees is announced before the center meets it', () => {
    const isInField = ({x, y}) => y < 200 + Math.sqrt(3) * x;

    const [warning] = listWarnings(driveNorth(0), {widthM: 27, isInField});

    expect(warning.y).toBeLessThan(200);
});

test.each([3, 10, 27])(
    'a pass %d m wide that overlaps its neighbor by a third is silent',
    widthM => {
        const warnings = listWarnings(driveNorth(0, NOISE), {
            widthM,
            isCovered: ({x}) => x < -widthM / 6
        });

        expect(warnings).toEqual([]);
    }
);

test.each([30, 60, 120, 400])(
    'a narrow pass inside a covered circle of radius %d m is silent',
    radiusM => {
        const warnings = listWarnings(
            generateCircleDrive({radiusM, ...NOISE}),
            {widthM: 3, isCovered: ({x, y}) => Math.hypot(x, y) > radiusM + 1.5}
        );

        expect(warnings).toEqual([]);
    }
);

test.each([
    ['first', 5],
    ['second', 15]
])('the %s headland lap is silent, also at its corners', (_, inset) => {
    const far = 300 - inset;
    const lap = toWaypoints([
        [inset, inset],
        [inset, far],
        [far, far],
        [far, inset],
        [inset, inset]
    ]);

    const warnings = listWarnings(generateDrive(lap, NOISE), {
        isInField: isInSquare,
        isCovered: vertex => !isInSquare(vertex, inset - 5)
    });

    expect(warnings).toEqual([]);
});

test.each([6, 27])(
    'at a width of %d m, each pass warns once and no turn does',
    widthM => {
        const fixes = generateFieldDrive({
            widthM,
            passLengthM: 200,
            passCount: 4,
            ...NOISE
        });

        const warnings = listWarnings(fixes, {
            widthM,
            isCovered: ({y}) => y < 0 || y > 200
        });

        expect(warnings.map(({y}) => y > 0 && y < 200)).toEqual(
            Array(4).fill(true)
        );
    }
);

test('driving over covered ground is silent', () => {
    expect(listWarnings(driveNorth(0), {isCovered: () => true})).toEqual([]);
});

test('half a boom looks ahead of its working part', () => {
    const fixes = driveNorth(0).map(fix => ({...fix, centerOffsetM: 7}));

    const warnings = listWarnings(fixes, {
        widthM: 28,
        isCovered: ({x, y}) => x < 1 || y > 200
    });

    expect(warnings).toMatchObject([{approach: 'covered'}]);
});
