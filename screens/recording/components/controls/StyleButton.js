import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import MapStyleSheet from '../../../map/MapStyleSheet';
import MapButton from './MapButton';
import MapButtonGroup from './MapButtonGroup';

const StyleButton = () => {
    const {t} = useTranslation();
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    return (
        <MapButtonGroup>
            <MapButton
                icon="layers"
                label={t('Map style')}
                caption={t('Map')}
                onPress={() => setIsSheetVisible(true)}
            />
            <MapStyleSheet
                isVisible={isSheetVisible}
                onClose={() => setIsSheetVisible(false)}
            />
        </MapButtonGroup>
    );
};

export default StyleButton;
