import {getDistanceM} from '../measure';
import {createProjection} from '../projection';
import {createRingUnprojector} from './ringUnprojector';
import {toUnits, UNITS_PER_METER} from './units';

const ENTRY_KEY = 'origins';
const ZONE_RADIUS_M = 200000;
const ZONE_SPACING = toUnits(ZONE_RADIUS_M * 3);

/**
 * The plane in which a job's coverage is computed. Nearly every job has one zone, tangent at its
 * first point. A point too far from every zone for an accurate projection opens another, placed
 * further along the x axis.
 */
export function createPlane(store) {
    const origins = store.readRestored(ENTRY_KEY) ?? [];
    const projections = origins.map(createProjection);

    function addZone({lat, lon}) {
        origins.push({lat, lon});
        projections.push(createProjection({lat, lon}));
        store.scheduleWrite(ENTRY_KEY, () => origins);
        return origins.length - 1;
    }

    /** The vertex of `position`, or null if it is in no zone. */
    function findVertex(position) {
        const zoneIndex = origins.findIndex(
            origin => getDistanceM(origin, position) < ZONE_RADIUS_M
        );
        return zoneIndex === -1 ? null : projectInZone(position, zoneIndex);
    }

    const toVertex = position =>
        findVertex(position) ?? projectInZone(position, addZone(position));

    function projectInZone(position, zoneIndex) {
        const {x, y} = projections[zoneIndex].projectPosition(position);
        return {
            x: Math.round(toUnits(x)) + zoneIndex * ZONE_SPACING,
            y: Math.round(toUnits(y))
        };
    }

    function toPosition({x, y}) {
        const zoneIndex = Math.round(x / ZONE_SPACING);
        return projections[zoneIndex].unprojectPoint({
            x: (x - zoneIndex * ZONE_SPACING) / UNITS_PER_METER,
            y: y / UNITS_PER_METER
        });
    }

    return {
        findVertex,
        toVertex,
        toPosition,
        unprojectRing: createRingUnprojector(toPosition)
    };
}
