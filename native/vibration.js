import {Platform, Vibration} from 'react-native';

// Two pulses, in milliseconds. Android alternates pause and pulse; iOS has a
// fixed pulse length and takes only the delay before each pulse.
const ANDROID_PATTERN = [0, 500, 250, 500];
const IOS_PATTERN = [0, 750];

export const vibration = {
    vibrate: () =>
        Vibration.vibrate(
            Platform.OS === 'android' ? ANDROID_PATTERN : IOS_PATTERN
        )
};
