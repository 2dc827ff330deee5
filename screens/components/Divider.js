import React from 'react';
import {StyleSheet, View} from 'react-native';

import {palette} from './theme';

const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
    divider: {height: 1, backgroundColor: palette.hairline}
});

export default Divider;
