import {RECEIVER_ACCURACY_M} from '../../utils/accuracy';

// Accuracy is degraded when it exceeds both this and a multiple of the receiver's best.
const PHONE_ACCURACY_M = 3;
const DEGRADATION_FACTOR = 3;
const LOSS_DURATION_MS = 10000;

/** Detects accuracy falling from an external receiver's to the phone's own, and its return. */
export function createReceiverMonitor({onLoss, onReturn}) {
    let bestAccuracyM = Infinity;
    let degradedSinceMs = null;
    let isLost = false;

    function addFix({t, accuracyM}) {
        if (!(accuracyM > 0)) {
            return;
        }
        if (accuracyM <= RECEIVER_ACCURACY_M) {
            bestAccuracyM = Math.min(bestAccuracyM, accuracyM);
            if (isLost) {
                isLost = false;
                onReturn();
            }
        }
        const limitM = Math.max(
            PHONE_ACCURACY_M,
            DEGRADATION_FACTOR * bestAccuracyM
        );
        if (accuracyM <= limitM) {
            degradedSinceMs = null;
            return;
        }
        degradedSinceMs = Math.min(degradedSinceMs ?? t, t);
        if (t - degradedSinceMs >= LOSS_DURATION_MS) {
            isLost = true;
            bestAccuracyM = Infinity;
            onLoss();
        }
    }

    return {addFix};
}
