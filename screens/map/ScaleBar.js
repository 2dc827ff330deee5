import React from 'react';
import {StyleSheet, View} from 'react-native';

import useUnits from '../../hooks/useUnits';
import {selectScaleBar} from '../../utils/scaleBar';
import {palette} from '../components';
import MapChip, {MapChipText} from './MapChip';

const MAXIMUM_WIDTH_PX = 76;

const ScaleBar = ({metersPerPixel, isStacked, style}) => {
    const {lengthM, label} = selectScaleBar(
        MAXIMUM_WIDTH_PX * metersPerPixel,
        useUnits()
    );

    return (
        <MapChip isStacked={isStacked} style={style}>
            <MapChipText>{label}</MapChipText>
            <View
                testID="scale-bar"
                style={[styles.bar, {width: lengthM / metersPerPixel}]}
            />
        </MapChip>
    );
};

const styles = StyleSheet.create({
    bar: {
        height: 7,
        marginBottom: 3,
        borderWidth: 2,
        borderTopWidth: 0,
        borderColor: palette.inverseText
    }
});

export default ScaleBar;
