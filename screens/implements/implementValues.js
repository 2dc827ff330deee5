// Conversions between an Implement and the editor's values, which are text in `widthUnit`.
import {createEqualSections} from '../../utils/implement';
import {LIMITS} from '../../utils/limits';
import {parseNumber} from '../../utils/parseNumber';
import {sumNumbers} from '../../utils/sumNumbers';
import {getWidthText, parseWidthM} from '../../utils/width';

// The member behind each length field. An offset's sign is a value of its own.
const MEMBERS_BY_FIELD = {
    width: 'widthM',
    rearOffset: 'rearOffsetM',
    sideOffset: 'sideOffsetM',
    plannedOverlap: 'plannedOverlapM'
};

const DEFAULT_CAPACITY_UNITS = {
    ft: {spray: 'gal', spread: 'lb', tillage: 'lb', plant: 'seeds'},
    m: {spray: 'L', spread: 'kg', tillage: 'kg', plant: 'seeds'}
};

const mapLengthFields = getValue =>
    Object.fromEntries(
        Object.entries(MEMBERS_BY_FIELD).map(([field, member]) => [
            field,
            getValue(field, member)
        ])
    );

const toLengthText = (lengthM, unit) =>
    lengthM ? getWidthText(Math.abs(lengthM), unit) : '';

/** Blank is 0. The text of `storedM` is rounded, so while it is unchanged the length stays exact. */
function resolveLengthM(text, unit, storedM = 0) {
    if (text === toLengthText(storedM, unit)) {
        return Math.abs(storedM);
    }
    return text.trim() === '' ? 0 : parseWidthM(text, unit);
}

export const getLengthM = (values, field) =>
    resolveLengthM(
        values[field] ?? '',
        values.widthUnit,
        values.stored[MEMBERS_BY_FIELD[field]]
    );

/** NaN unless the text is blank, which is 1, or a valid count. */
export function parseSectionCount(text) {
    const count = parseNumber(text) ?? 1;
    return Number.isInteger(count) && count >= 1 && count <= LIMITS.sectionCount
        ? count
        : NaN;
}

export const getSectionWidthsM = values =>
    values.hasEqualSections
        ? createEqualSections(
              getLengthM(values, 'width'),
              parseSectionCount(values.sectionCount)
          )
        : values.sectionWidths.map((text, index) =>
              resolveLengthM(
                  text ?? '',
                  values.widthUnit,
                  values.stored.sectionWidthsM[index]
              )
          );

export const getSectionTotalM = values => sumNumbers(getSectionWidthsM(values));

/** A null `capacityUnit` follows the type and the unit of length. */
export const getCapacityUnit = ({capacityUnit, widthUnit, type}) =>
    capacityUnit ?? DEFAULT_CAPACITY_UNITS[widthUnit][type];

/** `values` with the widths of equal sections in the fields that edit them, or without those fields. */
export function setEqualSections(values, hasEqualSections) {
    const sectionWidths = getSectionWidthsM({
        ...values,
        hasEqualSections: true
    }).map(widthM => toLengthText(widthM, values.widthUnit));
    return {
        ...values,
        hasEqualSections,
        sectionWidths: hasEqualSections ? [] : sectionWidths
    };
}

/** Another count starts from equal sections. */
export const setSectionCount = (values, sectionCount) =>
    setEqualSections({...values, sectionCount}, true);

/** A typed number stays as typed; a stored length is converted. */
export function setWidthUnit(values, widthUnit) {
    const convertText = (text, storedM) =>
        text === toLengthText(storedM, values.widthUnit)
            ? toLengthText(storedM, widthUnit)
            : text;
    return {
        ...values,
        ...mapLengthFields((field, member) =>
            convertText(values[field], values.stored[member])
        ),
        sectionWidths: values.sectionWidths.map((text, index) =>
            convertText(text, values.stored.sectionWidthsM[index])
        ),
        widthUnit
    };
}

export function toImplementValues(implement) {
    const {widthUnit, sectionWidthsM, capacity} = implement;
    const hasEqualSections = new Set(sectionWidthsM).size <= 1;
    return {
        stored: implement,
        name: implement.name ?? '',
        type: implement.type,
        widthUnit,
        ...mapLengthFields((field, member) =>
            toLengthText(implement[member], widthUnit)
        ),
        rearSign: Math.sign(implement.rearOffsetM) || 1,
        sideSign: Math.sign(implement.sideOffsetM) || 1,
        isTowed: implement.isTowed,
        sectionCount: String(sectionWidthsM.length || ''),
        hasEqualSections,
        sectionWidths: hasEqualSections
            ? []
            : sectionWidthsM.map(widthM => toLengthText(widthM, widthUnit)),
        // Without group separators, which some countries read as decimal marks.
        capacity: String(capacity ?? ''),
        capacityUnit: implement.capacityUnit,
        hasAutoShutoff: implement.hasAutoShutoff
    };
}

/** A number is NaN where the text is invalid. */
export function toImplementMembers(values) {
    const capacity = parseNumber(values.capacity);
    // Adding 0 turns -0 into 0.
    const getOffsetM = (field, sign) =>
        sign * Math.abs(getLengthM(values, field)) + 0;
    return {
        name: values.name,
        type: values.type,
        widthM: getLengthM(values, 'width'),
        widthUnit: values.widthUnit,
        sectionWidthsM: getSectionWidthsM(values),
        rearOffsetM: getOffsetM('rearOffset', values.rearSign),
        sideOffsetM: getOffsetM('sideOffset', values.sideSign),
        isTowed: values.isTowed,
        plannedOverlapM: getLengthM(values, 'plannedOverlap'),
        capacity,
        capacityUnit: capacity === null ? null : getCapacityUnit(values),
        hasAutoShutoff: values.hasAutoShutoff
    };
}
