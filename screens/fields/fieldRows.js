import {getCustomerName} from '../../utils/getCustomerName';
import {
    compareKeys,
    createSortKey,
    foldText,
    splitSearchTerms
} from '../../utils/search';

const getCustomerRank = ({customerKey}) => (customerKey ? 0 : 1);

/** `{field, customerKey, searchText, fsaNumbers}` for each field, by customer and name. Those without a customer come last. */
export function indexFields(fields) {
    return fields
        .map(field => {
            const name = foldText(field.name);
            const customer = foldText(field.customer ?? '');
            const fsaNumbers = new Map([
                ['farm', field.fsaFarmNumber?.toLowerCase()],
                ['tract', field.fsaTractNumber?.toLowerCase()],
                ['field', field.fsaFieldNumber?.toLowerCase()]
            ]);
            return {
                field,
                nameKey: createSortKey(name),
                customerKey: createSortKey(customer.split('\n')[0].trim()),
                searchText: [name, customer, ...fsaNumbers.values()].join('\n'),
                fsaNumbers
            };
        })
        .sort(
            (a, b) =>
                getCustomerRank(a) - getCustomerRank(b) ||
                compareKeys(a.customerKey, b.customerKey) ||
                compareKeys(a.nameKey, b.nameKey)
        );
}

/**
 * The entries of `indexFields` that contain every word of `search`. The label of an FSA number
 * matches when the next word is a prefix of that number, as in "tract 503".
 */
export function searchFields(entries, search) {
    const terms = splitSearchTerms(search);
    return entries.filter(({searchText, fsaNumbers}) =>
        terms.every(
            (term, index) =>
                searchText.includes(term) ||
                fsaNumbers.get(term)?.startsWith(terms[index + 1] ?? '')
        )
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
