import fc from 'fast-check';

import {createCoverage} from '../../geometry/coverage/createCoverage';
import {UNITS_PER_METER} from '../../geometry/coverage/units';
import {getLineLength} from '../../geometry/polygons/vectors';
import {getAppliedAreaM2} from '../../utils/record/amounts';
import {expectWithin, toWaypoints} from '../support/coverDrive';
import {
    coverPoints,
    createBox,
    generatePoints
} from '../support/implementDrives';

const PARAMETERS = {seed: 14, numRuns: 12};
/** Symmetric about the y axis, so that it is its own mirror image. */
const BOUNDARY = [[createBox(-30, -30, 30, 30), createBox(-8, 10, 8, 25)]];
const STATES_POINT_COUNT = 9;

const coordinate = fc.integer({min: -40, max: 40});
const offsetM = fc.oneof(fc.constant(0), fc.integer({min: -6, max: 10}));
const scenarios = fc.record({
    pairs: fc.uniqueArray(fc.tuple(coordinate, coordinate), {
        minLength: 3,
        maxLength: 7,
        selector: String
    }),
    speedMps: fc.constantFrom(1.3, 3.1, 9.1),
    sectionWidthsM: fc.array(fc.integer({min: 1, max: 4}), {
        minLength: 1,
        maxLength: 5
    }),
    rearOffsetM: offsetM,
    sideOffsetM: offsetM,
    isTowed: fc.boolean(),
    hasAutoShutoff: fc.boolean(),
    boundary: fc.constantFrom(null, BOUNDARY),
    statesCycle: fc.array(
        fc.array(fc.constantFrom('1', '1', '0'), {minLength: 5, maxLength: 5}),
        {minLength: 1, maxLength: 4}
    )
});

function buildJob({
    hasAutoShutoff,
    boundary,
    sectionWidthsM,
    rearOffsetM,
    sideOffsetM,
    isTowed
}) {
    return {
        widthM: sectionWidthsM.reduce((sum, widthM) => sum + widthM),
        implement: {sectionWidthsM, rearOffsetM, sideOffsetM, isTowed},
        hasAutoShutoff,
        boundary
    };
}

function buildPoints({pairs, speedMps, sectionWidthsM: widthsM, statesCycle}) {
    return generatePoints(pairs, {speedMps}).map((point, index) => {
        const digits =
            statesCycle[
                Math.floor(index / STATES_POINT_COUNT) % statesCycle.length
            ];
        return {
            ...point,
            sections: {
                states: digits.slice(0, widthsM.length).join(''),
                widthsM
            }
        };
    });
}

const getTotals = scenario =>
    coverPoints(buildJob(scenario), buildPoints(scenario)).getTotals();

const mirrorScenario = scenario => ({
    ...scenario,
    pairs: scenario.pairs.map(([x, y]) => [-x, y]),
    sectionWidthsM: [...scenario.sectionWidthsM].reverse(),
    sideOffsetM: -scenario.sideOffsetM,
    statesCycle: scenario.statesCycle.map(digits =>
        digits.slice(0, scenario.sectionWidthsM.length).reverse()
    )
});

/** The coverage plane's integer grid moves each side of the swath by up to half a unit. */
const getRoundingErrorM2 = ({pairs}) =>
    getLineLength(toWaypoints(pairs)) / UNITS_PER_METER;

const assertProperty = predicate =>
    fc.assert(fc.property(scenarios, predicate), PARAMETERS);

test('all sections on equals no sections', () => {
    assertProperty(values => {
        const scenario = {
            ...values,
            hasAutoShutoff: false,
            statesCycle: [[...'11111']]
        };
        const job = buildJob(scenario);
        const plainCoverage = coverPoints(
            {...job, implement: {...job.implement, sectionWidthsM: []}},
            buildPoints(scenario).map(({sections, ...point}) => point)
        );

        expect(getTotals(scenario)).toEqual(plainCoverage.getTotals());
    });
});

test('a mirrored drive and implement give the same totals', () => {
    assertProperty(scenario => {
        const totals = getTotals(scenario);

        const mirroredTotals = getTotals(mirrorScenario(scenario));

        for (const name of ['areaM2', 'overlapM2', 'outsideM2']) {
            expectWithin(
                mirroredTotals[name] ?? 0,
                totals[name] ?? 0,
                2 * getRoundingErrorM2(scenario)
            );
        }
    });
});

test('live totals, read and restored from the cache along the way, equal rebuilt ones', () => {
    assertProperty(scenario => {
        const job = buildJob(scenario);
        const entriesByKey = new Map();
        let coverage = createCoverage(job);

        buildPoints(scenario).forEach((point, index) => {
            coverage.addPoint(point);
            if (index % 7 === 0) {
                coverage.getTotals();
                coverage
                    .takeChangedEntries()
                    .forEach(entry => entriesByKey.set(entry.key, entry));
                coverage = createCoverage({
                    ...job,
                    cacheEntries: [...entriesByKey.values()]
                });
            }
        });

        expect(coverage.getTotals()).toEqual(getTotals(scenario));
    });
});

function expectNoIncreaseByShutoff(scenario) {
    const [withoutM2, withM2] = [false, true].map(hasAutoShutoff =>
        getAppliedAreaM2(getTotals({...scenario, hasAutoShutoff}))
    );

    expect(withM2).toBeLessThanOrEqual(
        withoutM2 + getRoundingErrorM2(scenario)
    );
}

test('automatic shut-off never raises the applied area', () => {
    assertProperty(expectNoIncreaseByShutoff);
});

test('a section that switches in a turn adds no paint beside the sections that stay on', () => {
    expectNoIncreaseByShutoff({
        pairs: [
            [-36, 35],
            [4, 4],
            [-9, 0],
            [7, -3],
            [30, 7]
        ],
        speedMps: 9.1,
        sectionWidthsM: [4, 1, 3, 4, 1],
        rearOffsetM: 2,
        sideOffsetM: 0,
        isTowed: true,
        boundary: BOUNDARY,
        statesCycle: [[...'10001'], [...'11110']]
    });
});

test("the totals do not depend on the vertex at which a boundary's ring starts", () => {
    const [[exterior, hole]] = BOUNDARY;
    const rotatedBoundary = [[[...exterior.slice(1), exterior[1]], hole]];

    assertProperty(scenario => {
        expect(getTotals({...scenario, boundary: rotatedBoundary})).toEqual(
            getTotals({...scenario, boundary: BOUNDARY})
        );
    });
});
