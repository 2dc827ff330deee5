/** The coverage plane has integer millimeter coordinates. */
export const UNITS_PER_METER = 1000;

export const toUnits = meters => meters * UNITS_PER_METER;
export const toSquareMeters = area => area / UNITS_PER_METER ** 2;
