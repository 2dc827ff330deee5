import {ramerDouglasPeuckerD} from 'clipper2-ts';

import {wrapDegrees} from '../../geometry/ellipsoid';
import {projectToPixels} from '../../geometry/mercator';

const TOLERANCE_PX = 0.2;
// Simplification is quadratic at worst, so long rings go through it in parts.
const SIMPLIFIED_RUN_LENGTH = 512;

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

function simplifyVertices(vertices) {
    const runs = [];
    for (let i = 0; i < vertices.length; i += SIMPLIFIED_RUN_LENGTH) {
        const run = vertices.slice(i, i + SIMPLIFIED_RUN_LENGTH);
        runs.push(ramerDouglasPeuckerD(run, TOLERANCE_PX));
    }
    return runs.flat();
}

const formatVertex = ({x, y}) =>
    `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;

/** SVG path data for a line of `[lon, lat]`, without detail that no screen shows. */
export const buildLinePath = (coordinates, project) =>
    `M${simplifyVertices(coordinates.map(project))
        .map(formatVertex)
        .join('L')}`;

export const buildRingsPath = (rings, project) =>
    rings.map(ring => `${buildLinePath(ring, project)}Z`).join('');
