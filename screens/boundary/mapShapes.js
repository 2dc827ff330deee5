import {projectToPixels, unprojectFromPixels} from '../../geometry/mercator';
import {palette} from '../components';
import {Z_INDEXES} from '../map/MapShapes';

const DOT_VERTEX_COUNT = 16;

export const buildAreaPolygons = (id, boundary) =>
    boundary.map((rings, index) => ({
        id: `${id}-${index}`,
        rings,
        fillColor: palette.draftBoundaryFill,
        strokeColor: palette.guidance,
        strokeWidth: 3,
        zIndex: Z_INDEXES.covered
    }));

/** The outlines of saved boundaries, to work beside. */
export const buildReferenceLines = boundaries =>
    boundaries.flat(2).map((ring, index) => ({
        id: `reference-${index}`,
        coordinates: ring,
        color: palette.guidanceInactive,
        width: 2,
        zIndex: Z_INDEXES.covered
    }));

/** A dot of `radiusPx` on a `[lon, lat]` position. */
export function buildDot({position: [lon, lat], radiusPx, zoom, ...polygon}) {
    const {x, y} = projectToPixels({lat, lon}, zoom);
    const ring = Array.from({length: DOT_VERTEX_COUNT}, (_, index) => {
        const angle = (2 * Math.PI * index) / DOT_VERTEX_COUNT;
        const vertex = unprojectFromPixels(
            {
                x: x + radiusPx * Math.cos(angle),
                y: y + radiusPx * Math.sin(angle)
            },
            zoom
        );
        return [vertex.lon, vertex.lat];
    });
    return {
        rings: [[...ring, ring[0]]],
        strokeColor: palette.text,
        strokeWidth: 2,
        zIndex: Z_INDEXES.symbols,
        ...polygon
    };
}
