import {toDegrees, toRadians} from '../ellipsoid';

export const getDistance = (a, b) =>
    Math.sqrt((b.x - a.x) * (b.x - a.x) + (b.y - a.y) * (b.y - a.y));

export const getDotProduct = (a, b) => a.x * b.x + a.y * b.y;

/** Positive when `b` points to the left of `a`. */
export const getCrossProduct = (a, b) => a.x * b.y - a.y * b.x;

export const roundVertex = ({x, y}) => ({x: Math.round(x), y: Math.round(y)});

/** The unit vector from `a` to `b`, which must differ. */
export function getDirection(a, b) {
    const distance = getDistance(a, b);
    return {x: (b.x - a.x) / distance, y: (b.y - a.y) / distance};
}

export const getLeftNormal = direction => ({x: -direction.y, y: direction.x});

/** The unit vector of a heading, which is clockwise from north. */
export const toHeadingVector = headingDeg => ({
    x: Math.sin(toRadians(headingDeg)),
    y: Math.cos(toRadians(headingDeg))
});

/** From 0 to under 360 degrees. */
export const toHeadingDeg = ({x, y}) =>
    (toDegrees(Math.atan2(x, y)) + 360) % 360;

/** Counterclockwise, by `angle` radians. */
export function rotateVector({x, y}, angle) {
    const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
    return {x: x * cosine - y * sine, y: x * sine + y * cosine};
}

/** The counterclockwise angle between two directions, from -pi to pi. */
export const getAngle = (from, to) =>
    Math.atan2(getCrossProduct(from, to), getDotProduct(from, to));

export function moveAlong(origin, direction, distance) {
    return {
        x: origin.x + direction.x * distance,
        y: origin.y + direction.y * distance
    };
}

export const interpolateVectors = (a, b, ratio) => ({
    x: a.x + (b.x - a.x) * ratio,
    y: a.y + (b.y - a.y) * ratio
});

export function getLineLength(vertices) {
    let length = 0;
    for (let index = 1; index < vertices.length; index += 1) {
        length += getDistance(vertices[index - 1], vertices[index]);
    }
    return length;
}

/** The position at `distance` along a line; past its end, on the extension of the last edge. */
export function getPositionAlongLine(vertices, distance) {
    let remainingDistance = distance;
    let index = 0;
    let edgeLength = getDistance(vertices[0], vertices[1]);
    while (remainingDistance > edgeLength && index < vertices.length - 2) {
        remainingDistance -= edgeLength;
        index += 1;
        edgeLength = getDistance(vertices[index], vertices[index + 1]);
    }
    return interpolateVectors(
        vertices[index],
        vertices[index + 1],
        remainingDistance / edgeLength
    );
}

/** The cosine of the angle between the first edges of two lines. */
export const getTurnCosine = ([a, b], [c, d]) =>
    getDotProduct(getDirection(a, b), getDirection(c, d));

export const ZERO = {x: 0, y: 0};

/** `a + factor * b` */
export const addScaled = (a, b, factor = 1) => ({
    x: a.x + factor * b.x,
    y: a.y + factor * b.y
});

export const subtractVectors = (a, b) => addScaled(a, b, -1);

export const scaleVector = (vector, factor) => addScaled(ZERO, vector, factor);

export const getLength = ({x, y}) => Math.sqrt(x * x + y * y);
