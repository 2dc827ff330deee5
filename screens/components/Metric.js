import React from 'react';
import {View} from 'react-native';

import AppText from './AppText';
import {palette} from './theme';

/** A figure with its unit, over an optional label. `quantity` is `{value, unit}`. */
const Metric = ({
    quantity,
    label,
    variant = 'heading',
    color = palette.primary,
    style
}) => (
    <View accessible style={style}>
        <AppText variant={variant} color={color}>
            {quantity.value}
            {quantity.unit ? (
                <AppText
                    variant="smallStrong"
                    color={color}>{` ${quantity.unit}`}</AppText>
            ) : null}
        </AppText>
        {label ? (
            <AppText variant="small" color={palette.secondaryText}>
                {label}
            </AppText>
        ) : null}
    </View>
);

export default Metric;
