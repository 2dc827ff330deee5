export function createFakeGeolocation() {
    const watches = new Set();

    return {
        watchPosition(onFix, onError) {
            const watch = {onFix, onError};
            watches.add(watch);
            return () => {
                watches.delete(watch);
            };
        },
        emitFix(fix) {
            [...watches].forEach(watch => watch.onFix(fix));
        },
        emitError(code) {
            [...watches].forEach(watch => watch.onError({code}));
        },
        getWatchCount: () => watches.size
    };
}
