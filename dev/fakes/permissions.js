import {createObservable} from '../../utils/createObservable';

/**
 * A request grants the access that it asks for, unless `setRequestResult` has
 * set the members that requests change. `openedSettings` lists 'app' and
 * 'location' in call order.
 */
export function createFakePermissions() {
    const openedSettings = [];
    const {getState, setState, subscribe} = createObservable({
        access: 'background',
        isPrecise: true,
        isLocationEnabled: true,
        hasGpsProvider: true
    });
    let requestResult = null;

    async function requestAccess(access) {
        setState(requestResult ?? {access});
        return getState();
    }

    return {
        getLocationPermission: async () => getState(),
        requestForegroundLocation: () =>
            requestAccess(
                getState().access === 'background' ? 'background' : 'foreground'
            ),
        requestBackgroundLocation: () => requestAccess('background'),
        async openAppSettings() {
            openedSettings.push('app');
        },
        async openLocationSettings() {
            openedSettings.push('location');
        },
        getPermission: getState,
        subscribe,
        setPermission: setState,
        setRequestResult(changes) {
            requestResult = changes;
        },
        openedSettings
    };
}
