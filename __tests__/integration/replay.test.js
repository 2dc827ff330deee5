import {spawnSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {generateStraightDrive} from '../../dev/drives';

const HEADER = 't_ms,lat,lon,accuracy_m,speed_mps,heading_deg';
const ROWS = generateStraightDrive({lengthM: 400}).map(
    ({t, lat, lon}) => `${t},${lat},${lon},3,4,`
);

let directory;

beforeAll(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'swathline-replay-'));
});

afterAll(() => rmSync(directory, {recursive: true}));

function replayRows(rows, extraArguments = []) {
    const trackPath = path.join(directory, 'track.csv');
    writeFileSync(trackPath, [HEADER, ...rows].join('\n'));
    return spawnSync(
        'npm',
        [
            'run',
            '--silent',
            'replay',
            '--',
            trackPath,
            '--width-m',
            '10',
            ...extraArguments
        ],
        {encoding: 'utf8'}
    );
}

test('prints the totals of the track', () => {
    expect(JSON.parse(replayRows(ROWS).stdout)).toEqual({
        areaM2: expect.closeTo(4000, -1),
        overlapM2: expect.closeTo(0, -1),
        missedM2: 0,
        distanceM: expect.closeTo(400, 1),
        durationS: 100,
        pointCount: 101
    });
});

test.each([
    ['geojson', 'FeatureCollection'],
    ['pdf', '%PDF']
])('writes the %s export', (format, expectedText) => {
    const outputPath = path.join(directory, `export.${format}`);

    replayRows(ROWS, ['--export', format, '--output', outputPath]);

    expect(readFileSync(outputPath, 'latin1')).toContain(expectedText);
});

test('names a bad row on standard error and fails', () => {
    expect(replayRows([...ROWS, 'noon,42,-93,,,'])).toMatchObject({
        status: 1,
        stdout: '',
        stderr: expect.stringContaining('Line 103: t_ms is "noon"')
    });
});
