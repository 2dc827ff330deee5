import React from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';

import Icon from './Icon';
import {palette, radii, sizes} from './theme';

const WIDTH = 184;
const HEIGHT = 136;
const BADGE_SIZE = 56;

/** A half-covered field with the vehicle on it, and an optional icon badge. */
const FieldIllustration = ({icon}) => (
    <View aria-hidden>
        <Svg width={WIDTH} height={HEIGHT}>
            <Rect
                width={WIDTH}
                height={HEIGHT}
                rx={radii.lg}
                fill={palette.primaryTint}
            />
            <Path
                d="M28 118V38a16 16 0 0 1 32 0v60a16 16 0 0 0 32 0V70"
                fill="none"
                stroke={palette.primary}
                strokeOpacity={0.35}
                strokeWidth={28}
            />
            <Path
                d="M92 38a16 16 0 0 1 32 0v60a16 16 0 0 0 32 0V20"
                fill="none"
                stroke={palette.primary}
                strokeWidth={2}
                strokeLinecap="round"
                strokeDasharray="1 7"
            />
            <Path
                d="M78 70h28"
                stroke={palette.primary}
                strokeWidth={4}
                strokeLinecap="round"
            />
            <Path
                d="M92 42l10 23-10-5-10 5z"
                fill={palette.primary}
                stroke={palette.primary}
                strokeWidth={2}
                strokeLinejoin="round"
            />
        </Svg>
        {icon ? (
            <View style={[styles.badge, icon === 'alert' && styles.errorBadge]}>
                <Icon
                    name={icon}
                    size={sizes.largeIcon}
                    color={palette.inverseText}
                />
            </View>
        ) : null}
    </View>
);

const styles = StyleSheet.create({
    badge: {
        position: 'absolute',
        right: -BADGE_SIZE / 4,
        bottom: -BADGE_SIZE / 4,
        width: BADGE_SIZE,
        height: BADGE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        borderWidth: 4,
        borderColor: palette.page,
        backgroundColor: palette.primary
    },
    errorBadge: {backgroundColor: palette.error}
});

export default FieldIllustration;
