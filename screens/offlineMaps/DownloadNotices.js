import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';

import {
    selectDownloadingAreaId,
    selectOfflineAreas
} from '../../reducers/offline_maps_reducer';
import {isRouteInFront} from '../navigationRef';
import {showToast} from '../components';
import {getAreaStatus} from './describeArea';

/** Mounted once, above the screens. Reports a download that ends behind another screen. */
const DownloadNotices = () => {
    const {t} = useTranslation();
    const store = useStore();
    const areaId = useSelector(selectDownloadingAreaId);

    useEffect(
        () => () => {
            const area = selectOfflineAreas(store.getState()).find(
                ({id}) => id === areaId
            );
            if (!area || isRouteInFront('OfflineMaps')) {
                return;
            }
            const status = getAreaStatus(area);
            if (status === 'ready') {
                showToast({message: t('Your offline map is ready.')});
            } else if (status === 'partial') {
                showToast({
                    tone: 'warning',
                    title: t('Your offline map is partly saved'),
                    message: t('Open Offline Maps to see how much is missing.')
                });
            } else if (status === 'failed') {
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
