import {getDistanceM} from '../../geometry/measure';
import {selectIsOnline} from '../../reducers/connectivity_reducer';
import {
    selectIsTileServiceReachable,
    selectOfflineAreas
} from '../../reducers/offline_maps_reducer';
import {getSavedTopZooms} from './mapSource';

export const selectHasSavedTiles = state =>
    getSavedTopZooms(selectOfflineAreas(state)).length > 0;

/** Offline, or connected without data. The latter is probed only while tiles are saved. */
export const selectIsMapOffline = state =>
    !selectIsOnline(state) ||
    (!selectIsTileServiceReachable(state) && selectHasSavedTiles(state));

/** An equality function for `useSelector`, to which positions under `minimumMoveM` apart are equal. */
export const createPositionComparator = minimumMoveM => (first, second) =>
    first && second
        ? getDistanceM(first, second) < minimumMoveM
        : first === second;
