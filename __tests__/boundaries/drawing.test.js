import {getBoundaryAreaM2} from '../../geometry/boundary/measureBoundary';
import {repairBoundary} from '../../geometry/boundary/repairBoundary';
import {
    combineShapes,
    listNearbyVertices
} from '../../geometry/boundary/shapes';
import {
    addVertex,
    createDrawing,
    moveVertex,
    openShape,
    removeShape,
    removeVertex,
    undoChange
} from '../../screens/boundaryDraw/drawing';
import {createRectangleRing, getFarmPosition} from '../support/fields';

const RECTANGLE = repairBoundary([[createRectangleRing()]]);

const addVertices = (drawing, ...corners) =>
    corners.reduce(
        (current, [x, y]) => addVertex(current, getFarmPosition(x, y)),
        drawing
    );
const findVertex = ({shapes}, x, y) =>
    listNearbyVertices(shapes, getFarmPosition(x, y), {
        radiusM: 5,
        spacingM: 1,
        limit: 1
    })[0];
/** Rounded to 10 m². */
const getAreaM2 = ({shapes}) =>
    Math.round(getBoundaryAreaM2(combineShapes(shapes)) / 10) * 10;

test('a shape that crosses itself keeps the ground on both sides of the crossing', () => {
    const drawing = addVertices(
        createDrawing(),
        [0, 0],
        [100, 100],
        [100, 0],
        [0, 100]
    );

    expect(getAreaM2(drawing)).toBe(5000);
});

test('points on one line enclose nothing', () => {
    const drawing = addVertices(createDrawing(), [0, 0], [0, 50], [0, 100]);

    expect(combineShapes(drawing.shapes)).toEqual([]);
});

test('the same point twice is added once', () => {
    expect(
        addVertices(createDrawing(), [0, 0], [0, 0]).shapes[0].positions
    ).toHaveLength(1);
});

test.each([
    ['outside an edge', [200, 250], 90000],
    ['inside an edge', [380, 100], 78000],
    ['beyond a corner', [450, 210], 85000]
])('a vertex %s joins the nearest edge', (name, corner, expectedM2) => {
    expect(getAreaM2(addVertices(createDrawing(RECTANGLE), corner))).toBe(
        expectedM2
    );
});

test('a vertex can be moved, and Undo moves it back', () => {
    const drawing = createDrawing(RECTANGLE);

    const moved = moveVertex(
        drawing,
        findVertex(drawing, 400, 200),
        getFarmPosition(400, 300)
    );

    expect([moved, undoChange(moved)].map(getAreaM2)).toEqual([100000, 80000]);
});

test('a part inside a cut-out is an island, also when the boundary is edited again', () => {
    const withPond = addVertices(
        openShape(createDrawing(RECTANGLE), {isHole: true}),
        [100, 50],
        [200, 50],
        [200, 150],
        [100, 150]
    );
    const withIsland = addVertices(
        openShape(withPond, {isHole: false}),
        [140, 90],
        [160, 90],
        [160, 110],
        [140, 110]
    );

    expect(getAreaM2(createDrawing(combineShapes(withIsland.shapes)))).toBe(
        70400
    );
});

test('removing a vertex of a triangular cut-out removes the cut-out', () => {
    const drawing = addVertices(
        openShape(createDrawing(RECTANGLE), {isHole: true}),
        [100, 50],
        [200, 50],
        [200, 150]
    );

    expect(
        removeVertex(drawing, findVertex(drawing, 200, 50)).shapes
    ).toHaveLength(1);
});

test('removing the only part begins a new one', () => {
    const drawing = createDrawing(RECTANGLE);

    expect(removeShape(drawing, findVertex(drawing, 0, 0))).toMatchObject({
        isOpen: true,
        shapes: [{isHole: false, positions: []}]
    });
});
