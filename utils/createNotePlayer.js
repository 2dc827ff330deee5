// A Bluetooth radio takes a moment to open its stream, and plays it late.
const LEAD_IN_S = 0.3;
const LEAD_OUT_S = 0.5;
// A note that starts or ends at full volume clicks.
const FADE_S = 0.01;
const PEAK_GAIN = 0.8;

function scheduleNote(context, note, startS) {
    const {frequencyHz, endFrequencyHz, durationS} = note;
    const endS = startS + durationS;
    const oscillator = context.createOscillator();
    const envelope = context.createGain();

    oscillator.type = 'triangle';
    oscillator.frequency.value = frequencyHz;
    if (endFrequencyHz) {
        oscillator.frequency.setValueAtTime(frequencyHz, startS);
        oscillator.frequency.linearRampToValueAtTime(endFrequencyHz, endS);
    }
    envelope.gain.value = 0;
    envelope.gain.setValueAtTime(0, startS);
    envelope.gain.linearRampToValueAtTime(PEAK_GAIN, startS + FADE_S);
    envelope.gain.linearRampToValueAtTime(PEAK_GAIN, endS - FADE_S);
    envelope.gain.linearRampToValueAtTime(0, endS);
    oscillator.connect(envelope);
    envelope.connect(context.destination);
    oscillator.start(startS);
    oscillator.stop(endS);
    return envelope;
}

/**
 * Synthesizes notes on the Web Audio context that `createContext` returns. The
 * context runs only during `playNotes`, whose calls must not overlap.
 */
export function createNotePlayer(createContext) {
    let context = null;

    /** A context whose output device has gone, as after a change of Bluetooth, may never resume. */
    async function resumeContext() {
        context ??= createContext();
        try {
            await context.resume();
        } catch {
            const failedContext = context;
            context = null;
            await failedContext.close();
            context = createContext();
            await context.resume();
        }
    }

    async function playNotes(notes) {
        await resumeContext();
        const startS = context.currentTime;
        const envelopes = [];
        let offsetS = LEAD_IN_S;
        try {
            for (const note of notes) {
                if (note.frequencyHz > 0) {
                    envelopes.push(
                        scheduleNote(context, note, startS + offsetS)
                    );
                }
                offsetS += note.durationS;
            }
            // A timer, since no `ended` event comes if a call interrupts the audio.
            await new Promise(resolve =>
                setTimeout(resolve, 1000 * (offsetS + LEAD_OUT_S))
            );
        } finally {
            envelopes.forEach(envelope => envelope.disconnect());
            await context.suspend();
        }
    }

    return {playNotes};
}
