// A drawing is `{shapes, isOpen, previous}`: the shapes of geometry/boundary/shapes.js, whether
// points are being appended to the last of them, and the drawing that Undo returns to.
import {
    convertToShapes,
    findInsertionIndex
} from '../../geometry/boundary/shapes';

export const MINIMUM_VERTEX_COUNT = 3;

const createShape = isHole => ({isHole, positions: []});

const changeDrawing = (drawing, changes) => ({
    ...drawing,
    ...changes,
    previous: drawing
});

function splicePositions(
    drawing,
    {shapeIndex, vertexIndex},
    deleteCount,
    ...positions
) {
    const shapes = [...drawing.shapes];
    const shape = shapes[shapeIndex];
    shapes[shapeIndex] = {
        ...shape,
        positions: [
            ...shape.positions.slice(0, vertexIndex),
            ...positions,
            ...shape.positions.slice(vertexIndex + deleteCount)
        ]
    };
    return changeDrawing(drawing, {shapes});
}

export const createDrawing = boundary => ({
    shapes: boundary ? convertToShapes(boundary) : [createShape(false)],
    isOpen: !boundary,
    previous: null
});

export const getOpenShape = ({shapes, isOpen}) =>
    isOpen ? shapes.at(-1) : null;

/** Appends `{lat, lon}` to the open shape, or else inserts it into the nearest edge. */
export function addVertex(drawing, {lat, lon}) {
    const {shapes} = drawing;
    const index = drawing.isOpen
        ? {
              shapeIndex: shapes.length - 1,
              vertexIndex: shapes.at(-1).positions.length
          }
        : findInsertionIndex(shapes, {lat, lon});
    const isRepeat = shapes[index.shapeIndex].positions.some(
        position => position[0] === lon && position[1] === lat
    );
    return isRepeat ? drawing : splicePositions(drawing, index, 0, [lon, lat]);
}

export const moveVertex = (drawing, index, {lat, lon}) =>
    splicePositions(drawing, index, 1, [lon, lat]);

/** Without a shape left, a new part is opened. */
export function removeShape(drawing, {shapeIndex}) {
    const shapes = drawing.shapes.filter((_, index) => index !== shapeIndex);
    const hasPart = shapes.some(shape => !shape.isHole);
    return changeDrawing(drawing, {
        // Cut-outs apply to the shapes before them, so they go with the last part.
        shapes: hasPart ? shapes : [createShape(false)],
        isOpen: !hasPart
    });
}

/** Removes the whole shape when too few vertices would be left. */
export const removeVertex = (drawing, index) =>
    drawing.shapes[index.shapeIndex].positions.length > MINIMUM_VERTEX_COUNT
        ? splicePositions(drawing, index, 1)
        : removeShape(drawing, index);

export const openShape = (drawing, {isHole}) =>
    changeDrawing(drawing, {
        shapes: [...drawing.shapes, createShape(isHole)],
        isOpen: true
    });

export const closeShape = drawing => changeDrawing(drawing, {isOpen: false});

export const undoChange = drawing => drawing.previous ?? drawing;
