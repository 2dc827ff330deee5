export function createFakeVibration() {
    const vibration = {
        count: 0,
        vibrate() {
            vibration.count += 1;
        }
    };
    return vibration;
}
