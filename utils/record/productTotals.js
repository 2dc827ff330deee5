// Sums of products across jobs. The server follows the same rule, and both are
// tested with __tests__/fixtures/productTotals.json.
const LITERS_PER_GALLON = 3.785411784;
const KILOGRAMS_PER_POUND = 0.45359237;

// `sizes` gives each unit in liters or kilograms. A sum of different units is in the one of `sumUnits`.
const DIMENSIONS = [
    {
        sumUnits: {acres: 'gal', hectares: 'L'},
        sizes: {
            L: 1,
            mL: 0.001,
            gal: LITERS_PER_GALLON,
            qt: LITERS_PER_GALLON / 4,
            pt: LITERS_PER_GALLON / 8,
            'fl oz': LITERS_PER_GALLON / 128
        }
    },
    {
        sumUnits: {acres: 'lb', hectares: 'kg'},
        sizes: {
            kg: 1,
            g: 0.001,
            t: 1000,
            lb: KILOGRAMS_PER_POUND,
            oz: KILOGRAMS_PER_POUND / 16,
            ton: KILOGRAMS_PER_POUND * 2000
        }
    }
];

const findDimension = unit =>
    DIMENSIONS.find(({sizes}) => Object.hasOwn(sizes, unit));

/** Equal for names that differ only in case or spacing. */
export const getProductKey = name =>
    (name ?? '').normalize('NFC').toLowerCase().replace(/\s/g, '');

function sumAmounts(items, units) {
    const [{unit: firstUnit}] = items;
    const dimension = findDimension(firstUnit);
    const unit = items.every(item => item.unit === firstUnit)
        ? firstUnit
        : dimension.sumUnits[units];
    const convertAmount = item =>
        item.unit === unit
            ? item.amount
            : (item.amount * dimension.sizes[item.unit]) /
              dimension.sizes[unit];
    return {
        amount: items.reduce((sum, item) => sum + convertAmount(item), 0),
        unit
    };
}

/**
 * Sums `items`, each `{name, amount, unit}`, by product. Amounts that cannot be
 * converted into each other, such as gallons and pounds, stay apart.
 *
 * @returns {Array} `{name, amount, unit, items}`, in order of name
 */
export function sumProductAmounts(items, units) {
    const itemsByKey = new Map();
    for (const item of items) {
        const dimensionKey = findDimension(item.unit)?.sumUnits.hectares;
        const key = `${getProductKey(item.name)}\n${dimensionKey ?? item.unit}`;
        if (!itemsByKey.has(key)) {
            itemsByKey.set(key, []);
        }
        itemsByKey.get(key).push(item);
    }
    return [...itemsByKey.keys()].sort().map(key => {
        const productItems = itemsByKey.get(key);
        return {
            name: productItems[0].name?.trim() ?? null,
            ...sumAmounts(productItems, units),
            items: productItems
        };
    });
}
