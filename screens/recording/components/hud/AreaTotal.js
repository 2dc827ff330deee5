import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useUnits from '../../../../hooks/useUnits';
import {getAreaQuantity} from '../../../../utils/format';
import {palette, spacing} from '../../../components';
import FixedDigits from '../../../map/FixedDigits';
import LayerSwatch from '../../../map/LayerSwatch';
import OverlayText from '../../../map/OverlayText';
import {selectAppliedM2, selectTotal} from '../../../driving/selectors';

export const FONT_SIZE = 16;
export const SHORT_FONT_SIZE = 14;

const selectAreaM2 = (state, jobId, name) =>
    name === 'applied'
        ? selectAppliedM2(state, jobId)
        : selectTotal(state, jobId, `${name}M2`);

/** The 'applied' area, or the 'overlap' or 'missed' beside its color on the map. `isShort` omits the unit. */
const AreaTotal = ({jobId, name, isShort = false}) => {
    const {t} = useTranslation();
    const areaM2 = useSelector(state => selectAreaM2(state, jobId, name));
    const {value, unit} = getAreaQuantity(areaM2, useUnits());
    const caption = `${unit} ${t(name)}`;

    return (
        <View
            accessible
            role="status"
            aria-live="off"
            aria-label={`${value} ${caption}`}
            style={styles.row}>
            {name !== 'applied' && <LayerSwatch layer={name} />}
            <FixedDigits
                text={value}
                fontSize={isShort ? SHORT_FONT_SIZE : FONT_SIZE}
            />
            <OverlayText color={palette.overlaySecondaryText} numberOfLines={1}>
                {isShort ? t(name) : caption}
            </OverlayText>
        </View>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs}
});

export default AreaTotal;
