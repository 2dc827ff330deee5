import {toUnits} from '../coverage/units';
import {getSegmentDistance, linkSegments} from '../polygons/segmentIndex';
import {
    getDirection,
    getDistance,
    getDotProduct,
    scaleVector
} from '../polygons/vectors';

/** A turn of more than 120 degrees between two chords is a change of gear. */
const MAX_REVERSAL_COSINE = -0.5;
/** A longer run is not driven in reverse: the machine turned round where it seemed to change gear. */
const MAX_REVERSE_LENGTH = toUnits(100);
/** A longer run is driven in reverse only while it retraces the track. Beside it, it is the next pass. */
const MAX_OFF_TRACK_REVERSE_LENGTH = toUnits(40);
const TRACK_SPACING = toUnits(5);
const TRACK_VERTEX_COUNT = MAX_REVERSE_LENGTH / TRACK_SPACING + 1;
/** A segment may start in reverse. Forward is the direction in which it first gains this much. */
const CONFIRMATION_GAIN = toUnits(40);
const MAX_UNCONFIRMED_LENGTH = toUnits(120);
/** Held samples are thinned to this spacing, which bounds their number at any fix rate. */
const MIN_SAMPLE_SPACING = toUnits(0.4);

const INITIAL_STATE = {
    start: null,
    heading: null,
    isReversing: false,
    isConfirmed: false,
    // The last TRACK_VERTEX_COUNT positions before the held chords.
    track: [],
    chords: [],
    samples: []
};

/**
 * @typedef {object} Chord a stretch of the antenna's track, long enough to have a reliable direction
 * @property {{x: number, y: number}} start
 * @property {number} length
 * @property {{x: number, y: number}} heading the unit vector in which the machine faces
 * @property {boolean} isReversing
 * @property {object[]} samples those added along it
 */

const sumLengths = chords => chords.reduce((sum, {length}) => sum + length, 0);

const invertChord = chord => ({
    ...chord,
    heading: scaleVector(chord.heading, -1),
    isReversing: !chord.isReversing
});

/**
 * Cuts one segment of a track into chords, and finds which way the machine faces along each. GPS
 * gives only the direction of travel, so a chord is held until later ones confirm its gear.
 * `getState()` can be passed back as `state`.
 */
export function createChordBuilder(state = INITIAL_STATE) {
    let {start, heading, isReversing, isConfirmed, track, chords, samples} =
        state;

    /** Whether the last chord ends within `tolerance` of the track before the held chords. */
    const isOnTrack = tolerance =>
        linkSegments([...track, chords[0].start]).some(
            segment => getSegmentDistance(segment, start) <= tolerance
        );

    function extendTrack({start: vertex}) {
        if (
            track.length === 0 ||
            getDistance(track.at(-1), vertex) >= TRACK_SPACING
        ) {
            track = [...track, vertex].slice(-TRACK_VERTEX_COUNT);
        }
    }

    /** Whether the held chords have the wrong gear, or null while that is unknown. */
    function checkInversion(tolerance) {
        const length = sumLengths(chords);
        if (isConfirmed) {
            const mayBeReverse =
                length < MAX_OFF_TRACK_REVERSE_LENGTH ||
                (length < MAX_REVERSE_LENGTH && isOnTrack(tolerance));
            return isReversing && mayBeReverse ? null : isReversing;
        }
        const gain =
            length - 2 * sumLengths(chords.filter(chord => chord.isReversing));
        return Math.abs(gain) < CONFIRMATION_GAIN &&
            length < MAX_UNCONFIRMED_LENGTH
            ? null
            : gain < 0;
    }

    function releaseChords(tolerance) {
        const isInverted = checkInversion(tolerance);
        if (isInverted === null) {
            return [];
        }
        const releasedChords = isInverted ? chords.map(invertChord) : chords;
        ({heading, isReversing} = releasedChords.at(-1));
        isConfirmed = true;
        chords.forEach(extendTrack);
        chords = [];
        return releasedChords;
    }

    /** Attaches `sample` to the chord that the next call of `addPosition` extends. */
    function addSample(sample) {
        const [before, last] = samples.slice(-2);
        const isRedundant =
            last &&
            last.sections?.states === sample.sections?.states &&
            getDistance(before, last) < MIN_SAMPLE_SPACING;
        samples = [...(isRedundant ? samples.slice(0, -1) : samples), sample];
    }

    /** Returns the chords whose gear is now known. */
    function addPosition({x, y}, minChordLength) {
        const end = {x, y};
        start ??= end;
        const length = getDistance(start, end);
        if (length < minChordLength) {
            return [];
        }
        const direction = getDirection(start, end);
        const getHeading = () => scaleVector(direction, isReversing ? -1 : 1);
        if (
            heading &&
            getDotProduct(getHeading(), heading) < MAX_REVERSAL_COSINE
        ) {
            isReversing = !isReversing;
        }
        heading = getHeading();
        chords = [...chords, {start, length, heading, isReversing, samples}];
        start = end;
        samples = [];
        return releaseChords(minChordLength);
    }

    return {
        addSample,
        addPosition,
        /** The buffered chords in their most probable gear, and the samples after the last of them. */
        getBuffered: () => ({chords, samples}),
        hasBufferedSamples: () =>
            samples.length > 0 ||
            chords.some(chord => chord.samples.length > 0),
        /** Null before the first chord. */
        getHeading: () => heading,
        getState: () => ({
            start,
            heading,
            isReversing,
            isConfirmed,
            track,
            chords,
            samples
        })
    };
}
