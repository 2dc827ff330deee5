import {BYTE_ORDER_MARK, buildCsvLines} from './csv';
import {getIsoTime} from './exportSource';

const POINT_COLUMNS = [
    't_ms',
    'lat',
    'lon',
    'accuracy_m',
    'speed_mps',
    'heading_deg',
    'time',
    'pass',
    'segment'
];

const getPointCells = (point, segment) => [
    point.t,
    point.lat,
    point.lon,
    point.accuracyM,
    point.speedMps,
    point.headingDeg,
    getIsoTime(point),
    segment.passNumber,
    segment.segmentNumber
];

/**
 * Yields a CSV with one row a point, in chunks. The job's name is in every
 * row and its other details in the first only: notes in each of 300,000 rows
 * could exceed a gigabyte.
 */
export function* streamTrackCsv(source) {
    const {name, ...details} = source.properties;
    const detailCells = Object.values(details);
    const blankCells = detailCells.map(() => null);
    let isFirstBatch = true;

    yield BYTE_ORDER_MARK;
    yield buildCsvLines([[...POINT_COLUMNS, 'name', ...Object.keys(details)]]);
    for (const segment of source.segments) {
        for (const points of source.splitIntoBatches(segment.points)) {
            const rows = points.map(point => getPointCells(point, segment));
            if (isFirstBatch) {
                yield buildCsvLines([rows.shift()], [name, ...detailCells]);
                isFirstBatch = false;
            }
            if (rows.length > 0) {
                yield buildCsvLines(rows, [name, ...blankCells]);
            }
        }
    }
}
