import {getDirection, getDotProduct, getLeftNormal} from './vectors';

const VERTICES_PER_STEP = 5000;
const HASH_MULTIPLIER = 1000003;

const getVertexKey = ({x, y}) => `${x},${y}`;

function appendToGroup(groups, key, ...items) {
    if (!groups.has(key)) {
        groups.set(key, []);
    }
    groups.get(key).push(...items);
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
    const chainsByStart = new Map();
    const endsByVerticalLine = new Map();
    const endsByHorizontalLine = new Map();

    function addChain(chain) {
        if (chain.length > 1) {
            appendToGroup(chainsByStart, getVertexKey(chain[0]), chain);
        }
    }

    /** Registers the edge from `a` to `b` if it lies on a grid line, and returns whether it does. */
    function addBorderEdge(a, b) {
        if (a.x === b.x && a.x % squareSize === 0) {
            appendToGroup(
                endsByVerticalLine,
                a.x,
                {position: a.y, sign: 1},
                {position: b.y, sign: -1}
            );
            return true;
        }
        if (a.y === b.y && a.y % squareSize === 0) {
            appendToGroup(
                endsByHorizontalLine,
                a.y,
                {position: a.x, sign: 1},
                {position: b.x, sign: -1}
            );
            return true;
        }
        return false;
    }

    function addRing(ring, isJunction) {
        let chain = [ring[0]];
        ring.forEach((vertex, index) => {
            const nextVertex = ring[(index + 1) % ring.length];
            const isBorderEdge = addBorderEdge(vertex, nextVertex);
            if (isBorderEdge || isJunction(vertex)) {
                addChain(chain);
                chain = isBorderEdge ? [] : [vertex];
            }
            chain.push(nextVertex);
        });
        addChain(chain);
    }

    /** Adds all the rings of one or more squares. */
    function addRings(rings) {
        const isJunction = createJunctionTest(rings);
        rings.forEach(ring => addRing(ring, isJunction));
    }

    /** Follows chains from `startKey` until it returns there, closing a ring at each repeated vertex. */
    function* traceRings(startKey, rings) {
        const path = [];
        const indexesByKey = new Map();
        let key = startKey;
        let chain = null;
        while (chainsByStart.get(key).length > 0) {
            chain = takeNextChain(chainsByStart.get(key), chain);
            for (const vertex of path.length === 0 ? chain : chain.slice(1)) {
                key = getVertexKey(vertex);
                if (indexesByKey.has(key)) {
                    const loop = path.splice(indexesByKey.get(key) + 1);
                    loop.forEach(loopVertex =>
                        indexesByKey.delete(getVertexKey(loopVertex))
                    );
                    loop.push(vertex);
                    rings.push(loop);
                } else {
                    indexesByKey.set(key, path.push(vertex) - 1);
                    if (path.length % VERTICES_PER_STEP === 0) {
                        yield;
                    }
                }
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
        const rings = [];
        for (const startKey of chainsByStart.keys()) {
            yield* traceRings(startKey, rings);
            yield;
        }
        return rings;
    }

    return {addRings, buildRings};
}
