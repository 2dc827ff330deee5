import useAction from '../../../hooks/useAction';
import useAdapters from '../../../hooks/useAdapters';
import useServices from '../../../hooks/useServices';

/** The action that applies the `remedy` of an entry of LOCATION_PROBLEMS. */
export default function useLocationRemedy() {
    const {location} = useServices();
    const {permissions} = useAdapters();
    const remedies = {
        request: location.requestForegroundPermission,
        appSettings: permissions.openAppSettings,
        locationSettings: permissions.openLocationSettings
    };

    return useAction(remedy => remedies[remedy]());
}
