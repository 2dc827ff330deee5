import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import useAdapters from '../../../hooks/useAdapters';
import useCurrentMinute from '../../../hooks/useCurrentMinute';
import {getLocalDate} from '../../../utils/record/days';
import {getLocalTime} from '../../../utils/time';

/** A Map from the id of each field under restricted entry to the text "No entry until 4:10 PM". */
export default function useRestrictions(activityByField) {
    const {t} = useTranslation();
    const {clock} = useAdapters();
    const minuteMs = useCurrentMinute();

    return useMemo(() => {
        const getDate = timeMs =>
            getLocalDate(timeMs, clock.getUtcOffsetMinutes(timeMs));
        const formatEnd = timeMs =>
            getLocalTime(timeMs, clock.getUtcOffsetMinutes(timeMs)).format(
                getDate(timeMs) === getDate(minuteMs)
                    ? 'h:mm A'
                    : 'MMM D, h:mm A'
            );

        return new Map(
            [...(activityByField ?? [])]
                .filter(([, {reentryMs}]) => reentryMs > minuteMs)
                .map(([fieldId, {reentryMs}]) => [
                    fieldId,
                    t('No entry until {{time}}', {time: formatEnd(reentryMs)})
                ])
        );
    }, [activityByField, clock, minuteMs, t]);
}
