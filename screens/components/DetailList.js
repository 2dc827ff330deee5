import React, {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import Divider from './Divider';
import {palette, spacing} from './theme';

/** Label and value pairs, for use inside a Card. Rows without a value are left out. */
const DetailList = ({rows}) =>
    rows
        .filter(row => row.value)
        .map((row, index) => (
            <Fragment key={index}>
                {index > 0 && <Divider />}
                <View style={styles.row}>
                    <AppText color={palette.secondaryText} style={styles.label}>
                        {row.label}
                    </AppText>
                    <AppText variant="medium" style={styles.value}>
                        {row.value}
                    </AppText>
                </View>
            </Fragment>
        ));

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.lg},
    label: {maxWidth: '50%'},
    value: {flex: 1, textAlign: 'right'}
});

export default DetailList;
