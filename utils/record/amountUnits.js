const LITERS_PER_GALLON = 3.785411784;
const KILOGRAMS_PER_POUND = 0.45359237;

const createUnit = (dimension, size) => ({dimension, size});

// Sizes are in liters and kilograms. A bushel's weight and seed count depend on
// the crop and the lot, so bushels and seeds convert to nothing else.
const AMOUNT_UNITS = {
    gal: createUnit('volume', LITERS_PER_GALLON),
    qt: createUnit('volume', LITERS_PER_GALLON / 4),
    pt: createUnit('volume', LITERS_PER_GALLON / 8),
    'fl oz': createUnit('volume', LITERS_PER_GALLON / 128),
    L: createUnit('volume', 1),
    mL: createUnit('volume', 0.001),
    ton: createUnit('mass', KILOGRAMS_PER_POUND * 2000),
    lb: createUnit('mass', KILOGRAMS_PER_POUND),
    oz: createUnit('mass', KILOGRAMS_PER_POUND / 16),
    t: createUnit('mass', 1000),
    kg: createUnit('mass', 1),
    g: createUnit('mass', 0.001),
    bu: createUnit('bushels', 1),
    seeds: createUnit('seeds', 1)
};

// The units in which a rate's product is measured out, largest first, each
// with the least amount for which it is used.
const US_LIQUID_MINIMUMS = {gal: 2, qt: 2, 'fl oz': 0};
const US_DRY_MINIMUMS = {lb: 2, oz: 0};
const METRIC_LIQUID_MINIMUMS = {L: 1, mL: 0};
const METRIC_DRY_MINIMUMS = {kg: 1, g: 0};
const MEASURING_MINIMUMS = {
    gal: US_LIQUID_MINIMUMS,
    qt: US_LIQUID_MINIMUMS,
    pt: US_LIQUID_MINIMUMS,
    'fl oz': US_LIQUID_MINIMUMS,
    L: METRIC_LIQUID_MINIMUMS,
    mL: METRIC_LIQUID_MINIMUMS,
    ton: {ton: 1, ...US_DRY_MINIMUMS},
    lb: US_DRY_MINIMUMS,
    oz: US_DRY_MINIMUMS,
    t: {t: 1, ...METRIC_DRY_MINIMUMS},
    kg: METRIC_DRY_MINIMUMS,
    g: METRIC_DRY_MINIMUMS
};

/** Amounts of one dimension convert into each other. An unknown unit is its own. */
export const getDimension = unit => AMOUNT_UNITS[unit]?.dimension ?? unit;

export const isLiquidUnit = unit => getDimension(unit) === 'volume';

/** `amount` in `targetUnit`, or null when the two units have different dimensions. */
export function convertAmount({amount, unit}, targetUnit) {
    const source = AMOUNT_UNITS[unit];
    const target = AMOUNT_UNITS[targetUnit];
    return source.dimension === target.dimension
        ? amount * (source.size / target.size)
        : null;
}

/** `quantity` in the unit of its own unit system that a jug or a scale shows. */
export function convertToMeasuringUnit(quantity) {
    const [unit] = Object.entries(
        MEASURING_MINIMUMS[quantity.unit] ?? {[quantity.unit]: 0}
    ).find(
        ([candidate, minimum]) => convertAmount(quantity, candidate) >= minimum
    );
    return {amount: convertAmount(quantity, unit), unit};
}
