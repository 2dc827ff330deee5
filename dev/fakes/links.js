import {createEmitter} from '../../utils/createEmitter';

export function createFakeLinks() {
    const emitter = createEmitter();
    const openedUrls = [];
    let initialUrl = null;

    return {
        getInitialUrl: async () => initialUrl,
        subscribe: emitter.subscribe,
        async openUrl(url) {
            openedUrls.push(url);
        },
        emitUrl: emitter.emit,
        setInitialUrl(url) {
            initialUrl = url;
        },
        openedUrls
    };
}
