import {useState, useSyncExternalStore} from 'react';
import ChoiceGroup from './ChoiceGroup';

const GPS_OPTIONS = [
    {value: 'external', label: 'Receiver'},
    {value: 'good', label: 'Good'},
    {value: 'weak', label: 'Weak'},
    {value: 'off', label: 'Lost'}
];
const ACCESS_OPTIONS = [
    {value: 'background', label: 'Always'},
    {value: 'foreground', label: 'In use'},
    {value: 'undetermined', label: 'Ask'},
    {value: 'denied', label: 'Denied'}
];
const LOCATION_MODES = {
    precise: {isLocationEnabled: true, isPrecise: true},
    approximate: {isLocationEnabled: true, isPrecise: false},
    off: {isLocationEnabled: false, isPrecise: true}
};
const LOCATION_OPTIONS = [
    {value: 'precise', label: 'Precise'},
    {value: 'approximate', label: 'Approximate'},
    {value: 'off', label: 'Off'}
];
const NETWORK_OPTIONS = [
    {value: 'online', label: 'Online'},
    {value: 'stalled', label: 'One bar'},
    {value: 'offline', label: 'Offline'}
];
const TILE_FAULT_OPTIONS = [
    {value: null, label: 'Work'},
    {value: 'fail', label: 'Fail'},
    {value: 'stall', label: 'Stall'},
    {value: 'notFound', label: '404'}
];

const ConditionsSection = ({controls}) => {
    const {simulator, adapters, setPermission} = controls;
    const {network, permissions} = adapters;
    const gpsQuality = useSyncExternalStore(
        simulator.subscribe,
        () => simulator.getState().gpsQuality
    );
    const networkMode = useSyncExternalStore(network.subscribe, () => {
        if (!network.isOnline()) {
            return 'offline';
        }
        return network.isStalled() ? 'stalled' : 'online';
    });
    const {access} = useSyncExternalStore(
        permissions.subscribe,
        permissions.getPermission
    );
    const [locationMode, setLocationMode] = useState('precise');
    const [tileFault, setTileFault] = useState(null);

    const handleLocationModeChange = mode => {
        setLocationMode(mode);
        setPermission(LOCATION_MODES[mode]);
    };

    const handleNetworkModeChange = mode => {
        network.setStalled(mode === 'stalled');
        network.setOnline(mode !== 'offline');
    };

    const handleTileFaultChange = fault => {
        setTileFault(fault);
        controls.setTileFault(fault);
    };

    return (
        <section>
            <h2>Conditions</h2>
            <ChoiceGroup
                label="GPS"
                options={GPS_OPTIONS}
                value={gpsQuality}
                onChange={simulator.setGpsQuality}
            />
            <ChoiceGroup
                label="Permission"
                options={ACCESS_OPTIONS}
                value={access}
                onChange={value => setPermission({access: value})}
            />
            <ChoiceGroup
                label="Location"
                options={LOCATION_OPTIONS}
                value={locationMode}
                onChange={handleLocationModeChange}
            />
            <ChoiceGroup
                label="Network"
                options={NETWORK_OPTIONS}
                value={networkMode}
                onChange={handleNetworkModeChange}
            />
            <ChoiceGroup
                label="Downloads"
                options={TILE_FAULT_OPTIONS}
                value={tileFault}
                onChange={handleTileFaultChange}
            />
        </section>
    );
};

export default ConditionsSection;
