import NetInfo from '@react-native-community/netinfo';
import {Platform} from 'react-native';
import {probeUrl} from './httpRequests';

function getOnlineState({isConnected, isInternetReachable}) {
    // Android validates a connection itself. iOS has no such signal, and with
    // the probe disabled its `isInternetReachable` is always false.
    return isConnected && Platform.OS === 'android'
        ? isInternetReachable
        : isConnected;
}

export function createNetwork() {
    // By default the library polls a Google address on iOS.
    NetInfo.configure({reachabilityShouldRun: () => false});

    return {
        probeUrl,
        subscribe: listener =>
            NetInfo.addEventListener(state =>
                listener(getOnlineState(state) ?? null)
            )
    };
}
