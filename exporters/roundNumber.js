export const roundNumber = (value, decimalCount = 2) =>
    value === null ? null : Number(value.toFixed(decimalCount));
