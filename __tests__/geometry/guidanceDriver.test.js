import {DEFAULT_ORIGIN, DEFAULT_START_TIME} from '../../dev/drives';
import {createCoverage} from '../../geometry/coverage/createCoverage';
import {createFixFilter} from '../../geometry/fixFilter';
import {createGuidance} from '../../geometry/guidance';
import {createGuidanceLine} from '../../geometry/guidanceLine';
import {getGeodesicDestination} from '../support/geodesic';

const PASS_COUNT = 8;
const PASS_STEP_COUNT = 100;
const STEP_M = 4;
const TURN_DEG_PER_METER = 3;
const DAMPING_DEG_PER_METER = 10;
// Each pass starts off its line and, uncorrected, drifts 14 m from it.
const ENTRY_ERROR_WIDTHS = 0.15;
const ENTRY_HEADING_ERROR_DEG = 2;

/** The distance as the lightbar displays it, positive to the right. */
function readLightbar({side, lightCount, distanceM}) {
    const displayedM = lightCount === 0 ? 0 : Math.round(distanceM * 10) / 10;
    return side === 'left' ? -displayedM : displayedM;
}

/** A driver who turns by what the lightbar shows and by how it changes. */
function* drivePass({start, bearingDeg, getSteering}) {
    let fix = {
        ...start,
        accuracyM: 1,
        speedMps: STEP_M,
        headingDeg: bearingDeg + ENTRY_HEADING_ERROR_DEG
    };
    let previousM = readLightbar(getSteering(fix));
    for (let step = 0; step <= PASS_STEP_COUNT; step += 1) {
        yield fix;
        const readingM = readLightbar(getSteering(fix));
        const turnDeg =
            readingM * TURN_DEG_PER_METER +
            (readingM - previousM) * DAMPING_DEG_PER_METER;
        const headingDeg = (fix.headingDeg + turnDeg + 360) % 360;
        previousM = readingM;
        fix = {
            ...fix,
            ...getGeodesicDestination(fix, STEP_M, headingDeg),
            t: fix.t + 1000,
            headingDeg
        };
    }
}

/** Each pass starts near one width from where the last ended, in the opposite direction. */
function coverField({widthM, bearingDeg, getSteering}) {
    const coverage = createCoverage({widthM});
    let start = {...DEFAULT_ORIGIN, t: DEFAULT_START_TIME};

    for (let passIndex = 0; passIndex < PASS_COUNT; passIndex += 1) {
        const fixFilter = createFixFilter();
        const fixes = [
            ...drivePass({
                start,
                bearingDeg: (bearingDeg + passIndex * 180) % 360,
                getSteering
            })
        ];
        fixes.flatMap(fixFilter.addFix).forEach(coverage.addPoint);
        const end = fixes.at(-1);
        const errorWidths = ENTRY_ERROR_WIDTHS * (passIndex % 3 === 0 ? 1 : -1);
        start = {
            ...getGeodesicDestination(
                end,
                widthM * (1 + errorWidths),
                bearingDeg + 90
            ),
            t: end.t + 30000
        };
    }
    return coverage.getTotals();
}

function createLightbar(widthM, bearingDeg) {
    const b = getGeodesicDestination(DEFAULT_ORIGIN, 400, bearingDeg);
    const line = createGuidanceLine(DEFAULT_ORIGIN, b);
    return createGuidance({line, widthM}).getSteering;
}

describe.each([
    [9.144, 0],
    [18, 115],
    [27.432, 250]
])(
    'steering a %d m implement by the lightbar at %d degrees',
    (widthM, bearingDeg) => {
        let totals;

        beforeAll(() => {
            const getSteering = createLightbar(widthM, bearingDeg);
            totals = coverField({widthM, bearingDeg, getSteering});
        });

        test('covers the field', () => {
            const fieldM2 = PASS_COUNT * PASS_STEP_COUNT * STEP_M * widthM;

            expect(totals.areaM2 / fieldM2).toBeGreaterThan(0.97);
        });

        test('overlaps under 2%', () => {
            expect(totals.overlapM2 / totals.areaM2).toBeLessThan(0.02);
        });

        test('misses under 1%', () => {
            expect(totals.missedM2 / totals.areaM2).toBeLessThan(0.01);
        });
    }
);

test('the same driver without the lightbar fails those limits', () => {
    const {areaM2, overlapM2, missedM2} = coverField({
        widthM: 18,
        bearingDeg: 0,
        getSteering: () => ({side: null, lightCount: 0})
    });

    expect((overlapM2 + missedM2) / areaM2).toBeGreaterThan(0.03);
});
