// A border is a stretch of a swath's outline: `getRay(offset)` gives the point `offset` along its
// `length`, as `edge`, and the outward direction there, as `normal`.
import {
    getDirection,
    getLeftNormal,
    getLineLength,
    getPositionAlongLine,
    moveAlong
} from '../../polygons/vectors';
import {toUnits} from '../units';
import {findCrossings} from './rays';

/** The direction of one edge is noisy, so rays follow a chord that reaches this far each way. */
const CHORD_REACH = toUnits(6);

function getChordDirection(line, offset, length) {
    return getDirection(
        getPositionAlongLine(line, Math.max(0, offset - CHORD_REACH)),
        getPositionAlongLine(line, Math.min(length, offset + CHORD_REACH))
    );
}

export function getEndDirection(line) {
    const length = getLineLength(line);
    return getChordDirection(line, length, length);
}

/**
 * The left and right borders of the swath of `span` along `line`. Their first rays are parallel to the
 * previous batch's last ones, given by `previousDirection`, so that no wedge between them is skipped.
 */
export function getSideBorders({line, swath, span, previousDirection}) {
    const length = getLineLength(line);
    return [1, -1].map(side => ({
        length,
        getRay(offset) {
            const left = getLeftNormal(
                (offset === 0 && previousDirection) ||
                    getChordDirection(line, offset, length)
            );
            const normal = {x: left.x * side, y: left.y * side};
            const center = getPositionAlongLine(line, offset);
            const distance = Math.max(
                side > 0 ? span.left : -span.right,
                ...findCrossings(swath, center, normal)
            );
            return {edge: moveAlong(center, normal, distance), normal};
        }
    }));
}

/** The flat end of a swath whose outermost edge runs from `innerVertex` to `endVertex`; `span` is seen along that edge. */
export function getEndBorder(innerVertex, endVertex, span) {
    const normal = getDirection(innerVertex, endVertex);
    return {
        length: span.left - span.right,
        getRay: offset => ({
            edge: moveAlong(
                endVertex,
                getLeftNormal(normal),
                span.right + offset
            ),
            normal
        })
    };
}
