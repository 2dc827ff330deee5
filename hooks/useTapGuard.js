import {createContext, useContext, useId} from 'react';

/** Holds the app's one result of `createTapGuard`. */
export const TapGuardContext = createContext({acceptTap: () => true});

/** Returns a press handler that calls `onPress` unless the tap guard rejects the tap. */
export default function useTapGuard(onPress, {isRepeatable = false} = {}) {
    const {acceptTap} = useContext(TapGuardContext);
    const controlId = useId();

    return event => {
        // A press from a screen reader or a keyboard has no position.
        const {pageX: x = 0, pageY: y = 0} = event?.nativeEvent ?? {};
        if (acceptTap({controlId, isRepeatable, x, y})) {
            onPress(event);
        }
    };
}
