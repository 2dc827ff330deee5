import React from 'react';
import {StyleSheet} from 'react-native';

import {radii} from '../../../components';
import OverlayPanel from '../OverlayPanel';

/** One or two MapButtons on a shared panel. In a column, the first is at the bottom. */
const MapButtonGroup = ({isRow = false, style, children}) => (
    <OverlayPanel style={[styles.group, isRow && styles.row, style]}>
        {children}
    </OverlayPanel>
);

const styles = StyleSheet.create({
    group: {flexDirection: 'column-reverse', borderRadius: radii.lg},
    row: {flexDirection: 'row', justifyContent: 'space-between'}
});

export default MapButtonGroup;
