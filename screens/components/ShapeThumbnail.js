import React from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import Icon from './Icon';
import {palette, radii, sizes, spacing} from './theme';

/** A `path` from `buildThumbnailPath` on a tile, or `icon` when there is none. */
const ShapeThumbnail = ({path, icon, size = 72}) => (
    <View aria-hidden style={[styles.box, {width: size, height: size}]}>
        {path ? (
            <Svg
                width={size - spacing.lg}
                height={size - spacing.lg}
                viewBox="-2 -2 104 104">
                <Path
                    d={path}
                    fillRule="evenodd"
                    fill={palette.primary}
                    fillOpacity={0.45}
                    stroke={palette.primary}
                    strokeWidth={2.5}
                    strokeLinejoin="round"
                />
            </Svg>
        ) : (
            <Icon name={icon} size={sizes.largeIcon} color={palette.primary} />
        )}
    </View>
);

const styles = StyleSheet.create({
    box: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.sm,
        backgroundColor: palette.primaryTint
    }
});

export default ShapeThumbnail;
