import {spawnSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {generateStraightDrive} from '../../dev/drives';
import {parseArguments} from '../../dev/replay/parseArguments';
import {runReplay} from '../../dev/replay/runReplay';
import {createStripBoundary} from '../support/fieldJobs';
import {toPositions} from '../support/guidance';

const HEADER = 't_ms,lat,lon,accuracy_m,speed_mps,heading_deg';
const ROWS = generateStraightDrive({lengthM: 400}).map(
    ({t, lat, lon}) => `${t},${lat},${lon},3,4,`
);

let directory;

beforeAll(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'swathline-replay-'));
});

afterAll(() => rmSync(directory, {recursive: true}));

/** Writes the track, and returns the command's arguments for it. */
function writeTrack(rows) {
    const trackPath = path.join(directory, 'track.csv');
    writeFileSync(trackPath, [HEADER, ...rows].join('\n'));
    return [trackPath, '--width-m', '10'];
}

const runCommand = (rows, options = []) =>
    spawnSync(
        'npm',
        ['run', '--silent', 'replay', '--', ...writeTrack(rows), ...options],
        {encoding: 'utf8'}
    );

/** As `runCommand`, without the seconds that a process takes to start. */
const replayInProcess = options =>
    runReplay(parseArguments([...writeTrack(ROWS), ...options]));

test('prints the totals of the track', () => {
    expect(JSON.parse(runCommand(ROWS).stdout)).toEqual({
        areaM2: expect.closeTo(4000, -1),
        overlapM2: expect.closeTo(0, -1),
        appliedM2: expect.closeTo(4000, -1),
        missedM2: 0,
        distanceM: expect.closeTo(400, 1),
        durationS: 100,
        pointCount: 101
    });
});

test('--guidance-line adds the median distance on the lightbar, and ignores a repeated position', async () => {
    const filePath = path.join(directory, 'line.geojson');
    const coordinates = toPositions([0, 100, 100].map(y => ({x: 21.5, y})));
    writeFileSync(filePath, JSON.stringify({type: 'LineString', coordinates}));

    const totals = await replayInProcess(['--guidance-line', filePath]);

    expect(totals.crossTrackM).toBeCloseTo(1.5, 2);
});

describe('--boundary', () => {
    function writeBoundaryFile() {
        const filePath = path.join(directory, 'fields.geojson');
        const features = [150, 300].map(heightM => {
            const [[ring]] = createStripBoundary({heightM});
            return {
                type: 'Feature',
                properties: {name: `Field ${heightM}`},
                geometry: {type: 'Polygon', coordinates: [[...ring, ring[0]]]}
            };
        });
        writeFileSync(
            filePath,
            JSON.stringify({type: 'FeatureCollection', features})
        );
        return filePath;
    }

    test('adds the totals of the field that --field names', async () => {
        const totals = await replayInProcess([
            '--boundary',
            writeBoundaryFile(),
            '--field',
            ' field 300'
        ]);

        expect(totals).toMatchObject({
            areaM2: expect.closeTo(3000, -1),
            fieldM2: expect.closeTo(30000, -1),
            remainingM2: expect.closeTo(27000, -1),
            outsideM2: expect.closeTo(1000, -1)
        });
    });

    test('refuses to choose among several fields', () =>
        expect(
            replayInProcess(['--boundary', writeBoundaryFile()])
        ).rejects.toThrow('"Field 150","Field 300"'));
});

test.each([
    ['geojson', 'FeatureCollection'],
    ['pdf', '%PDF']
])('writes the %s export', async (format, expectedText) => {
    const outputPath = path.join(directory, `export.${format}`);

    await replayInProcess(['--export', format, '--output', outputPath]);

    expect(readFileSync(outputPath, 'latin1')).toContain(expectedText);
});

test('names a bad row on standard error and fails', () => {
    expect(runCommand([...ROWS, 'noon,42,-93,,,'])).toMatchObject({
        status: 1,
        stdout: '',
        stderr: expect.stringContaining('Line 103: t_ms is "noon"')
    });
});
