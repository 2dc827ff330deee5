import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useUnits from '../../../../hooks/useUnits';
import {getAreaQuantity} from '../../../../utils/format';
import {palette, spacing} from '../../../components';
import LayerSwatch from '../../../map/components/LayerSwatch';
import {selectTotal} from '../../selectors';
import OverlayText from '../OverlayText';
import FixedDigits from './FixedDigits';

const LAYERS = {
    overlap: {total: 'overlapM2', caption: '{{unit}} overlap'},
    missed: {total: 'missedM2', caption: '{{unit}} missed'}
};
const FONT_SIZE = 16;

/** The area of the 'overlap' or 'missed' layer, beside its color on the map. */
const LayerTotal = ({jobId, layer}) => {
    const {t} = useTranslation();
    const areaM2 = useSelector(state =>
        selectTotal(state, jobId, LAYERS[layer].total)
    );
    const {value, unit} = getAreaQuantity(areaM2, useUnits());
    const caption = t(LAYERS[layer].caption, {unit});

    return (
        <View
            accessible
            role="status"
            aria-live="off"
            aria-label={`${value} ${caption}`}
            style={styles.row}>
            <LayerSwatch layer={layer} />
            <FixedDigits text={value} fontSize={FONT_SIZE} />
            <OverlayText color={palette.overlaySecondaryText} numberOfLines={1}>
                {caption}
            </OverlayText>
        </View>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2}
});

export default LayerTotal;
