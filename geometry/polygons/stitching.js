import {runStepsSync} from '../../utils/runSteps';
import {getDirection, getDotProduct, getLeftNormal} from './vectors';

const CHAINS_PER_STEP = 500;
const HASH_MULTIPLIER = 1000003;

/** Registers an edge that runs along the grid line at `offset` from position `start` to `end`. */
function addLineEdge(linesByOffset, offset, start, end) {
    let line = linesByOffset.get(offset);
    if (!line) {
        line = {starts: [], ends: []};
        linesByOffset.set(offset, line);
    }
    line.starts.push(start);
    line.ends.push(end);
}

/** Calls `onEdge(start, end)` for the parts of a grid line's edges that no opposite edge cancels. */
function visitRemainingEdges(line, onEdge) {
    const starts = Float64Array.from(line.starts).sort();
    const ends = Float64Array.from(line.ends).sort();
    let startIndex = 0;
    let endIndex = 0;
    let previousPosition = 0;
    while (startIndex < starts.length || endIndex < ends.length) {
        const start = starts[startIndex] ?? Infinity;
        const end = ends[endIndex] ?? Infinity;
        const position = start < end ? start : end;
        if (position > previousPosition && startIndex > endIndex) {
            onEdge(previousPosition, position);
        } else if (position > previousPosition && startIndex < endIndex) {
            onEdge(position, previousPosition);
        }
        startIndex += start === position ? 1 : 0;
        endIndex += end === position ? 1 : 0;
        previousPosition = position;
    }
}

/**
 * Returns a predicate for the vertices at which `rings` may touch; a hash
 * collision only adds a false positive.
 */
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
    const incoming = getDirection(...previousChain.vertices.slice(-2));
    const angles = chains.map(({vertices: [start, next]}) => {
        const outgoing = getDirection(start, next);
        return Math.atan2(
            getDotProduct(getLeftNormal(incoming), outgoing),
            getDotProduct(incoming, outgoing)
        );
    });
    return chains.splice(angles.indexOf(Math.max(...angles)), 1)[0];
}

/** Follows the chains from each junction until they return there, closing a ring at each repeated junction. */
function* traceRings(junctions) {
    const rings = [];
    let chainCount = 0;
    for (let startIndex = 0; startIndex < junctions.length; startIndex += 1) {
        let junction = junctions[startIndex];
        if (junction.chains.length === 0) {
            continue;
        }
        const path = [];
        const pathJunctions = [junction];
        let chain = null;
        junction.pathLength = 0;
        while (junction.chains.length > 0) {
            chain = takeNextChain(junction.chains, chain);
            const {vertices} = chain;
            for (let index = 1; index < vertices.length; index += 1) {
                path.push(vertices[index]);
            }
            junction = chain.end;
            if (junction.pathLength >= 0) {
                rings.push(path.splice(junction.pathLength));
                while (pathJunctions[pathJunctions.length - 1] !== junction) {
                    pathJunctions.pop().pathLength = -1;
                }
            } else {
                junction.pathLength = path.length;
                pathJunctions.push(junction);
            }
            chainCount += 1;
            if (chainCount % CHAINS_PER_STEP === 0) {
                yield;
            }
        }
        while (pathJunctions.length > 0) {
            pathJunctions.pop().pathLength = -1;
        }
    }
    return rings;
}

/**
 * Yields between short steps and returns rings that do not touch themselves. It is no closure of the
 * stitcher, because each new generator function retains its scope until a full garbage collection.
 */
function* buildRings({
    verticalLines,
    horizontalLines,
    junctions,
    closedRings,
    addChain
}) {
    for (const [x, line] of verticalLines) {
        visitRemainingEdges(line, (start, end) =>
            addChain([
                {x, y: start},
                {x, y: end}
            ])
        );
        yield;
    }
    for (const [y, line] of horizontalLines) {
        visitRemainingEdges(line, (start, end) =>
            addChain([
                {x: start, y},
                {x: end, y}
            ])
        );
        yield;
    }
    return closedRings.concat(yield* traceRings(junctions));
}

/**
 * Joins rings that lie in the squares of a grid into the rings of their union. Edges that run along
 * a grid line in opposite directions cancel, and the remaining chains are linked end to start.
 * Unlike one large clipping operation, this takes linear time and can be interrupted.
 */
export function createStitcher(squareSize) {
    const closedRings = [];
    const junctions = [];
    const junctionsByX = new Map();
    const verticalLines = new Map();
    const horizontalLines = new Map();

    /** `chains` start at the vertex; `pathLength` is that of the traced path there, or -1 off it. */
    function getJunction({x, y}) {
        let junctionsByY = junctionsByX.get(x);
        if (!junctionsByY) {
            junctionsByY = new Map();
            junctionsByX.set(x, junctionsByY);
        }
        let junction = junctionsByY.get(y);
        if (!junction) {
            junction = {chains: [], pathLength: -1};
            junctionsByY.set(y, junction);
            junctions.push(junction);
        }
        return junction;
    }

    function addChain(vertices) {
        getJunction(vertices[0]).chains.push({
            vertices,
            end: getJunction(vertices[vertices.length - 1])
        });
    }

    /** Registers the edge from (x, y) to `end` if it lies on a grid line, and returns whether it does. */
    function addBorderEdge(x, y, end) {
        if (x === end.x && x % squareSize === 0) {
            addLineEdge(verticalLines, x, y, end.y);
            return true;
        }
        if (y === end.y && y % squareSize === 0) {
            addLineEdge(horizontalLines, y, x, end.x);
            return true;
        }
        return false;
    }

    /** Cuts `ring` into chains at the vertices where it may meet another ring or itself. */
    function addRing(ring, isJunction) {
        let startIndex = 0;
        let isCut = false;
        for (let index = 0; index < ring.length; index += 1) {
            const {x, y} = ring[index];
            if (
                x % squareSize === 0 ||
                y % squareSize === 0 ||
                isJunction?.(ring[index])
            ) {
                isCut = true;
                if (index > startIndex) {
                    addChain(ring.slice(startIndex, index + 1));
                }
                const nextVertex = ring[(index + 1) % ring.length];
                startIndex = addBorderEdge(x, y, nextVertex)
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

    return {
        addRing,
        addRings,
        buildRings: () =>
            buildRings({
                verticalLines,
                horizontalLines,
                junctions,
                closedRings,
                addChain
            })
    };
}

/** Stitches a few squares at once. It skips the search for junctions, so a ring may touch itself. */
export function stitchRings(rings, squareSize) {
    const stitcher = createStitcher(squareSize);
    rings.forEach(ring => stitcher.addRing(ring));
    return runStepsSync(stitcher.buildRings());
}
