import {getSquareKey, listSquareKeys} from '../../polygons/squares';
import {moveAlong} from '../../polygons/vectors';

/** The signed distances from `origin` at which the line along `direction` crosses `rings`. */
export function findCrossings(rings, origin, direction) {
    const {x: directionX, y: directionY} = direction;
    const originSide = origin.x * directionY - origin.y * directionX;
    const originDistance = origin.x * directionX + origin.y * directionY;
    const distances = [];
    for (const ring of rings) {
        let a = ring[ring.length - 1];
        let sideA = a.x * directionY - a.y * directionX - originSide;
        for (let index = 0; index < ring.length; index += 1) {
            const b = ring[index];
            const sideB = b.x * directionY - b.y * directionX - originSide;
            if (sideA > 0 !== sideB > 0) {
                const ratio = sideA / (sideA - sideB);
                distances.push(
                    (a.x + (b.x - a.x) * ratio) * directionX +
                        (a.y + (b.y - a.y) * ratio) * directionY -
                        originDistance
                );
            }
            a = b;
            sideA = sideB;
        }
    }
    return distances;
}

/** The distance along a ray to the cells' `getRings(key)`: 0 inside them, and Infinity when beyond `maxDistance`. */
export function getDistanceToRings({
    origin,
    direction,
    maxDistance,
    cellSize,
    getRings
}) {
    const findCrossingsAhead = key =>
        findCrossings(getRings(key), origin, direction).filter(
            distance => distance > 0
        );
    const originKey = getSquareKey(origin, cellSize);
    const originCellDistances = findCrossingsAhead(originKey);
    if (originCellDistances.length % 2 === 1) {
        return 0;
    }
    const distances =
        originCellDistances.length > 0
            ? originCellDistances
            : listSquareKeys(
                  [[origin, moveAlong(origin, direction, maxDistance)]],
                  cellSize
              ).flatMap(findCrossingsAhead);
    const distance = Math.min(...distances);
    return distance < maxDistance ? distance : Infinity;
}
