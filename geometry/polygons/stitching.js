import {runStepsSync} from '../../utils/runSteps';
import {getDirection, getDotProduct, getLeftNormal} from './vectors';

const CHAINS_PER_STEP = 500;
const HASH_MULTIPLIER = 1000003;

const getVertexKey = ({x, y}) => `${x},${y}`;

function appendToGroup(groups, key, item) {
    const group = groups.get(key);
    if (group) {
        group.push(item);
    } else {
        groups.set(key, [item]);
    }
}

/** Registers an edge that runs along the grid line at `offset` from position `start` to `end`. */
function addLineEdge(endsByLine, offset, start, end) {
    appendToGroup(endsByLine, offset, {position: start, sign: 1});
    endsByLine.get(offset).push({position: end, sign: -1});
}

/** The parts of a grid line's edges that no opposite edge cancels. `ends` are `{position, sign}`. */
function findRemainingEdges(ends, toVertex) {
    const edges = [];
    let edgeCount = 0;
    ends.sort((a, b) => a.position - b.position).forEach(
        ({position, sign}, index) => {
            edgeCount += sign;
            if (edgeCount !== 0 && ends[index + 1].position > position) {
                const edge = [
                    toVertex(position),
                    toVertex(ends[index + 1].position)
                ];
                edges.push(edgeCount > 0 ? edge : edge.reverse());
            }
        }
    );
    return edges;
}

/** Returns a predicate for the vertices at which `rings` may touch; a hash collision is harmless. */
function createJunctionTest(rings) {
    const hashVertex = ({x, y}) => x * HASH_MULTIPLIER + y;
    const counts = new Map();
    rings
        .flat()
        .map(hashVertex)
        .forEach(hash => counts.set(hash, (counts.get(hash) ?? 0) + 1));
    return vertex => counts.get(hashVertex(vertex)) > 1;
}

/** Removes and returns the chain that turns furthest left, which keeps touching areas apart. */
function takeNextChain(chains, previousChain) {
    if (chains.length === 1 || !previousChain) {
        return chains.pop();
    }
    const incoming = getDirection(...previousChain.slice(-2));
    const angles = chains.map(([start, next]) => {
        const outgoing = getDirection(start, next);
        return Math.atan2(
            getDotProduct(getLeftNormal(incoming), outgoing),
            getDotProduct(incoming, outgoing)
        );
    });
    return chains.splice(angles.indexOf(Math.max(...angles)), 1)[0];
}

/**
 * Joins rings that lie in the squares of a grid into the rings of their union. Edges that run along
 * a grid line in opposite directions cancel, and the remaining chains are linked end to start.
 * Unlike one large clipping operation, this takes linear time and can be interrupted.
 */
export function createStitcher(squareSize) {
    const closedRings = [];
    const chainsByStart = new Map();
    const endsByVerticalLine = new Map();
    const endsByHorizontalLine = new Map();

    function addChain(chain) {
        appendToGroup(chainsByStart, getVertexKey(chain[0]), chain);
    }

    /** Registers the edge from `a` to `b` if it lies on a grid line, and returns whether it does. */
    function addBorderEdge(a, b) {
        if (a.x === b.x && a.x % squareSize === 0) {
            addLineEdge(endsByVerticalLine, a.x, a.y, b.y);
            return true;
        }
        if (a.y === b.y && a.y % squareSize === 0) {
            addLineEdge(endsByHorizontalLine, a.y, a.x, b.x);
            return true;
        }
        return false;
    }

    /** Cuts `ring` into chains at the vertices where it may meet another ring or itself. */
    function addRing(ring, isJunction) {
        let startIndex = 0;
        let isCut = false;
        for (let index = 0; index < ring.length; index += 1) {
            const vertex = ring[index];
            if (
                vertex.x % squareSize === 0 ||
                vertex.y % squareSize === 0 ||
                isJunction?.(vertex)
            ) {
                isCut = true;
                if (index > startIndex) {
                    addChain(ring.slice(startIndex, index + 1));
                }
                const nextVertex = ring[(index + 1) % ring.length];
                startIndex = addBorderEdge(vertex, nextVertex)
                    ? index + 1
                    : index;
            }
        }
        if (!isCut) {
            closedRings.push(ring);
        } else if (startIndex < ring.length) {
            const lastChain = ring.slice(startIndex);
            lastChain.push(ring[0]);
            addChain(lastChain);
        }
    }

    /** Adds all the rings of one or more squares. */
    function addRings(rings) {
        const isJunction = createJunctionTest(rings);
        rings.forEach(ring => addRing(ring, isJunction));
    }

    /** Follows chains from `startKey` until it returns there, closing a ring at each repeated vertex. */
    function* traceRings(startKey, rings) {
        const path = [];
        const keys = [startKey];
        const pathLengthsByKey = new Map([[startKey, 0]]);
        let chains = chainsByStart.get(startKey);
        let chain = null;
        for (let count = 1; chains.length > 0; count += 1) {
            chain = takeNextChain(chains, chain);
            for (let index = 1; index < chain.length; index += 1) {
                path.push(chain[index]);
            }
            const key = getVertexKey(chain[chain.length - 1]);
            if (pathLengthsByKey.has(key)) {
                rings.push(path.splice(pathLengthsByKey.get(key)));
                while (keys[keys.length - 1] !== key) {
                    pathLengthsByKey.delete(keys.pop());
                }
            } else {
                keys.push(key);
                pathLengthsByKey.set(key, path.length);
            }
            chains = chainsByStart.get(key);
            if (count % CHAINS_PER_STEP === 0) {
                yield;
            }
        }
    }

    /** Yields between short steps and returns rings that do not touch themselves. */
    function* buildRings() {
        for (const [x, ends] of endsByVerticalLine) {
            findRemainingEdges(ends, y => ({x, y})).forEach(addChain);
            yield;
        }
        for (const [y, ends] of endsByHorizontalLine) {
            findRemainingEdges(ends, x => ({x, y})).forEach(addChain);
            yield;
        }
        const rings = [...closedRings];
        for (const [startKey, chains] of chainsByStart) {
            if (chains.length > 0) {
                yield* traceRings(startKey, rings);
                yield;
            }
        }
        return rings;
    }

    return {addRing, addRings, buildRings};
}

/** Stitches a few squares at once. It skips the search for junctions, so a ring may touch itself. */
export function stitchRings(rings, squareSize) {
    const stitcher = createStitcher(squareSize);
    rings.forEach(ring => stitcher.addRing(ring));
    return runStepsSync(stitcher.buildRings());
}
