const createRateUnit = (amountUnit, units, label) => ({
    amountUnit,
    units,
    label
});

/**
 * Rate units by their stored symbol. `units` is the unit system of the area
 * in the denominator, and `label` is a translation key.
 */
export const RATE_UNITS = {
    'gal/ac': createRateUnit('gal', 'acres', 'US gallons per acre'),
    'qt/ac': createRateUnit('qt', 'acres', 'Quarts per acre'),
    'pt/ac': createRateUnit('pt', 'acres', 'Pints per acre'),
    'fl oz/ac': createRateUnit('fl oz', 'acres', 'Fluid ounces per acre'),
    'lb/ac': createRateUnit('lb', 'acres', 'Pounds per acre'),
    'oz/ac': createRateUnit('oz', 'acres', 'Dry ounces per acre'),
    'ton/ac': createRateUnit('ton', 'acres', 'US tons per acre'),
    'seeds/ac': createRateUnit('seeds', 'acres', 'Seeds per acre'),
    'bu/ac': createRateUnit('bu', 'acres', 'Bushels per acre'),
    'L/ha': createRateUnit('L', 'hectares', 'Liters per hectare'),
    'mL/ha': createRateUnit('mL', 'hectares', 'Milliliters per hectare'),
    'kg/ha': createRateUnit('kg', 'hectares', 'Kilograms per hectare'),
    'g/ha': createRateUnit('g', 'hectares', 'Grams per hectare'),
    't/ha': createRateUnit('t', 'hectares', 'Metric tons per hectare'),
    'seeds/ha': createRateUnit('seeds', 'hectares', 'Seeds per hectare')
};

/** The usual rate unit of each implement type, by unit system. */
export const DEFAULT_RATE_UNITS = {
    acres: {
        spray: 'gal/ac',
        spread: 'lb/ac',
        tillage: 'lb/ac',
        plant: 'seeds/ac'
    },
    hectares: {
        spray: 'L/ha',
        spread: 'kg/ha',
        tillage: 'kg/ha',
        plant: 'seeds/ha'
    }
};

export const SPRAY_VOLUME_UNITS = {acres: 'gal/ac', hectares: 'L/ha'};
