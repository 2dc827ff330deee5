import {splitIntoSegments} from '../../utils/passes';

// Enough for the width of a screen, and few enough to redraw during a drag.
const MAXIMUM_DRAWN_POINT_COUNT = 2000;

/** The index of the first point that is at least `offsetS` before or after `points[index]`. */
export function findIndexAtOffset(points, index, offsetS) {
    const direction = Math.sign(offsetS);
    let resultIndex = index;
    while (
        points[resultIndex + direction] &&
        Math.abs(points[resultIndex].t - points[index].t) <
            Math.abs(offsetS) * 1000
    ) {
        resultIndex += direction;
    }
    return resultIndex;
}

/** The `[lon, lat]` lines of a pass up to `lastIndex`, thinned for drawing. */
export function buildPassLines(points, lastIndex) {
    const stride = Math.ceil(points.length / MAXIMUM_DRAWN_POINT_COUNT);

    return splitIntoSegments(points.slice(0, lastIndex + 1)).map(segment =>
        segment
            .filter(
                (point, index) =>
                    index % stride === 0 || index === segment.length - 1
            )
            .map(point => [point.lon, point.lat])
    );
}
