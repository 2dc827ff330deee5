import {useEffect, useMemo} from 'react';
import {shallowEqual, useSelector} from 'react-redux';

import useAdapters from '../../../hooks/useAdapters';
import useServices from '../../../hooks/useServices';
import {selectIsOnline} from '../../../reducers/connectivity_reducer';
import {
    selectIsTileServiceReachable,
    selectOfflineAreas
} from '../../../reducers/offline_maps_reducer';
import {selectPreferences} from '../../../reducers/preferences_reducer';
import {createMapSource, getSavedTopZooms} from '../mapSource';
import {selectHasSavedTiles} from '../selectors';
import useSavedZoom from '../useSavedZoom';

/** The base map for the preferred style, the connection and the saved areas. */
export default function useMapSource() {
    const {configuration, files} = useAdapters();
    const {offlineMaps} = useServices();
    const mapStyle = useSelector(state => selectPreferences(state).mapStyle);
    const isOnline = useSelector(selectIsOnline);
    const isServiceReachable = useSelector(selectIsTileServiceReachable);
    const savedZoom = useSavedZoom();
    const savedTopZooms = useSelector(
        state => getSavedTopZooms(selectOfflineAreas(state)),
        shallowEqual
    );
    const hasSavedTiles = useSelector(selectHasSavedTiles);

    useEffect(
        () => (hasSavedTiles ? offlineMaps.watchReachability() : undefined),
        [offlineMaps, hasSavedTiles]
    );

    return useMemo(
        () =>
            createMapSource({
                mapStyle,
                isOnline,
                isServiceReachable,
                savedTopZooms,
                savedZoom,
                tileDirectory: files.tileDirectory,
                configuration
            }),
        [
            mapStyle,
            isOnline,
            isServiceReachable,
            savedTopZooms,
            savedZoom,
            files,
            configuration
        ]
    );
}
