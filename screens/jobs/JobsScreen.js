import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, EmptyState, LoadingState, Screen} from '../components';
import SeasonReportSheet from '../export/SeasonReportSheet';
import JobList from './components/JobList';
import MenuSheet from './components/MenuSheet';
import useJobList from './hooks/useJobList';

const JobsScreen = ({navigation}) => {
    const {t} = useTranslation();
    const jobList = useJobList();
    const [visibleSheet, setVisibleSheet] = useState(null);
    const closeSheet = () => setVisibleSheet(null);

    const handleNavigate = routeName => {
        closeSheet();
        navigation.navigate(routeName);
    };

    const renderBody = () => {
        if (jobList.status === 'loading') {
            return <LoadingState label={t('Opening your jobs')} />;
        }
        if (jobList.status === 'failed') {
            return (
                <EmptyState
                    icon="alert"
                    title={t('Your jobs did not open')}
                    hint={t('Nothing was erased.')}>
                    <Button
                        variant="outline"
                        label={t('Try again')}
                        onPress={jobList.refresh}
                    />
                </EmptyState>
            );
        }
        if (jobList.isEmpty) {
            return (
                <EmptyState
                    title={t('No jobs yet')}
                    hint={t(
                        'Enter your implement width, tap Start, and the map paints as you drive.'
                    )}
                />
            );
        }
        return <JobList jobList={jobList} />;
    };

    return (
        <Screen
            title="Swathline"
            isScrollable={jobList.status !== 'ready' || jobList.isEmpty}
            action={{
                icon: 'menu',
                label: t('Menu'),
                onPress: () => setVisibleSheet('menu')
            }}
            footer={
                <Button
                    icon="plus"
                    label={t('New Job')}
                    onPress={() => navigation.navigate('JobForm')}
                />
            }>
            {renderBody()}
            <MenuSheet
                isVisible={visibleSheet === 'menu'}
                onClose={closeSheet}
                onNavigate={handleNavigate}
                onSeasonReport={() => setVisibleSheet('seasonReport')}
            />
            <SeasonReportSheet
                isVisible={visibleSheet === 'seasonReport'}
                onClose={closeSheet}
            />
        </Screen>
    );
};

export default JobsScreen;
