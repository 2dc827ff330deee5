import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import useAdapters from '../../hooks/useAdapters';
import useCurrentMinute from '../../hooks/useCurrentMinute';
import {getLocalDate, resolveUtcOffsetMinutes} from '../../utils/record/days';
import {
    formatIntervalNote,
    formatZonedTime
} from '../../utils/record/formatRecord';
import {getLocalTime} from '../../utils/time';

/** The wall-clock time at the field, with its UTC offset where this device's differs. */
function formatReentry({timeMs, lastDay}, nowMs, clock) {
    const utcOffsetMinutes = resolveUtcOffsetMinutes(
        new Date(timeMs).toISOString(),
        lastDay,
        clock
    );
    if (utcOffsetMinutes !== clock.getUtcOffsetMinutes(timeMs)) {
        return formatZonedTime(timeMs, utcOffsetMinutes);
    }
    const isToday =
        getLocalDate(timeMs, utcOffsetMinutes) ===
        getLocalDate(nowMs, clock.getUtcOffsetMinutes(nowMs));
    return getLocalTime(timeMs, utcOffsetMinutes).format(
        isToday ? 'h:mm A' : 'MMM D, h:mm A'
    );
}

/**
 * A Map from the id of each field under restricted entry to `{title, note, hasMissingInterval}`.
 * The title is "No entry until 4:10 PM".
 */
export default function useRestrictions(activityByField) {
    const {t} = useTranslation();
    const {clock} = useAdapters();
    const minuteMs = useCurrentMinute();

    return useMemo(() => {
        const describeRestriction = activity => ({
            title: t('No entry until {{time}}', {
                time: formatReentry(activity.reentry, minuteMs, clock)
            }),
            note: formatIntervalNote(activity),
            hasMissingInterval: activity.hasMissingInterval
        });

        return new Map(
            [...(activityByField ?? [])]
                .filter(([, {reentry}]) => reentry?.timeMs > minuteMs)
                .map(([fieldId, activity]) => [
                    fieldId,
                    describeRestriction(activity)
                ])
        );
    }, [activityByField, clock, minuteMs, t]);
}
