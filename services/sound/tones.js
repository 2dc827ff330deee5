/**
 * @typedef {object} Note
 * @property {number} frequencyHz 0 for a rest
 * @property {number} [endFrequencyHz] where the pitch slides to
 * @property {number} durationS
 */

const buildNote = (frequencyHz, durationS, endFrequencyHz) => ({
    frequencyHz,
    durationS,
    endFrequencyHz
});

const buildPulses = (pulseCount, note, restS) =>
    Array.from({length: pulseCount}, () => [note, buildNote(0, restS)]).flat();

/**
 * The notes of each tone, and the time before it may play again. They differ in
 * rhythm as well as pitch, and lie above an engine's noise and within the range
 * of a phone's speaker.
 */
export const TONES = {
    gpsLost: {
        notes: [
            buildNote(1319, 0.18),
            buildNote(988, 0.18),
            buildNote(659, 0.4)
        ],
        repeatIntervalMs: 30000
    },
    receiverLost: {
        notes: [buildNote(1568, 0.6, 659)],
        repeatIntervalMs: 60000
    },
    storageFull: {
        notes: buildPulses(3, buildNote(587, 0.22), 0.08),
        repeatIntervalMs: 60000
    },
    tankLow: {
        notes: buildPulses(2, buildNote(659, 0.25, 1175), 0.12),
        repeatIntervalMs: 60000
    },
    flagAhead: {
        notes: buildPulses(4, buildNote(1976, 0.08), 0.06),
        repeatIntervalMs: 8000
    },
    coveredAhead: {notes: [buildNote(1047, 0.35)], repeatIntervalMs: 15000},
    edgeAhead: {
        notes: [buildNote(1047, 0.16), buildNote(1568, 0.34)],
        repeatIntervalMs: 15000
    }
};
