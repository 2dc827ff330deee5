import isEqual from 'fast-deep-equal';
import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';

import {getAreaProgress} from '../../geometry/offlineAreas';
import {getTileAt} from '../../geometry/tiles';
import useServices from '../../hooks/useServices';
import {selectFix} from '../../reducers/location_reducer';
import {selectOfflineAreas} from '../../reducers/offline_maps_reducer';
import {logError} from '../../utils/logError';
import {getSavedTopZooms} from './mapSource';

/**
 * The inputs of the lookup: the tiles under the fix, sharpest
 * first, and each area's state and percent. Null without a fix or a saved tile.
 */
function selectLookup(state) {
    const fix = selectFix(state);
    const areas = selectOfflineAreas(state);
    const topZooms = getSavedTopZooms(areas).reverse();
    if (!fix || topZooms.length === 0) {
        return null;
    }
    return {
        tiles: topZooms.map(zoom => getTileAt(fix, zoom)),
        revisions: areas.map(area => [
            area.state,
            Math.floor(100 * getAreaProgress(area))
        ])
    };
}

async function findSavedZoom(offlineMaps, tiles) {
    for (const tile of tiles) {
        if (await offlineMaps.findTileUri(tile)) {
            return tile.zoom;
        }
    }
    return null;
}

/**
 * The highest top zoom whose tile under the fix is in storage: null when there
 * is none, and undefined until that is known.
 */
export default function useSavedZoom() {
    const {offlineMaps} = useServices();
    const lookup = useSelector(selectLookup, isEqual);
    const [savedZoom, setSavedZoom] = useState();

    useEffect(() => {
        if (lookup === null) {
            return undefined;
        }
        let isCurrent = true;
        findSavedZoom(offlineMaps, lookup.tiles).then(
            zoom => isCurrent && setSavedZoom(zoom),
            error => logError('Reading a saved tile failed', error)
        );
        return () => {
            isCurrent = false;
        };
    }, [offlineMaps, lookup]);

    return lookup === null ? null : savedZoom;
}
