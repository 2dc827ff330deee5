import {getDestination} from '../../geometry/measure';
import {getMetersPerPixel} from '../../geometry/mercator';
import {getAreaCenter} from '../../geometry/offlineAreas';
import {METERS_PER_MILE} from '../../utils/units';
import {palette} from '../components';

// The fill is at 30% opacity.
const createColors = color => ({fillColor: `${color}4d`, strokeColor: color});

export const SAVED_COLORS = createColors(palette.goodSignal);
export const PARTIAL_COLORS = createColors(palette.warning);

const VERTEX_COUNT = 96;
const POSITION_RADIUS_PX = 7;
const Z_INDEXES = {saved: 1, outline: 2, position: 3};

function buildRing(center, radiusM) {
    const ring = Array.from({length: VERTEX_COUNT}, (_, index) => {
        const {lat, lon} = getDestination(
            center,
            radiusM,
            (-360 * index) / VERTEX_COUNT
        );
        return [lon, lat];
    });
    return [...ring, ring[0]];
}

export const buildAreaRing = ({radiusMi, ...area}) =>
    buildRing(getAreaCenter(area), radiusMi * METERS_PER_MILE);

/**
 * The part of an area that is saved, which grows outward from its center. With
 * `isPartial`, the service lacked tiles, which can be anywhere in the area.
 */
export const buildSavedShape = ({id, percent, isPartial, ...area}) => ({
    id: `saved-${id}`,
    rings: [
        buildAreaRing({
            ...area,
            radiusMi: area.radiusMi * (isPartial ? 1 : Math.sqrt(percent / 100))
        })
    ],
    ...(isPartial ? PARTIAL_COLORS : SAVED_COLORS),
    strokeWidth: 2,
    zIndex: Z_INDEXES.saved
});

export const buildOutlineShape = area => ({
    id: 'outline',
    rings: [buildAreaRing(area)],
    fillColor: palette.overlayHairline,
    strokeColor: palette.card,
    strokeWidth: 3,
    zIndex: Z_INDEXES.outline
});

export const buildPositionShape = (position, zoom) => ({
    id: 'position',
    rings: [
        buildRing(
            position,
            POSITION_RADIUS_PX * getMetersPerPixel(position.lat, zoom)
        )
    ],
    fillColor: palette.card,
    strokeColor: palette.text,
    strokeWidth: 2.5,
    zIndex: Z_INDEXES.position
});
