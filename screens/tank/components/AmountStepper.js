import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
    formatAmount,
    formatShortNumber
} from '../../../utils/record/formatTank';
import {AppText, palette, radii, spacing, Touchable} from '../../components';
import {getLevelSteps, stepAmount} from '../levelSteps';

/** Changes `amount` of `tank`, from 0 to `maximum`, without the keyboard. */
const AmountStepper = ({tank: {capacity, unit}, amount, maximum, onChange}) => {
    const {t} = useTranslation();
    const {coarseStep, fineStep} = getLevelSteps(capacity);

    return (
        <View style={styles.row}>
            {[-coarseStep, -fineStep, fineStep, coarseStep].map(change => {
                const isLess = change < 0;
                const size = Math.abs(change);

                return (
                    <Touchable
                        key={change}
                        isRepeatable
                        label={t(
                            isLess ? '{{amount}} less' : '{{amount}} more',
                            {
                                amount: formatAmount({amount: size, unit})
                            }
                        )}
                        isDisabled={isLess ? amount <= 0 : amount >= maximum}
                        onPress={() =>
                            onChange(
                                stepAmount(amount, change, {capacity, maximum})
                            )
                        }
                        style={styles.step}>
                        <AppText variant="strong" maxFontSizeMultiplier={1.3}>
                            {`${isLess ? '−' : '+'}${formatShortNumber(size)}`}
                        </AppText>
                        <AppText
                            variant="small"
                            color={palette.secondaryText}
                            maxFontSizeMultiplier={1.3}>
                            {unit}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.sm},
    step: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.md,
        backgroundColor: palette.neutralTint
    }
});

export default AmountStepper;
