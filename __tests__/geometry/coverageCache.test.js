import fc from 'fast-check';

import {generateFieldDrive, generateStraightDrive} from '../../dev/drives';
import {createCoverage} from '../../geometry/coverage/createCoverage';
import {runStepsSync} from '../../utils/runSteps';
import {coverDrives, filterFixes} from '../support/coverDrive';

const WIDTH_M = 6;
const FIXES = generateFieldDrive({
    widthM: WIDTH_M,
    passLengthM: 300,
    passCount: 6,
    noiseM: 1.5,
    accuracyM: 1,
    headingDeg: 30
});
const POINTS = filterFixes(FIXES);

const readResults = coverage => ({
    totals: coverage.getTotals(),
    paint: coverage.getPaint(),
    outline: runStepsSync(coverage.buildOutline())
});

test('a coverage restored at any points equals one that was never interrupted', () => {
    const expected = readResults(coverDrives(WIDTH_M, FIXES));
    fc.assert(
        fc.property(
            fc.array(fc.nat(POINTS.length), {minLength: 2, maxLength: 5}),
            cutIndexes => {
                const entriesByKey = new Map();
                const restoreCoverage = () =>
                    createCoverage({
                        widthM: WIDTH_M,
                        cacheEntries: [...entriesByKey.values()]
                    });
                const endIndexes = [
                    ...cutIndexes.sort((a, b) => a - b),
                    POINTS.length
                ];
                endIndexes.forEach((endIndex, index) => {
                    const coverage = restoreCoverage();
                    POINTS.slice(endIndexes[index - 1], endIndex).forEach(
                        coverage.addPoint
                    );
                    coverage
                        .takeChangedEntries()
                        .forEach(entry => entriesByKey.set(entry.key, entry));
                });
                expect(readResults(restoreCoverage())).toEqual(expected);
            }
        ),
        {seed: 3, numRuns: 6}
    );
});

test('cache entries are taken only once', () => {
    const coverage = coverDrives(WIDTH_M, FIXES);
    coverage.takeChangedEntries();
    expect(coverage.takeChangedEntries()).toEqual([]);
});

test('an update of a long job writes only a few cache entries', () => {
    const points = filterFixes(generateStraightDrive({lengthM: 8000}));
    const coverage = createCoverage({widthM: WIDTH_M});
    points.slice(0, -10).forEach(coverage.addPoint);
    coverage.takeChangedEntries();
    points.slice(-10).forEach(coverage.addPoint);
    expect(coverage.takeChangedEntries().length).toBeLessThan(20);
});

describe('restoring throws', () => {
    const cacheEntries = coverDrives(WIDTH_M, FIXES).takeChangedEntries();

    function expectRejection(damagedEntries, widthM = WIDTH_M) {
        expect(() =>
            createCoverage({widthM, cacheEntries: damagedEntries})
        ).toThrow('Invalid coverage cache entries');
    }

    test('when any entry is missing', () => {
        cacheEntries.forEach(missingEntry =>
            expectRejection(
                cacheEntries.filter(entry => entry !== missingEntry)
            )
        );
    });

    test('when a digit of any entry has changed', () => {
        for (const {key, value} of cacheEntries) {
            const changedValue = value.replace(
                /\d/,
                digit => (Number(digit) + 1) % 10
            );
            expectRejection(
                cacheEntries.map(entry =>
                    entry.key === key ? {key, value: changedValue} : entry
                )
            );
        }
    });

    test('when the entries are of another width', () => {
        expectRejection(cacheEntries, WIDTH_M + 1);
    });
});
