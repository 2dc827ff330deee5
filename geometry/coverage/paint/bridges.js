import {runStepsSync} from '../../../utils/runSteps';
import {uniteRings} from '../../polygons/clipping';
import {nestRings} from '../../polygons/nesting';
import {getRingArea, isThickerThan} from '../../polygons/rings';
import {createStitcher} from '../../polygons/stitching';
import {
    getDirection,
    getDistance,
    getLeftNormal,
    moveAlong,
    roundVertex
} from '../../polygons/vectors';
import {toUnits} from '../units';

const BRIDGE_HALF_WIDTH = toUnits(0.003);
const MIN_PIECE_THICKNESS = toUnits(0.02);

/** The middle of a ring's longest edge, where a bridge meets it more surely than at a sharp tip. */
function findAnchor(ring) {
    let anchor = null;
    let maxLength = 0;
    ring.forEach((a, index) => {
        const b = ring[(index + 1) % ring.length];
        const length = getDistance(a, b);
        if (length > maxLength) {
            maxLength = length;
            anchor = {x: (a.x + b.x) / 2, y: (a.y + b.y) / 2};
        }
    });
    return anchor;
}

function buildBridge(from, to) {
    const direction = getDirection(from, to);
    const normal = getLeftNormal(direction);
    const start = moveAlong(from, direction, -BRIDGE_HALF_WIDTH);
    const end = moveAlong(to, direction, BRIDGE_HALF_WIDTH);
    return [
        moveAlong(start, normal, -BRIDGE_HALF_WIDTH),
        moveAlong(end, normal, -BRIDGE_HALF_WIDTH),
        moveAlong(end, normal, BRIDGE_HALF_WIDTH),
        moveAlong(start, normal, BRIDGE_HALF_WIDTH)
    ].map(roundVertex);
}

/** Bridges each anchor to the nearest of those before it, which connects them all. */
function buildBridges(anchors) {
    return anchors.slice(1).flatMap((anchor, lastIndex) => {
        let nearestAnchor = null;
        let minDistance = Infinity;
        for (let index = 0; index <= lastIndex; index += 1) {
            const distance = getDistance(anchors[index], anchor);
            if (distance < minDistance) {
                minDistance = distance;
                nearestAnchor = anchors[index];
            }
        }
        return minDistance > 0 ? [buildBridge(nearestAnchor, anchor)] : [];
    });
}

function stitchCells(rings, cellSize) {
    const stitcher = createStitcher(cellSize);
    stitcher.addRings(rings);
    return runStepsSync(stitcher.buildRings());
}

/**
 * Merges the rings of some cells and joins the separate pieces with bridges too thin to see. A map
 * mounts a native view for each polygon, and a day's overlap and missed strips are thousands of pieces.
 */
export function joinIntoPolygons(cellRings, cellSize) {
    const rings = stitchCells(cellRings, cellSize).filter(ring =>
        isThickerThan(ring, MIN_PIECE_THICKNESS)
    );
    const anchors = rings
        .filter(ring => getRingArea(ring) > 0)
        .map(findAnchor)
        .sort((a, b) => a.x - b.x);
    const joinedRings =
        anchors.length > 1
            ? uniteRings([...rings, ...buildBridges(anchors)])
            : rings;
    return runStepsSync(nestRings(joinedRings));
}
