import useAction from './useAction';
import useAdapters from './useAdapters';
import useServices from './useServices';

/** The action that runs the `command` of an entry of LOCATION_PROBLEMS. */
export default function useLocationAccessAction() {
    const {location} = useServices();
    const {permissions} = useAdapters();
    const commands = {
        request: location.requestForegroundPermission,
        appSettings: permissions.openAppSettings,
        locationSettings: permissions.openLocationSettings
    };

    return useAction(command => commands[command]());
}
