import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import DriveBanner from '../../boundaryDrive/DriveBanner';
import {SearchField, spacing} from '../../components';
import RecordingBanner from '../RecordingBanner';
import RecoveryBanner from './RecoveryBanner';
import ListTotals from './ListTotals';

const JobListHeader = ({jobList: {search, totals, changeSearch}}) => {
    const {t} = useTranslation();

    return (
        <View style={styles.header}>
            <RecordingBanner />
            <DriveBanner />
            <RecoveryBanner />
            <ListTotals totals={totals} />
            <SearchField
                label={t('Search jobs')}
                value={search}
                onChangeText={changeSearch}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    header: {gap: spacing.md}
});

export default JobListHeader;
