import React, {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';

/** Fields side by side, in equal widths. */
const FormRow = ({children}) => (
    <View style={styles.row}>
        {Children.map(children, child => (
            <View style={styles.column}>{child}</View>
        ))}
    </View>
);

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.md},
    column: {flex: 1}
});

export default FormRow;
