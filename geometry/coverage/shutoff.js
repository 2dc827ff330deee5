import {clampNumber} from '../../utils/clampNumber';

const MAX_UNCOVERED_SHARE = 0.1;

/**
 * Calls `onPiece(stepIndex, share, low, high)` for each part of an edge of `rings` that lies abreast of
 * one step. `low` and `high` are the offsets of its ends to the left of the step, and `share` is the part of the
 * step's length that it spans: positive if the ring's interior is to its right.
 */
function visitPieces(rings, {start, direction, length}, stepCount, onPiece) {
    const stepsPerUnit = stepCount / length;
    for (const ring of rings) {
        let alongA = 0;
        let acrossA = 0;
        for (let index = 0; index <= ring.length; index += 1) {
            const vertex = ring[index % ring.length];
            const x = vertex.x - start.x;
            const y = vertex.y - start.y;
            const alongB = (x * direction.x + y * direction.y) * stepsPerUnit;
            const acrossB = y * direction.x - x * direction.y;
            const isForward = alongA < alongB;
            const end = Math.min(stepCount, isForward ? alongB : alongA);
            let from = Math.max(0, isForward ? alongA : alongB);
            while (index > 0 && from < end) {
                const stepIndex = Math.floor(from);
                const to = Math.min(end, stepIndex + 1);
                const slope = (acrossB - acrossA) / (alongB - alongA);
                const fromOffset = acrossA + slope * (from - alongA);
                const toOffset = acrossA + slope * (to - alongA);
                onPiece(
                    stepIndex,
                    isForward ? from - to : to - from,
                    Math.min(fromOffset, toOffset),
                    Math.max(fromOffset, toOffset)
                );
                from = to;
            }
            alongA = alongB;
            acrossA = acrossB;
        }
    }
}

/** The mean share of a span that lies to the right of a line whose offset runs from `low` to `high`. */
function getShareToRight({right, left}, low, high) {
    const start = clampNumber(right, low, high);
    const end = clampNumber(left, low, high);
    const middleShare = ((start + end) / 2 - right) / (left - right);
    return low === high
        ? middleShare
        : ((end - start) * middleShare + high - end) / (high - low);
}

/**
 * The section states for each of `stepCount` equal steps along `edge`: off where at least 90% of the
 * section's ground lies in `rings`, which must not overlap. That area is the sum of the signed trapezoids
 * between each edge of the rings and the section's right end.
 *
 * @param spans the `{right, left}` of each section, to the left of the edge
 */
export function decideShutoff({edge, stepCount, spans, rings}) {
    const sharesByStep = Array.from({length: stepCount}, () =>
        Array(spans.length).fill(0)
    );
    const boomRight = Math.min(spans[0].right, spans.at(-1).right);
    visitPieces(rings, edge, stepCount, (stepIndex, share, low, high) => {
        const shares = sharesByStep[stepIndex];
        for (let index = 0; high > boomRight && index < spans.length; index++) {
            const span = spans[index];
            if (low >= span.left) {
                shares[index] += share;
            } else if (high > span.right) {
                shares[index] += share * getShareToRight(span, low, high);
            }
        }
    });
    return sharesByStep.map(shares =>
        shares
            .map(share => (1 - share > MAX_UNCOVERED_SHARE ? '1' : '0'))
            .join('')
    );
}
