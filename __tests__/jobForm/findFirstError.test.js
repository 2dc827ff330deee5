import {findFirstError} from '../../screens/jobForm/jobSchema';

const VALUES = {products: [{}, {}]};

test.each([
    [{notes: 'x', width: 'x'}, 'width', false],
    [{customer: 'x', products: [{rate: 'x'}]}, 'products.0.rate', false],
    [{products: [{reentryHours: 'x'}]}, 'products.0.reentryHours', true],
    [{products: [{reentryHours: 'x'}, {rate: 'x'}]}, 'products.1.rate', false]
])('of %j the form scrolls to %s', (errors, name, isInRecordDetails) => {
    expect(findFirstError(errors, VALUES)).toEqual({name, isInRecordDetails});
});

test('without errors there is nothing to scroll to', () => {
    expect(findFirstError({}, VALUES)).toBeNull();
});
