import {getBearingDeg} from '../../geometry/measure';
import {createTrackMeter} from '../../geometry/trackMeter';
import {getCountedPoint} from '../../utils/passes';
import {formatIsoTime} from '../../utils/time';

const INITIAL_METER_STATE = {
    pointCount: 0,
    countedPointCount: 0,
    durationMs: 0,
    startMs: null,
    endMs: null,
    countedStartMs: null,
    countedEndMs: null,
    lastPointMs: null
};

// Serializing a long rebuild's cache entries in one go would block the thread.
const POINTS_PER_ENTRY_COLLECTION = 2000;

const INITIAL_STATE = {
    totalsBeforePass: {
        areaM2: 0,
        overlapM2: 0,
        distanceM: 0,
        durationS: 0,
        pointCount: 0
    },
    pass: null,
    nextRowIndex: 0,
    lastPoint: null,
    lastPaintedStep: null
};

/**
 * Measures the times and the distance of one pass. Duration is the time within
 * segments: a GPS outage and a clock change both start a new segment, so
 * neither adds to it. `getState()` can be passed back as `initialState`.
 */
function createPassMeter({removedRanges}, initialState = INITIAL_METER_STATE) {
    const {track, ...state} = initialState;
    const trackMeter = createTrackMeter(track);

    const formatCountedTime = timeMs =>
        timeMs === null || removedRanges.length === 0
            ? null
            : formatIsoTime(timeMs);

    /** @returns the point as it counts, or null if it is removed */
    function addPoint(point) {
        const elapsedMs = point.startsSegment
            ? 0
            : Math.max(0, point.t - state.lastPointMs);
        state.startMs ??= point.t;
        // The end keeps advancing after the clock is set back.
        state.endMs = Math.max(point.t, (state.endMs ?? point.t) + elapsedMs);
        state.lastPointMs = point.t;

        const countedPoint = getCountedPoint(
            point,
            state.pointCount,
            removedRanges
        );
        state.pointCount += 1;
        if (countedPoint) {
            state.countedPointCount += 1;
            state.countedStartMs ??= state.endMs;
            state.countedEndMs = state.endMs;
            state.durationMs += countedPoint.startsSegment ? 0 : elapsedMs;
            trackMeter.addPoint(countedPoint);
        }
        return countedPoint;
    }

    /** The members of Pass that are derived without the coverage. */
    const getMeasures = () => ({
        ...(state.startMs !== null && {
            startedAt: formatIsoTime(state.startMs),
            endedAt: formatIsoTime(state.endMs)
        }),
        countedStartedAt: formatCountedTime(state.countedStartMs),
        countedEndedAt: formatCountedTime(state.countedEndMs),
        pointCount: state.pointCount,
        distanceM: trackMeter.getDistanceM(),
        durationS: state.durationMs / 1000
    });

    return {
        addPoint,
        getMeasures,
        getCountedPointCount: () => state.countedPointCount,
        getState: () => ({...state, track: trackMeter.getState()})
    };
}

/**
 * Derives everything that depends on a job's points, which it takes in stored
 * order. Live recording and a rebuild from storage both go through it, so they
 * give the same result.
 *
 * @param coverage a guarded coverage
 * @param [initialState] the `state` of an earlier `getUnsavedChanges()`
 */
export function createAccumulator(coverage, initialState = INITIAL_STATE) {
    let {totalsBeforePass, pass, nextRowIndex, lastPoint, lastPaintedStep} =
        initialState;
    let passMeter = pass && createPassMeter(pass, initialState.passMeter);
    let isRebuilt = initialState === INITIAL_STATE;
    let unsavedPointCount = 0;
    const unsavedEntries = new Map();
    const unsavedPassTotals = new Map();

    function getTotals() {
        const totals = {...totalsBeforePass, ...coverage.getTotals()};
        if (pass && !pass.isExcluded) {
            const {distanceM, durationS} = passMeter.getMeasures();
            totals.distanceM += distanceM;
            totals.durationS += durationS;
            totals.pointCount += passMeter.getCountedPointCount();
        }
        return totals;
    }

    function collectPassTotals({areaM2, overlapM2}) {
        if (pass) {
            unsavedPassTotals.set(pass.passKey, {
                ...passMeter.getMeasures(),
                areaM2: Math.max(0, areaM2 - totalsBeforePass.areaM2),
                overlapM2: Math.max(0, overlapM2 - totalsBeforePass.overlapM2)
            });
        }
    }

    function collectEntries() {
        for (const {key, value} of coverage.takeChangedEntries()) {
            unsavedEntries.set(key, value);
        }
    }

    function beginPass({passKey, index, isExcluded, removedRanges}) {
        const totals = getTotals();
        collectPassTotals(totals);
        totalsBeforePass = totals;
        pass = {passKey, index, isExcluded, removedRanges};
        passMeter = createPassMeter(pass);
    }

    /** The implement's position after the last painted step. A step keeps it as `end` once its segment has ended. */
    function getPaintEnd() {
        const {lat, lon} =
            lastPaintedStep.end ?? coverage.getPose() ?? lastPaintedStep.to;
        return {lat, lon};
    }

    function paintPoint(point) {
        if (!point.startsSegment) {
            lastPaintedStep = {from: lastPoint, to: point};
        } else if (lastPaintedStep) {
            lastPaintedStep = {...lastPaintedStep, end: getPaintEnd()};
        }
        coverage.addPoint(point);
        lastPoint = point;
    }

    return {
        getTotals,
        classifyGround: coverage.classifyGround,
        getBoom: coverage.getBoom,
        buildPaint: coverage.buildPaint,
        buildOutline: coverage.buildOutline,
        buildRemainingOutline: coverage.buildRemainingOutline,
        hasFailed: coverage.hasFailed,

        /** Steps for runSteps. `endRowIndex` is the row after the last point. */
        *addPoints(passRow, points, endRowIndex) {
            if (points.length > 0 && passRow.passKey !== pass?.passKey) {
                beginPass(passRow);
            }
            for (const point of points) {
                const countedPoint = passMeter.addPoint(point);
                if (countedPoint && !pass.isExcluded) {
                    paintPoint(countedPoint);
                }
                unsavedPointCount += 1;
                if (unsavedPointCount % POINTS_PER_ENTRY_COLLECTION === 0) {
                    collectEntries();
                }
                yield;
            }
            if (passRow.passKey === pass?.passKey) {
                nextRowIndex = endRowIndex;
            }
        },

        /** The first row of `passRow` not yet added; null for earlier passes. */
        getNextRowIndex(passRow) {
            if (!pass || passRow.index > pass.index) {
                return 0;
            }
            return passRow.index === pass.index ? nextRowIndex : null;
        },

        /** Where the counted paint ends, or null if there is none. */
        getResumePoint() {
            if (!lastPaintedStep) {
                return null;
            }
            const {from, to} = lastPaintedStep;
            const headingDeg = to.headingDeg ?? getBearingDeg(from, to);
            return {...getPaintEnd(), headingDeg};
        },

        hasUnsavedPoints: () => unsavedPointCount > 0,

        /** Returns the same changes again until `markSaved()` is called. */
        getUnsavedChanges() {
            const totals = getTotals();
            collectPassTotals(totals);
            collectEntries();
            return {
                isRebuilt,
                totals,
                passTotals: [...unsavedPassTotals],
                cacheEntries: [...unsavedEntries].map(([key, value]) => ({
                    key,
                    value
                })),
                state: {
                    totals,
                    totalsBeforePass,
                    pass,
                    passMeter: passMeter?.getState(),
                    nextRowIndex,
                    lastPoint,
                    lastPaintedStep
                }
            };
        },

        markSaved() {
            isRebuilt = false;
            unsavedPointCount = 0;
            unsavedEntries.clear();
            unsavedPassTotals.clear();
        }
    };
}
