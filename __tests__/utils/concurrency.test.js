import {createEmitter} from '../../utils/createEmitter';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {runSteps, yieldToEventLoop} from '../../utils/runSteps';

afterEach(() => jest.restoreAllMocks());

test('a serial queue starts a task after the previous one has ended', async () => {
    const queue = createSerialQueue();
    const events = [];

    queue.enqueue(() => yieldToEventLoop().then(() => events.push('first')));
    queue.enqueue(() => events.push('second'));
    await queue.waitUntilIdle();

    expect(events).toEqual(['first', 'second']);
});

test('a rejected task does not stop a serial queue', async () => {
    const queue = createSerialQueue();

    await expect(
        queue.enqueue(() => Promise.reject(new Error('failed')))
    ).rejects.toThrow('failed');

    expect(await queue.enqueue(() => 'result')).toBe('result');
});

test('a listener that throws does not stop the next one', () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const emitter = createEmitter();
    const listener = jest.fn();
    emitter.subscribe(() => {
        throw new Error('failed');
    });
    emitter.subscribe(listener);

    emitter.emit('event');

    expect(listener).toHaveBeenCalledWith('event');
});

test('runSteps reports progress only when a time slice has elapsed', async () => {
    let timeMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => timeMs);
    const onProgress = jest.fn();
    function* generateSteps() {
        yield 0.25;
        timeMs += 100;
        yield 0.5;
        return 'result';
    }

    expect(await runSteps(generateSteps(), {onProgress})).toBe('result');
    expect(onProgress.mock.calls).toEqual([[0.5]]);
});
