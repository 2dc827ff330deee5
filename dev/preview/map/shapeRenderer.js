const MAXIMUM_Z_INDEX = 5;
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

function addShapeLayers(map, zIndex) {
    const source = getSourceId(zIndex);
    map.addSource(source, {
        type: 'geojson',
        data: {type: 'FeatureCollection', features: []},
        tolerance: 0,
        maxzoom: 20
    });
    for (const [name, layer] of Object.entries(LAYERS)) {
        map.addLayer({...layer, id: `${source}-${name}`, source});
    }
}

/**
 * Draws shapes with one GeoJSON source for each zIndex. A group sends only the
 * shapes whose identity changed, so an update does not copy the whole job.
 */
export function createShapeRenderer(map) {
    let featureCount = 0;
    for (let zIndex = 0; zIndex <= MAXIMUM_Z_INDEX; zIndex++) {
        addShapeLayers(map, zIndex);
    }

    function createGroup() {
        const featureIdsByShape = new Map();

        function addFeature(shape) {
            featureIdsByShape.set(shape, ++featureCount);
            return {
                type: 'Feature',
                id: featureCount,
                ...(shape.rings
                    ? convertPolygon(shape)
                    : convertPolyline(shape))
            };
        }

        function removeFeature(shape) {
            const featureId = featureIdsByShape.get(shape);
            featureIdsByShape.delete(shape);
            return featureId;
        }

        function setShapes(shapes) {
            const currentShapes = new Set(shapes);
            const changedShapes = [
                ...featureIdsByShape
                    .keys()
                    .filter(shape => !currentShapes.has(shape)),
                ...shapes.filter(shape => !featureIdsByShape.has(shape))
            ];
            Map.groupBy(changedShapes, shape => shape.zIndex ?? 0).forEach(
                (layerShapes, zIndex) => {
                    const diff = {
                        remove: layerShapes
                            .filter(shape => !currentShapes.has(shape))
                            .map(removeFeature),
                        add: layerShapes
                            .filter(shape => currentShapes.has(shape))
                            .map(addFeature)
                    };
                    // The map is removed before its groups unmount.
                    map.getSource(getSourceId(zIndex))?.updateData(diff);
                }
            );
        }

        return {setShapes};
    }

    return {createGroup};
}
