import React from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton, palette} from '../components';

const STYLE_PROPS = {
    color: palette.inverseText,
    backgroundColor: palette.overlayPanel
};

/** `onZoom` receives 1 or -1. */
const ZoomButtons = ({onZoom}) => {
    const {t} = useTranslation();

    return (
        <>
            <IconButton
                isRepeatable
                icon="plus"
                label={t('Zoom in')}
                onPress={() => onZoom(1)}
                {...STYLE_PROPS}
            />
            <IconButton
                isRepeatable
                icon="minus"
                label={t('Zoom out')}
                onPress={() => onZoom(-1)}
                {...STYLE_PROPS}
            />
        </>
    );
};

export default ZoomButtons;
