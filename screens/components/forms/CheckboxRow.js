import React from 'react';
import {StyleSheet, View} from 'react-native';

import ListRow from '../ListRow';
import {spacing} from '../theme';

/** `isInDialog` aligns the box with the text of a Dialog, which has its own padding. */
const CheckboxRow = ({value, onChange, isInDialog = false, ...rowProps}) => (
    <View style={isInDialog && styles.outdented}>
        <ListRow
            role="checkbox"
            aria-checked={value}
            icon={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
            trailing={null}
            onPress={() => onChange(!value)}
            {...rowProps}
        />
    </View>
);

const styles = StyleSheet.create({outdented: {marginHorizontal: -spacing.lg}});

export default CheckboxRow;
