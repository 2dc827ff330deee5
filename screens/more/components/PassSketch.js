import React from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {AppText, palette, radii, spacing} from '../../components';

const HEIGHT = 104;
const PASS_WIDTH = 30;
const PASS_CENTERS = [20, 50, 80, 110, 140];
// The sideways error of each pass, as a fraction of `drift`.
const PASS_ERRORS = [0.4, -1, 0.8, -0.3, 1];

function buildPassPath(center, error) {
    return `M${center - error} -10C${center + 2 * error} 30 ${
        center - 2 * error
    } 60 ${center + error} 110`;
}

/** A sketch of five passes, not to scale. `drift` is how far they wander. */
const PassSketch = ({label, drift}) => (
    <View style={styles.column}>
        <View aria-hidden style={styles.field}>
            <Svg
                width="100%"
                height={HEIGHT}
                viewBox="0 0 160 100"
                preserveAspectRatio="none">
                {PASS_CENTERS.map((center, index) => (
                    <Path
                        key={center}
                        d={buildPassPath(center, PASS_ERRORS[index] * drift)}
                        fill="none"
                        stroke={palette.covered}
                        strokeWidth={PASS_WIDTH + 1}
                    />
                ))}
            </Svg>
        </View>
        <AppText
            variant="smallStrong"
            color={palette.secondaryText}
            style={styles.label}>
            {label}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    column: {flex: 1, gap: spacing.xs},
    field: {
        overflow: 'hidden',
        borderRadius: radii.sm,
        backgroundColor: palette.mapGround
    },
    label: {textAlign: 'center'}
});

export default PassSketch;
