// The job's field among the form's values, and the name and customer that follow it.

/** Enough to show a field. The boundary stays out of the values, which each keystroke validates. */
const toFieldValue = field =>
    field && {id: field.id, name: field.name, areaM2: field.areaM2};

/**
 * @param {object} [options.job] the job that is edited or repeated
 * @param {object} [options.replaceableTexts] the `name` and `customer` that another field replaces
 */
export const getFieldValues = ({job, field = null, replaceableTexts = {}}) => ({
    field: toFieldValue(field),
    replaceableTexts,
    textsWithoutField: {name: job?.name ?? '', customer: job?.customer ?? ''}
});

/** For an edit of `job`. `field` is the present version of its field, or null. */
export const getEditFieldValues = (job, field) =>
    getFieldValues({
        job,
        field: job.field && {...job.field, id: job.fieldId},
        replaceableTexts: {name: job.field?.name, customer: field?.customer}
    });

/** `values` with `field`, or none for null, and with its name and customer unless the user typed others. */
export function applyField(values, field) {
    if (field?.id === values.field?.id) {
        return values;
    }
    const texts = field ?? values.textsWithoutField;
    const isReplaceable = member =>
        ['', values.replaceableTexts[member]].includes(values[member].trim());
    // The customer of one field must not stay on a job in another.
    const customer = texts.customer ?? (values.field ? '' : values.customer);
    return {
        ...values,
        field: toFieldValue(field),
        name: isReplaceable('name') ? texts.name : values.name,
        customer: isReplaceable('customer') ? customer : values.customer,
        replaceableTexts: {name: texts.name, customer: texts.customer}
    };
}

/** The `name` and `customer` that the form would give `job` on a change from `previousField` to `field`. */
export function getTextsInField(job, previousField, field) {
    const values = getEditFieldValues(job, previousField);
    const {name, customer} = applyField(
        {...values, ...values.textsWithoutField},
        field
    );
    return {name, customer: customer || null};
}
