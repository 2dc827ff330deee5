import {createContext, useContext, useId} from 'react';

/** Holds the app's one result of `createTapGuard`. */
export const TapGuardContext = createContext({acceptTap: () => true});

/** Returns a press handler that calls `onPress` unless the tap guard rejects the tap. */
export default function useTapGuard(onPress, {isRepeatable = false} = {}) {
    const {acceptTap} = useContext(TapGuardContext);
    const controlId = useId();

    return event => {
        const nativeEvent = event?.nativeEvent ?? {};
        if (acceptTap({controlId, isRepeatable, nativeEvent})) {
            onPress(event);
        }
    };
}
