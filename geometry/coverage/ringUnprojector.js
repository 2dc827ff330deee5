import {wrapDegrees} from '../ellipsoid';
import {toUnits} from './units';

/** In a square of this side, longitude and latitude are linear in x and y to about a millimeter. */
const SQUARE_SIZE = toUnits(100);

/** The position at the center of a square, and the degrees that a unit of x and of y add to it. */
function linearizeSquare(toPosition, column, row) {
    const x = column * SQUARE_SIZE;
    const y = row * SQUARE_SIZE;
    const step = SQUARE_SIZE / 10;
    const {lat, lon} = toPosition({x, y});
    const east = toPosition({x: x + step, y});
    const north = toPosition({x, y: y + step});
    const latPerX = (east.lat - lat) / step;
    const latPerY = (north.lat - lat) / step;
    const lonPerX = wrapDegrees(east.lon - lon) / step;
    const lonPerY = wrapDegrees(north.lon - lon) / step;
    return {
        left: x - SQUARE_SIZE / 2,
        top: y - SQUARE_SIZE / 2,
        right: x + SQUARE_SIZE / 2,
        bottom: y + SQUARE_SIZE / 2,
        baseLat: lat - x * latPerX - y * latPerY,
        baseLon: lon - x * lonPerX - y * lonPerY,
        latPerX,
        latPerY,
        lonPerX,
        lonPerY
    };
}

/**
 * Returns a function from a ring of the plane to an open ring of `[lon, lat]`. It projects exactly only
 * once a square, since doing so for each vertex takes longer than clipping.
 */
export function createRingUnprojector(toPosition) {
    const squaresByKey = new Map();

    function getSquare({x, y}) {
        const column = Math.round(x / SQUARE_SIZE);
        const row = Math.round(y / SQUARE_SIZE);
        const key = `${column},${row}`;
        if (!squaresByKey.has(key)) {
            squaresByKey.set(key, linearizeSquare(toPosition, column, row));
        }
        return squaresByKey.get(key);
    }

    return function unprojectRing(ring) {
        const coordinates = [];
        while (coordinates.length < ring.length) {
            const startIndex = coordinates.length;
            const square = getSquare(ring[startIndex]);
            const {left, top, right, bottom, baseLat, baseLon} = square;
            const {latPerX, latPerY, lonPerX, lonPerY} = square;
            for (let index = startIndex; index < ring.length; index += 1) {
                const {x, y} = ring[index];
                if (
                    (x < left || x >= right || y < top || y >= bottom) &&
                    index > startIndex
                ) {
                    break;
                }
                const lon = baseLon + x * lonPerX + y * lonPerY;
                coordinates.push([
                    lon > 180 || lon < -180 ? wrapDegrees(lon) : lon,
                    baseLat + x * latPerX + y * latPerY
                ]);
            }
        }
        return coordinates;
    };
}
