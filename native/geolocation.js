import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;
// The library's defaults are low accuracy and one fix in 100 m. Android drops
// fixes that arrive faster than `interval`, which takes effect through
// patches/@react-native-community+geolocation; 100 ms passes a 10 Hz receiver.
const WATCH_OPTIONS = {
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: 100
};

function toFix({timestamp, coords}) {
    // An unknown value is negative on iOS and 0 on Android. A speed of 0 is
    // also a real reading, so the fix filter decides whether to trust it.
    return {
        t: Math.round(timestamp),
        lat: coords.latitude,
        lon: coords.longitude,
        accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
        speedMps: coords.speed >= 0 ? coords.speed : null,
        headingDeg: coords.heading > 0 ? coords.heading : null
    };
}

function getErrorCode(error) {
    if (error.code === PERMISSION_DENIED) {
        return 'permissionDenied';
    }
    // iOS uses POSITION_UNAVAILABLE for a temporary loss of the signal.
    return error.code === POSITION_UNAVAILABLE && Platform.OS === 'android'
        ? 'locationDisabled'
        : 'unavailable';
}

/** On Android a watch that reports 'locationDisabled' must be started again. */
function watchPosition(onFix, onError) {
    const watchId = Geolocation.watchPosition(
        position => {
            // Core Location marks an invalid coordinate with a negative accuracy.
            if (position.coords.accuracy >= 0) {
                onFix(toFix(position));
            }
        },
        error => onError({code: getErrorCode(error)}),
        WATCH_OPTIONS
    );

    return () => Geolocation.clearWatch(watchId);
}

/**
 * Resolves to whether Android has an enabled provider: GPS, built in or added by
 * a receiver's app, with `enableHighAccuracy`, and otherwise GPS or network.
 * No library reports that, but a position request without a provider fails at
 * once with POSITION_UNAVAILABLE. Requires precise location permission.
 */
export function hasAndroidLocationProvider({enableHighAccuracy}) {
    return new Promise(resolve => {
        Geolocation.getCurrentPosition(
            () => resolve(true),
            error => resolve(error.code !== POSITION_UNAVAILABLE),
            {enableHighAccuracy, timeout: 1}
        );
    });
}

export function createGeolocation() {
    Geolocation.setRNConfiguration({
        skipPermissionRequests: true,
        // Play services defaults to one fix in 10 s and can ignore receivers.
        locationProvider: 'android',
        // Takes effect on iOS through patches/@react-native-community+geolocation.
        enableBackgroundLocationUpdates: true
    });

    return {watchPosition};
}
