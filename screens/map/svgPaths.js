import {wrapDegrees} from '../../geometry/ellipsoid';
import {projectToPixels} from '../../geometry/mercator';
import {simplifyVertices} from '../../geometry/simplify';

/** Returns a function from `[lon, lat]` to pixels relative to the camera's center. */
export function createPixelProjection({lat, lon, zoom}) {
    const center = projectToPixels({lat, lon}, zoom);
    return ([vertexLon, vertexLat]) => {
        const {x, y} = projectToPixels(
            {lat: vertexLat, lon: lon + wrapDegrees(vertexLon - lon)},
            zoom
        );
        return {x: x - center.x, y: y - center.y};
    };
}

const formatVertex = ({x, y}) =>
    `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;

/** SVG path data for a line of `[lon, lat]`, without detail that no screen shows. */
export const buildLinePath = (coordinates, projectPosition) =>
    `M${simplifyVertices(coordinates.map(projectPosition))
        .map(formatVertex)
        .join('L')}`;

export const buildRingsPath = (rings, projectPosition) =>
    rings.map(ring => `${buildLinePath(ring, projectPosition)}Z`).join('');
