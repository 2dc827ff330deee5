import {isInsideRing} from '../geometry/boundary/measureBoundary';
import {getRingArea} from '../geometry/polygons/rings';

const SAMPLE_COUNT = 15;

const getPlanarArea = ring =>
    Math.abs(getRingArea(ring.map(([x, y]) => ({x, y}))));

/** Whether `ring` is the smaller and lies inside `container`, although some of its positions may touch or cross it. */
export function isMostlyInside(ring, container) {
    const stride = Math.ceil(ring.length / SAMPLE_COUNT);
    const samples = ring.filter((_, index) => index % stride === 0);
    const insideCount = samples.filter(position =>
        isInsideRing(container, position)
    ).length;
    return (
        insideCount >= samples.length / 2 &&
        getPlanarArea(ring) < getPlanarArea(container)
    );
}

/**
 * Groups rings into polygons by what contains them. A shapefile marks a hole
 * only by its direction, which many programs write wrongly.
 */
export function groupRings(rings) {
    const nodes = [];
    const largestFirst = rings
        .filter(ring => ring.length > 0)
        .map(ring => ({ring, area: getPlanarArea(ring)}))
        .sort((a, b) => b.area - a.area);
    for (const {ring} of largestFirst) {
        // `nodes` is smallest first, so this is the innermost container.
        const parent = nodes.find(node => isMostlyInside(ring, node.ring));
        const isHole = Boolean(parent?.polygon);
        if (isHole) {
            parent.polygon.push(ring);
        }
        nodes.unshift({ring, polygon: isHole ? null : [ring]});
    }
    return nodes.map(node => node.polygon).filter(Boolean);
}
