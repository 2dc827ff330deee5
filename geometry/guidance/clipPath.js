import {getDistance, interpolateVectors} from '../polygons/vectors';

const SAMPLE_SPACING_M = 8;
const BISECTION_COUNT = 7;
// Pieces that end this close together are the two sides of a trimmed corner.
const JOIN_DISTANCE_M = 1;
const EDGES_PER_STEP = 200;

/** Points along the part of the edge that lies in the circle, with both of its ends. */
function sampleEdge(start, end, {center, radiusM}) {
    const lengthM = getDistance(start, end);
    const x = center.x - start.x;
    const y = center.y - start.y;
    const alongM = (x * (end.x - start.x) + y * (end.y - start.y)) / lengthM;
    const halfChordM = Math.sqrt(radiusM ** 2 - x * x - y * y + alongM ** 2);
    const fromM = Math.max(0, alongM - halfChordM);
    const toM = Math.min(lengthM, alongM + halfChordM);
    // Also false for NaN: an edge that misses the circle or has no length.
    if (!(fromM < toM)) {
        return [];
    }
    const stepCount = Math.ceil((toM - fromM) / SAMPLE_SPACING_M);
    return Array.from({length: stepCount + 1}, (_, index) =>
        interpolateVectors(
            start,
            end,
            (fromM + ((toM - fromM) * index) / stepCount) / lengthM
        )
    );
}

function* listRunsInCircle(vertices, circle) {
    const runs = [];
    for (let index = 1; index < vertices.length; index += 1) {
        const samples = sampleEdge(
            vertices[index - 1],
            vertices[index],
            circle
        );
        if (samples.length > 0) {
            appendPiece(runs, samples);
        }
        if (index % EDGES_PER_STEP === 0) {
            yield;
        }
    }
    return runs;
}

function appendPiece(pieces, piece) {
    const lastPiece = pieces.at(-1);
    if (
        lastPiece &&
        getDistance(lastPiece.at(-1), piece[0]) < JOIN_DISTANCE_M
    ) {
        lastPiece.push(...piece.slice(1));
    } else {
        pieces.push(piece);
    }
}

/** The last kept point on the way from `keptPoint` to `droppedPoint`. */
function bisectEdge(keptPoint, droppedPoint, isKept) {
    let kept = keptPoint;
    let dropped = droppedPoint;
    for (let count = 0; count < BISECTION_COUNT; count += 1) {
        const middle = interpolateVectors(kept, dropped, 0.5);
        if (isKept(middle)) {
            kept = middle;
        } else {
            dropped = middle;
        }
    }
    return kept;
}

function* filterRun(samples, isKept) {
    const pieces = [];
    let wasKept = false;
    for (const [index, sample] of samples.entries()) {
        const previous = samples[index - 1];
        const isSampleKept = isKept(sample);
        if (isSampleKept && !wasKept) {
            pieces.push(previous ? [bisectEdge(sample, previous, isKept)] : []);
        }
        if (isSampleKept) {
            pieces.at(-1).push(sample);
        } else if (wasKept) {
            pieces.at(-1).push(bisectEdge(previous, sample, isKept));
        }
        wasKept = isSampleKept;
        yield;
    }
    return pieces;
}

/** Steps that return the pieces of a path that lie in `{center, radiusM}` and satisfy `isKept(point)`. */
export function* clipPath(vertices, circle, isKept) {
    const pieces = [];
    for (const samples of yield* listRunsInCircle(vertices, circle)) {
        for (const piece of yield* filterRun(samples, isKept)) {
            appendPiece(pieces, piece);
        }
    }
    return pieces.filter(piece => piece.length > 1);
}
