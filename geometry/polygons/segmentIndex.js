import {clampNumber} from '../../utils/clampNumber';
import {getDirection, getDistance} from './vectors';

const NODES_PER_STEP = 1000;

/**
 * @typedef {object} Segment
 * @property {{x: number, y: number}} start
 * @property {{x: number, y: number}} end
 * @property {{x: number, y: number}} direction a unit vector
 * @property {number} length
 * @property {Segment|null} previous
 * @property {Segment|null} next
 */

function createSegment(start, end) {
    const length = getDistance(start, end);
    const direction = length > 0 ? getDirection(start, end) : {x: 1, y: 0};
    return {start, end, direction, length, previous: null, next: null};
}

/** The linked Segments between `vertices`, without those of length 0. */
export function linkSegments(vertices, {isClosed = false} = {}) {
    const ends = isClosed
        ? [...vertices.slice(1), vertices[0]]
        : vertices.slice(1);
    const segments = ends
        .map((end, index) => createSegment(vertices[index], end))
        .filter(segment => segment.length > 0);
    segments.forEach((segment, index) => {
        const next = segments[index + 1] ?? (isClosed ? segments[0] : null);
        if (next) {
            segment.next = next;
            next.previous = segment;
        }
    });
    return segments;
}

// The inner loop of every search, so it allocates nothing.
export function getSegmentDistance({start, direction, length}, point) {
    const x = point.x - start.x;
    const y = point.y - start.y;
    const along = x * direction.x + y * direction.y;
    const across = x * direction.y - y * direction.x;
    const excess = along - clampNumber(along, 0, length);
    return Math.sqrt(across * across + excess * excess);
}

/** A node of a strip tree: all segments under it lie within `radius` of its `chord`. */
function joinNodes(first, second) {
    const chord = createSegment(first.chord.start, second.chord.end);
    const radius = Math.max(
        first.radius + getSegmentDistance(chord, first.chord.end),
        second.radius + getSegmentDistance(chord, second.chord.start)
    );
    return {chord, radius, children: [first, second]};
}

function* buildTree(segments) {
    let nodes = segments.map(chord => ({chord, radius: 0, children: null}));
    while (nodes.length > 1) {
        const parents = [];
        for (let index = 0; index < nodes.length; index += 2) {
            const [first, second] = [nodes[index], nodes[index + 1]];
            parents.push(second ? joinNodes(first, second) : first);
            if (index % NODES_PER_STEP === 0) {
                yield;
            }
        }
        nodes = parents;
    }
    return nodes[0];
}

/**
 * Steps that return `findNearestSegment(point, maximumDistance = Infinity)`, which
 * gives null when no segment is nearer than that. It takes logarithmic time.
 */
export function* buildSegmentIndex(segments) {
    const root = yield* buildTree(segments);

    return function findNearestSegment(point, maximumDistance = Infinity) {
        let nearestSegment = null;
        let nearestDistance = maximumDistance;
        const getLowerBound = node =>
            getSegmentDistance(node.chord, point) - node.radius;

        function visitNode({chord, children}, lowerBound) {
            if (lowerBound >= nearestDistance) {
                return;
            }
            if (children === null) {
                nearestSegment = chord;
                nearestDistance = lowerBound;
                return;
            }
            const firstBound = getLowerBound(children[0]);
            const secondBound = getLowerBound(children[1]);
            if (firstBound <= secondBound) {
                visitNode(children[0], firstBound);
                visitNode(children[1], secondBound);
            } else {
                visitNode(children[1], secondBound);
                visitNode(children[0], firstBound);
            }
        }

        visitNode(root, getLowerBound(root));
        return nearestSegment;
    };
}

/** Iterates from `segment` to the nearest local minimum of the distance to `point`. */
export function descendSegments(segment, point) {
    let current = segment;
    let distance = getSegmentDistance(current, point);
    for (const link of ['next', 'previous']) {
        while (current[link]) {
            const linkedDistance = getSegmentDistance(current[link], point);
            if (linkedDistance > distance || current[link] === segment) {
                break;
            }
            current = current[link];
            distance = linkedDistance;
        }
    }
    return current;
}
