import {yieldToEventLoop} from '../utils/runSteps';
import {areValidStates} from '../utils/sections';

/** The most points that one statement reads or writes. */
export const POINT_PAGE_SIZE = 500;

const ROW_PLACEHOLDERS = '(?, ?, ?, ?, ?, ?, ?, ?, ?, ?)';
const MAXIMUM_LATITUDE = 90;
const MAXIMUM_LONGITUDE = 180;
const MAXIMUM_TIME_MS = Date.UTC(9999, 11, 31);

const isInRange = (value, minimum, maximum) =>
    Number.isFinite(value) && value >= minimum && value <= maximum;

// As in "110 3,4,3": the states, then the width of each section.
const encodeSections = sections =>
    sections ? `${sections.states} ${sections.widthsM.join(',')}` : null;

/** Returns null for corrupt text. */
function decodeSections(text) {
    const [states, widthsText = ''] = String(text).split(' ');
    const widthsM = widthsText.split(',').map(Number);
    return areValidStates(states, widthsM.length) &&
        widthsM.every(widthM => Number.isFinite(widthM) && widthM > 0)
        ? {states, widthsM}
        : null;
}

const isValidRow = row =>
    (row.sections === null || decodeSections(row.sections) !== null) &&
    isInRange(row.t, 0, MAXIMUM_TIME_MS) &&
    isInRange(row.lat, -MAXIMUM_LATITUDE, MAXIMUM_LATITUDE) &&
    isInRange(row.lon, -MAXIMUM_LONGITUDE, MAXIMUM_LONGITUDE);

const decodeOptionalNumber = value => (Number.isFinite(value) ? value : null);

const decodeRow = (row, startsSegment) => ({
    t: row.t,
    lat: row.lat,
    lon: row.lon,
    accuracyM: decodeOptionalNumber(row.accuracy_m),
    speedMps: decodeOptionalNumber(row.speed_mps),
    headingDeg: decodeOptionalNumber(row.heading_deg),
    startsSegment,
    ...(row.sections !== null && {sections: decodeSections(row.sections)})
});

/** Inserts up to POINT_PAGE_SIZE points atomically, from `firstRowIndex` on. */
export function insertPoints(connection, passKey, firstRowIndex, points) {
    const parameters = points.flatMap((point, offset) => [
        passKey,
        firstRowIndex + offset,
        point.t,
        point.lat,
        point.lon,
        point.accuracyM ?? null,
        point.speedMps ?? null,
        point.headingDeg ?? null,
        Number(point.startsSegment),
        encodeSections(point.sections)
    ]);
    return connection.execute(
        `INSERT OR REPLACE INTO points (pass_key, point_index, t, lat, lon, accuracy_m,
            speed_mps, heading_deg, starts_segment, sections)
        VALUES ${points.map(() => ROW_PLACEHOLDERS)}`,
        parameters
    );
}

/**
 * Reads the points of a pass from `firstRowIndex` to before `endRowIndex`, a page at a time. A
 * corrupt row is skipped; if it started a segment, the next point does.
 *
 * @param {Function} handlePage awaited with `(points, nextRowIndex)`
 */
export async function readPointPages(
    connection,
    {passKey, firstRowIndex = 0, endRowIndex = Number.MAX_SAFE_INTEGER},
    handlePage
) {
    let nextRowIndex = firstRowIndex;
    let startsSegment = firstRowIndex === 0;
    for (;;) {
        const {rows} = await connection.execute(
            `SELECT point_index, t, lat, lon, accuracy_m, speed_mps,
                heading_deg, starts_segment, sections
            FROM points WHERE pass_key = ? AND point_index >= ? AND point_index < ?
            ORDER BY point_index LIMIT ?`,
            [passKey, nextRowIndex, endRowIndex, POINT_PAGE_SIZE]
        );
        const points = [];
        for (const row of rows) {
            startsSegment ||= Boolean(row.starts_segment);
            if (isValidRow(row)) {
                points.push(decodeRow(row, startsSegment));
                startsSegment = false;
            }
            nextRowIndex = row.point_index + 1;
        }
        await handlePage(points, nextRowIndex);
        if (rows.length < POINT_PAGE_SIZE) {
            return;
        }
        await yieldToEventLoop();
    }
}

/** Reads every valid point of a pass; `onPage` receives each page's length. */
export async function readAllPoints(connection, passKey, onPage) {
    const points = [];
    await readPointPages(connection, {passKey}, page => {
        points.push(...page);
        onPage?.(page.length);
    });
    return points;
}

/** The mean accuracy of the points in a job's included passes; null if none has one. */
export async function readMeanAccuracyM(connection, jobId) {
    const {rows} = await connection.execute(
        `SELECT avg(accuracy_m) AS accuracyM FROM points
        WHERE accuracy_m > 0 AND pass_key IN (
            SELECT pass_key FROM passes WHERE job_id = ? AND NOT is_excluded
        )`,
        [jobId]
    );
    return rows[0].accuracyM;
}

/** The index of the row that follows the stored points of a pass. */
export async function readNextRowIndex(connection, passKey) {
    const {rows} = await connection.execute(
        'SELECT max(point_index) AS lastIndex FROM points WHERE pass_key = ?',
        [passKey]
    );
    return (rows[0].lastIndex ?? -1) + 1;
}
