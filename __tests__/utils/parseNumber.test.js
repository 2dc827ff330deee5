import {parseNumber} from '../../utils/parseNumber';

test.each([
    ['90', 90],
    [' 90 ', 90],
    ['27.5', 27.5],
    ['27,5', 27.5],
    ['.5', 0.5],
    ['90.', 90],
    ['0,125', 0.125],
    ['1,200', 1200],
    ['1 200', 1200],
    ['32,000.5', 32000.5],
    ['1.200,5', 1200.5],
    ['1.200.000', 1200000],
    ['-5', -5],
    ['−5,5', -5.5]
])('"%s" is read as %d', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
});

test.each(['', '  ', null])('blank input %j is null', text => {
    expect(parseNumber(text)).toBeNull();
});

test.each(['abc', '1,2,3', '9 0', '1e3', '0x10', 'Infinity', '-', ','])(
    '"%s" is not a number',
    text => {
        expect(parseNumber(text)).toBeNaN();
    }
);
