import {createNamedTransform} from './coordinateSystem';

/** The `polygons` and `lines` of a GeoJSON geometry, which may be null. */
export function splitGeometry(geometry) {
    const {type, coordinates, geometries} = geometry ?? {};
    if (type === 'GeometryCollection') {
        const members = geometries.map(splitGeometry);
        return {
            polygons: members.flatMap(member => member.polygons),
            lines: members.flatMap(member => member.lines)
        };
    }
    return {
        polygons:
            {Polygon: [coordinates], MultiPolygon: coordinates}[type] ?? [],
        lines:
            {LineString: [coordinates], MultiLineString: coordinates}[type] ??
            []
    };
}

function listFeatures(value) {
    if (Array.isArray(value)) {
        return value.flatMap(listFeatures);
    }
    if (value?.type === 'FeatureCollection') {
        return value.features;
    }
    return [value?.type === 'Feature' ? value : {geometry: value}];
}

/** @returns {Promise<Array>} a Shape for each feature, or one for a bare geometry */
export async function readGeoJson(root) {
    const {name, code} = root?.crs?.properties ?? {};
    const transform = root?.crs
        ? await createNamedTransform(name || `EPSG:${code ?? '?'}`)
        : null;

    return listFeatures(root).map(({properties, geometry}) => ({
        attributes: properties ?? {},
        ...splitGeometry(geometry),
        transform
    }));
}
