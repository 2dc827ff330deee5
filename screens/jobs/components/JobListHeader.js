import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {LIMITS} from '../../../utils/limits';
import {IconButton, palette, spacing, TextField} from '../../components';
import RecordingBanner from './RecordingBanner';
import RecoveryBanner from './RecoveryBanner';
import YearTotals from './YearTotals';

const JobListHeader = ({jobList: {search, yearTotals, changeSearch}}) => {
    const {t} = useTranslation();
    const clearButton = (
        <IconButton
            icon="close"
            label={t('Clear')}
            color={palette.secondaryText}
            onPress={() => changeSearch('')}
        />
    );

    return (
        <View style={styles.header}>
            <RecordingBanner />
            <RecoveryBanner />
            <YearTotals totals={yearTotals} />
            <TextField
                icon="magnify"
                aria-label={t('Search jobs')}
                placeholder={t('Search jobs')}
                returnKeyType="search"
                autoCorrect={false}
                maxLength={LIMITS.shortTextLength}
                value={search}
                onChangeText={changeSearch}
                accessory={search ? clearButton : null}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    header: {gap: spacing.md}
});

export default JobListHeader;
