import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectFix} from '../../reducers/location_reducer';
import useSavedZoom from '../map/useSavedZoom';
import {selectHasSavedTiles, selectIsMapOffline} from '../map/selectors';
import Chip from './Chip';

/** Without data, says whether the tile under the vehicle is saved. */
const OfflineChip = () => {
    const {t} = useTranslation();
    const isMapOffline = useSelector(selectIsMapOffline);
    const needsFix = useSelector(
        state => !selectFix(state) && selectHasSavedTiles(state)
    );
    const savedZoom = useSavedZoom();

    if (!isMapOffline) {
        return null;
    }
    if (needsFix || savedZoom === undefined) {
        return <Chip icon="cloud-off-outline" title={t('No connection')} />;
    }
    return savedZoom === null ? (
        <Chip icon="image-off-outline" title={t('No saved map here')} />
    ) : (
        <Chip icon="cloud-off-outline" title={t('Offline map')} />
    );
};

export default OfflineChip;
