import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {LAYER_LABELS} from '../../../utils/coverageLayers';
import {spacing} from '../../components';
import LayerSwatch from '../LayerSwatch';
import MapChip, {MapChipText} from '../MapChip';

/** Names the colors of the `layers` that a map shows. */
const CoverageLegend = ({layers, isStacked, style}) => {
    const {t} = useTranslation();

    return layers.length === 0 ? null : (
        <MapChip isStacked={isStacked} style={style}>
            {Object.keys(LAYER_LABELS)
                .filter(layer => layers.includes(layer))
                .map(layer => (
                    <View key={layer} style={styles.entry}>
                        <LayerSwatch layer={layer} />
                        <MapChipText>{t(LAYER_LABELS[layer])}</MapChipText>
                    </View>
                ))}
        </MapChip>
    );
};

const styles = StyleSheet.create({
    entry: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs}
});

export default CoverageLegend;
