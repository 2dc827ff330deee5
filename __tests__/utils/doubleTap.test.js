import {clock} from '../../native/clock';
import {createTapGuard} from '../../utils/doubleTap';

const SAVE = {controlId: 'save', isRepeatable: false, pageX: 200, pageY: 700};
const CONTINUE = {...SAVE, controlId: 'continue'};
const ZOOM = {...SAVE, controlId: 'zoom', isRepeatable: true};

const createTap = ({pageX, pageY, ...control}, timestamp) => ({
    ...control,
    nativeEvent: {pageX, pageY, timestamp}
});

afterEach(() => jest.restoreAllMocks());

test.each([
    ['the same control', SAVE, SAVE, 150, false],
    ['a control that appeared beneath', SAVE, CONTINUE, 599, false],
    ['a point 40 pt away', SAVE, {...CONTINUE, pageY: 740}, 150, false],
    ['a repeatable control that appeared beneath', SAVE, ZOOM, 150, false],
    ['the same repeatable control', ZOOM, ZOOM, 150, true],
    ['the next control in a row', SAVE, {...CONTINUE, pageX: 264}, 150, true],
    ['the same point later', SAVE, CONTINUE, 600, true]
])('a second tap on %s', (_, first, second, delayMs, isAccepted) => {
    const {acceptTap} = createTapGuard(clock);
    acceptTap(createTap(first, 0));

    expect(acceptTap(createTap(second, delayMs))).toBe(isAccepted);
});

test('a rejected tap does not extend the interval', () => {
    const {acceptTap} = createTapGuard(clock);

    const results = [0, 400, 800].map(timestamp =>
        acceptTap(createTap(SAVE, timestamp))
    );

    expect(results).toEqual([true, false, true]);
});

test('a second tap that a busy thread handles late is rejected', () => {
    const {acceptTap} = createTapGuard(clock);
    acceptTap(createTap(SAVE, 0));
    jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 2000);

    expect(acceptTap(createTap(CONTINUE, 150))).toBe(false);
});
