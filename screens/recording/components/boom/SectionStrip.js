import React from 'react';
import {StyleSheet, View} from 'react-native';

import {palette, spacing} from '../../../components';

/** The boom from behind: a section is solid while on, hollow when off automatically, and a line when off by hand. */
const SectionStrip = ({sections, height, style}) => (
    <View aria-hidden style={[styles.strip, {height}, style]}>
        {sections.map(({leftM, rightM, state}, index) => (
            <View key={index} style={[styles.cell, {flex: rightM - leftM}]}>
                <View style={[styles.section, styles[state]]} />
            </View>
        ))}
    </View>
);

const styles = StyleSheet.create({
    strip: {flexDirection: 'row', gap: 2, pointerEvents: 'none'},
    cell: {justifyContent: 'center'},
    section: {height: '100%', borderRadius: spacing.xs - 1},
    on: {backgroundColor: palette.overlayProgress},
    autoOff: {borderWidth: 2, borderColor: palette.warning},
    manualOff: {height: 3, backgroundColor: palette.overlayDimmed}
});

export default SectionStrip;
