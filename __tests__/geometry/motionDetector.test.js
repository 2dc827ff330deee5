import {generateDrive, generateStraightDrive} from '../../dev/drives';
import {createPositionNoise} from '../../dev/drives/noise';
import {createNormalGenerator} from '../../dev/drives/random';
import {createProjection} from '../../geometry/projection';
import {
    coverDrives,
    expectWithin,
    filterFixes,
    toPosition,
    toWaypoints
} from '../support/coverDrive';
import {
    changeFixes,
    countSegments,
    DRIVE,
    getAreaM2,
    joinDrives,
    withMembers
} from '../support/faultyDrives';

const withSpeed = (fixes, speedMps) => withMembers(fixes, {speedMps});

/** Ten minutes of a phone's drift around `fix`. */
function generateStop(fix, seed) {
    const getError = createPositionNoise({
        noiseM: 1.5,
        jitterM: 0.1,
        rateHz: 1,
        seed
    });
    const {unprojectPoint} = createProjection(fix);
    return Array.from({length: 600}, () => ({
        ...fix,
        ...unprojectPoint(getError()),
        speedMps: 0
    }));
}

/** The same, with about a fifth of the reported speeds above 0.3 m/s. */
function generateStopWithSpeedNoise(stopFix, seed) {
    const getNormal = createNormalGenerator(-seed - 100);
    return generateStop(stopFix, seed).map(fix => ({
        ...fix,
        speedMps: 0.17 * Math.hypot(getNormal(), getNormal())
    }));
}

test.each([-1, 0, null])(
    'a speed of %p is derived from the positions',
    speedMps => {
        expect(filterFixes(withSpeed(DRIVE, speedMps))).toEqual(
            filterFixes(DRIVE)
        );
    }
);

test('a reported stop keeps no point and does not end the segment', () => {
    const fixes = joinDrives(
        DRIVE.slice(0, 50),
        generateStop(DRIVE[49], 1),
        DRIVE.slice(50)
    );
    expect(filterFixes(fixes)).toHaveLength(DRIVE.length);
    expect(countSegments(fixes)).toBe(1);
});

test.each([1, 2, 3])(
    'drift during a stop with unknown speed adds under 2%% (seed %d)',
    seed => {
        const fixes = joinDrives(
            DRIVE.slice(0, 50),
            generateStop(DRIVE[49], seed),
            DRIVE.slice(50)
        );
        const {areaM2, overlapM2} = coverDrives(
            10,
            withSpeed(fixes, null)
        ).getTotals();
        expectWithin(areaM2, 4000, 80);
        expect(overlapM2).toBeLessThan(80);
    }
);

test.each([1, 2, 3])(
    'a parked machine with unknown speed paints nothing (seed %d)',
    seed => {
        expect(
            getAreaM2(withSpeed(joinDrives(generateStop(DRIVE[0], seed)), null))
        ).toBe(0);
    }
);

test.each([0.4, 1])(
    'driving at %d m/s with unknown speed loses no ground',
    speedMps => {
        const fixes = generateStraightDrive({
            lengthM: 100,
            speedMps,
            rateHz: 5,
            jitterM: 0.01
        });
        expectWithin(getAreaM2(withSpeed(fixes, null)), 1000, 5);
    }
);

test('ground crept over between two stretches of driving is painted', () => {
    const creep = generateDrive(
        toWaypoints([
            [0, 196],
            [0, 200]
        ]),
        {speedMps: 0.1}
    );
    expectWithin(
        getAreaM2(
            withSpeed(
                joinDrives(DRIVE.slice(0, 50), creep, DRIVE.slice(51)),
                null
            )
        ),
        4000,
        5
    );
});

test('a reversal with unknown speed keeps its far end', () => {
    const fixes = generateDrive(
        toWaypoints([
            [0, 0],
            [0, 100],
            [0, 50]
        ]),
        {speedMps: 1}
    );
    const farthestLat = Math.max(
        ...filterFixes(withSpeed(fixes, null)).map(({lat}) => lat)
    );
    expect(farthestLat).toBeCloseTo(toPosition(0, 100).lat, 7);
});

test.each([1, 2, 3])(
    'noise in the reported speed of a stop adds no overlap (seed %d)',
    seed => {
        const fixes = joinDrives(
            DRIVE.slice(0, 50),
            generateStopWithSpeedNoise(DRIVE[49], seed),
            DRIVE.slice(50)
        );
        expect(coverDrives(10, fixes).getTotals().overlapM2).toBeLessThan(10);
    }
);

test.each([1, 2, 3])(
    'a parked machine with noise in its reported speed paints nothing (seed %d)',
    seed => {
        expect(
            getAreaM2(joinDrives(generateStopWithSpeedNoise(DRIVE[0], seed)))
        ).toBe(0);
    }
);

test('slow driving that begins with a reported stop loses no ground', () => {
    const slowDrive = generateStraightDrive({lengthM: 50, speedMps: 0.5});
    const stop = withSpeed(Array(30).fill(slowDrive[0]), 0);
    expectWithin(getAreaM2(joinDrives(stop, slowDrive)), 500, 5);
});

test('a switch to a source that reports every speed as 0 loses no ground', () => {
    const fixes = changeFixes(50, Infinity, fix => ({...fix, speedMps: 0}));
    expectWithin(getAreaM2(fixes), 4000, 2);
});

test.each([
    [4, 1],
    [4, 5],
    [null, 1]
])(
    'a stop of 20 minutes with jitter and no reported speed adds under 1.5%% (accuracy %p, seed %d)',
    (accuracyM, seed) => {
        const {unprojectPoint} = createProjection(DRIVE[49]);
        const getError = createPositionNoise({
            noiseM: 1.5,
            jitterM: 0.5,
            rateHz: 1,
            seed
        });
        const stop = Array.from({length: 1200}, () =>
            unprojectPoint(getError())
        );
        const fixes = withMembers(
            joinDrives(DRIVE.slice(0, 50), stop, DRIVE.slice(50)),
            {accuracyM, speedMps: null, headingDeg: null}
        );
        const {areaM2, overlapM2} = coverDrives(10, fixes).getTotals();
        expectWithin(areaM2 + overlapM2, 4000, 60);
    }
);

test.each([
    [
        'in two steps',
        [
            [3, 4],
            [16, 2],
            [10, -6],
            [11, -6],
            [12, 9]
        ]
    ],
    [
        'into another jump',
        [
            [15, 4],
            [15, 3],
            [16, 3],
            [-6, 12]
        ]
    ]
])(
    'a jump %s during a stop with unknown speed keeps no point',
    (_, offsets) => {
        const {unprojectPoint} = createProjection(DRIVE[49]);
        const stop = Array(30).fill(DRIVE[49]);
        const countPoints = jump =>
            filterFixes(
                withMembers(
                    joinDrives(
                        DRIVE.slice(0, 50),
                        stop,
                        jump,
                        stop,
                        DRIVE.slice(50)
                    ),
                    {speedMps: null, headingDeg: null}
                )
            ).length;
        const jump = toWaypoints(offsets).map(offset => ({
            ...DRIVE[49],
            ...unprojectPoint(offset)
        }));
        expect(countPoints(jump)).toBe(countPoints([]));
    }
);

test('a short move between two stops with unknown speed is painted', () => {
    const fixes = joinDrives(
        DRIVE.slice(0, 50),
        Array(30).fill(DRIVE[49]),
        DRIVE.slice(50, 53),
        Array(30).fill(DRIVE[52])
    );
    expectWithin(getAreaM2(withSpeed(fixes, null)), 2080, 5);
});

test('the end of a pass keeps a slow departure that was not yet certain', () => {
    const slowDrive = generateDrive(
        toWaypoints([
            [0, 196],
            [0, 202]
        ]),
        {speedMps: 0.5}
    );
    const fixes = joinDrives(
        DRIVE.slice(0, 50),
        Array(30).fill(DRIVE[49]),
        slowDrive
    );
    expectWithin(getAreaM2(withSpeed(fixes, null)), 2020, 5);
});

test('backing up 5 m at 5 Hz with unknown speed and heading is painted', () => {
    const generateLeg = (startY, endY, speedMps) =>
        generateDrive(
            toWaypoints([
                [0, startY],
                [0, endY]
            ]),
            {speedMps, rateHz: 5, accuracyM: null}
        );
    const fixes = [
        ...generateLeg(0, 100, 2),
        ...generateLeg(100, 95, 1).slice(1),
        ...generateLeg(95, 195, 2).slice(1)
    ].map((fix, index) => ({
        ...fix,
        t: 200 * index,
        speedMps: null,
        headingDeg: null
    }));

    const {overlapM2} = coverDrives(10, fixes).getTotals();

    expectWithin(overlapM2, 2 * 5 * 10, 10);
});
