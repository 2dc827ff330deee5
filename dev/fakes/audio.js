import {TONES} from '../../services/sound/tones';

export const findToneName = notes =>
    Object.keys(TONES).find(name => TONES[name].notes === notes);

export function createFakeAudio() {
    const playedToneNames = [];
    return {
        playedToneNames,
        async playNotes(notes) {
            playedToneNames.push(findToneName(notes));
        }
    };
}
