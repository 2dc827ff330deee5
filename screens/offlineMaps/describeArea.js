import {t} from 'i18next';

import {getDistanceM} from '../../geometry/measure';
import {getMetersPerPixel} from '../../geometry/mercator';
import {
    CENTER_TOLERANCE_M,
    getAreaCenter,
    isComplete
} from '../../geometry/offlineAreas';
import {
    formatDistance,
    formatFixed,
    getLengthQuantity,
    joinQuantity
} from '../../utils/format';
import {METERS_PER_MILE, UNIT_SYSTEMS} from '../../utils/units';

const COORDINATE_DECIMAL_COUNT = 2;
const TYPICAL_LATITUDE = 40;

/** Translation keys, by an area's top zoom. */
export const DETAIL_LABELS = {14: 'Basic', 15: 'Good', 16: 'Best'};

/** The ground that a pixel covers at `zoom`: "6 ft detail". */
export function formatResolution(zoom, units) {
    const lengthM = getMetersPerPixel(TYPICAL_LATITUDE, zoom);
    return t('{{length}} detail', {
        length: joinQuantity(getLengthQuantity(lengthM, units))
    });
}

/** Whether the download has ended without the tiles that the service did not have. */
export const isPartial = area => area.state === 'ready' && !isComplete(area);

/** The key of an area's appearance: its state, or 'partial'. */
export const getAreaStatus = area => (isPartial(area) ? 'partial' : area.state);

/** "10 mi" or "16 km". */
export function formatRadius(radiusMi, units) {
    const {fromBase, symbol} = UNIT_SYSTEMS[units].distance;
    return `${Math.round(fromBase(radiusMi * METERS_PER_MILE))} ${symbol}`;
}

export const formatAreaName = (area, units) =>
    t('{{radius}} area', {radius: formatRadius(area.radiusMi, units)});

/** Where an area is as seen from `position`, or its coordinates without one. */
export function formatAreaLocation(area, position, units) {
    const center = getAreaCenter(area);
    if (!position) {
        return [center.lat, center.lon]
            .map(degrees => formatFixed(degrees, COORDINATE_DECIMAL_COUNT))
            .join(', ');
    }
    const distanceM = getDistanceM(position, center);
    return distanceM <= CENTER_TOLERANCE_M
        ? t('Centered on you')
        : t('Centered {{distance}} away', {
              distance: formatDistance(distanceM, units)
          });
}
