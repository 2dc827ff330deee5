import {blendColor, COLORS, getBandCoverage, scaleColor} from './colors';
import {
    FIELD_MARGIN_M,
    getParcel,
    PARCEL_SIZE_M,
    SECTION_PARCEL_COUNT
} from './layout';
import {clampRatio, hashCoordinates, sampleNoise} from './noise';

const SECTION_SIZE_M = PARCEL_SIZE_M * SECTION_PARCEL_COUNT;
const ROAD_HALF_WIDTH_M = 4;
const ROW_SPACING_M = 3.05;
const PLANTER_WIDTH_M = 18.3;
const HEADLAND_WIDTH_M = 36;
const TREE_SPACING_M = 8;
const TREE_LINE_OFFSET_M = 9;
const FARMSTEAD = {x: 110, y: 52, halfWidth: 56, halfHeight: 46};
const BUILDINGS = [
    {x: 84, y: 40, halfWidth: 7, halfHeight: 5, color: [112, 108, 110]},
    {x: 130, y: 62, halfWidth: 15, halfHeight: 7, color: [206, 208, 206]},
    {x: 102, y: 76, halfWidth: 6, halfHeight: 10, color: [146, 78, 62]}
];

function getBoxCoverage({x, y, pixelSizeM}, box) {
    return (
        getBandCoverage(Math.abs(x - box.x), box.halfWidth, pixelSizeM) *
        getBandCoverage(Math.abs(y - box.y), box.halfHeight, pixelSizeM)
    );
}

/** Fades detail that is too small for the pixel, so that it does not alias. */
const getDetailWeight = (sizeM, pixelSizeM) =>
    clampRatio(sizeM / pixelSizeM / 2 - 1);

const getGridDistance = (coordinateM, spacingM) =>
    Math.abs(coordinateM - Math.round(coordinateM / spacingM) * spacingM);

function createSample(worldX, worldY, pixelSizeM) {
    const x = worldX % PARCEL_SIZE_M;
    const y = worldY % PARCEL_SIZE_M;
    return {
        x,
        y,
        pixelSizeM,
        parcel: getParcel(
            Math.floor(worldX / PARCEL_SIZE_M),
            Math.floor(worldY / PARCEL_SIZE_M)
        ),
        boundaryDistanceM: Math.min(x, y, PARCEL_SIZE_M - x, PARCEL_SIZE_M - y),
        roadDistanceM: Math.min(
            getGridDistance(worldX, SECTION_SIZE_M),
            getGridDistance(worldY, SECTION_SIZE_M)
        )
    };
}

function getRowShade(offsetM, crop, {parcel, pixelSizeM}) {
    const rows = Math.sin((2 * Math.PI * offsetM) / ROW_SPACING_M);
    const planterPasses = sampleNoise(
        (3 * offsetM) / PLANTER_WIDTH_M,
        0,
        parcel.seed
    );
    return (
        crop.rowContrast *
        (0.6 * rows * getDetailWeight(ROW_SPACING_M, pixelSizeM) +
            planterPasses * getDetailWeight(PLANTER_WIDTH_M, pixelSizeM))
    );
}

function getSoilShade({x, y, parcel: {seed}, pixelSizeM}) {
    return (
        0.24 * sampleNoise(x / 130, y / 95, seed) +
        0.12 * sampleNoise((x + y) / 55, (x - y) / 42, seed + 1) +
        0.06 * sampleNoise(x / 11, y / 11, seed + 2) +
        0.07 * sampleNoise(x, y, seed + 3) * getDetailWeight(3, pixelSizeM)
    );
}

function paintField(sample) {
    const {x, y, parcel, pixelSizeM} = sample;
    const across = parcel.hasNorthSouthRows ? x : y;
    const along = parcel.hasNorthSouthRows ? y : x;
    const crop = parcel.crops[across > (parcel.splitM ?? Infinity) ? 1 : 0];
    const color = crop.color.slice();
    const isHeadland = getGridDistance(along, PARCEL_SIZE_M) < HEADLAND_WIDTH_M;
    let rowOffsetM = isHeadland ? along : across;

    if (parcel.hasPivot) {
        const centerM = PARCEL_SIZE_M / 2;
        const radiusM = Math.hypot(x - centerM, y - centerM);
        const coverage = getBandCoverage(radiusM, centerM - 12, pixelSizeM);
        blendColor(color, COLORS.pivot, coverage);
        rowOffsetM = coverage > 0 ? radiusM : rowOffsetM;
    }
    scaleColor(color, 1 + getRowShade(rowOffsetM, crop, sample));
    return color;
}

function getTreeCoverage(along, across, {parcel, pixelSizeM}) {
    if (across > 2 * TREE_LINE_OFFSET_M + pixelSizeM) {
        return 0;
    }
    const nearestIndex = Math.round(along / TREE_SPACING_M);
    const coverages = [-1, 0, 1].map(offset => {
        const index = nearestIndex + offset;
        const distanceM = Math.hypot(
            along - index * TREE_SPACING_M,
            across -
                TREE_LINE_OFFSET_M +
                3 * hashCoordinates(index, parcel.seed, 1)
        );
        const radiusM = 2.5 + 4 * hashCoordinates(index, parcel.seed, 2);
        return getBandCoverage(distanceM, radiusM, pixelSizeM);
    });
    return Math.max(...coverages);
}

function getTreeLineCoverage(sample, offsetM = 0) {
    const {parcel} = sample;
    const x = sample.x - offsetM;
    const y = sample.y - offsetM;
    return Math.max(
        parcel.hasNorthTrees ? getTreeCoverage(x, y, sample) : 0,
        parcel.hasWestTrees ? getTreeCoverage(y, x, sample) : 0
    );
}

function paintTrees(color, sample) {
    blendColor(color, COLORS.shadow, 0.55 * getTreeLineCoverage(sample, 2));
    const coverage = getTreeLineCoverage(sample);
    if (coverage > 0) {
        blendColor(color, COLORS.tree, coverage);
        const foliage = sampleNoise(sample.x / 2.2, sample.y / 2.2, 7);
        scaleColor(color, 1 + 0.7 * coverage * foliage);
    }
}

function paintFarmstead(color, sample) {
    const yard = {x: 116, y: 56, halfWidth: 26, halfHeight: 20};
    const driveway = {x: 108, y: 20, halfWidth: 2.5, halfHeight: 20};
    blendColor(color, COLORS.verge, getBoxCoverage(sample, FARMSTEAD));
    blendColor(color, COLORS.gravel, 0.8 * getBoxCoverage(sample, yard));
    blendColor(color, COLORS.gravel, 0.8 * getBoxCoverage(sample, driveway));
    for (const building of BUILDINGS) {
        const shadow = {...building, x: building.x + 2, y: building.y + 2};
        blendColor(color, COLORS.shadow, 0.6 * getBoxCoverage(sample, shadow));
        blendColor(color, building.color, getBoxCoverage(sample, building));
    }
}

function paintImagery(sample) {
    const {boundaryDistanceM, roadDistanceM, pixelSizeM} = sample;
    const color = paintField(sample);
    const vergeCoverage = Math.max(
        getBandCoverage(boundaryDistanceM, 3, pixelSizeM),
        getBandCoverage(roadDistanceM, FIELD_MARGIN_M, pixelSizeM)
    );
    blendColor(color, COLORS.verge, vergeCoverage);
    scaleColor(color, 1 + getSoilShade(sample));
    if (sample.parcel.hasFarmstead) {
        paintFarmstead(color, sample);
    }
    paintTrees(color, sample);
    paintRoad(color, sample, COLORS.gravel, ROAD_HALF_WIDTH_M);
    return color;
}

function paintRoad(color, {roadDistanceM, pixelSizeM}, roadColor, halfWidthM) {
    blendColor(
        color,
        roadColor,
        getBandCoverage(roadDistanceM, halfWidthM, pixelSizeM)
    );
}

function paintHybrid(sample) {
    const color = paintImagery(sample);
    paintRoad(color, sample, COLORS.roadOverlay, 1.5 * sample.pixelSizeM);
    return color;
}

function paintStandard(sample) {
    const {boundaryDistanceM, pixelSizeM} = sample;
    const color = [...COLORS.mapLand];
    blendColor(
        color,
        COLORS.mapBoundary,
        getBandCoverage(boundaryDistanceM, 1.5, pixelSizeM)
    );
    blendColor(color, COLORS.mapTree, getTreeLineCoverage(sample));
    paintRoad(color, sample, COLORS.mapRoadCasing, 5 + pixelSizeM);
    paintRoad(color, sample, COLORS.mapRoad, 5);
    return color;
}

const PAINTERS = {
    aerial: paintImagery,
    satellite: paintImagery,
    hybrid: paintHybrid,
    standard: paintStandard
};

export const TILE_STYLES = Object.keys(PAINTERS);

/** The `[red, green, blue]` at `x` meters east and `y` meters south. */
export function getLandscapeColor(style, x, y, pixelSizeM) {
    return PAINTERS[style](createSample(x, y, pixelSizeM));
}
