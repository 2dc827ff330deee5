import React from 'react';
import {StyleSheet} from 'react-native';

import {Icon, palette, radii, sizes, Touchable} from '../components';
import OverlayText from './OverlayText';

/** A button that lies on the map: an `icon` over its `caption`. */
const MapButton = ({
    icon,
    caption,
    label = caption,
    color = palette.inverseText,
    backgroundColor = palette.overlayPanel,
    style,
    onPress,
    ...touchableProps
}) => (
    <Touchable
        label={label}
        style={[styles.button, {backgroundColor}, style]}
        onPress={() => onPress()}
        {...touchableProps}>
        <Icon name={icon} size={sizes.largeIcon} color={color} />
        <OverlayText
            variant="smallStrong"
            color={color}
            maxFontSizeMultiplier={1}
            numberOfLines={1}>
            {caption}
        </OverlayText>
    </Touchable>
);

const styles = StyleSheet.create({
    button: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.lg
    }
});

export default MapButton;
