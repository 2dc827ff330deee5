import {clampRatio, interpolate} from './noise';

export const COLORS = {
    verge: [92, 112, 64],
    gravel: [188, 177, 150],
    tree: [38, 64, 36],
    shadow: [24, 36, 26],
    pivot: [62, 104, 54],
    river: [70, 96, 104],
    roadOverlay: [255, 244, 200],
    mapLand: [238, 240, 226],
    mapBoundary: [220, 226, 206],
    mapTree: [196, 222, 178],
    mapRiver: [170, 211, 238],
    mapRoadCasing: [200, 200, 196],
    mapRoad: [255, 255, 255]
};

export function blendColor(color, overlay, ratio) {
    for (let channel = 0; ratio > 0 && channel < 3; channel++) {
        color[channel] = interpolate(color[channel], overlay[channel], ratio);
    }
}

export function scaleColor(color, factor) {
    color[0] *= factor;
    color[1] *= factor;
    color[2] *= factor;
}

/** The share of a pixel inside a band, for an anti-aliased edge. */
export function getBandCoverage(distanceM, halfWidthM, pixelSizeM) {
    return (
        clampRatio((halfWidthM - distanceM) / pixelSizeM + 0.5) *
        clampRatio((2 * halfWidthM) / pixelSizeM)
    );
}
