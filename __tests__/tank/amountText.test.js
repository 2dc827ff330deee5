import {parseAmountText, toAmountText} from '../../screens/tank/amountRule';

test.each([
    [293.274, '293'],
    [1176.4321, '1176'],
    [-29.3274, '-29.3'],
    [0.125, '0.125'],
    [1250.25, '1250.25'],
    [null, '']
])('the amount %p is prefilled as %p', (amount, expected) => {
    expect(toAmountText(amount)).toBe(expected);
});

test.each([
    ['293', 293.274],
    ['290', 290]
])('for a stored 293.274, the text %p saves %p', (text, expected) => {
    expect(parseAmountText(text, 293.274)).toBe(expected);
});
