import {clampNumber} from '../../utils/clampNumber';
import {toUnits} from '../coverage/units';
import {
    getAngle,
    getDistance,
    getDotProduct,
    rotateVector,
    toHeadingVector
} from '../polygons/vectors';
import {createChordBuilder} from './createChordBuilder';
import {createHitch} from './createHitch';

const MIN_CHORD_M = 1;
const MAX_CHORD_M = 4;
const UNKNOWN_ACCURACY_M = 2;
/** An offset multiplies the error of a chord's direction, so a long one needs long chords. */
const CHORD_OFFSET_RATIO = 0.3;
/** Headings more than 120 degrees apart: the machine turned round between two fixes. */
const MAX_TURNAROUND_COSINE = -0.5;

const INITIAL_STATE = {chord: null, startHeading: null, reportedHeading: null};

export const hasOffset = ({rearOffsetM, sideOffsetM}) =>
    rearOffsetM !== 0 || sideOffsetM !== 0;

const interpolateHeading = (from, to, ratio) =>
    rotateVector(from, ratio * getAngle(from, to));

/**
 * Turns samples of the antenna, `{x, y, accuracyM, startsSegment, sections}` in the coverage plane,
 * into samples of the implement's center, which also have its `heading`.
 *
 * The heading at a sample comes from the track on both sides of it, so a sample is held while its
 * position or its sections depend on that. `getState()` can be passed back as `state`.
 */
export function createImplementTracker(implement, state = INITIAL_STATE) {
    const {rearOffsetM, sideOffsetM, isTowed} = implement;
    const hitch = createHitch(implement, state.hitch);
    const rigidOffsetM = isTowed ? 0 : Math.hypot(rearOffsetM, sideOffsetM);
    let chordBuilder = createChordBuilder(state.chordBuilder);
    // `chord` waits for the next one, which gives the heading at its end.
    let {chord, startHeading, reportedHeading} = state;

    const getMinChordLength = accuracyM =>
        toUnits(
            clampNumber(
                Math.max(
                    accuracyM ?? UNKNOWN_ACCURACY_M,
                    CHORD_OFFSET_RATIO * rigidOffsetM
                ),
                MIN_CHORD_M,
                MAX_CHORD_M
            )
        );

    const getMachineHeading = () =>
        chordBuilder.getHeading() ?? reportedHeading;

    const hasBufferedSamples = () =>
        chord?.samples.length > 0 || chordBuilder.hasBufferedSamples();

    function locateChord(endHeading) {
        return chord.samples.map(sample =>
            hitch.locateSample(sample, {
                machineHeading: interpolateHeading(
                    startHeading,
                    endHeading,
                    Math.min(1, getDistance(chord.start, sample) / chord.length)
                ),
                stepHeading: chord.heading
            })
        );
    }

    /** The swing of an offset implement round a machine that turns on the spot is not painted. */
    function startAfterTurnaround(nextChord) {
        const {start, samples} = nextChord;
        const startSample = {...samples[0], ...start, startsSegment: true};
        return hasOffset(implement)
            ? {...nextChord, samples: [startSample, ...samples]}
            : nextChord;
    }

    function advanceToChord(nextChord) {
        if (!chord) {
            [chord, startHeading] = [nextChord, nextChord.heading];
            return [];
        }
        if (
            getDotProduct(chord.heading, nextChord.heading) <
            MAX_TURNAROUND_COSINE
        ) {
            const samples = locateChord(chord.heading);
            chord = startAfterTurnaround(nextChord);
            startHeading = chord.heading;
            return samples;
        }
        const jointHeading = interpolateHeading(
            chord.heading,
            nextChord.heading,
            chord.length / (chord.length + nextChord.length)
        );
        const samples = locateChord(jointHeading);
        [chord, startHeading] = [nextChord, jointHeading];
        return samples;
    }

    /** Only a rigid offset needs the heading at a chord's end, and so the next chord. */
    function addChord(nextChord) {
        const samples = advanceToChord(nextChord);
        if (rigidOffsetM === 0) {
            samples.push(...locateChord(chord.heading));
            chord = {...chord, samples: []};
        }
        return samples;
    }

    /** Ends the segment, and returns the samples that were held. */
    function flushSamples() {
        const buffered = chordBuilder.getBuffered();
        const heading = getMachineHeading();
        const samples = [
            ...buffered.chords.flatMap(addChord),
            ...(chord ? locateChord(chord.heading) : []),
            ...buffered.samples.map(sample =>
                hitch.locateSample(sample, {
                    machineHeading: heading,
                    stepHeading: heading
                })
            )
        ];
        chord = null;
        chordBuilder = createChordBuilder();
        return samples;
    }

    /** Returns the samples that are now final. `headingDeg` stands in until there is a chord. */
    function addSample(sample, headingDeg) {
        const samples = sample.startsSegment ? flushSamples() : [];
        const isHeld =
            hasOffset(implement) || sample.sections || hasBufferedSamples();
        if (!chordBuilder.getHeading()) {
            reportedHeading = toHeadingVector(headingDeg ?? 0);
        }
        if (isHeld) {
            chordBuilder.addSample(sample);
        }
        const chords = chordBuilder.addPosition(
            sample,
            getMinChordLength(sample.accuracyM)
        );
        return [
            ...samples,
            ...chords.flatMap(addChord),
            ...(isHeld ? [] : [{...sample, heading: getMachineHeading()}])
        ];
    }

    return {
        addSample,
        flushSamples,
        getMachineHeading,
        getImplementPose: hitch.getPose,
        getState: () => ({
            chord,
            startHeading,
            reportedHeading,
            chordBuilder: chordBuilder.getState(),
            hitch: hitch.getState()
        })
    };
}
