import {findFirstError} from '../../screens/jobForm/jobSchema';

const VALUES = {products: [{}, {}]};

test.each([
    [{notes: 'x', width: 'x'}, 'width', false],
    [{customer: 'x', products: [{rate: 'x'}]}, 'products.0.rate', false],
    [
        {products: [{reentryHours: 'x'}, {rate: 'x'}]},
        'products.0.reentryHours',
        true
    ],
    [{products: [undefined, {rate: 'x'}]}, 'products.1.rate', true]
])('of %j the form scrolls to %s', (errors, name, isInRecordDetails) => {
    expect(findFirstError(errors, VALUES)).toEqual({name, isInRecordDetails});
});

test('without errors there is nothing to scroll to', () => {
    expect(findFirstError({}, VALUES)).toBeNull();
});
