import {ramerDouglasPeuckerD} from 'clipper2-ts';

const TOLERANCE_PX = 0.2;
// Simplification is quadratic at worst, so long rings go through it in parts.
const SIMPLIFIED_RUN_LENGTH = 512;

/** Drops the `{x, y}` vertices, in pixels, that no display or print would show. */
export function simplifyVertices(vertices) {
    const runs = [];
    for (let i = 0; i < vertices.length; i += SIMPLIFIED_RUN_LENGTH) {
        const run = vertices.slice(i, i + SIMPLIFIED_RUN_LENGTH);
        runs.push(ramerDouglasPeuckerD(run, TOLERANCE_PX));
    }
    return runs.flat();
}
