import {getBearingDeg, getDestination, getDistanceM} from '../measure';
import {toLatLon, toPosition} from '../positions';

/** The distance between a job's passes: its width minus the planned overlap. */
export const getSpacingM = ({widthM, implement}) =>
    widthM - (implement?.plannedOverlapM ?? 0);

/** How far to the right of a line's shape its first pass lies. */
export const getFirstOffsetM = ({kind, isEdge}, widthM) =>
    kind === 'boundary' || isEdge ? widthM / 2 : 0;

/** The `[lon, lat]` ends of a straight line, moved `offsetM` to its right. */
export function offsetStraightLine(positions, offsetM) {
    const ends = positions.map(toLatLon);
    const bearingDeg = getBearingDeg(...ends) + 90;
    return ends.map(end =>
        toPosition(getDestination(end, offsetM, bearingDeg))
    );
}

/**
 * The first pass of a GuidanceLine for an implement of `widthM`: `{kind, positions}`,
 * with `center` and `radiusM` for a circle. Null for boundary laps.
 */
export function getFirstPass(line, widthM) {
    const {kind, positions, isEdge} = line;
    if (kind === 'boundary') {
        return null;
    }
    if (kind === 'circle') {
        const radiusM = getDistanceM(...positions.map(toLatLon));
        return {kind, positions, center: positions[0], radiusM};
    }
    return {
        kind,
        positions: isEdge
            ? offsetStraightLine(positions, getFirstOffsetM(line, widthM))
            : positions
    };
}
