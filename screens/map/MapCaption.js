import React from 'react';
import {StyleSheet} from 'react-native';

import {AppText, palette, radii, spacing} from '../components';

/** The height to keep clear at the bottom of a map, for logos and credits. */
export const MAP_CAPTION_HEIGHT = 28;

/** One line of small print in the bottom right corner of a map's padded area. */
const MapCaption = ({text, padding}) => (
    <AppText
        color={palette.inverseText}
        maxFontSizeMultiplier={1}
        style={[
            styles.caption,
            {right: padding?.right ?? 0, bottom: padding?.bottom ?? 0}
        ]}>
        {text}
    </AppText>
);

const styles = StyleSheet.create({
    caption: {
        position: 'absolute',
        // The credit must stay legible over shapes that are drawn after it.
        zIndex: 1,
        margin: spacing.xs,
        paddingHorizontal: spacing.xs,
        fontSize: 10,
        lineHeight: 16,
        borderRadius: radii.sm / 2,
        backgroundColor: palette.attributionPanel,
        overflow: 'hidden'
    }
});

export default MapCaption;
