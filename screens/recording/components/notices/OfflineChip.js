import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectIsOnline} from '../../../../reducers/connectivity_reducer';
import {selectFix} from '../../../../reducers/location_reducer';
import {selectOfflineAreas} from '../../../../reducers/offline_maps_reducer';
import {getSavedTopZooms, isInSavedArea} from '../../../map/mapSource';
import Chip from './Chip';

function selectHasSavedMap(state) {
    const fix = selectFix(state);
    const areas = selectOfflineAreas(state);
    return fix ? isInSavedArea(areas, fix) : getSavedTopZooms(areas).length > 0;
}

const OfflineChip = () => {
    const {t} = useTranslation();
    const isOnline = useSelector(selectIsOnline);
    const hasSavedMap = useSelector(
        state => !isOnline && selectHasSavedMap(state)
    );

    if (isOnline) {
        return null;
    }
    return hasSavedMap ? (
        <Chip icon="cloud-off-outline" title={t('Offline map')} />
    ) : (
        <Chip icon="image-off-outline" title={t('No saved map here')} />
    );
};

export default OfflineChip;
