import {createEmitter} from '../../utils/createEmitter';

export function createFakeNetwork() {
    const emitter = createEmitter();
    let isOnline = true;

    return {
        subscribe(listener) {
            listener(isOnline);
            return emitter.subscribe(listener);
        },
        isOnline: () => isOnline,
        setOnline(value) {
            isOnline = value;
            emitter.emit(value);
        }
    };
}
