import {blendColor, COLORS, getBandCoverage, scaleColor} from './colors';
import {CROPS, PARCEL_SIZE_M} from './layout';
import {hashCoordinates, sampleNoise} from './noise';

const WATERSHED_SIZE_M = 40000;
const VALLEY_HALF_WIDTH_M = 900;
const RIVER_HALF_WIDTH_M = 110;

/** Rivers follow the zero contour of a noise field. */
function getRiverDistanceM(x, y) {
    const height =
        sampleNoise(x / WATERSHED_SIZE_M, y / WATERSHED_SIZE_M, 1) +
        0.15 * sampleNoise(x / 7000, y / 7000, 2) +
        0.04 * sampleNoise(x / 1500, y / 1500, 3);
    return Math.abs(height) * WATERSHED_SIZE_M;
}

function getFarmlandColor(x, y) {
    const random = hashCoordinates(
        Math.floor(x / PARCEL_SIZE_M),
        Math.floor(y / PARCEL_SIZE_M),
        1
    );
    const color = CROPS[Math.floor(random * CROPS.length)].color.slice();
    blendColor(color, COLORS.verge, 0.45);
    scaleColor(color, 1 + 0.2 * sampleNoise(x / 9000, y / 9000, 4));
    return color;
}

/** As `getLandscapeColor`, for a view of whole counties. */
export function getOverviewColor(style, x, y, pixelSizeM) {
    const isMap = style === 'standard';
    const distanceM = getRiverDistanceM(x, y);
    const color = isMap ? COLORS.mapLand.slice() : getFarmlandColor(x, y);
    blendColor(
        color,
        isMap ? COLORS.mapTree : COLORS.tree,
        0.7 *
            getBandCoverage(distanceM, VALLEY_HALF_WIDTH_M, VALLEY_HALF_WIDTH_M)
    );
    blendColor(
        color,
        isMap ? COLORS.mapRiver : COLORS.river,
        getBandCoverage(distanceM, RIVER_HALF_WIDTH_M, pixelSizeM)
    );
    return color;
}
