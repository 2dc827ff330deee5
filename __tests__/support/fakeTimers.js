import {act} from '@testing-library/react-native';

afterEach(() => {
    jest.useRealTimers();
});

/** Until the test ends, timers follow the real time and `advanceTimers`. Call it before rendering. */
export function installFakeTimers() {
    jest.useFakeTimers({
        advanceTimers: true,
        doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']
    });
}

export const advanceTimers = durationMs =>
    act(() => jest.advanceTimersByTimeAsync(durationMs));
