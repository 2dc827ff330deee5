import {getLocalTime} from '../../../utils/time';

const createOptions = (count, unit, format) =>
    Array.from({length: count}, (_, value) => ({
        value,
        label: getLocalTime(0, 0).set(unit, value).format(format)
    }));

export const HOUR_OPTIONS = createOptions(24, 'hour', 'h A');
export const MINUTE_OPTIONS = createOptions(60, 'minute', ':mm');
