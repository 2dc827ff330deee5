import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useUnits from '../../hooks/useUnits';
import {selectLiveFix, selectSignal} from '../../reducers/location_reducer';
import {Icon, palette, radii, spacing} from '../components';
import FixedDigits, {measureDigits} from '../map/FixedDigits';
import OverlayText from '../map/OverlayText';
import Reading from '../map/Reading';
import {getSmallLengthQuantity} from '../../utils/getSmallLengthQuantity';

const NO_FIX_ICON = {
    name: 'circle-outline',
    color: palette.overlaySecondaryText
};
const SIGNAL_ICONS = {
    good: {name: 'circle', color: palette.goodSignal},
    weak: {name: 'alert', color: palette.warning},
    waiting: NO_FIX_ICON,
    disabled: NO_FIX_ICON
};
// Three digits of feet are all that fit.
const MAXIMUM_ACCURACY_M = 300;

const AccuracyReading = ({fontSize}) => {
    const {t} = useTranslation();
    const signal = useSelector(selectSignal);
    const accuracyM = useSelector(
        state => selectLiveFix(state)?.accuracyM ?? null
    );
    const {value, unit} = getSmallLengthQuantity(
        Math.min(accuracyM ?? 0, MAXIMUM_ACCURACY_M),
        useUnits()
    );
    const cellStyle = {width: measureDigits('±000', fontSize)};

    if (signal === 'lost') {
        return (
            <View style={[styles.lost, cellStyle]}>
                <Icon name="crosshairs-off" color={palette.inverseText} />
                <OverlayText variant="smallStrong" numberOfLines={1}>
                    {t('No GPS')}
                </OverlayText>
            </View>
        );
    }
    return (
        <Reading
            label={
                accuracyM === null
                    ? t('GPS accuracy unknown')
                    : t('GPS accuracy {{value}} {{unit}}', {value, unit})
            }
            caption={t('{{unit}} GPS', {unit})}
            captionIcon={<Icon size={12} {...SIGNAL_ICONS[signal]} />}
            style={[styles.reading, cellStyle]}>
            <FixedDigits
                text={accuracyM === null ? '–' : `±${value}`}
                fontSize={fontSize}
                color={signal === 'weak' ? palette.warning : undefined}
            />
        </Reading>
    );
};

const styles = StyleSheet.create({
    reading: {alignItems: 'flex-end'},
    lost: {
        alignItems: 'center',
        paddingTop: spacing.xs,
        borderRadius: radii.sm,
        backgroundColor: palette.error
    }
});

export default AccuracyReading;
