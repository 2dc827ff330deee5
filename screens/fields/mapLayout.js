// Lays fields out on a static map. Pixels are relative to the map's center.
import {getBounds} from '../../geometry/measure';
import {fitCamera} from '../../geometry/mercator';
import {buildRingsPath, createPixelProjection} from '../map/svgPaths';

const MAXIMUM_ZOOM = 18;
const MARGIN_X_PX = 20;
const MARGIN_Y_PX = 28;
// A smaller field is drawn as its bounding box, which costs a fraction of its outline.
const MINIMUM_OUTLINE_PX = 12;
const MINIMUM_BOX_PX = 3;
// Fields whose centers are closer than this share a marker.
const MARKER_SPACING_PX = 58;
// A marker nearer to the edge than this would be cut off or cover the imagery's credit.
const MARKER_MARGIN_PX = 32;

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

/** `{field, x, y, path}` for each field that is at least partly in view; `x` and `y` are its center. */
export function projectFields(fields, camera, size) {
    const project = createPixelProjection(camera);

    return fields.flatMap(field => {
        const [topLeft, bottomRight] = listCorners(field).map(project);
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
                : buildRingsPath(field.outline.flat(), project);
        return [{field, x, y, path}];
    });
}

function clampToView(offsetPx, lengthPx) {
    const limitPx = lengthPx / 2 - MARKER_MARGIN_PX;
    return Math.max(-limitPx, Math.min(offsetPx, limitPx));
}

/** Groups the shapes of `projectFields` into markers that do not overlap: `{x, y, fields}`. */
export function clusterShapes(shapes, {width, height}) {
    const markers = [];
    for (const {field, ...center} of shapes) {
        const x = clampToView(center.x, width);
        const y = clampToView(center.y, height);
        const nearMarker = markers.find(
            marker =>
                Math.abs(marker.x - x) < MARKER_SPACING_PX &&
                Math.abs(marker.y - y) < MARKER_SPACING_PX
        );
        if (nearMarker) {
            nearMarker.fields.push(field);
        } else {
            markers.push({x, y, fields: [field]});
        }
    }
    return markers;
}
