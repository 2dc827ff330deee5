import useAdapters from '../../../hooks/useAdapters';
import {formatDateTime} from '../../../utils/time';

/** Formats a time in this device's time zone. */
export default function useDateTimeFormatter() {
    const {clock} = useAdapters();

    return time => formatDateTime(time, clock.getUtcOffsetMinutes());
}
