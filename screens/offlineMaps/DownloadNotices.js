import {useEffect, useRef} from 'react';
import {t} from 'i18next';
import {useSelector} from 'react-redux';

import {
    selectDownloadingAreaId,
    selectOfflineAreas
} from '../../reducers/offline_maps_reducer';
import {isRouteInFront} from '../navigationRef';
import {showToast} from '../components';
import {getAreaStatus} from './describeArea';

function showOutcome(status) {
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
}

/** Mounted once, above the screens. Reports a download that ends behind another screen. */
const DownloadNotices = () => {
    const areas = useSelector(selectOfflineAreas);
    const downloadingId = useSelector(selectDownloadingAreaId);
    const previousIdRef = useRef(null);

    useEffect(() => {
        const endedId = previousIdRef.current;
        previousIdRef.current = downloadingId;
        const area = areas.find(({id}) => id === endedId);
        if (
            area &&
            endedId !== downloadingId &&
            !isRouteInFront('OfflineMaps')
        ) {
            showOutcome(getAreaStatus(area));
        }
    }, [areas, downloadingId]);

    return null;
};

export default DownloadNotices;
