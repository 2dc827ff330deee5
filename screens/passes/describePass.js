import {t} from 'i18next';

import {createTrackMeter} from '../../geometry/trackMeter';
import {formatDistance} from '../../utils/format';
import {getCountedPeriod} from '../../utils/passes';
import {formatTime, getLocalTime} from '../../utils/time';

/** "May 14, 2:05 PM – 2:50 PM · 7.5 mi" */
export function describePass(pass, units) {
    const {utcOffsetMinutes} = pass;
    const {startedAt, endedAt} = getCountedPeriod(pass);
    const start = getLocalTime(startedAt, utcOffsetMinutes).format(
        'MMM D, h:mm A'
    );

    return pass.isRecording
        ? t('Since {{start}}', {start})
        : `${start} – ${formatTime(
              endedAt,
              utcOffsetMinutes
          )} · ${formatDistance(pass.distanceM, units)}`;
}

/** "2:05:10 PM" */
export const formatPointTime = (point, {utcOffsetMinutes}) =>
    getLocalTime(point.t, utcOffsetMinutes).format('h:mm:ss A');

/** The `times` and the `distance` of a part of a pass, as text. */
export function describeSelection({pass, points, selection}, units) {
    const {firstIndex, lastIndex} = selection;
    const trackMeter = createTrackMeter();
    points.slice(firstIndex, lastIndex + 1).forEach(trackMeter.addPoint);

    return {
        times: [firstIndex, lastIndex]
            .map(index => formatPointTime(points[index], pass))
            .join(' – '),
        distance: formatDistance(trackMeter.getDistanceM(), units)
    };
}

/** The icon of a pass, and a label when it does not simply count in full. */
export function getPassState(pass) {
    if (pass.isRecording) {
        return {icon: 'record-circle', label: t('Recording')};
    }
    if (pass.isExcluded) {
        return {icon: 'eye-off-outline', label: t('Excluded')};
    }
    if (pass.removedRanges.length > 0) {
        return {icon: 'content-cut', label: t('Part removed')};
    }
    return {icon: 'map-marker-path', label: null};
}
