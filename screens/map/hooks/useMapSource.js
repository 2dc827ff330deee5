import {useMemo} from 'react';
import {shallowEqual, useSelector} from 'react-redux';

import useAdapters from '../../../hooks/useAdapters';
import {selectIsOnline} from '../../../reducers/connectivity_reducer';
import {selectOfflineAreas} from '../../../reducers/offline_maps_reducer';
import {selectPreferences} from '../../../reducers/preferences_reducer';
import {createMapSource, getSavedTopZooms} from '../mapSource';

/** The base map for the preferred style, the connection and the saved areas. */
export default function useMapSource() {
    const {configuration, files} = useAdapters();
    const mapStyle = useSelector(state => selectPreferences(state).mapStyle);
    const isOnline = useSelector(selectIsOnline);
    const savedTopZooms = useSelector(
        state => getSavedTopZooms(selectOfflineAreas(state)),
        shallowEqual
    );

    return useMemo(
        () =>
            createMapSource({
                mapStyle,
                isOnline,
                savedTopZooms,
                tileDirectory: files.tileDirectory,
                configuration
            }),
        [mapStyle, isOnline, savedTopZooms, files, configuration]
    );
}
