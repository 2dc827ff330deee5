import React from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {
    preferencesChanged,
    selectPreferences
} from '../../reducers/preferences_reducer';
import {Banner, BottomSheet, ListRow} from '../components';
import {MAP_STYLES} from './mapStyles';
import {selectIsMapOffline} from './selectors';

/** Chooses the `mapStyle` preference. */
const MapStyleSheet = ({isVisible, onClose}) => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const {mapStyle: selectedStyle} = useSelector(selectPreferences);
    const isMapOffline = useSelector(selectIsMapOffline);

    const handleSelect = mapStyle => {
        dispatch(preferencesChanged({mapStyle}));
        onClose();
    };

    return (
        <BottomSheet
            isFlush
            isVisible={isVisible}
            title={t('Map style')}
            onClose={onClose}
            footer={
                isMapOffline && (
                    <Banner
                        icon="cloud-off-outline"
                        message={t(
                            'Only saved maps show until the connection returns.'
                        )}
                    />
                )
            }>
            {Object.entries(MAP_STYLES).map(([mapStyle, style]) => (
                <ListRow
                    key={mapStyle}
                    icon={style.icon}
                    title={t(style.label)}
                    description={t(style.description)}
                    isSelected={mapStyle === selectedStyle}
                    onPress={() => handleSelect(mapStyle)}
                />
            ))}
        </BottomSheet>
    );
};

export default MapStyleSheet;
