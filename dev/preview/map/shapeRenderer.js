const DASH_PATTERN = [3, 3];
const LINE_PAINT = {
    'line-color': ['get', 'lineColor'],
    'line-width': ['get', 'lineWidth']
};
const LAYERS = {
    fill: {
        type: 'fill',
        filter: ['has', 'fillColor'],
        // Anti-aliasing draws each edge twice, a seam between translucent chunks.
        paint: {'fill-color': ['get', 'fillColor'], 'fill-antialias': false}
    },
    solid: {
        type: 'line',
        filter: ['==', ['get', 'lineStyle'], 'solid'],
        layout: {'line-join': 'round'},
        paint: LINE_PAINT
    },
    dashed: {
        type: 'line',
        filter: ['==', ['get', 'lineStyle'], 'dashed'],
        paint: {...LINE_PAINT, 'line-dasharray': DASH_PATTERN}
    }
};

const getSourceId = zIndex => `shapes-${zIndex}`;

const getZIndex = shape => shape.zIndex ?? 0;

const isSameShape = (first, second) =>
    first === second || JSON.stringify(first) === JSON.stringify(second);

/** The members of `shapes` that have no equal with the same id in `otherShapes`. */
function subtractShapes(shapes, otherShapes) {
    const otherShapesById = new Map(
        otherShapes.map(shape => [shape.id, shape])
    );
    return shapes.filter(
        shape => !isSameShape(shape, otherShapesById.get(shape.id))
    );
}

function convertPolygon({rings, fillColor, strokeColor, strokeWidth = 1}) {
    const stroke = strokeColor &&
        strokeWidth > 0 && {
            lineStyle: 'solid',
            lineColor: strokeColor,
            lineWidth: strokeWidth
        };
    return {
        geometry: {
            type: 'Polygon',
            coordinates: rings.map(ring => [...ring, ring[0]])
        },
        properties: {fillColor, ...stroke}
    };
}

function convertPolyline({coordinates, color, width, isDashed}) {
    return {
        geometry: {type: 'LineString', coordinates},
        properties: {
            lineStyle: isDashed ? 'dashed' : 'solid',
            lineColor: color,
            lineWidth: width
        }
    };
}

function addShapeLayers(map, zIndex, nextLayerId) {
    const source = getSourceId(zIndex);
    map.addSource(source, {
        type: 'geojson',
        data: {type: 'FeatureCollection', features: []},
        // Simplifying abutting polygons would open gaps between them.
        tolerance: 0,
        maxzoom: 20
    });
    for (const [name, layer] of Object.entries(LAYERS)) {
        map.addLayer({...layer, id: `${source}-${name}`, source}, nextLayerId);
    }
}

/**
 * Draws shapes with one GeoJSON source for each zIndex. A group sends only the
 * shapes that changed, so an update does not copy the whole job.
 */
export function createShapeRenderer(map) {
    let groupCount = 0;
    const zIndexes = [];

    function getSource(zIndex) {
        if (!zIndexes.includes(zIndex)) {
            const nextZIndex = Math.min(
                ...zIndexes.filter(other => other > zIndex)
            );
            const nextLayerId = Number.isFinite(nextZIndex)
                ? `${getSourceId(nextZIndex)}-fill`
                : undefined;
            addShapeLayers(map, zIndex, nextLayerId);
            zIndexes.push(zIndex);
        }
        return map.getSource(getSourceId(zIndex));
    }

    function createGroup() {
        const groupId = ++groupCount;
        const getFeatureId = shape => `${groupId}/${shape.id}`;
        const createFeature = shape => ({
            type: 'Feature',
            id: getFeatureId(shape),
            ...(shape.rings ? convertPolygon(shape) : convertPolyline(shape))
        });
        let drawnShapes = [];

        function setShapes(shapes) {
            const removedShapes = subtractShapes(drawnShapes, shapes);
            const addedShapes = subtractShapes(shapes, drawnShapes);
            drawnShapes = shapes;

            for (const zIndex of new Set(
                [...removedShapes, ...addedShapes].map(getZIndex)
            )) {
                const isInLayer = shape => getZIndex(shape) === zIndex;
                // The map is removed before its groups unmount.
                getSource(zIndex)?.updateData({
                    remove: removedShapes.filter(isInLayer).map(getFeatureId),
                    add: addedShapes.filter(isInLayer).map(createFeature)
                });
            }
        }

        return {setShapes};
    }

    return {createGroup};
}
