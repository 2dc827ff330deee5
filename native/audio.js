import {AudioContext, AudioManager} from 'react-native-audio-api';
import {createNotePlayer} from '../utils/createNotePlayer';

/**
 * On iOS, `playback` sounds with the screen locked or the ringer off, and
 * `mixWithOthers` both keeps the radio playing and lets the session start in the
 * background. On Android the library takes audio focus only in
 * `observeAudioInterruptions`, so without that call the tones mix.
 */
function createMixingContext() {
    AudioManager.setAudioSessionOptions({
        iosCategory: 'playback',
        iosMode: 'default',
        iosOptions: ['mixWithOthers']
    });
    return new AudioContext();
}

export const createAudio = () => createNotePlayer(createMixingContext);
