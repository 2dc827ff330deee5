import React from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText, palette, radii, spacing} from '../../components';

const NUMBER_SIZE = 28;

const StepList = ({steps}) =>
    steps.map((step, index) => (
        <View key={step} accessible style={styles.row}>
            <View style={styles.number}>
                <AppText variant="smallStrong" color={palette.primary}>
                    {index + 1}
                </AppText>
            </View>
            <AppText style={styles.text}>{step}</AppText>
        </View>
    ));

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
    number: {
        minWidth: NUMBER_SIZE,
        minHeight: NUMBER_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: palette.primaryTint
    },
    text: {flex: 1, paddingTop: 2}
});

export default StepList;
