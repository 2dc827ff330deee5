import {t} from 'i18next';

import {getDistanceM} from '../../geometry/measure';
import {CENTER_TOLERANCE_M, getAreaCenter} from '../../geometry/offlineAreas';
import {formatDistance, formatFixed} from '../../utils/format';
import {METERS_PER_MILE, UNIT_SYSTEMS} from '../../utils/units';

const COORDINATE_DECIMAL_COUNT = 2;

/** Translation keys, by an area's top zoom. */
export const DETAIL_LABELS = {
    14: 'Basic detail',
    15: 'Good detail',
    16: 'Sharpest detail'
};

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

export const canRetry = ({state, errorCode}) =>
    state === 'cancelled' || (state === 'failed' && errorCode !== 'noImagery');
