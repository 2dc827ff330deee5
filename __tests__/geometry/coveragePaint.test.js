import {
    generateDrive,
    generateFieldDrive,
    generateStraightDrive
} from '../../dev/drives';
import {createCoverage} from '../../geometry/coverage/createCoverage';
import {joinIntoPolygon} from '../../geometry/coverage/paint/bridges';
import {getArea, getRingArea} from '../../geometry/polygons/rings';
import {createChunks} from '../../geometry/coverage/paint/chunks';
import {createCacheStore} from '../../geometry/coverage/cacheStore';
import {
    coverDrives,
    expectWithin,
    filterFixes,
    listLayersAt,
    toPosition,
    toWaypoints
} from '../support/coverDrive';
import {getGeodesicAreaM2} from '../support/geodesic';

const WIDTH_M = 12;

const getLayerAreaM2 = (coverage, layer) =>
    getGeodesicAreaM2(
        coverage
            .getPaint()
            .filter(polygon => polygon.layer === layer)
            .map(({rings}) => rings)
    );

/** Whether two edges cross, each with both ends more than about 1 cm from the other's line. */
function hasCrossing(rings) {
    const edges = rings.flatMap(ring =>
        ring.slice(1).map((end, index) => [ring[index], end])
    );
    const getSide = ([[x1, y1], [x2, y2]], [x, y]) => {
        const offset =
            ((x2 - x1) * (y - y1) - (y2 - y1) * (x - x1)) /
            Math.hypot(x2 - x1, y2 - y1);
        return Math.abs(offset) > 1e-7 ? Math.sign(offset) : 0;
    };
    const separatesEnds = (edge, [start, end]) =>
        getSide(edge, start) * getSide(edge, end) < 0;
    return edges.some(a =>
        edges.some(b => separatesEnds(a, b) && separatesEnds(b, a))
    );
}

test('paint reaches the last point and no further', () => {
    const coverage = coverDrives(
        WIDTH_M,
        generateStraightDrive({lengthM: 101.2, rateHz: 10})
    );
    expect(listLayersAt(coverage, toPosition(1, 101.1))).toEqual(['covered']);
    expect(listLayersAt(coverage, toPosition(1, 101.3))).toEqual([]);
});

test('a noisy single pass draws no overlap', () => {
    const coverage = coverDrives(
        27.43,
        generateStraightDrive({lengthM: 2000, noiseM: 1.5})
    );
    expect(getLayerAreaM2(coverage, 'overlap')).toBe(0);
});

test('a short reversal is drawn as overlap', () => {
    const coverage = coverDrives(
        WIDTH_M,
        generateDrive(
            toWaypoints([
                [0, 0],
                [0, 44],
                [0, 36]
            ])
        )
    );
    expectWithin(getLayerAreaM2(coverage, 'overlap'), 8 * WIDTH_M, 1);
});

test('the inside of a turn tighter than the boom is drawn as overlap', () => {
    const coverage = coverDrives(
        30,
        generateFieldDrive({
            widthM: 10,
            passLengthM: 60,
            passCount: 2,
            rateHz: 5
        })
    );
    expect(listLayersAt(coverage, toPosition(5, 57))).toEqual([
        'covered',
        'overlap'
    ]);
});

test('separate pieces, one inside the hole of another, are drawn as one polygon with their area', () => {
    const createSquare = (x, y, side) =>
        toWaypoints([
            [x, y],
            [x + side, y],
            [x + side, y + side],
            [x, y + side]
        ]);
    const rings = [
        createSquare(1000, 1000, 9000),
        createSquare(2000, 2000, 7000).reverse(),
        createSquare(4000, 4000, 2000),
        createSquare(12000, 1000, 3000)
    ];
    const polygon = joinIntoPolygon(rings, 100000);
    expect(polygon.map(ring => getRingArea(ring) > 0)).toEqual([true, false]);
    expectWithin(getArea(polygon), getArea(rings), getArea(rings) * 0.002);
});

describe('a noisy field', () => {
    const points = filterFixes(
        generateFieldDrive({
            widthM: WIDTH_M,
            fixCount: 1500,
            noiseM: 1.5,
            accuracyM: 1,
            headingDeg: 20
        })
    );
    const coverage = createCoverage({widthM: WIDTH_M});
    const paints = [];

    beforeAll(() => {
        points.slice(0, -60).forEach(coverage.addPoint);
        for (const point of points.slice(-60)) {
            coverage.addPoint(point);
            paints.push(coverage.getPaint());
        }
    });

    test('is painted exactly once, without cracks or double paint between chunks', () => {
        const {areaM2} = coverage.getTotals();
        expectWithin(
            getLayerAreaM2(coverage, 'covered'),
            areaM2,
            areaM2 * 0.001
        );
    });

    test('draws its missed area', () => {
        const {missedM2} = coverage.getTotals();
        expectWithin(
            getLayerAreaM2(coverage, 'missed'),
            missedM2,
            missedM2 * 0.03
        );
    });

    test('has no edge that crosses another of its polygon', () => {
        expect(
            coverage.getPaint().filter(({rings}) => hasCrossing(rings))
        ).toEqual([]);
    });

    test('has unique polygon ids', () => {
        const ids = coverage.getPaint().map(({id}) => id);
        expect(new Set(ids).size).toBe(ids.length);
    });

    test('changes only a few polygons with each point', () => {
        const changedCounts = paints
            .slice(1)
            .map(
                (paint, index) =>
                    paint.filter(polygon => !paints[index].includes(polygon))
                        .length
            );
        expect(Math.max(...changedCounts)).toBeLessThanOrEqual(15);
    });
});

test('30,000 points have few enough chunks for 390 polygons, however many cells they paint', () => {
    const chunks = createChunks({
        store: createCacheStore({cacheEntries: [], settings: {}}),
        getVertexCount: () => 100,
        onDeactivate: () => {}
    });
    for (let pointCount = 0; pointCount < 30000; pointCount += 1) {
        chunks.registerChangedCells([`${pointCount},0`], {
            pointCount,
            layerCount: 3
        });
    }
    expect((chunks.getChunkCount() + 1) * 3).toBeLessThanOrEqual(390);
});
