import {useCallback} from 'react';
import {useFocusEffect} from '@react-navigation/native';

import useServices from './useServices';

/** Runs the location watch while the screen has focus. */
export default function useLocationWatch() {
    const {location} = useServices();

    useFocusEffect(useCallback(() => location.acquireWatch(), [location]));
}
