const RECEIVER_ACCURACY_M = 1;
const PHONE_ACCURACY_M = 3;
const LOSS_DURATION_MS = 10000;

/** Notices accuracy falling from an external receiver's to the phone's own. */
export function createReceiverMonitor() {
    let hasReceiver = false;
    let degradedSinceMs = null;

    /** @returns {boolean} true once for each loss of the receiver */
    function addFix({t, accuracyM}) {
        if (!(accuracyM > 0)) {
            return false;
        }
        hasReceiver ||= accuracyM < RECEIVER_ACCURACY_M;
        if (!hasReceiver || accuracyM <= PHONE_ACCURACY_M) {
            degradedSinceMs = null;
            return false;
        }
        degradedSinceMs = Math.min(degradedSinceMs ?? t, t);
        hasReceiver = t - degradedSinceMs < LOSS_DURATION_MS;
        return !hasReceiver;
    }

    return {addFix};
}
