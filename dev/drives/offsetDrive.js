import {createProjection} from '../../geometry/projection';
import {generateDrive} from './generateDrive';

// Each direction spans this many fixes to either side, so that a corner becomes a curve.
const DIRECTION_FIX_COUNT = 2;

/**
 * The fixes of a phone whose `implement` follows `implementFixes`. The other
 * options are those of `generateDrive`.
 */
export function generateOffsetDrive({implementFixes, implement, ...options}) {
    const {rearOffsetM = 0, sideOffsetM = 0} = implement ?? {};
    if (implementFixes.length < 2 || (rearOffsetM === 0 && sideOffsetM === 0)) {
        return implementFixes;
    }
    const [origin] = implementFixes;
    const vertices = implementFixes.map(
        createProjection(origin).projectPosition
    );
    const waypoints = vertices.map(({x, y}, index) => {
        const from = vertices[Math.max(index - DIRECTION_FIX_COUNT, 0)];
        const to = vertices[index + DIRECTION_FIX_COUNT] ?? vertices.at(-1);
        const angle = Math.atan2(to.x - from.x, to.y - from.y);
        const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
        return {
            x: x + rearOffsetM * sine - sideOffsetM * cosine,
            y: y + rearOffsetM * cosine + sideOffsetM * sine
        };
    });
    return generateDrive(waypoints, {...options, origin});
}
