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

const FONT_SIZE = 16;
const SHORT_FONT_SIZE = 14;

/** The area of the 'overlap' or 'missed' layer, beside its color on the map. `isShort` omits the unit. */
const LayerTotal = ({jobId, layer, isShort = false}) => {
    const {t} = useTranslation();
    const areaM2 = useSelector(state =>
        selectTotal(state, jobId, `${layer}M2`)
    );
    const {value, unit} = getAreaQuantity(areaM2, useUnits());
    const caption = `${unit} ${t(layer)}`;

    return (
        <View
            accessible
            role="status"
            aria-live="off"
            aria-label={`${value} ${caption}`}
            style={styles.row}>
            <LayerSwatch layer={layer} />
            <FixedDigits
                text={value}
                fontSize={isShort ? SHORT_FONT_SIZE : FONT_SIZE}
            />
            <OverlayText color={palette.overlaySecondaryText} numberOfLines={1}>
                {isShort ? t(layer) : caption}
            </OverlayText>
        </View>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs}
});

export default LayerTotal;
