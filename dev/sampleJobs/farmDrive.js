import {toDegrees} from '../../geometry/ellipsoid';
import {getDestination} from '../../geometry/measure';
import {generateDrive, generateFieldDrive} from '../drives';
import {FIELD_MARGIN_M, getFarmPosition, PARCEL_SIZE_M} from '../tiles/layout';

const FIELD_SIZE_M = PARCEL_SIZE_M - 2 * FIELD_MARGIN_M;
const CORNER_WAYPOINT_COUNT = 10;

export const DEFAULT_WIDTH_M = 27.432;
export const DEFAULT_SPEED_MPS = 5;

/** The south-west corner of the field that is so many parcels from the home field. */
export function getFieldOrigin({east = 0, north = 0} = {}) {
    return getFarmPosition({
        x: FIELD_MARGIN_M + east * PARCEL_SIZE_M,
        y: FIELD_MARGIN_M + north * PARCEL_SIZE_M
    });
}

/** A clockwise quarter circle around `center`, from the heading `quarterIndex` * 90 degrees. */
function buildCornerWaypoints(center, radiusM, quarterIndex) {
    return Array.from({length: CORNER_WAYPOINT_COUNT + 1}, (_, index) => {
        const angle =
            (Math.PI / 2) * (quarterIndex + index / CORNER_WAYPOINT_COUNT);
        return {
            x: center.x - radiusM * Math.cos(angle),
            y: center.y + radiusM * Math.sin(angle)
        };
    });
}

/** One clockwise lap along the boundary that ends northbound on the first inner pass. */
function buildHeadlandWaypoints({widthM, spacingM, fieldWidthM, fieldLengthM}) {
    const radiusM = widthM / 2;
    const cornerCenters = [
        {x: widthM, y: fieldLengthM - widthM},
        {x: fieldWidthM - widthM, y: fieldLengthM - widthM},
        {x: fieldWidthM - widthM, y: widthM},
        {x: widthM + spacingM, y: widthM}
    ];
    return [
        {x: radiusM, y: 0},
        ...cornerCenters.flatMap((center, index) =>
            buildCornerWaypoints(center, radiusM, index)
        )
    ];
}

/**
 * The fixes of a whole field as an operator drives it: a headland lap, then
 * parallel passes. The default is the home field of the generated imagery.
 * `completedRatio` stops early; other options are those of `generateDrive`.
 */
export function generateFarmDrive({
    widthM = DEFAULT_WIDTH_M,
    fieldWidthM = FIELD_SIZE_M,
    fieldLengthM = FIELD_SIZE_M,
    overlapRatio = 0.01,
    skippedPassIndexes,
    completedRatio = 1,
    origin = getFieldOrigin(),
    headingDeg = 0,
    ...options
} = {}) {
    const driveOptions = {
        speedMps: DEFAULT_SPEED_MPS,
        noiseM: 0.1,
        headingDeg,
        ...options
    };
    const gapCount = Math.ceil(
        (fieldWidthM - widthM) / (widthM * (1 - overlapRatio))
    );
    const spacingM = (fieldWidthM - widthM) / gapCount;
    const waypoints = buildHeadlandWaypoints({
        widthM,
        spacingM,
        fieldWidthM,
        fieldLengthM
    });
    const headlandFixes = generateDrive(waypoints, {...driveOptions, origin});

    const {x, y} = waypoints.at(-1);
    const passFixes = generateFieldDrive({
        ...driveOptions,
        origin: getDestination(
            origin,
            Math.hypot(x, y),
            headingDeg + toDegrees(Math.atan2(x, y))
        ),
        startTime: headlandFixes.at(-1).t,
        widthM: spacingM,
        passLengthM: fieldLengthM - 2 * widthM,
        passCount: gapCount - 1,
        skippedPassIndexes
    });
    const fixes = [...headlandFixes.slice(0, -1), ...passFixes];
    return fixes.slice(0, Math.ceil(fixes.length * completedRatio));
}
