import {t} from 'i18next';

import {formatDistance} from '../../utils/format';
import {formatTime, getLocalTime} from '../../utils/time';

/** "May 14, 2:05 PM – 2:50 PM · 7.5 mi" */
export function describePass(pass, units) {
    const {startedAt, utcOffsetMinutes} = pass;
    const endedAt = pass.trimmedAt ?? pass.endedAt;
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

/** The icon of a pass, and a label when it does not simply count in full. */
export function getPassState(pass) {
    if (pass.isRecording) {
        return {icon: 'record-circle', label: t('Recording')};
    }
    if (pass.isExcluded) {
        return {icon: 'eye-off-outline', label: t('Excluded')};
    }
    if (pass.trimIndex !== null) {
        return {icon: 'content-cut', label: t('Trimmed')};
    }
    return {icon: 'map-marker-path', label: null};
}
