import {MercatorCoordinate} from 'maplibre-gl';

// Canvas paths are single precision, so each is relative to its first vertex,
// in pixels of the map at PATH_ZOOM.
const PATH_ZOOM = 17;
const PATH_WORLD_SIZE = 512 * 2 ** PATH_ZOOM;
const DASH_PATTERN = [10, 8];

const tracesByShape = new WeakMap();

function projectCoordinate(coordinate) {
    const {x, y} = MercatorCoordinate.fromLngLat(coordinate);
    return {x: x * PATH_WORLD_SIZE, y: y * PATH_WORLD_SIZE};
}

function traceShape({rings, coordinates}) {
    const lines = (rings ?? [coordinates]).map(line =>
        line.map(projectCoordinate)
    );
    const [[origin]] = lines;
    const path = new Path2D();
    let radius = 0;
    for (const line of lines) {
        line.forEach((vertex, index) => {
            const [x, y] = [vertex.x - origin.x, vertex.y - origin.y];
            path[index === 0 ? 'moveTo' : 'lineTo'](x, y);
            radius = Math.max(radius, Math.hypot(x, y));
        });
        if (rings) {
            path.closePath();
        }
    }
    return {path, origin, radius};
}

function getTrace(shape) {
    if (!tracesByShape.has(shape)) {
        tracesByShape.set(shape, traceShape(shape));
    }
    return tracesByShape.get(shape);
}

/** Returns a function that joins the visible ones of some shapes into a path on the screen. */
function createPathBuilder(map) {
    const {clientWidth, clientHeight} = map.getContainer();
    const center = projectCoordinate(map.getCenter());
    const screenCenter = map.project(map.getCenter());
    const scale = 2 ** (map.getZoom() - PATH_ZOOM);
    const viewRadius = Math.hypot(clientWidth, clientHeight) / scale;
    const viewMatrix = new DOMMatrix()
        .translate(screenCenter.x, screenCenter.y)
        .rotate(-map.getBearing())
        .scale(scale);

    return shapes => {
        const screenPath = new Path2D();
        for (const {path, origin, radius} of shapes.map(getTrace)) {
            const [x, y] = [origin.x - center.x, origin.y - center.y];
            if (Math.hypot(x, y) < radius + viewRadius) {
                screenPath.addPath(path, viewMatrix.translate(x, y));
            }
        }
        return screenPath;
    };
}

function drawLayer(context, shapes, buildPath) {
    // One fill for all chunks of a color: separate anti-aliased fills leave seams.
    const polygons = shapes.filter(shape => shape.fillColor);
    for (const [color, chunks] of Map.groupBy(
        polygons,
        shape => shape.fillColor
    )) {
        context.fillStyle = color;
        context.fill(buildPath(chunks), 'evenodd');
    }
    context.lineJoin = 'round';
    for (const shape of shapes.filter(
        ({width, strokeWidth}) => width || strokeWidth
    )) {
        context.strokeStyle = shape.color ?? shape.strokeColor;
        context.lineWidth = shape.width ?? shape.strokeWidth;
        context.setLineDash(shape.isDashed ? DASH_PATTERN : []);
        context.stroke(buildPath([shape]));
    }
}

/**
 * Draws groups of shapes on a canvas over the map. MapLibre's own fill layers
 * round vertices to a tile grid, which breaks narrow polygons when zoomed out.
 */
export function createShapeRenderer(map) {
    const canvas = document.createElement('canvas');
    const context = canvas.getContext('2d');
    const shapesByGroup = new Map();
    let frameId = null;

    function drawShapes() {
        cancelAnimationFrame(frameId);
        // Assigning the size also clears the canvas.
        canvas.width = map.getCanvas().width;
        canvas.height = map.getCanvas().height;
        context.scale(map.getPixelRatio(), map.getPixelRatio());

        const buildPath = createPathBuilder(map);
        const shapes = [...shapesByGroup.values()]
            .flat()
            .sort((first, second) => first.zIndex - second.zIndex);
        Map.groupBy(shapes, shape => shape.zIndex).forEach(layerShapes =>
            drawLayer(context, layerShapes, buildPath)
        );
    }

    canvas.style.cssText =
        'position: absolute; width: 100%; height: 100%; pointer-events: none';
    map.getCanvasContainer().append(canvas);
    map.on('render', drawShapes);

    return {
        setShapes(groupId, shapes) {
            shapesByGroup.set(groupId, shapes);
            cancelAnimationFrame(frameId);
            frameId = requestAnimationFrame(drawShapes);
        }
    };
}
