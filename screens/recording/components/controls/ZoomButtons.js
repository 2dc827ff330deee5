import React from 'react';
import {useTranslation} from 'react-i18next';

import MapButton from './MapButton';
import MapButtonGroup from './MapButtonGroup';

/** A pinch does not work in gloves. */
const ZoomButtons = ({camera, isRow}) => {
    const {t} = useTranslation();

    return (
        <MapButtonGroup isRow={isRow}>
            <MapButton
                icon="minus"
                isRepeatable
                isDisabled={!camera.hasPosition}
                label={t('Zoom out')}
                onPress={() => camera.changeZoom(-1)}
            />
            <MapButton
                icon="plus"
                isRepeatable
                isDisabled={!camera.hasPosition}
                label={t('Zoom in')}
                onPress={() => camera.changeZoom(1)}
            />
        </MapButtonGroup>
    );
};

export default ZoomButtons;
