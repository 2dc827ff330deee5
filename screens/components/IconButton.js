import React from 'react';
import {StyleSheet} from 'react-native';

import Icon from './Icon';
import Touchable from './Touchable';
import {palette, radii, sizes} from './theme';

/** A round icon-only button. `label` is what a screen reader says. */
const IconButton = ({
    icon,
    color = palette.text,
    backgroundColor = palette.transparent,
    style,
    onPress,
    ...touchableProps
}) => (
    <Touchable
        style={[styles.button, {backgroundColor}, style]}
        onPress={() => onPress()}
        {...touchableProps}>
        <Icon name={icon} color={color} size={sizes.largeIcon} />
    </Touchable>
);

const styles = StyleSheet.create({
    button: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill
    }
});

export default IconButton;
