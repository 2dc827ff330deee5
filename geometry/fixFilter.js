import {createBurstTimer} from './filter/burstTimer';
import {createDropMonitor} from './filter/dropMonitor';
import {
    isValidFix,
    MAX_ACCURACY_M,
    MIN_SPEED_MPS,
    normalizeFix
} from './filter/fix';
import {createMotionDetector} from './filter/motionDetector';
import {createSegmenter} from './filter/segmenter';
import {createSmoother} from './filter/smoother';
import {createSourceSelector} from './filter/sourceSelector';

const roundTo = (value, decimals) =>
    value === null ? null : Math.round(value * 10 ** decimals) / 10 ** decimals;

/** A source without a new position may repeat its last fix, also with a new time. */
const isRepeatOf = (previousFix, fix) =>
    fix.lat === previousFix?.lat &&
    fix.lon === previousFix.lon &&
    (fix.t === previousFix.t ||
        (fix.speedMps === previousFix.speedMps &&
            fix.speedMps >= MIN_SPEED_MPS));

/**
 * Turns the fixes of one pass into the points to store. `addFix` returns zero or more, and `flushPoints`
 * those still held at the end of the pass. A fix becomes at most one point, which keeps the members
 * that the filter does not use and always has a `speedMps` and a `headingDeg`, the direction of
 * travel.
 */
export function createFixFilter() {
    const sourceSelector = createSourceSelector();
    const burstTimer = createBurstTimer();
    const segmenter = createSegmenter();
    const dropMonitor = createDropMonitor();
    let segment = null;
    let lastFix = null;
    let lastPointMs = null;

    function toPoint({measuredMs, position, trackSpeedMps, jitterM, ...fix}) {
        // The fixes of a burst can share a millisecond.
        lastPointMs = fix.startsSegment
            ? fix.t
            : Math.max(fix.t, lastPointMs + 1);
        return {
            ...fix,
            t: lastPointMs,
            lat: roundTo(fix.lat, 8),
            lon: roundTo(fix.lon, 8),
            accuracyM: roundTo(fix.accuracyM, 2),
            speedMps: roundTo(fix.speedMps || trackSpeedMps, 2),
            headingDeg: roundTo(fix.headingDeg, 1) % 360
        };
    }

    function finishSegment() {
        if (!segment) {
            return [];
        }
        const {smoother, motionDetector} = segment;
        segment = null;
        return [
            ...smoother.flushFixes().flatMap(motionDetector.addFix),
            ...motionDetector.flushFixes()
        ];
    }

    function smoothFix(fix) {
        const lastEstimates = fix.startsSegment ? finishSegment() : [];
        segment ??= {
            smoother: createSmoother(fix),
            motionDetector: createMotionDetector()
        };
        const {smoother, motionDetector} = segment;
        return [
            ...lastEstimates,
            ...smoother.addFix(fix).flatMap(motionDetector.addFix)
        ];
    }

    function addSelectedFix(fix) {
        if (isRepeatOf(lastFix, fix)) {
            dropMonitor.addFix(fix, 'frozen');
            return [];
        }
        lastFix = fix;
        const estimates = segmenter
            .addFix(burstTimer.addFix(fix))
            .flatMap(smoothFix);
        const isCreeping = segment?.motionDetector.isCreeping();
        dropMonitor.addFix(
            fix,
            segmenter.getFault() ?? (isCreeping ? 'slow' : null)
        );
        return estimates;
    }

    function addFix(reportedFix) {
        if (!isValidFix(reportedFix)) {
            return [];
        }
        const fix = normalizeFix(reportedFix);
        if (fix.accuracyM > MAX_ACCURACY_M) {
            dropMonitor.addFix(fix, 'accuracy');
            return [];
        }
        return sourceSelector.addFix(fix).flatMap(addSelectedFix).map(toPoint);
    }

    const flushPoints = () =>
        [
            ...sourceSelector.flushFixes().flatMap(addSelectedFix),
            ...finishSegment()
        ].map(toPoint);

    return {addFix, flushPoints, getDropReason: dropMonitor.getReason};
}

/** The points of a whole pass. */
export function filterFixes(fixes) {
    const {addFix, flushPoints} = createFixFilter();
    return [...fixes.flatMap(addFix), ...flushPoints()];
}
