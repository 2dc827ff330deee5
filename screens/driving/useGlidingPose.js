import {useEffect, useState} from 'react';
import {shallowEqual, useStore} from 'react-redux';

import {interpolatePose} from '../../geometry/measure';
import useAdapters from '../../hooks/useAdapters';
import {subscribeToPose} from './subscribeToPose';

// At field speed and the usual zoom, the machine moves under a point a frame.
const FRAME_INTERVAL_MS = 66;

const interpolateTowingPose = (start, end, ratio) => ({
    ...interpolatePose(start, end, ratio),
    hitchAngleDeg:
        start.hitchAngleDeg + ratio * (end.hitchAngleDeg - start.hitchAngleDeg)
});

/** The machine's pose on its way to the latest fix, or null before the first. */
export default function useGlidingPose() {
    const store = useStore();
    const {clock} = useAdapters();
    const [pose, setPose] = useState(null);

    useEffect(() => {
        let currentPose = null;
        let frameTimer;

        function glideTo(endPose, durationMs) {
            const startPose = currentPose;
            const startTimeMs = clock.getMonotonicTime();

            function drawFrame() {
                const elapsedMs = clock.getMonotonicTime() - startTimeMs;
                const hasEnded =
                    elapsedMs >= durationMs || shallowEqual(startPose, endPose);
                const nextPose = hasEnded
                    ? endPose
                    : interpolateTowingPose(
                          startPose,
                          endPose,
                          elapsedMs / durationMs
                      );
                if (!shallowEqual(nextPose, currentPose)) {
                    currentPose = nextPose;
                    setPose(nextPose);
                }
                if (!hasEnded) {
                    frameTimer = setTimeout(drawFrame, FRAME_INTERVAL_MS);
                }
            }

            clearTimeout(frameTimer);
            drawFrame();
        }

        const unsubscribe = subscribeToPose({store, clock}, glideTo);
        return () => {
            unsubscribe();
            clearTimeout(frameTimer);
        };
    }, [store, clock]);

    return pose;
}
