import React, {useSyncExternalStore} from 'react';

import {palette} from '../../components';
import MapShapes, {Z_INDEXES} from '../../map/MapShapes';

/** The positions before and after the vertex that the crosshair would set, or null. */
function findNeighbors({shapes, openShape, movingVertex}) {
    if (movingVertex) {
        const {positions} = shapes[movingVertex.shapeIndex];
        return [-1, 1].map(step =>
            positions.at((movingVertex.vertexIndex + step) % positions.length)
        );
    }
    const positions = openShape?.positions ?? [];
    if (positions.length === 0) {
        return null;
    }
    return positions.length === 1
        ? positions
        : [positions.at(-1), positions[0]];
}

/** Dashed edges that follow the crosshair. */
const PendingEdges = ({drawing, centerState}) => {
    const {center} = useSyncExternalStore(
        centerState.subscribe,
        centerState.getState
    );
    const neighbors = findNeighbors(drawing);

    if (!neighbors) {
        return null;
    }
    const line = {
        id: 'pending-edges',
        coordinates: [
            neighbors[0],
            [center.lon, center.lat],
            ...neighbors.slice(1)
        ],
        color: palette.card,
        width: 2,
        isDashed: true,
        zIndex: Z_INDEXES.lines
    };
    return <MapShapes polylines={[line]} />;
};

export default PendingEdges;
