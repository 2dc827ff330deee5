import {getBounds, pointInPolygon, PointInPolygonResult} from 'clipper2-ts';
import {getRingArea} from './rings';

function containsBox(outer, inner) {
    return (
        outer.left <= inner.left &&
        outer.right >= inner.right &&
        outer.top <= inner.top &&
        outer.bottom >= inner.bottom
    );
}

function containsRing(exterior, ring) {
    const vertex = ring.find(
        candidate =>
            pointInPolygon(candidate, exterior) !== PointInPolygonResult.IsOn
    );
    return (
        !vertex ||
        pointInPolygon(vertex, exterior) === PointInPolygonResult.IsInside
    );
}

/**
 * Groups rings that do not cross into polygons, each an exterior followed by its holes, the largest
 * first. Yields between short steps.
 */
export function* nestRings(rings) {
    const exteriors = [];
    const holes = [];
    for (const ring of rings) {
        const area = getRingArea(ring);
        (area > 0 ? exteriors : holes).push({
            area,
            box: getBounds(ring),
            rings: [ring]
        });
        yield;
    }
    exteriors.sort((a, b) => b.area - a.area);
    for (const hole of holes) {
        const [ring] = hole.rings;
        const [largest, ...others] = exteriors.filter(
            ({area, box}) => area > -hole.area && containsBox(box, hole.box)
        );
        // The largest candidate has the most vertices, and needs no test once the others are ruled out.
        const owner =
            others
                .reverse()
                .find(exterior => containsRing(exterior.rings[0], ring)) ??
            largest;
        owner?.rings.push(ring);
        yield;
    }
    return exteriors.map(exterior => exterior.rings);
}
