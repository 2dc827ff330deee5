import React, {createContext, useContext} from 'react';

/** The component that draws shapes on the enclosing map, native or SVG. */
export const ShapesComponentContext = createContext(null);

export const Z_INDEXES = {
    beneathPaint: 0,
    outside: 1,
    covered: 1,
    overlap: 2,
    missed: 3,
    lines: 4,
    symbols: 5
};

/**
 * A group of `polygons` and `polylines` inside a FieldMap, which updates
 * without rendering the map. A shape is redrawn when its object changes.
 */
const MapShapes = shapes => {
    const Shapes = useContext(ShapesComponentContext);

    return <Shapes {...shapes} />;
};

export default MapShapes;
