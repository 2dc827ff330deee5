export function createFakeKeepAwake() {
    const keepAwake = {
        isActive: false,
        acquireWakeLock() {
            keepAwake.isActive = true;
        },
        releaseWakeLock() {
            keepAwake.isActive = false;
        }
    };
    return keepAwake;
}
