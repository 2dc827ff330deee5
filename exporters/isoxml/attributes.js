import {cleanText} from '../../utils/cleanText';

const MAXIMUM_DESIGNATOR_LENGTH = 32;
const MAXIMUM_VALUE = 2 ** 31 - 1;

/** One line of at most 32 characters, as every name in ISOXML is. Undefined, which omits the attribute, without text. */
export function formatDesignator(text) {
    const line = (text ?? '').replace(/\s+/g, ' ');
    // Cutting can split a surrogate pair, which cleanText then removes.
    return (
        cleanText(line.slice(0, MAXIMUM_DESIGNATOR_LENGTH)).trim() || undefined
    );
}

/** Process data are 32-bit integers. A larger value is undefined, since a clamped one would be wrong. */
export const formatValue = value =>
    Math.round(value) <= MAXIMUM_VALUE ? Math.round(value) : undefined;

/** Returns a function that gives "PFD1", "PFD2" and so on for an element's name. */
export function createIdGenerator() {
    const countByName = {};
    return function createId(name) {
        countByName[name] = (countByName[name] ?? 0) + 1;
        return `${name}${countByName[name]}`;
    };
}
