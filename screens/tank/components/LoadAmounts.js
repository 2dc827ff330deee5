import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
    formatAmount,
    getContainerNames
} from '../../../utils/record/formatTank';
import {exceedsSprayVolume, listLoadProducts} from '../../../utils/record/tank';
import {AppText, Banner, palette, spacing} from '../../components';

/** What to put into a tank that holds `level`, to add `addedAmount`. */
const LoadAmounts = ({job, tank, level, addedAmount}) => {
    const {t} = useTranslation();
    const {unit, isSprayMix} = tank;
    const names = getContainerNames(unit);

    if (exceedsSprayVolume(job, tank)) {
        return (
            <Banner
                tone="error"
                title={t('These products do not fit')}
                message={t(
                    'Their rates add up to more than the spray volume. Check the rates and their units in the job before you mix.'
                )}
            />
        );
    }

    const productRows = listLoadProducts(job, tank, addedAmount).map(
        ({index, quantity, isInTank}) => ({
            label:
                job.products[index].name ??
                t('Product {{number}}', {number: index + 1}),
            note:
                quantity &&
                !isInTank &&
                t('For the same area; not counted in the {{tank}}', names),
            value: quantity ? formatAmount(quantity) : t('No rate')
        })
    );
    const fillRow = {
        label: isSprayMix
            ? t('Fill with water to')
            : t('Fill the {{tank}} to', names),
        note:
            level > 0 &&
            t('Adds {{amount}}', {
                amount: formatAmount({amount: addedAmount, unit})
            }),
        value: formatAmount({amount: level + addedAmount, unit})
    };

    return (
        <View>
            {[...productRows, fillRow].map(({label, note, value}, index) => (
                <View accessible key={index} style={styles.row}>
                    <View style={styles.label}>
                        <AppText>{label}</AppText>
                        {note ? (
                            <AppText
                                variant="small"
                                color={palette.secondaryText}>
                                {note}
                            </AppText>
                        ) : null}
                    </View>
                    <AppText variant="heading" style={styles.value}>
                        {value}
                    </AppText>
                </View>
            ))}
            <AppText variant="small" color={palette.secondaryText}>
                {level > 0
                    ? t(
                          'For the added part only, from your rates. Check the level first, and follow the labels.'
                      )
                    : t(
                          'For an empty {{tank}}, from your rates. Check the level first, and follow the labels.',
                          names
                      )}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.sm + 2,
        borderTopWidth: 1,
        borderTopColor: palette.hairline
    },
    label: {flex: 1},
    value: {maxWidth: '60%', textAlign: 'right'}
});

export default LoadAmounts;
