import {createEmitter} from './createEmitter';

/** Immutable state whose listeners receive the new state after each change. */
export function createObservable(initialState) {
    const emitter = createEmitter();
    let state = initialState;

    return {
        getState: () => state,
        setState(patch) {
            const isChanged = Object.keys(patch).some(
                key => !Object.is(patch[key], state[key])
            );
            if (isChanged) {
                state = {...state, ...patch};
                emitter.emit(state);
            }
        },
        subscribe: emitter.subscribe
    };
}
