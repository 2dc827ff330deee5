import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {palette, spacing} from '../../components';
import MapChip, {MapChipText} from './MapChip';

const LABELS = {covered: 'Covered', overlap: 'Overlap', missed: 'Missed'};

/** Names the colors of the `layers` that a map shows. */
const CoverageLegend = ({layers, style}) => {
    const {t} = useTranslation();

    return layers.length === 0 ? null : (
        <MapChip style={style}>
            {layers.map(layer => (
                <View key={layer} style={styles.entry}>
                    <View style={styles.swatchGround}>
                        <View
                            style={[
                                styles.swatch,
                                {backgroundColor: palette[layer]}
                            ]}
                        />
                    </View>
                    <MapChipText>{t(LABELS[layer])}</MapChipText>
                </View>
            ))}
        </MapChip>
    );
};

const styles = StyleSheet.create({
    entry: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
    // The paint colors are translucent, and would vanish into the dark chip.
    swatchGround: {
        borderRadius: 3,
        backgroundColor: palette.overlaySecondaryText,
        overflow: 'hidden'
    },
    swatch: {width: spacing.md, height: spacing.md}
});

export default CoverageLegend;
