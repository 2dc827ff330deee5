import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';

import useUnits from '../../../hooks/useUnits';
import {formatArea} from '../../../utils/format';
import {
    Button,
    Card,
    EmptyState,
    FailureState,
    ItemList,
    ListRow,
    listStyles,
    LoadingState,
    Screen,
    SearchField,
    spacing
} from '../../components';
import JobThumbnail from '../../jobs/JobThumbnail';
import useJobList from '../../jobs/useJobList';

const JobChooser = ({onSelect}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const units = useUnits();
    const {items, status, isEmpty, search, changeSearch, loadMore, retry} =
        useJobList();

    const renderJob = ({item: job}) => (
        <View style={listStyles.item}>
            <Card isFlush>
                <ListRow
                    title={job.name}
                    description={`${dayjs(job.lastDate).format(
                        'MMM D, YYYY'
                    )} · ${formatArea(job.areaM2, units)}`}
                    leading={<JobThumbnail job={job} />}
                    onPress={() => onSelect(job.id)}
                />
            </Card>
        </View>
    );

    const emptyStates = {
        loading: <LoadingState label={t('Opening your jobs')} />,
        failed: (
            <FailureState title={t('Your jobs did not open')} onRetry={retry} />
        ),
        ready: search ? (
            <EmptyState
                icon="magnify"
                title={t('No jobs match')}
                hint={t(
                    'Search by job name, crop, product, customer or operator.'
                )}
            />
        ) : (
            <EmptyState
                title={t('No job has covered ground yet')}
                hint={t('Record a job first, or drive or draw the boundary.')}>
                <Button
                    variant="outline"
                    label={t('Go back')}
                    onPress={navigation.goBack}
                />
            </EmptyState>
        )
    };

    const screenProps = {title: t('Choose a Job'), onBack: navigation.goBack};

    if (status !== 'ready' || isEmpty) {
        return <Screen {...screenProps}>{emptyStates[status]}</Screen>;
    }

    return (
        <Screen {...screenProps} isScrollable={false}>
            <View style={[listStyles.item, styles.search]}>
                <SearchField
                    label={t('Search jobs')}
                    value={search}
                    onChangeText={changeSearch}
                />
            </View>
            <ItemList
                data={items.filter(job => job.pointCount > 0)}
                renderItem={renderJob}
                keyExtractor={job => job.id}
                ListEmptyComponent={emptyStates.ready}
                onEndReached={loadMore}
                contentContainerStyle={styles.content}
            />
        </Screen>
    );
};

const styles = StyleSheet.create({
    content: {paddingTop: spacing.sm, paddingBottom: spacing.xxl},
    search: {paddingTop: spacing.lg}
});

export default JobChooser;
