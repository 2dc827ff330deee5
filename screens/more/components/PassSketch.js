import React from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {AppText, palette, radii, spacing} from '../../components';

const HEIGHT = 104;
const PASS_BOUNDARIES = [32, 64, 96, 128];
// `size` is the width of a strip as a fraction of `drift`.
const STRIPS = [
    {x: 32, top: -10, bottom: 52, size: 1, color: palette.overlap},
    {x: 32, top: 52, bottom: 110, size: 0.6, color: palette.missed},
    {x: 64, top: -20, bottom: 34, size: 0.6, color: palette.missed},
    {x: 64, top: 34, bottom: 105, size: 1.1, color: palette.overlap},
    {x: 96, top: -5, bottom: 44, size: 0.7, color: palette.overlap},
    {x: 96, top: 44, bottom: 100, size: 0.8, color: palette.missed},
    {x: 128, top: 6, bottom: 84, size: 1, color: palette.overlap}
];

function buildStripPath({x, top, bottom, size}, drift) {
    const middle = (top + bottom) / 2;
    const left = x - size * drift;
    const right = x + size * drift;
    return `M${x} ${top}Q${right} ${middle} ${x} ${bottom}Q${left} ${middle} ${x} ${top}`;
}

/** A sketch of five passes, not to scale. `drift` is their lateral error. */
const PassSketch = ({label, drift}) => (
    <View style={styles.column}>
        <View aria-hidden style={styles.field}>
            <Svg
                width="100%"
                height={HEIGHT}
                viewBox="0 0 160 100"
                preserveAspectRatio="none">
                {PASS_BOUNDARIES.map(x => (
                    <Path
                        key={x}
                        d={`M${x} 0v100`}
                        stroke={palette.overlap}
                        strokeWidth={0.6}
                    />
                ))}
                {STRIPS.map((strip, index) => (
                    <Path
                        key={index}
                        d={buildStripPath(strip, drift)}
                        fill={strip.color}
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
        backgroundColor: palette.covered
    },
    label: {textAlign: 'center'}
});

export default PassSketch;
