import React from 'react';
import {Pressable, StyleSheet} from 'react-native';

import useTapGuard from '../../hooks/useTapGuard';
import {opacities, sizes} from './theme';

/**
 * The base of every control: a role, a label, a glove-sized target, press
 * feedback and the tap guard. `isRepeatable` is for a control that is tapped
 * quickly on purpose, such as a stepper.
 */
const Touchable = ({
    role = 'button',
    label,
    isDisabled = false,
    isRepeatable,
    onPress,
    style,
    ...pressableProps
}) => {
    const handlePress = useTapGuard(onPress, {isRepeatable});

    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={isDisabled}
            onPress={handlePress}
            style={({pressed}) => [
                styles.target,
                style,
                pressed && styles.pressed,
                isDisabled && styles.disabled
            ]}
            {...pressableProps}
        />
    );
};

const styles = StyleSheet.create({
    target: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget},
    pressed: {opacity: opacities.pressed},
    disabled: {opacity: opacities.disabled}
});

export default Touchable;
