import {
    check,
    checkLocationAccuracy,
    openSettings,
    PERMISSIONS,
    request,
    RESULTS
} from 'react-native-permissions';

const {LOCATION_ALWAYS, LOCATION_WHEN_IN_USE} = PERMISSIONS.IOS;

// iOS reports switched-off Location Services as a blocked permission, and
// chooses the source of positions itself.
const PROVIDER_STATE = {isLocationEnabled: true, hasGpsProvider: true};

async function getLocationPermission() {
    const foregroundStatus = await check(LOCATION_WHEN_IN_USE);

    if (foregroundStatus !== RESULTS.GRANTED) {
        // The library's DENIED means "not requested yet" on iOS.
        const access =
            foregroundStatus === RESULTS.DENIED ? 'undetermined' : 'denied';
        return {access, isPrecise: false, ...PROVIDER_STATE};
    }

    const backgroundStatus = await check(LOCATION_ALWAYS);
    return {
        access:
            backgroundStatus === RESULTS.GRANTED ? 'background' : 'foreground',
        isPrecise: (await checkLocationAccuracy()) === 'full',
        ...PROVIDER_STATE
    };
}

export const iosPermissions = {
    getLocationPermission,

    async requestForegroundLocation() {
        await request(LOCATION_WHEN_IN_USE);
        return getLocationPermission();
    },

    async requestBackgroundLocation() {
        if ((await check(LOCATION_ALWAYS)) === RESULTS.BLOCKED) {
            // iOS shows its prompt once; afterwards only Settings can grant it.
            await openSettings();
        } else {
            await request(LOCATION_ALWAYS);
        }
        return getLocationPermission();
    },

    openAppSettings: () => openSettings(),
    // No public URL opens the Location Services page.
    openLocationSettings: () => openSettings()
};
