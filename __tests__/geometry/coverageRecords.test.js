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
                const recordsByKey = new Map();
                const restoreCoverage = () =>
                    createCoverage({
                        widthM: WIDTH_M,
                        records: [...recordsByKey.values()]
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
                        .takeChangedRecords()
                        .forEach(record =>
                            recordsByKey.set(record.key, record)
                        );
                });
                expect(readResults(restoreCoverage())).toEqual(expected);
            }
        ),
        {seed: 3, numRuns: 6}
    );
});

test('records are taken only once', () => {
    const coverage = coverDrives(WIDTH_M, FIXES);
    coverage.takeChangedRecords();
    expect(coverage.takeChangedRecords()).toEqual([]);
});

test('an update of a long job writes only a few records', () => {
    const points = filterFixes(generateStraightDrive({lengthM: 8000}));
    const coverage = createCoverage({widthM: WIDTH_M});
    points.slice(0, -10).forEach(coverage.addPoint);
    coverage.takeChangedRecords();
    points.slice(-10).forEach(coverage.addPoint);
    expect(coverage.takeChangedRecords().length).toBeLessThan(20);
});

describe('restoring throws', () => {
    const records = coverDrives(WIDTH_M, FIXES).takeChangedRecords();

    function expectRejection(damagedRecords, widthM = WIDTH_M) {
        expect(() => createCoverage({widthM, records: damagedRecords})).toThrow(
            'Invalid coverage records'
        );
    }

    test('when any record is missing', () => {
        records.forEach(missingRecord =>
            expectRejection(records.filter(record => record !== missingRecord))
        );
    });

    test('when a digit of any record has changed', () => {
        for (const {key, value} of records) {
            const changedValue = value.replace(
                /\d/,
                digit => (Number(digit) + 1) % 10
            );
            expectRejection(
                records.map(record =>
                    record.key === key ? {key, value: changedValue} : record
                )
            );
        }
    });

    test('when the records are of another width', () => {
        expectRejection(records, WIDTH_M + 1);
    });
});
