import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import useAdapters from '../../../hooks/useAdapters';
import useCurrentMinute from '../../../hooks/useCurrentMinute';
import {getLocalTime} from '../../../utils/time';
import {
    Button,
    EmptyState,
    ItemList,
    listStyles,
    SectionHeading,
    sizes,
    spacing
} from '../../components';
import {groupJobs} from '../groupJobs';
import JobRow from './JobRow';

const renderRow = ({item}) => (
    <View style={listStyles.item}>
        {item.type === 'job' ? (
            <JobRow job={item.job} />
        ) : (
            <SectionHeading>{item.heading}</SectionHeading>
        )}
    </View>
);

const JobList = ({jobList, header}) => {
    const {t} = useTranslation();
    const {clock} = useAdapters();
    const {items, changeSearch, loadMore} = jobList;
    const today = getLocalTime(useCurrentMinute(), clock.getUtcOffsetMinutes());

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
                onPress={() => changeSearch('')}
            />
        </EmptyState>
    );

    return (
        <ItemList
            data={groupJobs(items, today)}
            renderItem={renderRow}
            keyExtractor={row => row.key}
            getItemType={row => row.type}
            ListHeaderComponent={
                header && <View style={listStyles.item}>{header}</View>
            }
            ListEmptyComponent={noMatch}
            onEndReached={loadMore}
            contentContainerStyle={styles.content}
        />
    );
};

const styles = StyleSheet.create({
    content: {
        paddingTop: spacing.lg,
        paddingBottom: sizes.floatingActionClearance
    }
});

export default JobList;
