import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import useUnits from '../../../hooks/useUnits';
import {AppText, palette, radii, spacing} from '../../components';
import {listDifferences} from '../listDifferences';

/** What differs between this device's version of a job and the backup's, side by side. */
const DifferenceList = ({versions}) => {
    const {t} = useTranslation();
    const {rows, hasOtherDifferences} = listDifferences(versions, useUnits());

    if (rows.length === 0) {
        return (
            <AppText color={palette.secondaryText}>
                {hasOtherDifferences
                    ? t('Only the job’s setup differs.')
                    : t('The acres and details are the same in both.')}
            </AppText>
        );
    }

    return (
        <View style={styles.table}>
            <View aria-hidden style={styles.columns}>
                <AppText variant="strong" style={styles.cell}>
                    {t('This device')}
                </AppText>
                <AppText variant="strong" style={styles.cell}>
                    {t('Backup')}
                </AppText>
            </View>
            {rows.map(({label, deviceText, cloudText}, index) => (
                <View
                    key={index}
                    accessible
                    role="group"
                    aria-label={t(
                        '{{label}}. This device: {{deviceText}}. Backup: {{cloudText}}.',
                        {label, deviceText, cloudText}
                    )}
                    style={styles.row}>
                    <AppText variant="small" color={palette.secondaryText}>
                        {label}
                    </AppText>
                    <View style={styles.columns}>
                        <AppText variant="small" style={styles.cell}>
                            {deviceText}
                        </AppText>
                        <AppText variant="small" style={styles.cell}>
                            {cloudText}
                        </AppText>
                    </View>
                </View>
            ))}
            {hasOtherDifferences && (
                <AppText
                    variant="small"
                    color={palette.secondaryText}
                    style={styles.row}>
                    {t('The job’s setup differs too.')}
                </AppText>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    table: {
        gap: spacing.sm,
        padding: spacing.md,
        borderRadius: radii.md,
        backgroundColor: palette.page
    },
    row: {
        paddingTop: spacing.sm,
        borderTopWidth: 1,
        borderTopColor: palette.hairline
    },
    columns: {flexDirection: 'row', gap: spacing.md},
    cell: {flex: 1}
});

export default DifferenceList;
