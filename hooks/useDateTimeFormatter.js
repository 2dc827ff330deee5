import {formatDateTime} from '../utils/time';
import useAdapters from './useAdapters';

/** Formats a time in this device's time zone. */
export default function useDateTimeFormatter() {
    const {clock} = useAdapters();

    return time =>
        formatDateTime(
            time,
            clock.getUtcOffsetMinutes(new Date(time).getTime())
        );
}
