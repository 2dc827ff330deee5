import React from 'react';

import {AppText, palette} from '../components';

// Larger text would take the room that the map needs.
const MAXIMUM_FONT_SCALE = 1.3;

/** Text on a dark panel over the map. */
const OverlayText = props => (
    <AppText
        variant="small"
        color={palette.inverseText}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        {...props}
    />
);

export default OverlayText;
