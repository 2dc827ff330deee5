import {runStepsSync} from '../../utils/runSteps';
import {toUnits, UNITS_PER_METER} from '../coverage/units';
import {wrapDegrees} from '../ellipsoid';
import {getBounds} from '../measure';
import {nestRings} from '../polygons/nesting';
import {createProjection} from '../projection';

// About 1 cm. The plane's millimeters are finer, so a round trip through it
// returns the same positions.
const DEGREE_SCALE = 1e7;

const roundDegrees = degrees =>
    Math.round(degrees * DEGREE_SCALE) / DEGREE_SCALE;

/** The `{lat, lon}` center of the bounding box of GeoJSON coordinates. */
export function getBoundsCenter(coordinates) {
    const {west, south, east, north} = getBounds(coordinates);
    return {lat: (south + north) / 2, lon: wrapDegrees((west + east) / 2)};
}

/**
 * Converts between GeoJSON positions and the integer millimeter rings that the
 * functions of geometry/polygons/ take, on a plane centered on `coordinates`.
 */
export function createBoundaryPlane(coordinates) {
    const projection = createProjection(getBoundsCenter(coordinates));

    function toVertex([lon, lat]) {
        const {x, y} = projection.projectPosition({lat, lon});
        return {x: Math.round(toUnits(x)), y: Math.round(toUnits(y))};
    }

    function toPosition({x, y}) {
        const {lat, lon} = projection.unprojectPoint({
            x: x / UNITS_PER_METER,
            y: y / UNITS_PER_METER
        });
        return [roundDegrees(lon), roundDegrees(lat)];
    }

    return {
        toRing: positions => positions.map(toVertex),

        /** MultiPolygon coordinates, with closed rings, of rings that do not cross. */
        toBoundary: rings =>
            runStepsSync(nestRings(rings)).map(polygon =>
                polygon.map(ring => [...ring, ring[0]].map(toPosition))
            )
    };
}
