import {act} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

const window = Dimensions.get('window');

afterEach(() => act(async () => Dimensions.set({window})));

/** Turns the device to landscape until the test ends. */
export const rotateWindow = () =>
    act(async () =>
        Dimensions.set({
            window: {...window, width: window.height, height: window.width}
        })
    );
