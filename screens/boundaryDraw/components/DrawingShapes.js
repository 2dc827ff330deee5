import React, {useMemo} from 'react';

import {buildAreaPolygons, buildDot} from '../../boundary/mapShapes';
import {palette} from '../../components';
import MapShapes, {Z_INDEXES} from '../../map/MapShapes';

const lineByShape = new WeakMap();

/** The shape as it was drawn, which shows also where it encloses nothing; one object for each shape. */
function getShapeLine(shape, index) {
    const id = `shape-${index}`;
    if (lineByShape.get(shape)?.id !== id) {
        lineByShape.set(shape, {
            id,
            coordinates: [...shape.positions, shape.positions[0]],
            color: palette.guidance,
            width: 1.5,
            zIndex: Z_INDEXES.lines
        });
    }
    return lineByShape.get(shape);
}

/** The area, its shapes, and handles on the vertices nearest to the crosshair. */
const DrawingShapes = ({drawing, zoom}) => {
    const {boundary, shapes, nearbyVertices, selectedVertex} = drawing;
    const areaShapes = useMemo(
        () => ({
            polygons: buildAreaPolygons('boundary', boundary),
            polylines: shapes
                .filter(({positions}) => positions.length > 1)
                .map(getShapeLine)
        }),
        [boundary, shapes]
    );
    const handles = useMemo(
        () =>
            nearbyVertices.map((vertex, index) =>
                buildDot({
                    id: `handle-${index}`,
                    position: vertex.position,
                    zoom,
                    ...(vertex === selectedVertex
                        ? {
                              radiusPx: 12,
                              fillColor: palette.missed,
                              zIndex: Z_INDEXES.symbols + 1
                          }
                        : {radiusPx: 6, fillColor: palette.card})
                })
            ),
        [nearbyVertices, selectedVertex, zoom]
    );

    return (
        <>
            <MapShapes {...areaShapes} />
            <MapShapes polygons={handles} />
        </>
    );
};

export default DrawingShapes;
