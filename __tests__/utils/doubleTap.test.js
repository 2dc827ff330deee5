import {createFakeClock} from '../../dev/fakes/clock';
import {createTapGuard} from '../../utils/doubleTap';

const SAVE = {controlId: 'save', isRepeatable: false, x: 200, y: 700};
const CONTINUE = {...SAVE, controlId: 'continue'};
const ZOOM = {...SAVE, controlId: 'zoom', isRepeatable: true};

test.each([
    ['the same control', SAVE, SAVE, 150, false],
    ['a control that appeared beneath', SAVE, CONTINUE, 599, false],
    ['a point 40 pt away', SAVE, {...CONTINUE, y: 740}, 150, false],
    ['a repeatable control that appeared beneath', SAVE, ZOOM, 150, false],
    ['the same repeatable control', ZOOM, ZOOM, 150, true],
    ['the next control in a row', SAVE, {...CONTINUE, x: 264}, 150, true],
    ['the same point later', SAVE, CONTINUE, 600, true]
])('a second tap on %s', (_, first, second, delayMs, isAccepted) => {
    const clock = createFakeClock();
    const {acceptTap} = createTapGuard(clock);
    acceptTap(first);

    clock.advanceMonotonicTime(delayMs);

    expect(acceptTap(second)).toBe(isAccepted);
});

test('a rejected tap does not extend the interval', () => {
    const clock = createFakeClock();
    const {acceptTap} = createTapGuard(clock);

    const results = [0, 400, 400].map(delayMs => {
        clock.advanceMonotonicTime(delayMs);
        return acceptTap(SAVE);
    });

    expect(results).toEqual([true, false, true]);
});
