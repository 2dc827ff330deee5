import {useRef} from 'react';

import useAdapters from './useAdapters';

const DOUBLE_TAP_INTERVAL_MS = 600;

/**
 * Wraps the handlers of a control whose meaning changes when it is pressed,
 * so that the second tap of a double tap does not undo the first.
 */
export default function useTapGuard() {
    const {clock} = useAdapters();
    const lastTapMsRef = useRef(-Infinity);

    return handlePress => () => {
        const timeMs = clock.getTime();
        if (Math.abs(timeMs - lastTapMsRef.current) >= DOUBLE_TAP_INTERVAL_MS) {
            lastTapMsRef.current = timeMs;
            handlePress();
        }
    };
}
