import {
    generateCircleDrive,
    generateFieldDrive,
    generateStraightDrive
} from '../../dev/drives';
import {uniteWithoutCrossings} from '../../geometry/polygons/snapping';
import {createStitcher} from '../../geometry/polygons/stitching';
import {runStepsSync} from '../../utils/runSteps';
import {
    coverDrives,
    expectWithin,
    filterFixes,
    toWaypoints
} from '../support/coverDrive';
import {getGeodesicAreaM2} from '../support/geodesic';

const buildOutline = (widthM, ...drives) =>
    runStepsSync(coverDrives(widthM, ...drives).buildOutline());
const countRings = polygons => polygons.map(rings => rings.length);

test('a job without points has an empty outline', () => {
    expect(buildOutline(10)).toEqual({covered: [], overlap: [], missed: []});
});

test('a long diagonal pass is one polygon without holes', () => {
    expect(
        countRings(
            buildOutline(
                10,
                generateStraightDrive({lengthM: 2000, headingDeg: 40})
            ).covered
        )
    ).toEqual([1]);
});

test('concentric laps are two polygons, each with its own hole', () => {
    const {covered} = buildOutline(
        10,
        ...[150, 50].map(radiusM =>
            generateCircleDrive({radiusM, lapCount: 1.1})
        )
    );
    expect(countRings(covered)).toEqual([2, 2]);
    expectWithin(getGeodesicAreaM2([covered[1]]), 2 * Math.PI * 50 * 10, 10);
});

test('a pass across the antimeridian is cut there', () => {
    const {covered} = buildOutline(
        10,
        generateStraightDrive({
            lengthM: 400,
            headingDeg: 90,
            origin: {lat: -16.8, lon: 179.998}
        })
    );
    expect(
        covered
            .map(([ring]) =>
                ring.map(([lon]) => lon).find(lon => Math.abs(lon) >= 180)
            )
            .sort()
    ).toEqual([-180, 180]);
    expectWithin(getGeodesicAreaM2(covered), 4000, 8);
});

test('points added during the build are not part of the outline', () => {
    const coverage = coverDrives(10, generateStraightDrive({lengthM: 400}));
    const steps = coverage.buildOutline();
    filterFixes(generateStraightDrive({lengthM: 400, headingDeg: 5})).forEach(
        coverage.addPoint
    );
    expectWithin(getGeodesicAreaM2(runStepsSync(steps).covered), 4000, 8);
});

describe.each([3, 27.43])('the outline of a noisy field at %d m', widthM => {
    const coverage = coverDrives(
        widthM,
        generateFieldDrive({
            widthM,
            passLengthM: 200,
            passCount: 12,
            noiseM: 1.5,
            accuracyM: 1,
            headingDeg: 65
        })
    );
    const outline = runStepsSync(coverage.buildOutline());
    const polygons = Object.values(outline).flat();

    test('has the covered and missed areas', () => {
        const {areaM2, missedM2} = coverage.getTotals();
        expectWithin(
            getGeodesicAreaM2(outline.covered),
            areaM2,
            areaM2 * 0.002
        );
        expectWithin(
            getGeodesicAreaM2(outline.missed),
            missedM2,
            missedM2 * 0.02
        );
    });

    test('has counterclockwise exteriors and clockwise holes', () => {
        expect(
            polygons.map(rings =>
                rings.map(ring => getGeodesicAreaM2([[ring]]) > 0)
            )
        ).toEqual(polygons.map(rings => rings.map((_, index) => index === 0)));
    });

    test('has rings that repeat only their first vertex, as their last', () => {
        for (const ring of polygons.flat()) {
            expect(ring[ring.length - 1]).toEqual(ring[0]);
            expect(new Set(ring.map(String)).size).toBe(ring.length - 1);
        }
    });

    test('reports rising progress', () => {
        const ratios = [...coverage.buildOutline()];
        expect(ratios).toEqual([...ratios].sort((a, b) => a - b));
        expectWithin(ratios[ratios.length - 1], 0.95, 0.05);
    });
});

test('an edge that grazes a vertex is bent through it', () => {
    const rings = [
        toWaypoints([
            [0, 0],
            [1000, 0],
            [1000, 301]
        ]),
        toWaypoints([
            [500, 151],
            [600, 400],
            [400, 400]
        ])
    ];
    const vertices = uniteWithoutCrossings(rings).flat();
    expect(vertices.filter(({x, y}) => x === 500 && y === 151)).toHaveLength(2);
});

test('areas that touch at two vertices are stitched as two exteriors', () => {
    const stitcher = createStitcher(1000);
    stitcher.addRings([
        toWaypoints([
            [1, 5],
            [5, 1],
            [9, 5],
            [5, 4],
            [1, 5],
            [5, 6],
            [9, 5],
            [5, 9]
        ])
    ]);
    const rings = runStepsSync(stitcher.buildRings());
    expect(rings.map(ring => ring.map(({y}) => y).sort()).sort()).toEqual([
        [1, 4, 5, 5],
        [5, 5, 6, 9]
    ]);
});
