import {
    generateDrive,
    generateFieldDrive,
    generateStraightDrive
} from '../../dev/drives';
import {buildThumbnailPath} from '../../geometry/thumbnail';
import {runStepsSync} from '../../utils/runSteps';
import {coverDrives, toWaypoints} from '../support/coverDrive';

const buildCovered = (widthM, fixes) =>
    runStepsSync(coverDrives(widthM, fixes).buildOutline()).covered;

describe('a thumbnail', () => {
    const listVertices = path => path.match(/[\d.]+ [\d.]+/g).sort();

    test('centers the coverage in its view box and keeps every corner', () => {
        const path = buildThumbnailPath(
            buildCovered(40, generateStraightDrive({lengthM: 100}))
        );
        expect(listVertices(path)).toEqual(
            expect.arrayContaining(['30 0', '30 100', '70 0', '70 100'])
        );
    });

    test('has north at the top', () => {
        const fixes = generateDrive(
            toWaypoints([
                [0, 0],
                [0, 96],
                [96, 96]
            ])
        );
        expect(
            listVertices(buildThumbnailPath(buildCovered(8, fixes)))
        ).toContain('100 0');
    });

    test('of a noisy field is short', () => {
        const covered = buildCovered(
            10,
            generateFieldDrive({widthM: 10, passCount: 20, noiseM: 1.5})
        );
        expect(buildThumbnailPath(covered).length).toBeLessThan(6000);
    });

    test('is null without coverage', () => {
        expect(buildThumbnailPath([])).toBeNull();
    });
});
