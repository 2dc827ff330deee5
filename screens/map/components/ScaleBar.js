import React from 'react';
import {StyleSheet, View} from 'react-native';

import useUnits from '../../../hooks/useUnits';
import {selectScaleBar} from '../../../utils/scaleBar';
import {palette} from '../../components';
import MapChip, {MapChipText} from './MapChip';

const MAXIMUM_WIDTH_PX = 90;

const ScaleBar = ({metersPerPixel, style}) => {
    const {lengthM, label} = selectScaleBar(
        MAXIMUM_WIDTH_PX * metersPerPixel,
        useUnits()
    );

    return (
        <MapChip style={style}>
            <View
                testID="scale-bar"
                style={[styles.bar, {width: lengthM / metersPerPixel}]}
            />
            <MapChipText>{label}</MapChipText>
        </MapChip>
    );
};

const styles = StyleSheet.create({
    bar: {
        height: 7,
        borderWidth: 2,
        borderTopWidth: 0,
        borderColor: palette.inverseText
    }
});

export default ScaleBar;
