// Lays fields out on a static map. Pixels are relative to the map's center.
import {getBounds} from '../../geometry/measure';
import {fitCamera} from '../../geometry/mercator';
import {clampNumber} from '../../utils/clampNumber';
import {buildRingsPath, createPixelProjection} from '../map/svgPaths';

const MAXIMUM_ZOOM = 18;
const MARGIN_X_PX = 20;
const MARGIN_Y_PX = 28;
// A smaller field is drawn as its bounding box, which costs a fraction of its outline.
const MINIMUM_OUTLINE_PX = 12;
const MINIMUM_BOX_PX = 3;
// The least distance between the centers of two markers, and the width of a count's marker.
const MARKER_SIZE_PX = 48;
const MAXIMUM_MARKER_WIDTH_PX = 104;
// An upper estimate for the marker's font, and the padding around the text.
const CHARACTER_WIDTH_PX = 8;
const NAME_PADDING_PX = 12;
const SHORT_NAME_LENGTH = 6;
// A marker nearer to the top or bottom would be cut off or cover the imagery's credit.
const MARKER_MARGIN_TOP_PX = 32;
const MARKER_MARGIN_BOTTOM_PX = 42;
const MINIMUM_ZOOM_STEP = 0.5;

const listCorners = ({bounds: {west, south, east, north}}) => [
    [west, north],
    [east, south]
];

/** The camera that shows all of `fields` in a view of this size. */
export const fitFields = (fields, {width, height}) =>
    fitCamera(getBounds(fields.map(listCorners)), {
        width: Math.max(width - 2 * MARGIN_X_PX, 1),
        height: Math.max(height - 2 * MARGIN_Y_PX, 1),
        maximumZoom: MAXIMUM_ZOOM
    });

/** `{field, path}` for each field that is at least partly in view. */
export function projectFields(fields, camera, size) {
    const projectPosition = createPixelProjection(camera);

    return fields.flatMap(field => {
        const [topLeft, bottomRight] = listCorners(field).map(projectPosition);
        const width = Math.max(bottomRight.x - topLeft.x, MINIMUM_BOX_PX);
        const height = Math.max(bottomRight.y - topLeft.y, MINIMUM_BOX_PX);
        const x = topLeft.x + width / 2;
        const y = topLeft.y + height / 2;
        if (
            Math.abs(x) > (size.width + width) / 2 ||
            Math.abs(y) > (size.height + height) / 2
        ) {
            return [];
        }
        const [left, top, boxWidth, boxHeight] = [
            topLeft.x,
            topLeft.y,
            width,
            height
        ].map(Math.round);
        const path =
            Math.max(width, height) < MINIMUM_OUTLINE_PX
                ? `M${left} ${top}h${boxWidth}v${boxHeight}h${-boxWidth}Z`
                : buildRingsPath(field.outline.flat(), projectPosition);
        return [{field, path}];
    });
}

/** Wide enough for a short name on one line, and for the longest word of a name that wraps. */
function getMarkerWidth(fields) {
    if (fields.length > 1) {
        return MARKER_SIZE_PX;
    }
    const {name} = fields[0];
    const characterCount = Math.max(
        Math.min(name.length, SHORT_NAME_LENGTH),
        ...name.split(' ').map(word => word.length)
    );
    return clampNumber(
        characterCount * CHARACTER_WIDTH_PX + NAME_PADDING_PX,
        MARKER_SIZE_PX,
        MAXIMUM_MARKER_WIDTH_PX
    );
}

/** The marker of `fields`, as near to their `center` as the view's edges and its button allow. */
function createMarker(fields, center, view) {
    const width = getMarkerWidth(fields);
    const limitX = (view.width - width) / 2;
    const x = clampNumber(center.x, -limitX, limitX);
    const y = clampNumber(
        center.y,
        MARKER_MARGIN_TOP_PX - view.height / 2,
        view.height / 2 - MARKER_MARGIN_BOTTOM_PX
    );
    const marker = {fields, center, width, x, y};

    const overlapX = x - (limitX - view.buttonSizePx);
    const overlapY = view.buttonSizePx + (MARKER_SIZE_PX - view.height) / 2 - y;
    if (overlapX <= 0 || overlapY <= 0) {
        return marker;
    }
    return overlapX < overlapY
        ? {...marker, x: x - overlapX}
        : {...marker, y: y + overlapY};
}

const isOverlapping = (a, b) =>
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
    Math.abs(a.y - b.y) < MARKER_SIZE_PX;

const isCollisionFree = (marker, others) =>
    !others.some(other => isOverlapping(marker, other));

const findNearest = (marker, others) => {
    const getDistance = ({x, y}) => (x - marker.x) ** 2 + (y - marker.y) ** 2;
    return others.reduce((nearest, other) =>
        getDistance(other) < getDistance(nearest) ? other : nearest
    );
};

/** Keeps the `fieldMarkers` that have room, and adds each of the others to the nearest of those. */
function groupMarkers(fieldMarkers, view) {
    const markers = [];
    for (const marker of fieldMarkers) {
        if (isCollisionFree(marker, markers)) {
            markers.push(marker);
        }
    }
    const groups = new Map(markers.map(marker => [marker, []]));
    fieldMarkers.forEach(marker =>
        groups.get(findNearest(marker, markers)).push(marker)
    );

    // A group moves to the mean of its fields, unless another marker is there.
    [...groups].forEach(([anchor, members], index) => {
        const fields = members.flatMap(member => member.fields);
        const getMean = axis =>
            members.reduce((sum, {center}) => sum + center[axis], 0) /
            members.length;
        const centered = createMarker(
            fields,
            {x: getMean('x'), y: getMean('y')},
            view
        );
        const others = markers.filter(marker => marker !== anchor);
        markers[index] = isCollisionFree(centered, others)
            ? centered
            : {...centered, x: anchor.x, y: anchor.y};
    });
    return markers;
}

/**
 * Markers that do not overlap, `{x, y, width, fields}`, and keep clear of a square of
 * `buttonSizePx` in the top right corner. Each of `fields` is in one, at the edge if it is out of
 * view. Those of `neighbors` get their own where there is room.
 */
export function layOutMarkers(
    fields,
    camera,
    size,
    {neighbors = [], buttonSizePx = 0} = {}
) {
    const projectPosition = createPixelProjection(camera);
    const view = {...size, buttonSizePx};

    const createFieldMarker = field => {
        const {west, south, east, north} = field.bounds;
        const center = projectPosition([
            (west + east) / 2,
            (south + north) / 2
        ]);
        return createMarker([field], center, view);
    };

    const markers = groupMarkers(fields.map(createFieldMarker), view);
    for (const marker of neighbors.map(createFieldMarker)) {
        const isDisplaced =
            marker.x !== marker.center.x || marker.y !== marker.center.y;
        if (!isDisplaced && isCollisionFree(marker, markers)) {
            markers.push(marker);
        }
    }
    return markers;
}

/** The next camera after `camera` that spreads `fields` further apart, or null at the maximum zoom. */
export function zoomToFields(fields, camera, size) {
    const fittedCamera = fitFields(fields, size);
    if (fittedCamera.zoom - camera.zoom >= MINIMUM_ZOOM_STEP) {
        return fittedCamera;
    }
    // Narrow strips fill the view before their names separate.
    const zoom = camera.zoom + 1;
    return zoom <= MAXIMUM_ZOOM ? {...fittedCamera, zoom} : null;
}
