import {useCallback} from 'react';
import {useFocusEffect} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {getDistanceM} from '../../../geometry/measure';
import useServices from '../../../hooks/useServices';
import {selectFix} from '../../../reducers/location_reducer';

const MINIMUM_MOVE_M = 100;

const isSamePosition = (first, second) =>
    first && second
        ? getDistanceM(first, second) < MINIMUM_MOVE_M
        : first === second;

/** The current fix, or null. It changes only after a move that the map could show. */
export default function usePosition() {
    const {location} = useServices();
    useFocusEffect(useCallback(() => location.acquire(), [location]));

    return useSelector(selectFix, isSamePosition);
}
