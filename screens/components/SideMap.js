import React from 'react';
import {StyleSheet, View} from 'react-native';

import {radii, spacing} from './theme';
import useScreenInsets from './useScreenInsets';

/** The frame of a map in a Screen's `sidePane`, clear of the bottom safe area. */
const SideMap = ({children}) => {
    const insets = useScreenInsets();

    return (
        <View
            style={[
                styles.frame,
                {marginBottom: Math.max(insets.bottom, spacing.sm)}
            ]}>
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    frame: {
        flex: 1,
        marginTop: spacing.lg,
        marginLeft: spacing.lg,
        borderRadius: radii.md,
        overflow: 'hidden'
    }
});

export default SideMap;
