// Section states are a string with one digit a section, left to right as the driver sits: '1' for on.
import {sumNumbers} from './sumNumbers';

const STATES_PATTERN = /^[01]+$/;

/** An implement without sections has one, of its whole width. */
export const getSectionWidthsM = ({widthM, implement}) =>
    implement?.sectionWidthsM?.length > 0 ? implement.sectionWidthsM : [widthM];

export const areValidStates = (states, sectionCount) =>
    typeof states === 'string' &&
    STATES_PATTERN.test(states) &&
    states.length === sectionCount;

/** Returns `states` if they fit the job's sections, and otherwise all on. */
export function resolveStates(job, states) {
    const sectionCount = getSectionWidthsM(job).length;
    return areValidStates(states, sectionCount)
        ? states
        : '1'.repeat(sectionCount);
}

/** The states in which a section is on only if it is on in both `a` and `b`. */
export const intersectStates = (a, b) =>
    [...a].map((state, index) => (b[index] === '1' ? state : '0')).join('');

export const getActiveWidthM = (job, states) =>
    sumNumbers(
        getSectionWidthsM(job).filter((_, index) => states[index] === '1')
    );

/** The `sections` of a point recorded with `states`; undefined when all are on. */
export function toPointSections(job, states) {
    return resolveStates(job, states).includes('0')
        ? {states, widthsM: getSectionWidthsM(job)}
        : undefined;
}

/**
 * Each section's `{start, end}`, as shares of the width from its left end. The last ends at exactly 1.
 */
export function getSectionRanges(widthsM) {
    const getShare = count =>
        sumNumbers(widthsM.slice(0, count)) / sumNumbers(widthsM);
    return widthsM.map((_, index) => ({
        start: getShare(index),
        end: getShare(index + 1)
    }));
}

/** The `ranges` whose state is on, with adjacent ones merged. */
export function mergeActiveRanges(ranges, states) {
    return [...states.matchAll(/1+/g)].map(({0: digits, index}) => ({
        start: ranges[index].start,
        end: ranges[index + digits.length - 1].end
    }));
}

/**
 * The parts of the width that a point's `sections` leave on. With the recorded section count,
 * `sectionWidthsM` corrects the recorded widths; with another, the recorded shares stay.
 */
export function getActiveRanges(sections, sectionWidthsM) {
    if (!sections) {
        return [{start: 0, end: 1}];
    }
    const {states, widthsM} = sections;
    const ranges = getSectionRanges(
        states.length === sectionWidthsM.length ? sectionWidthsM : widthsM
    );
    return mergeActiveRanges(ranges, states);
}
