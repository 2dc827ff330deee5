import React from 'react';
import {StyleSheet, View} from 'react-native';

import {palette, radii} from '../../components';
import {createPixelProjection} from '../../map/svgPaths';

const DOT_SIZE = 18;

/** Where the phone is, on a static map. */
const PositionDot = ({position, camera, size}) => {
    const {x, y} = createPixelProjection(camera)([position.lon, position.lat]);

    return (
        <View
            testID="position-dot"
            style={[
                styles.dot,
                {
                    left: (size.width - DOT_SIZE) / 2 + x,
                    top: (size.height - DOT_SIZE) / 2 + y
                }
            ]}
        />
    );
};

const styles = StyleSheet.create({
    dot: {
        position: 'absolute',
        width: DOT_SIZE,
        height: DOT_SIZE,
        borderRadius: radii.pill,
        borderWidth: 3,
        borderColor: palette.inverseText,
        backgroundColor: palette.position,
        pointerEvents: 'none'
    }
});

export default PositionDot;
