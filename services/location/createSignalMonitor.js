import {MAX_ACCURACY_M, MAX_GAP_MS} from '../../geometry/filter/fix';
import {createFixTracker} from './createFixTracker';

const WEAK_ACCURACY_M = 10;

/**
 * Derives `{fix, signal}` from the fixes of one watch. The signal is lost after
 * 10 s without a fix that can paint. A timer measures that, because fix times
 * need not agree with the device clock.
 */
export function createSignalMonitor(onChange) {
    const fixTracker = createFixTracker();
    let isLost = false;
    let lossTimer = setTimeout(reportLoss, MAX_GAP_MS);

    function reportLoss() {
        isLost = true;
        onChange({signal: 'lost'});
    }

    function addFix(reportedFix) {
        if (!(reportedFix.accuracyM > MAX_ACCURACY_M)) {
            isLost = false;
            clearTimeout(lossTimer);
            lossTimer = setTimeout(reportLoss, MAX_GAP_MS);
        }
        const fix = fixTracker.addFix(reportedFix);
        if (fix) {
            const quality = fix.accuracyM > WEAK_ACCURACY_M ? 'weak' : 'good';
            onChange({fix, signal: isLost ? 'lost' : quality});
        }
    }

    return {addFix, dispose: () => clearTimeout(lossTimer)};
}
