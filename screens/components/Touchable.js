import React from 'react';
import {Pressable, StyleSheet} from 'react-native';

import {opacities, sizes} from './theme';

/** The base of every control: a role, a label, a glove-sized target and press feedback. */
const Touchable = ({
    role = 'button',
    label,
    isDisabled = false,
    style,
    ...pressableProps
}) => (
    <Pressable
        role={role}
        aria-label={label}
        disabled={isDisabled}
        style={({pressed}) => [
            styles.target,
            style,
            pressed && styles.pressed,
            isDisabled && styles.disabled
        ]}
        {...pressableProps}
    />
);

const styles = StyleSheet.create({
    target: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget},
    pressed: {opacity: opacities.pressed},
    disabled: {opacity: opacities.disabled}
});

export default Touchable;
