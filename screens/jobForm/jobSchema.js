import {getIn} from 'formik';
import {t} from 'i18next';
import * as yup from 'yup';

import {LIMITS} from '../../utils/limits';
import {getWidthError} from '../../utils/width';
import {
    createLengthRule,
    createNameRule,
    createTextRule,
    getLengthError,
    getRangeError
} from '../components/forms/textRules';
import {getRateUnit, isSprayVolumeProminent} from './jobValues';
import {
    OPERATOR_LINK,
    PRODUCT_LINK,
    getStaleDetailsError
} from './linkedDetails';
import {createRateRule} from '../components/forms/rateRule';
import {weatherSchema} from './weatherValues';

const shortTextRule = createLengthRule(LIMITS.shortTextLength);

const createLinkedNameRule = link =>
    createTextRule(
        (text, siblingValues) =>
            getLengthError(text, LIMITS.shortTextLength) ??
            getStaleDetailsError(siblingValues, link)
    );

export const productSchema = yup.object({
    name: createLinkedNameRule(PRODUCT_LINK),
    rate: createRateRule(getRateUnit),
    registrationNumber: shortTextRule,
    activeIngredient: shortTextRule,
    reentryHours: createTextRule(text =>
        getRangeError(text, {
            minimum: 0,
            maximum: LIMITS.reentryHours,
            unit: t('hours')
        })
    )
});

export const mixContentRules = {
    sprayVolume: createRateRule(({sprayVolumeUnit}) => sprayVolumeUnit),
    products: yup.array(productSchema)
};

export const jobSchema = yup.object({
    ...mixContentRules,
    name: createNameRule('Enter a name for this job'),
    width: createTextRule((text, {widthUnit, storedWidthM}) =>
        storedWidthM === null ? getWidthError(text, widthUnit) : undefined
    ),
    crop: shortTextRule,
    operator: createLinkedNameRule(OPERATOR_LINK),
    licenseNumber: shortTextRule,
    customer: createLengthRule(LIMITS.customerLength),
    targetPest: shortTextRule,
    notes: createLengthRule(LIMITS.notesLength),
    weather: weatherSchema
});

// Field paths, in the order in which the form shows them.
const MAIN_FIELDS = [
    'name',
    'enteredWork.date',
    'enteredWork.start',
    'enteredWork.end',
    'enteredWork.area',
    'width'
];
const RECORD_FIELDS = [
    'weather.time',
    'weather.windMph',
    'weather.tempF',
    'crop',
    'targetPest',
    'customer',
    'operator',
    'licenseNumber',
    'notes',
    'sprayVolume'
];
const PRODUCT_FIELDS = [
    'name',
    'rate',
    'registrationNumber',
    'activeIngredient',
    'reentryHours'
];

export const listProductFieldNames = ({products}) =>
    products.flatMap((_, index) =>
        PRODUCT_FIELDS.map(field => `products.${index}.${field}`)
    );

/** The topmost field with an error, as `{name, isInRecordDetails}`, or null. */
export function findFirstError(errors, values) {
    const productFields = [
        'products.0.name',
        'products.0.rate',
        ...listProductFieldNames(values).slice(PRODUCT_FIELDS.length)
    ];
    const mainFields = [
        ...MAIN_FIELDS,
        // With a mix, all products are in the record details.
        ...(values.mix ? [] : productFields),
        ...(isSprayVolumeProminent(values) ? ['sprayVolume'] : [])
    ];
    const name = [
        ...mainFields,
        ...RECORD_FIELDS,
        ...listProductFieldNames(values)
    ].find(path => getIn(errors, path));
    return name ? {name, isInRecordDetails: !mainFields.includes(name)} : null;
}
