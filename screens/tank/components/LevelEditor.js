import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {formatAmount} from '../../../utils/record/formatTank';
import {AppText, palette, SegmentedControl} from '../../components';
import AmountStepper from './AmountStepper';

const LevelEditor = ({tank, amount, onChange}) => {
    const {t} = useTranslation();
    const {capacity, unit} = tank;

    return (
        <>
            <AppText variant="figure" aria-live="polite" style={styles.figure}>
                {formatAmount({amount, unit})}
            </AppText>
            <AmountStepper
                tank={tank}
                amount={amount}
                maximum={capacity}
                onChange={onChange}
            />
            <SegmentedControl
                label={t('Level')}
                options={[
                    {value: 0, label: t('Empty')},
                    {value: capacity / 2, label: t('Half')},
                    {value: capacity, label: t('Full')}
                ]}
                value={amount}
                onChange={onChange}
            />
            {tank.isSprayMix && (
                <AppText variant="small" color={palette.secondaryText}>
                    {t('Count only finished mix. Plain water counts as empty.')}
                </AppText>
            )}
        </>
    );
};

const styles = StyleSheet.create({figure: {textAlign: 'center'}});

export default LevelEditor;
