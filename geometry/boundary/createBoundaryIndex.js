import {wrapDegrees} from '../ellipsoid';
import {getBounds} from '../measure';

const BAND_COUNT = 128;

/**
 * Answers as `isInsideBoundary` does, for a repaired boundary that is asked at
 * every fix: it tests only the edges near the position's latitude.
 */
export function createBoundaryIndex(boundary) {
    const {west, south, north} = getBounds(boundary);
    const bands = Array.from({length: BAND_COUNT + 1}, () => []);
    const getBandIndex = lat =>
        Math.floor((BAND_COUNT * (lat - south)) / (north - south));
    const toVertex = ([lon, lat]) => ({x: wrapDegrees(lon - west), lat});

    for (const ring of boundary.flat()) {
        const vertices = ring.map(toVertex);
        vertices.forEach((start, index) => {
            const end = vertices[(index + 1) % vertices.length];
            const [low, high] =
                start.lat < end.lat ? [start, end] : [end, start];
            bands
                .slice(getBandIndex(low.lat), getBandIndex(high.lat) + 1)
                .forEach(band => band.push({low, high}));
        });
    }

    function containsPosition({lat, lon}) {
        const {x} = toVertex([lon, lat]);
        let isInside = false;
        for (const {low, high} of bands[getBandIndex(lat)] ?? []) {
            if (low.lat <= lat && lat < high.lat) {
                const ratio = (lat - low.lat) / (high.lat - low.lat);
                if (low.x + ratio * (high.x - low.x) > x) {
                    isInside = !isInside;
                }
            }
        }
        return isInside;
    }

    return {containsPosition};
}
