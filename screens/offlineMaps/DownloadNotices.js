import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';

import {
    selectDownloadingAreaId,
    selectOfflineAreas
} from '../../reducers/offline_maps_reducer';
import {isRouteInFront} from '../../routes/navigationRef';
import {showToast} from '../components';

/** Mounted once, above the screens. Tells of a download that ends behind another screen. */
const DownloadNotices = () => {
    const {t} = useTranslation();
    const store = useStore();
    const areaId = useSelector(selectDownloadingAreaId);

    useEffect(
        () => () => {
            const area = selectOfflineAreas(store.getState()).find(
                ({id}) => id === areaId
            );
            const isScreenInFront = isRouteInFront('OfflineMaps');
            if (area?.state === 'ready' && !isScreenInFront) {
                showToast({message: t('Your offline map is ready.')});
            } else if (area?.state === 'failed' && !isScreenInFront) {
                showToast({
                    tone: 'warning',
                    title: t('The map download stopped'),
                    message: t('Open Offline Maps to see why and to retry.')
                });
            }
        },
        [areaId, store, t]
    );

    return null;
};

export default DownloadNotices;
