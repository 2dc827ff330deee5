import React from 'react';
import {StyleSheet} from 'react-native';

import {Icon, palette, sizes, Touchable} from '../../../components';
import OverlayText from '../OverlayText';

/** One button of a MapButtonGroup: an `icon` or a large `letter`, over an optional caption. */
const MapButton = ({
    icon,
    letter,
    caption,
    color = palette.inverseText,
    onPress,
    ...touchableProps
}) => (
    <Touchable
        style={styles.button}
        onPress={() => onPress()}
        {...touchableProps}>
        {icon ? (
            <Icon name={icon} size={sizes.largeIcon} color={color} />
        ) : (
            <OverlayText
                variant="figure"
                color={color}
                maxFontSizeMultiplier={1}
                style={styles.letter}>
                {letter}
            </OverlayText>
        )}
        {caption ? (
            <OverlayText
                color={color}
                maxFontSizeMultiplier={1}
                numberOfLines={1}>
                {caption}
            </OverlayText>
        ) : null}
    </Touchable>
);

const styles = StyleSheet.create({
    button: {alignItems: 'center', justifyContent: 'center'},
    letter: {marginVertical: -3}
});

export default MapButton;
