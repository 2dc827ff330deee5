// The editor's diagram, seen from above, with the phone at the origin and the machine facing up.
// Lateral lengths are to scale. The distance behind is compressed, so that it always fits.
import {LIMITS} from '../../utils/limits';
import {sumNumbers} from '../../utils/sumNumbers';

const VIEW_WIDTH = 340;
const VIEW_HEIGHT = 200;
const MAXIMUM_HALF_SPAN = 152;
// At this scale the drawn tractor is about as wide as a real one.
const MAXIMUM_SCALE = 22;
const TRACTOR_FRONT_Y = -30;
const TRACTOR_REAR_Y = 28;
const MINIMUM_MOUNTED_Y = 42;
const MINIMUM_TOWED_Y = 84;
const MAXIMUM_BOOM_Y = 112;
const LONGEST_DRAWN_DISTANCE_M = 15;
const DIMENSION_GAP = 20;
const LABEL_HEIGHT = 24;
const FALLBACK_WIDTH_M = 10;

function getBoomY(rearOffsetM, isTowed) {
    const minimumY = isTowed ? MINIMUM_TOWED_Y : MINIMUM_MOUNTED_Y;
    const ratio = Math.min(1, Math.abs(rearOffsetM) / LONGEST_DRAWN_DISTANCE_M);
    const distance = minimumY + ratio * (MAXIMUM_BOOM_Y - minimumY);
    return isTowed ? distance : Math.sign(rearOffsetM) * distance;
}

/** `implement` with drawable values in place of those that are being typed. */
export function replaceInvalidLengths(implement) {
    const {widthM, sectionWidthsM, rearOffsetM, sideOffsetM} = implement;
    const resolveOffsetM = offsetM =>
        Math.abs(offsetM) <= LIMITS.implementOffsetM ? offsetM : 0;
    return {
        ...implement,
        widthM:
            widthM >= LIMITS.minimumWidthM && widthM <= LIMITS.maximumWidthM
                ? widthM
                : null,
        sectionWidthsM: sectionWidthsM.filter(sectionM => sectionM > 0),
        rearOffsetM: resolveOffsetM(rearOffsetM),
        sideOffsetM: resolveOffsetM(sideOffsetM)
    };
}

/** @param implement from `replaceInvalidLengths` */
export function calculateDiagramLayout(implement) {
    const {sectionWidthsM, rearOffsetM, sideOffsetM, isTowed} = implement;
    const widthM = implement.widthM ?? FALLBACK_WIDTH_M;
    const scale = Math.min(
        MAXIMUM_SCALE,
        MAXIMUM_HALF_SPAN / (Math.abs(sideOffsetM) + widthM / 2)
    );
    const width = widthM * scale;
    const centerX = sideOffsetM * scale;
    const leftX = centerX - width / 2;
    const shares = sectionWidthsM.length > 0 ? sectionWidthsM : [1];
    const shareScale = width / sumNumbers(shares);
    const boomY = getBoomY(rearOffsetM, isTowed);
    const isAhead = boomY < 0;
    // The width is dimensioned on the side of the boom that faces away from the tractor.
    const dimensionY = isAhead
        ? boomY - DIMENSION_GAP
        : Math.max(boomY, TRACTOR_REAR_Y) + DIMENSION_GAP;
    const top = isAhead ? dimensionY - LABEL_HEIGHT : TRACTOR_FRONT_Y;
    const bottom = isAhead ? TRACTOR_REAR_Y : dimensionY + LABEL_HEIGHT;

    return {
        viewBox: [
            -VIEW_WIDTH / 2,
            (top + bottom - VIEW_HEIGHT) / 2,
            VIEW_WIDTH,
            VIEW_HEIGHT
        ].join(' '),
        leftX,
        centerX,
        rightX: leftX + width,
        boomY,
        dimensionY,
        isAhead,
        sections: shares.map((share, index) => ({
            x: leftX + sumNumbers(shares.slice(0, index)) * shareScale,
            width: share * shareScale
        }))
    };
}
