import React from 'react';
import {StyleSheet} from 'react-native';

import AppText from './AppText';
import {fontFamilies, palette, spacing} from './theme';

const SectionHeading = ({style, children}) => (
    <AppText
        role="heading"
        variant="small"
        color={palette.secondaryText}
        style={[styles.heading, style]}>
        {children}
    </AppText>
);

const styles = StyleSheet.create({
    heading: {
        marginTop: spacing.sm,
        fontFamily: fontFamilies.semiBold,
        letterSpacing: 0.8,
        textTransform: 'uppercase'
    }
});

export default SectionHeading;
