import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import useUnits from '../../hooks/useUnits';
import {getAreaQuantity} from '../../utils/format';
import {spacing} from '../components';
import FixedDigits from '../map/FixedDigits';
import OverlayText from '../map/OverlayText';
import Reading from '../map/Reading';

const FONT_SIZE = 36;

/** The area so far, and a `hint` of what to do next. `children` are further readings. */
const AreaSummary = ({areaM2, hint, children}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const {value} = getAreaQuantity(areaM2, units);
    const unitName = units === 'acres' ? t('acres') : t('hectares');

    return (
        <View style={styles.row}>
            <Reading label={`${value} ${unitName}`} caption={unitName}>
                <FixedDigits text={value} fontSize={FONT_SIZE} />
            </Reading>
            <OverlayText aria-live="polite" style={styles.hint}>
                {hint}
            </OverlayText>
            {children ? <View style={styles.readings}>{children}</View> : null}
        </View>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.lg,
        paddingHorizontal: spacing.sm
    },
    hint: {flex: 1},
    readings: {alignSelf: 'flex-end'}
});

export default AreaSummary;
