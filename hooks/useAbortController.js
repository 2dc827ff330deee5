import {useEffect, useRef} from 'react';

/** `createSignal` gives the signal of a new task. `abortTask`, or leaving the screen, aborts the latest. */
export default function useAbortController() {
    const controllerRef = useRef(null);

    useEffect(() => () => controllerRef.current?.abort(), []);

    return {
        createSignal() {
            controllerRef.current = new AbortController();
            return controllerRef.current.signal;
        },
        abortTask: () => controllerRef.current?.abort()
    };
}
