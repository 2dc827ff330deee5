import {IMPLEMENT_COPY_MEMBERS, pickMembers} from '../../utils/entities';
import {LIMITS} from '../../utils/limits';
import {parseWidthM} from '../../utils/width';

const OFFSET_OPTIONS = ['--rear-offset-m', '--side-offset-m'];
/** Widths that are each rounded to a centimeter miss their sum by up to this much a section. */
const WIDTH_TOLERANCE_M = 0.005;

export const IMPLEMENT_OPTIONS = {
    'rear-offset-m': {type: 'string'},
    'side-offset-m': {type: 'string'},
    towed: {type: 'boolean'},
    'section-widths-m': {type: 'string'},
    'auto-shutoff': {type: 'boolean'}
};

/** Rewrites `--rear-offset-m -3` as `--rear-offset-m=-3`, the only form that `parseArgs` accepts. */
export function joinNegativeValues(args) {
    const isNegativeValue = index =>
        OFFSET_OPTIONS.includes(args[index - 1]) &&
        /^-[\d.,]/.test(args[index] ?? '');
    return args
        .map((arg, index) =>
            isNegativeValue(index + 1) ? `${arg}=${args[index + 1]}` : arg
        )
        .filter((_, index) => !isNegativeValue(index));
}

function parseOffsetM(values, name) {
    const text = values[name] ?? '0';
    const offsetM = parseWidthM(text, 'm');
    const limitM = LIMITS.implementOffsetM;
    if (!(Math.abs(offsetM) <= limitM)) {
        throw new Error(
            `--${name} is "${text}"; expected a number from -${limitM} to ${limitM}`
        );
    }
    return offsetM;
}

function parseSectionWidthsM(text, widthM) {
    if (text === undefined) {
        return [];
    }
    const widthsM = text.split(',').map(part => parseWidthM(part, 'm'));
    if (
        widthsM.length > LIMITS.sectionCount ||
        !widthsM.every(sectionWidthM => sectionWidthM > 0)
    ) {
        throw new Error(
            `--section-widths-m is "${text}"; expected 1 to ${LIMITS.sectionCount} positive numbers between commas`
        );
    }
    const sumM = widthsM.reduce((sum, sectionWidthM) => sum + sectionWidthM);
    if (Math.abs(sumM - widthM) > WIDTH_TOLERANCE_M * (widthsM.length + 1)) {
        throw new Error(
            `--section-widths-m adds up to ${Number(
                sumM.toFixed(3)
            )}; expected --width-m, ${widthM}`
        );
    }
    return widthsM;
}

/** The job's copy of an implement from the parsed options, or null if none describes one. */
export function parseImplement(values, widthM) {
    const implement = {
        rearOffsetM: parseOffsetM(values, 'rear-offset-m'),
        sideOffsetM: parseOffsetM(values, 'side-offset-m'),
        isTowed: values.towed ?? false,
        sectionWidthsM: parseSectionWidthsM(values['section-widths-m'], widthM)
    };
    const {rearOffsetM, sideOffsetM, isTowed, sectionWidthsM} = implement;
    if (isTowed && rearOffsetM < 0) {
        throw new Error(
            `--towed needs a --rear-offset-m of 0 or more, not ${rearOffsetM}`
        );
    }
    return rearOffsetM || sideOffsetM || sectionWidthsM.length > 0
        ? pickMembers(implement, IMPLEMENT_COPY_MEMBERS)
        : null;
}
