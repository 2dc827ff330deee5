import {DEFAULT_SPEED_MPS, generateDrive} from './generateDrive';

const TURN_WAYPOINT_COUNT = 24;
const LAP_WAYPOINT_COUNT = 360;

/** A drive north from the origin; the other options are those of `generateDrive`. */
export function generateStraightDrive({lengthM, ...options}) {
    return generateDrive(
        [
            {x: 0, y: 0},
            {x: 0, y: lengthM}
        ],
        options
    );
}

/** The inner waypoints of the half circle from the end of one pass to the start of the next. */
function buildTurnWaypoints(from, toX, direction) {
    const radiusM = (toX - from.x) / 2;
    return Array.from({length: TURN_WAYPOINT_COUNT - 1}, (_, index) => {
        const angle = (Math.PI * (index + 1)) / TURN_WAYPOINT_COUNT;
        return {
            x: from.x + radiusM * (1 - Math.cos(angle)),
            y: from.y + direction * radiusM * Math.sin(angle)
        };
    });
}

/**
 * Parallel passes joined by half circles: the first north from the origin, each next one further
 * east. Give `passCount`, or `fixCount` for exactly that many fixes.
 */
export function generateFieldDrive({
    widthM,
    passLengthM = 400,
    passCount,
    fixCount,
    overlapRatio = 0,
    skippedPassIndexes = [],
    ...options
}) {
    const {speedMps = DEFAULT_SPEED_MPS, rateHz = 1} = options;
    const totalPassCount =
        passCount ??
        Math.ceil((fixCount * speedMps) / rateHz / passLengthM) +
            skippedPassIndexes.length;
    const passXs = Array.from({length: totalPassCount}, (_, index) => index)
        .filter(index => !skippedPassIndexes.includes(index))
        .map(index => index * widthM * (1 - overlapRatio));
    const waypoints = passXs.flatMap((x, index) => {
        const isNorthbound = index % 2 === 0;
        const start = {x, y: isNorthbound ? 0 : passLengthM};
        const end = {x, y: passLengthM - start.y};
        const turn =
            index + 1 < passXs.length
                ? buildTurnWaypoints(
                      end,
                      passXs[index + 1],
                      isNorthbound ? 1 : -1
                  )
                : [];
        return [start, end, ...turn];
    });
    return generateDrive(waypoints, options).slice(0, fixCount);
}

/** Counterclockwise laps around the origin, starting `radiusM` east of it. */
export function generateCircleDrive({radiusM, lapCount = 1, ...options}) {
    const waypoints = Array.from(
        {length: Math.round(lapCount * LAP_WAYPOINT_COUNT) + 1},
        (_, index) => {
            const angle = (2 * Math.PI * index) / LAP_WAYPOINT_COUNT;
            return {x: radiusM * Math.cos(angle), y: radiusM * Math.sin(angle)};
        }
    );
    return generateDrive(waypoints, options);
}
