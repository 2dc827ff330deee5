import {Linking} from 'react-native';
import {
    checkMultiple,
    openSettings,
    PERMISSIONS,
    request,
    requestMultiple,
    requestNotifications,
    RESULTS
} from 'react-native-permissions';
import {hasAndroidLocationProvider} from './geolocation';

const {
    ACCESS_BACKGROUND_LOCATION,
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION
} = PERMISSIONS.ANDROID;
const FOREGROUND_PERMISSIONS = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];
// Android's check gives one status for "not requested yet" and "denied", so
// the result of the last request is stored.
const DENIAL_KEY = 'locationPermissionDenied';

const hasForegroundAccess = statuses =>
    FOREGROUND_PERMISSIONS.some(name => statuses[name] === RESULTS.GRANTED);

// Before Android 10 the background permission is UNAVAILABLE, and implied.
const hasBackgroundAccess = statuses =>
    [RESULTS.GRANTED, RESULTS.UNAVAILABLE].includes(
        statuses[ACCESS_BACKGROUND_LOCATION]
    );

export function createAndroidPermissions({storage}) {
    async function getAccess(statuses) {
        if (hasForegroundAccess(statuses)) {
            return hasBackgroundAccess(statuses) ? 'background' : 'foreground';
        }
        return (await storage.getItem(DENIAL_KEY)) ? 'denied' : 'undetermined';
    }

    async function getLocationPermission() {
        const statuses = await checkMultiple([
            ...FOREGROUND_PERMISSIONS,
            ACCESS_BACKGROUND_LOCATION
        ]);
        const isPrecise = statuses[ACCESS_FINE_LOCATION] === RESULTS.GRANTED;
        const hasGpsProvider =
            !isPrecise ||
            (await hasAndroidLocationProvider({enableHighAccuracy: true}));

        return {
            access: await getAccess(statuses),
            isPrecise,
            hasGpsProvider,
            isLocationEnabled:
                hasGpsProvider ||
                (await hasAndroidLocationProvider({enableHighAccuracy: false}))
        };
    }

    return {
        getLocationPermission,

        async requestForegroundLocation() {
            const statuses = await requestMultiple(FOREGROUND_PERMISSIONS);
            if (hasForegroundAccess(statuses)) {
                await storage.removeItem(DENIAL_KEY);
                // For the recording notification. Requested here so that no
                // prompt covers the map after Start.
                await requestNotifications();
            } else {
                await storage.setItem(DENIAL_KEY, 'true');
            }
            return getLocationPermission();
        },

        async requestBackgroundLocation() {
            const status = await request(ACCESS_BACKGROUND_LOCATION);
            if (status === RESULTS.BLOCKED) {
                await openSettings();
            }
            return getLocationPermission();
        },

        openAppSettings: () => openSettings(),
        openLocationSettings: () =>
            Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    };
}
