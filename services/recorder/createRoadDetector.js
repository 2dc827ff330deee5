const ROAD_SPEED_MPS = 10;
const ROAD_DURATION_MS = 30000;
// Slow driving for this long is field work, which the offer must not remove.
const FIELD_WORK_DURATION_MS = 120000;
// A wait at a junction counts as this much, however long it is.
const MAX_STEP_MS = 5000;

/** Finds the stretch at the end of a pass that was driven at road speed. */
export function createRoadDetector() {
    let pointIndex = -1;
    let previousTimeMs = null;
    let fastRun = null;
    let slowDurationMs = 0;
    let stretchStartIndex = null;

    function addPoint({t, speedMps, startsSegment}) {
        const stepMs = startsSegment
            ? 0
            : Math.min(t - previousTimeMs, MAX_STEP_MS);
        previousTimeMs = t;
        pointIndex += 1;

        if (speedMps <= ROAD_SPEED_MPS) {
            fastRun = null;
            slowDurationMs += stepMs;
            if (slowDurationMs >= FIELD_WORK_DURATION_MS) {
                stretchStartIndex = null;
            }
        } else if (!fastRun) {
            fastRun = {startIndex: pointIndex, durationMs: 0};
        } else {
            fastRun.durationMs += stepMs;
            if (fastRun.durationMs >= ROAD_DURATION_MS) {
                stretchStartIndex ??= fastRun.startIndex;
                slowDurationMs = 0;
            }
        }
    }

    return {
        addPoint,
        /** The index in the pass of the stretch's first point, or null. */
        getStretchStartIndex: () => stretchStartIndex
    };
}
