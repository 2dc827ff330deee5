// Section states are a string with one digit a section, from the left: '1' is on.
import {sumNumbers} from '../../utils/sumNumbers';

const TOLERANCE_M = 0.001;

const replaceState = (states, index, state) =>
    `${states.slice(0, index)}${state}${states.slice(index + 1)}`;

const findOuterOnIndex = (states, side) =>
    side === 'left' ? states.indexOf('1') : states.lastIndexOf('1');

/**
 * Each section's `{leftM, rightM}` from the boom's center, and its `state`:
 * 'on', 'manualOff' or 'autoOff'.
 */
export function listSections({widthsM, manualStates, appliedStates}) {
    let rightM = -sumNumbers(widthsM) / 2;
    return widthsM.map((widthM, index) => {
        const leftM = rightM;
        rightM += widthM;
        const offState = manualStates[index] === '1' ? 'autoOff' : 'manualOff';
        const state = appliedStates[index] === '1' ? 'on' : offState;
        return {leftM, rightM, state};
    });
}

export const getFullStates = states => '1'.repeat(states.length);

/**
 * The states with the half on `side` off and the rest on. A section belongs to
 * the half that holds most of it; one in the very middle stays on, since overlap
 * costs less than a skip.
 */
export function getHalfOffStates(widthsM, side) {
    const sign = side === 'left' ? -1 : 1;
    return widthsM
        .map((widthM, index) => {
            const centerM =
                sumNumbers(widthsM.slice(0, index)) +
                (widthM - sumNumbers(widthsM)) / 2;
            return sign * centerM > TOLERANCE_M ? '0' : '1';
        })
        .join('');
}

/** Switches off the outermost section that is on at `side`. The last one stays on. */
export const narrowStates = (states, side) =>
    states.indexOf('1') === states.lastIndexOf('1')
        ? states
        : replaceState(states, findOuterOnIndex(states, side), '0');

/** Switches on the next section outward at `side`, if there is one. */
export function widenStates(states, side) {
    const index = findOuterOnIndex(states, side) + (side === 'left' ? -1 : 1);
    return states[index] === '0' ? replaceState(states, index, '1') : states;
}

export const isEndOff = (states, side) =>
    states.at(side === 'left' ? 0 : -1) === '0';
