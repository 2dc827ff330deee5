import {getCustomerName} from '../../utils/getCustomerName';
import {
    compareKeys,
    createSortKey,
    foldText,
    splitSearchTerms
} from '../../utils/search';

/** `{field, customerKey, searchText}` for each field, by customer and name. Those without a customer come last. */
export function indexFields(fields) {
    return fields
        .map(field => {
            const name = foldText(field.name);
            const customer = foldText(field.customer ?? '');
            const {fsaFarmNumber, fsaTractNumber, fsaFieldNumber} = field;
            const numbers = [fsaFarmNumber, fsaTractNumber, fsaFieldNumber];
            return {
                field,
                nameKey: createSortKey(name),
                customerKey: createSortKey(customer.split('\n')[0].trim()),
                searchText: [name, customer, ...numbers]
                    .join('\n')
                    .toLowerCase()
            };
        })
        .sort(
            (a, b) =>
                !a.customerKey - !b.customerKey ||
                compareKeys(a.customerKey, b.customerKey) ||
                compareKeys(a.nameKey, b.nameKey)
        );
}

/** The entries of `indexFields` that contain every word of `search`. */
export function searchFields(entries, search) {
    const terms = splitSearchTerms(search);
    return entries.filter(({searchText}) =>
        terms.every(term => searchText.includes(term))
    );
}

/**
 * The rows of the list: the field with `currentFieldId`, then each customer's heading and fields.
 * A heading's totals include the current field, which is listed only once.
 */
export function groupFields(entries, currentFieldId) {
    const fieldsByCustomer = new Map();
    for (const {field, customerKey} of entries) {
        if (!fieldsByCustomer.has(customerKey)) {
            fieldsByCustomer.set(customerKey, []);
        }
        fieldsByCustomer.get(customerKey).push(field);
    }
    const isCurrent = field => field.id === currentFieldId;
    const createRow = field => ({
        type: 'field',
        key: field.id,
        field,
        isCurrent: isCurrent(field)
    });

    const currentField = entries.find(({field}) => isCurrent(field))?.field;
    const rows = currentField
        ? [{type: 'currentHeading', key: 'current'}, createRow(currentField)]
        : [];
    for (const [customerKey, fields] of fieldsByCustomer) {
        const listedFields = fields.filter(field => !isCurrent(field));
        if (listedFields.length > 0) {
            rows.push(
                {
                    type: 'customerHeading',
                    key: `customer-${customerKey}`,
                    customer: getCustomerName(fields[0]),
                    fieldCount: fields.length,
                    areaM2: fields.reduce((sum, {areaM2}) => sum + areaM2, 0)
                },
                ...listedFields.map(createRow)
            );
        }
    }
    return rows;
}
