import {generateFieldDrive} from '../../dev/drives';
import {buildCoverageBoundary} from '../../geometry/boundary/buildCoverageBoundary';
import {getBoundaryAreaM2} from '../../geometry/boundary/measureBoundary';
import {createCoverage} from '../../geometry/coverage/createCoverage';
import {filterFixes} from '../../geometry/fixFilter';
import {runStepsSync} from '../../utils/runSteps';
import {createRectangleRing} from '../support/fields';

const closeGaps = (polygons, gapM = 10) =>
    runStepsSync(buildCoverageBoundary(polygons, gapM));
const countRings = boundary => boundary.map(polygon => polygon.length);

test('passes with narrow gaps become one part with square corners', () => {
    const passes = [0, 22, 44].map(x => [createRectangleRing({x, widthM: 20})]);

    const boundary = closeGaps(passes);

    expect(countRings(boundary)).toEqual([1]);
    expect(getBoundaryAreaM2(boundary)).toBeCloseTo(64 * 200, -1);
});

test('a pond stays a hole, and a missed strip does not', () => {
    const pond = createRectangleRing({x: 50, y: 50, widthM: 40, heightM: 30});
    const strip = createRectangleRing({x: 200, y: 20, widthM: 4, heightM: 160});

    const boundary = closeGaps([[createRectangleRing(), pond, strip]]);

    expect(countRings(boundary)).toEqual([2]);
    expect(getBoundaryAreaM2(boundary)).toBeCloseTo(80000 - 1200, -1);
});

test('ground on both sides of a wide waterway stays two parts', () => {
    const sides = [0, 115].map(x => [createRectangleRing({x, widthM: 100})]);

    expect(countRings(closeGaps(sides))).toEqual([1, 1]);
});

test('no coverage gives no boundary', () => {
    expect(closeGaps([])).toEqual([]);
});

test('a job that is closed tile by tile has no seams', () => {
    const coverage = createCoverage({widthM: 12});
    filterFixes(
        generateFieldDrive({
            widthM: 12,
            passCount: 20,
            overlapRatio: -0.1,
            noiseM: 0.5,
            jitterM: 0.3
        })
    ).forEach(point => coverage.addPoint(point));
    const {covered} = runStepsSync(coverage.buildOutline());

    const boundary = closeGaps(covered, 6);

    expect(covered.flat(2).length).toBeGreaterThan(1000);
    expect(countRings(boundary)).toEqual([1]);
    // 20 passes 13.2 m apart, with turns that reach 12.6 m past each end.
    expect(getBoundaryAreaM2(boundary)).toBeGreaterThan(262 * 415);
    expect(getBoundaryAreaM2(boundary)).toBeLessThan(263 * 425);
});
