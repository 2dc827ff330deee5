import {useMemo, useState} from 'react';

import {getBoundaryAreaM2} from '../../../geometry/boundary/measureBoundary';
import {
    combineShapes,
    listNearbyVertices
} from '../../../geometry/boundary/shapes';
import {getMetersPerPixel} from '../../../geometry/mercator';
import useAction from '../../../hooks/useAction';
import {
    addVertex,
    closeShape,
    createDrawing,
    getOpenShape,
    moveVertex,
    openShape,
    removeShape,
    removeVertex,
    undoChange
} from '../drawing';

const VISIBLE_RADIUS_PX = 600;
const HANDLE_SPACING_PX = 16;
const SELECTION_RADIUS_PX = 48;
// A boundary can have thousands of vertices, and each handle is a native overlay.
const MAXIMUM_HANDLE_COUNT = 40;
// Farther out, a pixel is over 25 m.
const MINIMUM_EDITING_ZOOM = 12;

/**
 * The drawing and its commands. `selectedVertex` is the one under the crosshair, and
 * `movingVertex` the one that follows it.
 */
export default function useDrawing(
    initialBoundary,
    {camera, readCamera, moveCamera}
) {
    const [drawing, setDrawing] = useState(() =>
        createDrawing(initialBoundary)
    );
    const [movingVertex, setMovingVertex] = useState(null);
    const {shapes} = drawing;
    const metersPerPixel = getMetersPerPixel(camera.lat, camera.zoom);

    const {boundary, areaM2} = useMemo(() => {
        const combined = combineShapes(shapes);
        return {boundary: combined, areaM2: getBoundaryAreaM2(combined)};
    }, [shapes]);
    const nearbyVertices = useMemo(
        () =>
            listNearbyVertices(shapes, camera, {
                radiusM: VISIBLE_RADIUS_PX * metersPerPixel,
                spacingM: HANDLE_SPACING_PX * metersPerPixel,
                limit: MAXIMUM_HANDLE_COUNT
            }),
        [shapes, camera, metersPerPixel]
    );
    const isSelectable =
        !drawing.isOpen &&
        !movingVertex &&
        nearbyVertices[0]?.distanceM <= SELECTION_RADIUS_PX * metersPerPixel;
    const selectedVertex = isSelectable ? nearbyVertices[0] : null;

    const setVertexAction = useAction(async () => {
        const center = await readCamera();
        setDrawing(current =>
            movingVertex
                ? moveVertex(current, movingVertex, center)
                : addVertex(current, center)
        );
        setMovingVertex(null);
    });

    return {
        shapes,
        openShape: getOpenShape(drawing),
        boundary,
        areaM2,
        nearbyVertices,
        selectedVertex,
        movingVertex,
        hasChanges: drawing.previous !== null,
        canSetVertex: camera.zoom >= MINIMUM_EDITING_ZOOM,
        setVertex: setVertexAction.run,
        /** The crosshair begins on the vertex, so that a small move stays small. */
        beginMove() {
            const [lon, lat] = selectedVertex.position;
            setMovingVertex(selectedVertex);
            moveCamera({...camera, lat, lon});
        },
        cancelMove: () => setMovingVertex(null),
        removeVertex: () => setDrawing(removeVertex(drawing, selectedVertex)),
        removeShape: () => setDrawing(removeShape(drawing, selectedVertex)),
        beginShape: options => setDrawing(openShape(drawing, options)),
        closeShape: () => setDrawing(closeShape),
        undoLastChange: () => setDrawing(undoChange)
    };
}
