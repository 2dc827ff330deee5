import {calculateTotal} from '../../utils/record/amounts';
import {formatLargerTotal, formatTotal} from '../../utils/record/formatRecord';
import {RATE_UNITS} from '../../utils/record/rateUnits';
import {summarizeJob} from '../../utils/record/summarizeJob';
import {createProduct} from '../support/jobRecord';

// 43,560 square feet.
const ACRE_M2 = 4046.8564224;

// Totals on 84 acres, which are 33.99359 hectares, from a calculator.
const CASES = [
    [15, 'gal/ac', 1260, 'gal'],
    [1.5, 'qt/ac', 126, 'qt'],
    [1.33, 'pt/ac', 111.72, 'pt'],
    [32, 'fl oz/ac', 2688, 'fl oz'],
    [180, 'lb/ac', 15120, 'lb'],
    [0.75, 'oz/ac', 63, 'oz'],
    [2.5, 'ton/ac', 210, 'ton'],
    [34000, 'seeds/ac', 2856000, 'seeds'],
    [1.25, 'bu/ac', 105, 'bu'],
    [150, 'L/ha', 5099.039, 'L'],
    [750, 'mL/ha', 25495.2, 'mL'],
    [200, 'kg/ha', 6798.719, 'kg'],
    [35, 'g/ha', 1189.776, 'g'],
    [4, 't/ha', 135.9744, 't'],
    [85000, 'seeds/ha', 2889455, 'seeds']
];

test('15 gal/ac on 80 acres covered with 4 acres of overlap gives 1,260 gal', () => {
    const job = {
        areaM2: 80 * ACRE_M2,
        overlapM2: 4 * ACRE_M2,
        products: [createProduct({rate: 15, rateUnit: 'gal/ac'})]
    };

    expect(summarizeJob(job, []).productTotals.map(formatTotal)).toEqual([
        '1,260 gal'
    ]);
});

test.each(CASES)(
    '%d %s on 84 acres gives %d %s',
    (rate, rateUnit, expectedAmount, expectedUnit) => {
        const {amount, unit} = calculateTotal({rate, rateUnit}, 84 * ACRE_M2);

        expect(amount / expectedAmount).toBeCloseTo(1, 5);
        expect(unit).toBe(expectedUnit);
    }
);

test('every rate unit has a case', () => {
    expect(CASES.map(([, rateUnit]) => rateUnit)).toEqual(
        Object.keys(RATE_UNITS)
    );
});

test.each([
    [null, 'gal/ac'],
    [15, null],
    [15, 'constructor']
])('rate %p in unit %p has no total', (rate, rateUnit) => {
    expect(calculateTotal({rate, rateUnit}, ACRE_M2)).toBeNull();
});

test.each([
    [0.125, '0.125 lb'],
    [84.456, '84.46 lb'],
    [2856000.4, '2,856,000 lb']
])('a total of %d is shown as %s', (amount, expectedText) => {
    expect(formatTotal({amount, unit: 'lb'})).toBe(expectedText);
});

test.each([
    [2821, 'fl oz', '22.0 gal'],
    [100, 'pt', '12.5 gal'],
    [5, 'qt', '1.25 gal'],
    [200, 'oz', '12.5 lb'],
    [15120, 'lb', '7.56 ton'],
    [25495, 'mL', '25.5 L'],
    [1500, 'g', '1.50 kg'],
    [2.5e6, 'g', '2.50 t'],
    [6800, 'kg', '6.80 t'],
    [127, 'fl oz', null],
    [1260, 'gal', null]
])('%d %s also reads as %s', (amount, unit, expectedText) => {
    expect(formatLargerTotal({amount, unit})).toBe(expectedText);
});
