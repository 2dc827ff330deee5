import {DEFAULT_ORIGIN} from '../../dev/drives';
import {createCoverage} from '../../geometry/coverage/createCoverage';
import {filterFixes} from '../../geometry/fixFilter';
import {getDestination} from '../../geometry/measure';
import {createProjection} from '../../geometry/projection';

export {filterFixes};

/** The coverage of `drives`, each recorded as a pass of its own. */
export function coverDrives(widthM, ...drives) {
    const coverage = createCoverage({widthM});
    drives.flatMap(filterFixes).forEach(coverage.addPoint);
    return coverage;
}

export const moveEast = (fix, distanceM) => ({
    ...fix,
    ...getDestination(fix, distanceM, 90)
});

export const toWaypoints = pairs => pairs.map(([x, y]) => ({x, y}));

/** Meters east and north of the generated drives' origin, as a position. */
export const toPosition = (x, y) =>
    createProjection(DEFAULT_ORIGIN).unprojectPoint({x, y});

function isInsideRings({lat, lon}, rings) {
    const crossings = rings.flatMap(ring =>
        ring.slice(1).filter(([lonB, latB], index) => {
            const [lonA, latA] = ring[index];
            return (
                latA > lat !== latB > lat &&
                lon < lonA + ((lat - latA) / (latB - latA)) * (lonB - lonA)
            );
        })
    );
    return crossings.length % 2 === 1;
}

/** The layer of each paint polygon that contains `position`. */
export function listLayersAt(coverage, position) {
    return coverage
        .getPaint()
        .filter(({rings}) => isInsideRings(position, rings))
        .map(({layer}) => layer);
}

export function expectWithin(actual, expected, tolerance) {
    expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
    expect(actual).toBeLessThanOrEqual(expected + tolerance);
}
