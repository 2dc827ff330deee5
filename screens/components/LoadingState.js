import React from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import AppText from './AppText';
import {palette, spacing} from './theme';

const LoadingState = ({label}) => (
    <View style={styles.container}>
        <ActivityIndicator
            aria-label={label}
            size="large"
            color={palette.primary}
        />
        <AppText color={palette.secondaryText}>{label}</AppText>
    </View>
);

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.md,
        padding: spacing.xl
    }
});

export default LoadingState;
