import fc from 'fast-check';

import {
    getHalfOffStates,
    listSections,
    narrowStates,
    widenStates
} from '../../screens/recording/boomSections';

const reverseStates = states => [...states].reverse().join('');

test.each([
    [[5, 5], '01', '10'],
    [[3, 3, 3, 3], '0011', '1100'],
    [[0.1, 0.1, 0.1, 0.1, 0.1], '00111', '11100'],
    [[9, 1, 1, 1], '0111', '1000'],
    [[2, 5, 3], '001', '110']
])('the halves of %j are %s and %s', (widthsM, leftOff, rightOff) => {
    expect(
        ['left', 'right'].map(side => getHalfOffStates(widthsM, side))
    ).toEqual([leftOff, rightOff]);
});

test('a half of any boom leaves one end off and one on, and mirrors', () => {
    const widths = fc.array(fc.double({min: 0.1, max: 10, noNaN: true}), {
        minLength: 2,
        maxLength: 16
    });

    fc.assert(
        fc.property(widths, widthsM => {
            const states = getHalfOffStates(widthsM, 'left');

            expect(states).toMatch(/^0+1+$/);
            expect(getHalfOffStates([...widthsM].reverse(), 'right')).toBe(
                reverseStates(states)
            );
        }),
        {seed: 1}
    );
});

test.each([
    ['1111', 'left', '0111'],
    ['0111', 'left', '0011'],
    ['0111', 'right', '0110'],
    ['0010', 'right', '0010']
])('narrowing %s on the %s gives %s', (states, side, expected) => {
    expect(narrowStates(states, side)).toBe(expected);
});

test.each([
    ['0010', 'left', '0110'],
    ['0100', 'right', '0110'],
    ['1110', 'left', '1110'],
    ['0111', 'right', '0111']
])('widening %s on the %s gives %s', (states, side, expected) => {
    expect(widenStates(states, side)).toBe(expected);
});

test('lists the extent of each section and why it is off', () => {
    expect(
        listSections({
            widthsM: [2, 5, 3],
            manualStates: '011',
            appliedStates: '010'
        })
    ).toEqual([
        {leftM: -5, rightM: -3, state: 'manualOff'},
        {leftM: -3, rightM: 2, state: 'on'},
        {leftM: 2, rightM: 5, state: 'autoOff'}
    ]);
});
