import {getLeftNormal, interpolateVectors} from '../polygons/vectors';

const MAX_UNCOVERED_SHARE = 0.1;
/** The outermost of five lines lie a tenth of a step from its ends, exactly at the threshold. */
const LINES_PER_STEP = 5;

const isOn = uncoveredShare => uncoveredShare > MAX_UNCOVERED_SHARE;

/** Positive to the left of the line through `origin` along `direction`. */
const getSide = ({x, y}, origin, direction) =>
    (y - origin.y) * direction.x - (x - origin.x) * direction.y;

/**
 * Where the line through `origin` along `direction` crosses `rings`: a `distance`, and a `sign` that
 * is -1 on entering and 1 on leaving.
 */
function findSignedCrossings(rings, origin, direction) {
    const crossings = [];
    for (const ring of rings) {
        let a = ring[ring.length - 1];
        let sideA = getSide(a, origin, direction);
        for (let index = 0; index < ring.length; index += 1) {
            const b = ring[index];
            const sideB = getSide(b, origin, direction);
            if (sideA > 0 !== sideB > 0) {
                const {x, y} = interpolateVectors(
                    a,
                    b,
                    sideA / (sideA - sideB)
                );
                crossings.push({
                    distance:
                        (x - origin.x) * direction.x +
                        (y - origin.y) * direction.y,
                    sign: sideB > 0 ? 1 : -1
                });
            }
            a = b;
            sideA = sideB;
        }
    }
    return crossings;
}

function getCoveredShare(crossings, {right, left}) {
    let length = 0;
    for (const {distance, sign} of crossings) {
        length += sign * Math.min(left, Math.max(right, distance));
    }
    return length / (left - right);
}

/**
 * The section states for one step: off where at least 90% of the section's ground lies in `rings`,
 * which must not overlap. It measures that along lines across the boom.
 *
 * @param spans the `{right, left}` of each section, to the left of the step
 */
export function decideShutoff({start, end, direction}, spans, rings) {
    const normal = getLeftNormal(direction);
    const uncoveredShares = spans.map(() => 0);
    for (
        let line = 0;
        line < LINES_PER_STEP && !uncoveredShares.every(isOn);
        line += 1
    ) {
        const origin = interpolateVectors(
            start,
            end,
            (line + 0.5) / LINES_PER_STEP
        );
        const crossings = findSignedCrossings(rings, origin, normal);
        spans.forEach((span, index) => {
            uncoveredShares[index] +=
                (1 - getCoveredShare(crossings, span)) / LINES_PER_STEP;
        });
    }
    return uncoveredShares.map(share => (isOn(share) ? '1' : '0')).join('');
}
