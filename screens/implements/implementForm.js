import {t} from 'i18next';
import * as yup from 'yup';

import {IMPLEMENT_QUERY} from '../../hooks/implementQueries';
import {getMaximumOverlapM} from '../../utils/implement';
import {LIMITS} from '../../utils/limits';
import {LENGTH_SCALES} from '../../utils/units';
import {formatWidth, getWidthError, parseWidthM} from '../../utils/width';
import {
    createNameRule,
    createTextRule,
    getPositiveRangeError
} from '../components/forms/textRules';
import {getAmbiguityError} from '../components/forms/rateRule';
import {
    getCapacityUnit,
    getLengthM,
    getSectionTotalM,
    getSectionWidthsM,
    parseSectionCount,
    toImplementMembers,
    toImplementValues
} from './implementValues';

// Sixteen widths that are each rounded to a millimeter are off by at most 8 mm.
const SECTION_TOLERANCE_M = 0.01;
const MINIMUM_CAPACITY = 0.001;
const METRIC_CAPACITY_UNITS = ['L', 'kg', 't'];

function getDistanceError(values, field, maximumM) {
    const lengthM = getLengthM(values, field);
    if (Number.isNaN(lengthM)) {
        return t('Enter a number, such as 12.5');
    }
    const {fromBase} = LENGTH_SCALES[values.widthUnit];
    return lengthM < 0 || lengthM > maximumM
        ? t('Enter {{minimum}} to {{maximum}} {{unit}}', {
              minimum: 0,
              // Rounded inward, so that the stated maximum is accepted.
              maximum: Math.floor(fromBase(maximumM) * 100) / 100,
              unit: values.widthUnit
          })
        : undefined;
}

/** Which direction a minus sign means differs between makers, so none is guessed. */
const getOffsetError = (values, field, directions) =>
    getLengthM(values, field) < 0
        ? t('Leave out the minus sign, and choose {{directions}}', {directions})
        : getDistanceError(values, field, LIMITS.implementOffsetM);

const getTowingError = values =>
    values.isTowed && values.rearSign * getLengthM(values, 'rearOffset') <= 0
        ? t('A towed implement is behind the phone. Enter how far.')
        : undefined;

/** Whether the typed sections are valid lengths that do not add up to a valid width. */
export const hasSectionMismatch = values =>
    getSectionWidthsM(values).every(widthM => widthM > 0) &&
    !values.hasEqualSections &&
    Math.abs(getSectionTotalM(values) - getLengthM(values, 'width')) >
        SECTION_TOLERANCE_M;

function getSectionCountError(text, values) {
    if (Number.isNaN(parseSectionCount(text))) {
        return t('Enter a whole number from 1 to {{maximum}}', {
            maximum: LIMITS.sectionCount
        });
    }
    return hasSectionMismatch(values)
        ? t('The sections add up to {{total}}, not to the width', {
              total: formatWidth(getSectionTotalM(values), values.widthUnit)
          })
        : undefined;
}

const getCapacityError = (text, values) =>
    (METRIC_CAPACITY_UNITS.includes(getCapacityUnit(values)) &&
        getAmbiguityError(text)) ||
    getPositiveRangeError(text, {
        minimum: MINIMUM_CAPACITY,
        maximum: LIMITS.capacity
    });

const getOverlapError = values =>
    getDistanceError(
        values,
        'plannedOverlap',
        getMaximumOverlapM(getLengthM(values, 'width') || LIMITS.maximumWidthM)
    );

const schema = yup.object({
    name: createNameRule('Enter a name for this implement'),
    width: createTextRule((text, {widthUnit}) =>
        getWidthError(text, widthUnit)
    ),
    sectionCount: createTextRule(getSectionCountError),
    sectionWidths: yup.array(
        createTextRule((text, siblingValues, {widthUnit}) =>
            parseWidthM(text, widthUnit) > 0 ? undefined : t('Enter a width')
        )
    ),
    rearOffset: createTextRule(
        (text, values) =>
            getOffsetError(values, 'rearOffset', t('Behind or Ahead')) ??
            getTowingError(values)
    ),
    sideOffset: createTextRule((text, values) =>
        getOffsetError(values, 'sideOffset', t('Left or Right'))
    ),
    plannedOverlap: createTextRule((text, values) => getOverlapError(values)),
    capacity: createTextRule(getCapacityError)
});

/** @type {import('./DocumentEditor').FormDefinition} */
export const IMPLEMENT_FORM = {
    query: IMPLEMENT_QUERY,
    schema,
    toValues: toImplementValues,
    toMembers: toImplementMembers,
    listFieldNames: values => [
        'name',
        'width',
        'sectionCount',
        'plannedOverlap',
        ...values.sectionWidths.map((_, index) => `sectionWidths.${index}`),
        'rearOffset',
        'sideOffset',
        'capacity'
    ],
    getCommands: services => ({
        createDocument: services.implements.createImplement,
        updateDocument: services.implements.updateImplement,
        deleteDocument: services.implements.deleteImplement
    }),
    newTitle: 'New Implement',
    deletionMessage: 'Jobs that used it keep their own copy, and their totals.'
};
