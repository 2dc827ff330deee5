import {logError} from './logError';

/** A list of listeners. One that throws stops neither the others nor `emit`. */
export function createEmitter() {
    const listeners = new Set();

    return {
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        emit(event) {
            for (const listener of [...listeners]) {
                try {
                    listener(event);
                } catch (error) {
                    logError('Listener failed', error);
                }
            }
        }
    };
}
