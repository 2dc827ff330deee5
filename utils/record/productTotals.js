// Sums of products across jobs. The server follows the same rule, and both are
// tested with __tests__/fixtures/productTotals.json.
import {getNameKey} from '../search';
import {convertAmount, getDimension} from './amountUnits';

// The unit of a sum of different units, by dimension and unit system.
const SUM_UNITS = {
    volume: {acres: 'gal', hectares: 'L'},
    mass: {acres: 'lb', hectares: 'kg'}
};

/** The volume unit and the mass unit in which sums are given. */
export const listSumUnits = units =>
    Object.values(SUM_UNITS).map(unitBySystem => unitBySystem[units]);

function sumAmounts(items, units) {
    const [{unit: firstUnit}] = items;
    const unit = items.every(item => item.unit === firstUnit)
        ? firstUnit
        : SUM_UNITS[getDimension(firstUnit)][units];
    const getAmount = item =>
        item.unit === unit ? item.amount : convertAmount(item, unit);
    return {
        amount: items.reduce((sum, item) => sum + getAmount(item), 0),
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
        const dimensionKey = SUM_UNITS[getDimension(item.unit)]?.hectares;
        const key = `${getNameKey(item.name)}\n${dimensionKey ?? item.unit}`;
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
