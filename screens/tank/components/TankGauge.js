import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import useUnits from '../../../hooks/useUnits';
import {formatFixed} from '../../../utils/format';
import {isLiquidUnit} from '../../../utils/record/amountUnits';
import {
    formatShortNumber,
    getContainerNames
} from '../../../utils/record/formatTank';
import {UNIT_SYSTEMS} from '../../../utils/units';
import {
    Icon,
    palette,
    radii,
    sizes,
    spacing,
    Touchable
} from '../../components';
import OverlayText from '../../map/OverlayText';
import {roundLevel} from '../levelSteps';

// The window width, in units of the font scale, below which the icon does not fit.
const MINIMUM_WIDTH_WITH_ICON = 385;

/** The tile itself. `level` is null while it is unknown. */
const TankGauge = ({tank, level, isOutdated, isPending, isLow, onPress}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const {area} = UNIT_SYSTEMS[units];
    const {width, fontScale} = useWindowDimensions();
    const {capacity, unit, problem} = tank;
    const names = getContainerNames(unit);
    const hasIcon =
        width / fontScale >= MINIMUM_WIDTH_WITH_ICON && unit !== 'seeds';
    const isWarning = isLow || isOutdated;
    const color = isWarning ? palette.text : palette.inverseText;

    const getUnknownLevelCaption = () => {
        if (problem) {
            return t('Check the rate');
        }
        if (isOutdated) {
            return t('Check level');
        }
        return isPending ? '…' : t('Log a load');
    };

    const getTexts = () => {
        if (level === null) {
            return [names.Tank, getUnknownLevelCaption()];
        }
        const coveredArea = area.fromBase(level / tank.amountPerM2);
        const values = {
            area: `${formatFixed(coveredArea, coveredArea < 100 ? 1 : 0)} ${
                area.symbol
            }`
        };
        return [
            `${formatShortNumber(roundLevel(level, capacity))} ${unit}`,
            isLow ? t('Low: {{area}}', values) : t('for {{area}}', values)
        ];
    };
    const [title, caption] = getTexts();

    return (
        <Touchable
            label={t('Refill: {{title}}, {{caption}}', {title, caption})}
            onPress={() => onPress()}
            style={[styles.tile, isWarning && styles.warning]}>
            {hasIcon && (
                <Icon
                    name={isLiquidUnit(unit) ? 'barrel' : 'sack'}
                    color={color}
                    style={styles.icon}
                />
            )}
            <View style={styles.text}>
                <OverlayText variant="strong" color={color} numberOfLines={1}>
                    {title}
                </OverlayText>
                <OverlayText
                    color={isWarning ? color : palette.overlaySecondaryText}
                    numberOfLines={1}>
                    {caption}
                </OverlayText>
            </View>
            {level !== null && (
                <View
                    style={[
                        styles.bar,
                        isLow && styles.lowBar,
                        {width: `${(100 * level) / capacity}%`}
                    ]}
                />
            )}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    tile: {
        flex: 2,
        minWidth: 112,
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radii.md,
        backgroundColor: palette.overlayPanel,
        overflow: 'hidden'
    },
    warning: {backgroundColor: palette.warning},
    icon: {marginLeft: spacing.sm},
    text: {flex: 1, marginLeft: spacing.sm},
    bar: {
        position: 'absolute',
        left: 0,
        bottom: 0,
        height: spacing.xs,
        backgroundColor: palette.overlayProgress
    },
    lowBar: {backgroundColor: palette.text}
});

export default TankGauge;
