import {createObservable} from '../utils/createObservable';

/** Whether the device is online. An unknown state counts as online, so that requests are tried. */
export function createConnectivityService({network}) {
    const {getState, setState, subscribe} = createObservable({isOnline: true});
    const dispose = network.subscribe(isOnline =>
        setState({isOnline: isOnline !== false})
    );

    return {getState, subscribe, dispose};
}
