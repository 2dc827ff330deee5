import {useSelector} from 'react-redux';

import useLocationWatch from '../../../hooks/useLocationWatch';
import {selectFix, selectSignal} from '../../../reducers/location_reducer';
import {createPositionComparator} from '../../map/selectors';

const MINIMUM_MOVE_M = 100;

const isSamePosition = createPositionComparator(MINIMUM_MOVE_M);

/**
 * `lastPosition` is the latest fix, or null; it changes only after a move that
 * the map could show. `position` is the same, but null while the signal is lost.
 */
export default function usePosition() {
    useLocationWatch();

    const lastPosition = useSelector(selectFix, isSamePosition);
    const isLost = useSelector(state => selectSignal(state) === 'lost');

    return {lastPosition, position: isLost ? null : lastPosition};
}
