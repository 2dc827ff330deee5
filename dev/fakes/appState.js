import {createEmitter} from '../../utils/createEmitter';

export function createFakeAppState() {
    const emitter = createEmitter();
    let isActive = true;

    return {
        isActive: () => isActive,
        subscribe: emitter.subscribe,
        setActive(value) {
            isActive = value;
            emitter.emit(value);
        }
    };
}
