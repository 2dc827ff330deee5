import {createProjection} from '../../../geometry/projection';
import {createPositionNoise} from '../../drives/noise';

const EXTERNAL_ACCURACY_M = 0.3;
const WEAK_ACCURACY_M = 16;
const WEAK_NOISE = {noiseM: 3, jitterM: 0.3, rateHz: 1, seed: 1};
const APPROXIMATE_ACCURACY_M = 2000;
const GRANTED_ACCESS = ['foreground', 'background'];

/**
 * The phone's location service. It delivers true fixes to `geolocation` as the
 * signal quality ('external', 'good', 'weak' or 'off') and the permission allow.
 */
export function createReceiver({geolocation, permissions}) {
    const getError = createPositionNoise(WEAK_NOISE);
    const degraders = {
        external: fix => ({...fix, accuracyM: EXTERNAL_ACCURACY_M}),
        good: fix => fix,
        weak: fix => ({
            ...fix,
            ...createProjection(fix).unprojectPoint(getError()),
            accuracyM: WEAK_ACCURACY_M
        })
    };

    return {
        deliverFix(trueFix, gpsQuality) {
            const {access, isPrecise, isLocationEnabled} =
                permissions.getPermission();
            if (
                gpsQuality !== 'off' &&
                isLocationEnabled &&
                GRANTED_ACCESS.includes(access)
            ) {
                const fix = degraders[gpsQuality](trueFix);
                geolocation.emitFix(
                    isPrecise
                        ? fix
                        : {...fix, accuracyM: APPROXIMATE_ACCURACY_M}
                );
            }
        }
    };
}
