import React from 'react';
import {Text} from 'react-native';

import {MAXIMUM_FONT_SCALE, palette, typography} from './theme';

/** All text. `variant` is a key of `typography`. */
const AppText = ({
    variant = 'regular',
    color = palette.text,
    style,
    ...textProps
}) => (
    <Text
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        style={[typography[variant], {color}, style]}
        {...textProps}
    />
);

export default AppText;
