import {Platform} from 'react-native';

/** Sets Platform.OS until `jest.restoreAllMocks()`. */
export const setPlatform = name => jest.replaceProperty(Platform, 'OS', name);
