import {useRef} from 'react';

import {DOUBLE_TAP_INTERVAL_MS} from '../utils/doubleTap';
import useAdapters from './useAdapters';

/**
 * Wraps the handlers of a control whose meaning changes when it is pressed,
 * so that the second tap of a double tap does not undo the first. With
 * `isMountedByTap`, mounting counts as the first tap: the control appears
 * under the finger that opened its screen.
 */
export default function useTapGuard({isMountedByTap = false} = {}) {
    const {clock} = useAdapters();
    const lastTapMsRef = useRef(isMountedByTap ? clock.getTime() : -Infinity);

    return handlePress => () => {
        const timeMs = clock.getTime();
        if (Math.abs(timeMs - lastTapMsRef.current) >= DOUBLE_TAP_INTERVAL_MS) {
            lastTapMsRef.current = timeMs;
            handlePress();
        }
    };
}
