import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useUnits from '../../../../hooks/useUnits';
import {formatDuration, getAreaQuantity} from '../../../../utils/format';
import {palette, spacing} from '../../../components';
import FixedDigits from '../../../map/FixedDigits';
import OverlayText from '../../../map/OverlayText';
import useTimeLeft from '../../hooks/useTimeLeft';
import {selectFieldTotal} from '../../../driving/selectors';
import {FONT_SIZE, SHORT_FONT_SIZE} from './AreaTotal';

/** The area of the field that is left and, once known, its time. `isShort` omits the unit. */
const RemainingTotal = ({job, isShort = false, style}) => {
    const {t} = useTranslation();
    const remainingM2 = useSelector(state =>
        selectFieldTotal(state, job, 'remainingM2')
    );
    const timeLeftS = useTimeLeft(job, remainingM2);
    const {value, unit} = getAreaQuantity(remainingM2, useUnits());
    const time =
        timeLeftS !== null && parseFloat(value) > 0
            ? ` · ${formatDuration(60 * Math.ceil(timeLeftS / 60))}`
            : '';
    const caption = `${t('left')}${time}`;

    return (
        <View
            accessible
            role="status"
            aria-live="off"
            aria-label={`${value} ${unit} ${caption}`}
            style={[styles.row, style]}>
            <FixedDigits
                text={value}
                fontSize={isShort ? SHORT_FONT_SIZE : FONT_SIZE}
            />
            <OverlayText
                color={palette.overlaySecondaryText}
                style={styles.caption}>
                {isShort ? caption : `${unit} ${caption}`}
            </OverlayText>
        </View>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
    caption: {flexShrink: 1}
});

export default RemainingTotal;
