import {useEffect, useMemo} from 'react';
import {useSelector} from 'react-redux';

import {planDownload} from '../../../geometry/offlineAreas';
import useAdapters from '../../../hooks/useAdapters';
import useServices from '../../../hooks/useServices';
import {selectIsOnline} from '../../../reducers/connectivity_reducer';
import {
    selectFreeBytes,
    selectOfflineAreas
} from '../../../reducers/offline_maps_reducer';
import {logError} from '../../../utils/logError';

/** Reads the free storage now, and when the user returns from freeing some. */
function useFreeBytes() {
    const {offlineMaps} = useServices();
    const {appState} = useAdapters();

    useEffect(() => {
        const refreshFreeBytes = () =>
            offlineMaps
                .refreshFreeBytes()
                .catch(error =>
                    logError('Reading the free storage failed', error)
                );
        refreshFreeBytes();
        return appState.subscribe(isActive => isActive && refreshFreeBytes());
    }, [appState, offlineMaps]);

    return useSelector(selectFreeBytes);
}

/** The result of `planDownload` for `area`, kept current; null without an area. */
export default function useDownloadPlan(area) {
    const areas = useSelector(selectOfflineAreas);
    const isOnline = useSelector(selectIsOnline);
    const freeBytes = useFreeBytes();

    return useMemo(
        () => area && planDownload(area, {areas, freeBytes, isOnline}),
        [area, areas, freeBytes, isOnline]
    );
}
