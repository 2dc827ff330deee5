import {BYTE_ORDER_MARK, buildCsvLine} from './csv';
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
    'segment',
    'sections'
];

// Numbers and times need no escaping, which would take most of the export's time.
const formatPointCells = (point, segment, fullStates) =>
    [
        point.t,
        point.lat,
        point.lon,
        point.accuracyM,
        point.speedMps,
        point.headingDeg,
        getIsoTime(point),
        segment.passNumber,
        segment.segmentNumber,
        point.sections?.states ?? fullStates
    ].join(',');

/**
 * Yields a CSV with one row a point, in chunks. The job's name is in every
 * row and its other details in the first only: notes in each of 300,000 rows
 * could exceed a gigabyte.
 */
export function* streamTrackCsv(source) {
    const {name, ...details} = source.properties;
    const detailCells = Object.values(details);
    const nameOnlyLineEnd = buildCsvLine([
        name,
        ...detailCells.map(() => null)
    ]);
    let lineEnd = buildCsvLine([name, ...detailCells]);

    yield BYTE_ORDER_MARK;
    yield buildCsvLine([...POINT_COLUMNS, 'name', ...Object.keys(details)]);
    for (const segment of source.segments) {
        for (const points of source.splitIntoBatches(segment.points)) {
            let lines = '';
            for (const point of points) {
                lines += `${formatPointCells(
                    point,
                    segment,
                    source.fullStates
                )},${lineEnd}`;
                lineEnd = nameOnlyLineEnd;
            }
            yield lines;
        }
    }
}
