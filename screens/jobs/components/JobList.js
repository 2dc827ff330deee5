import React from 'react';
import {StyleSheet, View} from 'react-native';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';

import useAdapters from '../../../hooks/useAdapters';
import {LIMITS} from '../../../utils/limits';
import {getLocalTime} from '../../../utils/time';
import {
    Button,
    EmptyState,
    IconButton,
    palette,
    SectionHeading,
    sizes,
    spacing,
    TextField
} from '../../components';
import {groupJobs} from '../groupJobs';
import JobRow from './JobRow';
import RecordingBanner from './RecordingBanner';
import RecoveryBanner from './RecoveryBanner';
import YearTotals from './YearTotals';

// New jobs arrive at the top, and must come into view.
const UNANCHORED = {disabled: true};

const renderRow = ({item}) => (
    <View style={styles.row}>
        {item.type === 'job' ? (
            <JobRow job={item.job} />
        ) : (
            <SectionHeading>{item.heading}</SectionHeading>
        )}
    </View>
);

const JobList = ({jobList}) => {
    const {t} = useTranslation();
    const {clock} = useAdapters();
    const {items, search, yearTotals, changeSearch, loadMore} = jobList;
    const today = getLocalTime(clock.getTime(), clock.getUtcOffsetMinutes());
    const clearSearch = () => changeSearch('');

    const header = (
        <View style={[styles.row, styles.header]}>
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
                accessory={
                    search ? (
                        <IconButton
                            icon="close"
                            label={t('Clear')}
                            color={palette.secondaryText}
                            onPress={clearSearch}
                        />
                    ) : null
                }
            />
        </View>
    );

    const noMatch = (
        <EmptyState
            icon="magnify"
            title={t('No jobs match')}
            hint={t(
                'Search by job name, crop, product, customer or operator.'
            )}>
            <Button
                variant="outline"
                label={t('Show all jobs')}
                onPress={clearSearch}
            />
        </EmptyState>
    );

    return (
        <FlashList
            data={groupJobs(items, today)}
            renderItem={renderRow}
            keyExtractor={row => row.key}
            getItemType={row => row.type}
            ListHeaderComponent={header}
            ListEmptyComponent={noMatch}
            onEndReached={loadMore}
            maintainVisibleContentPosition={UNANCHORED}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
        />
    );
};

const styles = StyleSheet.create({
    content: {paddingTop: spacing.lg, paddingBottom: spacing.sm},
    row: {
        width: '100%',
        maxWidth: sizes.contentWidth,
        alignSelf: 'center',
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.sm
    },
    header: {gap: spacing.md}
});

export default JobList;
