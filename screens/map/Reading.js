import React from 'react';
import {StyleSheet, View} from 'react-native';

import {palette, spacing} from '../components';
import OverlayText from './OverlayText';

/** A figure (`children`) over its caption. `label` is what a screen reader says. */
const Reading = ({label, caption, captionIcon, style, children}) => (
    <View
        accessible
        role="status"
        aria-live="off"
        aria-label={label}
        style={style}>
        {children}
        <View style={styles.caption}>
            {captionIcon}
            <OverlayText color={palette.overlaySecondaryText} numberOfLines={1}>
                {caption}
            </OverlayText>
        </View>
    </View>
);

const styles = StyleSheet.create({
    caption: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        marginTop: -spacing.xs
    }
});

export default Reading;
