/**
 * A request grants the access that it asks for, unless `setRequestResult` has
 * set the members that requests change. `openedSettings` lists 'app' and
 * 'location' in call order.
 */
export function createFakePermissions() {
    const openedSettings = [];
    let permission = {
        access: 'background',
        isPrecise: true,
        isLocationEnabled: true
    };
    let requestResult = null;

    async function requestAccess(access) {
        permission = {...permission, ...(requestResult ?? {access})};
        return permission;
    }

    return {
        getLocationPermission: async () => permission,
        requestForegroundLocation: () =>
            requestAccess(
                permission.access === 'background' ? 'background' : 'foreground'
            ),
        requestBackgroundLocation: () => requestAccess('background'),
        async openAppSettings() {
            openedSettings.push('app');
        },
        async openLocationSettings() {
            openedSettings.push('location');
        },
        setPermission(changes) {
            permission = {...permission, ...changes};
        },
        setRequestResult(changes) {
            requestResult = changes;
        },
        openedSettings
    };
}
