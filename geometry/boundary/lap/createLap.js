import {createProjection} from '../../projection';
import {
    getCrossProduct,
    getDirection,
    getDistance,
    getDotProduct
} from '../../polygons/vectors';

const MINIMUM_STEP_M = 2;
const PREVIEW_VERTEX_COUNT = 60;
const REVISIT_RADIUS_M = 8;
const MAXIMUM_VERTICES_PER_CELL = 8;
// The two sides of a narrow field are driven in opposite directions, which is no revisit. The start
// may be a corner, so it can also be reached at a right angle.
const REVISIT_COSINE = 0.5;
const START_REVISIT_COSINE = -0.5;
// A smaller loop is a maneuver or an obstacle, not the lap.
const MINIMUM_LOOP_AREA_M2 = 100;
const MINIMUM_LOOP_AREA_RATIO = 0.2;

const getCellKey = (column, row) => `${column},${row}`;
const toCellIndex = meters => Math.floor(meters / REVISIT_RADIUS_M);

/** The area between the track from `start` to `end` and the straight line back. */
const getEnclosedAreaM2 = (start, end) =>
    Math.abs(end.crossSum - start.crossSum + getCrossProduct(end, start)) / 2;

const getTriangleArea = (a, b, c) =>
    Math.abs((b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y)) / 2;

/** One step of the Visvalingam-Whyatt simplification. */
function removeLeastSignificantVertex(vertices) {
    let leastIndex = 1;
    let leastArea = Infinity;
    for (let index = 1; index < vertices.length - 1; index += 1) {
        const area = getTriangleArea(
            vertices[index - 1],
            vertices[index],
            vertices[index + 1]
        );
        if (area < leastArea) {
            leastIndex = index;
            leastArea = area;
        }
    }
    vertices.splice(leastIndex, 1);
}

/**
 * The track of one drive around a boundary. Once the track meets itself, what was driven before and
 * after that loop is left out. Only `getPositions` takes longer as the track grows.
 */
export function createLap() {
    const vertices = [];
    const previewVertices = [];
    const verticesByCell = new Map();
    let projection = null;
    let largestLoop = {areaM2: 0};

    function listNearbyVertices(vertex) {
        const column = toCellIndex(vertex.x);
        const row = toCellIndex(vertex.y);
        return [column - 1, column, column + 1]
            .flatMap(cellColumn =>
                [row - 1, row, row + 1].flatMap(
                    cellRow =>
                        verticesByCell.get(getCellKey(cellColumn, cellRow)) ??
                        []
                )
            )
            .filter(other => getDistance(other, vertex) <= REVISIT_RADIUS_M);
    }

    function addToCell(vertex) {
        const key = getCellKey(toCellIndex(vertex.x), toCellIndex(vertex.y));
        const cellVertices = verticesByCell.get(key) ?? [];
        if (cellVertices.length < MAXIMUM_VERTICES_PER_CELL) {
            verticesByCell.set(key, [...cellVertices, vertex]);
        }
    }

    function updateLargestLoop(end) {
        for (const start of listNearbyVertices(end)) {
            const areaM2 = getEnclosedAreaM2(start, end);
            const isRevisit =
                getDotProduct(start.direction, end.direction) >
                (start.index === 0 ? START_REVISIT_COSINE : REVISIT_COSINE);
            if (isRevisit && areaM2 > largestLoop.areaM2) {
                largestLoop = {start, end, areaM2};
            }
        }
    }

    /** @returns {boolean} false for a point too near the previous one to be kept */
    function addPoint({lat, lon}) {
        projection ??= createProjection({lat, lon});
        const vertex = {
            ...projection.projectPosition({lat, lon}),
            position: [lon, lat],
            index: vertices.length,
            crossSum: 0
        };
        const previous = vertices.at(-1);
        if (previous) {
            if (getDistance(previous, vertex) < MINIMUM_STEP_M) {
                return false;
            }
            vertex.crossSum =
                previous.crossSum + getCrossProduct(previous, vertex);
            vertex.direction = getDirection(previous, vertex);
            previous.direction ??= vertex.direction;
            updateLargestLoop(vertex);
        }
        addToCell(vertex);
        vertices.push(vertex);
        previewVertices.push(vertex);
        if (previewVertices.length > PREVIEW_VERTEX_COUNT) {
            removeLeastSignificantVertex(previewVertices);
        }
        return true;
    }

    const isClosed = () =>
        largestLoop.areaM2 >= MINIMUM_LOOP_AREA_M2 &&
        largestLoop.areaM2 >=
            MINIMUM_LOOP_AREA_RATIO *
                getEnclosedAreaM2(vertices[0], vertices.at(-1));

    function selectPositions(candidates) {
        const {start, end} = largestLoop;
        const selected = isClosed()
            ? [
                  start,
                  ...candidates.filter(
                      ({index}) => index > start.index && index < end.index
                  ),
                  end
              ]
            : candidates;
        return selected.map(vertex => vertex.position);
    }

    return {
        addPoint,

        /** The lap's `[lon, lat]` positions. */
        getPositions: () => selectPositions(vertices),

        /** `{positions, isClosed}`, with only the most significant positions. */
        getPreview: () => ({
            positions: selectPositions(previewVertices),
            isClosed: isClosed()
        })
    };
}
