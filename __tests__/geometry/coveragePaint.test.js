import {
    generateDrive,
    generateFieldDrive,
    generateStraightDrive
} from '../../dev/drives';
import {createCoverage} from '../../geometry/coverage/createCoverage';
import {LAYERS} from '../../geometry/coverage/grid';
import {createChunks} from '../../geometry/coverage/paint/chunks';
import {createRecordStore} from '../../geometry/coverage/recordStore';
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

describe('a noisy field', () => {
    const points = filterFixes(
        generateFieldDrive({
            widthM: WIDTH_M,
            fixCount: 1500,
            noiseM: 1.5,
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

    test('joins the pieces of each layer of a chunk into one polygon', () => {
        expect(
            coverage.getPaint().filter(({id}) => !id.endsWith('-0'))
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
        store: createRecordStore({records: [], widthM: WIDTH_M}),
        onDeactivate: () => {}
    });
    for (let pointCount = 0; pointCount < 30000; pointCount += 1) {
        chunks.registerChangedCells([`${pointCount},0`], pointCount);
    }
    expect((chunks.getChunkCount() + 1) * LAYERS.length).toBeLessThanOrEqual(
        390
    );
});
