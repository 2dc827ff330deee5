import {getDestination} from '../measure';

/**
 * The `{lat, lon, headingDeg}` of the center of an implement that faces `headingDeg`, for an antenna
 * at `lat` and `lon`. Without an `implement`, that is the antenna.
 */
export function locateImplement({lat, lon, headingDeg}, implement) {
    const {rearOffsetM = 0, sideOffsetM = 0} = implement ?? {};
    if (headingDeg === null || (rearOffsetM === 0 && sideOffsetM === 0)) {
        return {lat, lon, headingDeg};
    }
    const rear = getDestination({lat, lon}, -rearOffsetM, headingDeg);
    return {...getDestination(rear, sideOffsetM, headingDeg + 90), headingDeg};
}
