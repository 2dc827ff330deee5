import {useIsFocused} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import useLocationWatch from '../../../hooks/useLocationWatch';
import {selectLiveFix} from '../../../reducers/location_reducer';
import {createPositionComparator} from '../../map/selectors';

const MAXIMUM_ACCURACY_M = 30;
const MINIMUM_MOVE_M = 5;

function selectAccurateFix(state) {
    const fix = selectLiveFix(state);
    return fix && (fix.accuracyM ?? 0) <= MAXIMUM_ACCURACY_M ? fix : null;
}

const isSamePosition = createPositionComparator(MINIMUM_MOVE_M);

/** The position while it is accurate enough to distinguish adjacent fields, and otherwise null. */
export default function useAccuratePosition() {
    const isFocused = useIsFocused();
    useLocationWatch();

    // A screen beneath Recording must not render for each fix.
    return useSelector(
        state => (isFocused ? selectAccurateFix(state) : null),
        isSamePosition
    );
}
