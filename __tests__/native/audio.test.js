import {AudioContext, AudioManager} from 'react-native-audio-api';
import {createAudio} from '../../native/audio';

jest.mock('react-native-audio-api', () => ({
    AudioContext: jest.fn(),
    AudioManager: {setAudioSessionOptions: jest.fn()}
}));

const NOTES = [
    {frequencyHz: 800, durationS: 0.2},
    {frequencyHz: 0, durationS: 0.1},
    {frequencyHz: 1200, durationS: 0.4}
];
let context;
let oscillators;

const createParameter = () => ({
    setValueAtTime() {},
    linearRampToValueAtTime() {}
});

async function playNotes(audio) {
    const playback = audio.playNotes(NOTES);
    await jest.runAllTimersAsync();
    await playback;
}

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    oscillators = [];
    context = {
        currentTime: 10,
        resume: jest.fn(async () => {}),
        suspend: jest.fn(async () => {}),
        close: jest.fn(async () => {}),
        createGain: () => ({
            gain: createParameter(),
            connect() {},
            disconnect() {}
        }),
        createOscillator() {
            oscillators.push({
                frequency: createParameter(),
                connect() {},
                start: jest.fn(),
                stop: jest.fn()
            });
            return oscillators.at(-1);
        }
    };
    AudioContext.mockImplementation(() => context);
});

afterEach(() => jest.useRealTimers());

test('leaves the audio session alone until the first tone', () => {
    createAudio();

    expect(AudioManager.setAudioSessionOptions).not.toHaveBeenCalled();
});

test('plays in a session that mixes and outlasts the lock screen', async () => {
    await playNotes(createAudio());

    expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith({
        iosCategory: 'playback',
        iosMode: 'default',
        iosOptions: ['mixWithOthers']
    });
});

test('schedules the notes in order, with silence for a rest', async () => {
    await playNotes(createAudio());

    expect(
        oscillators.map(({frequency, start, stop}) => [
            frequency.value,
            start.mock.lastCall[0],
            stop.mock.lastCall[0]
        ])
    ).toEqual([
        [800, expect.closeTo(10.3), expect.closeTo(10.5)],
        [1200, expect.closeTo(10.6), expect.closeTo(11)]
    ]);
});

test('uses one context, and suspends it after each tone', async () => {
    const audio = createAudio();

    await playNotes(audio);
    await playNotes(audio);

    expect(AudioContext).toHaveBeenCalledTimes(1);
    expect(context.suspend).toHaveBeenCalledTimes(2);
});

test('a context that does not resume is replaced, and the tone plays', async () => {
    context.resume.mockRejectedValueOnce(new Error('Failed to resume'));

    await playNotes(createAudio());

    expect(context.close).toHaveBeenCalledTimes(1);
    expect(AudioContext).toHaveBeenCalledTimes(2);
    expect(oscillators).toHaveLength(2);
});

test('a tone that cannot start is not left to play with the next', async () => {
    context.resume.mockRejectedValue(new Error('Failed to resume'));

    await expect(createAudio().playNotes(NOTES)).rejects.toThrow();

    expect(oscillators).toEqual([]);
});
