import {validateYupSchema} from 'formik';

import {jobSchema} from '../../screens/jobForm/jobSchema';
import {getNewValues, toProductValues} from '../../screens/jobForm/jobValues';

/** The first error message for a named job with `changes`, or null. */
function findErrorMessage(units, changes) {
    const values = getNewValues(
        {},
        {
            units,
            defaultWidthM: 10,
            defaultWidthUnit: 'm'
        }
    );
    return validateYupSchema(
        {...values, name: 'Creek bottom', ...changes},
        jobSchema
    ).then(
        () => null,
        error => error.errors[0]
    );
}

const findRateError = (units, rate, rateUnit) =>
    findErrorMessage(units, {products: [toProductValues({rate, rateUnit})]});

test.each([
    ['1,250', 'Type 1250 or 1,25. This could mean either.'],
    ['1,125', 'Type 1125 or 1,1250. This could mean either.'],
    ['1.200', 'Type 1200 or 1.2. This could mean either.'],
    [' 80.000 ', 'Type 80000 or 80. This could mean either.']
])(
    'the per-hectare rate "%s" is refused as ambiguous',
    async (rate, message) => {
        expect(await findRateError('hectares', rate)).toBe(message);
    }
);

test.each([
    '1250',
    '1,25',
    '1,1250',
    '1.125',
    '0,125',
    '80,000',
    '1 250',
    '1.250,5'
])('the per-hectare rate "%s" is accepted', async rate => {
    expect(await findRateError('hectares', rate)).toBeNull();
});

test.each(['1,250', '1.200'])(
    'the per-acre rate "%s" is accepted',
    async rate => {
        expect(await findRateError('acres', rate)).toBeNull();
    }
);

test("the rate's unit decides, not the preference", async () => {
    expect(await findRateError('acres', '1,250', 'L/ha')).toMatch(/either/);
});

test('an ambiguous spray volume is refused', async () => {
    expect(await findErrorMessage('hectares', {sprayVolume: '1.000'})).toBe(
        'Type 1000 or 1. This could mean either.'
    );
});
