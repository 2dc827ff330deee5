import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import useLayout from '../../hooks/useLayout';
import DriveBanner from '../boundaryDrive/DriveBanner';
import {EmptyState, FailureState, LoadingState, Screen} from '../components';
import JobList from './components/JobList';
import JobListHeader from './components/JobListHeader';
import MainMenu from './MainMenu';
import useJobList from './useJobList';

const JobsScreen = ({navigation}) => {
    const {t} = useTranslation();
    const jobList = useJobList();
    const [isMenuVisible, setIsMenuVisible] = useState(false);
    const {isLandscape} = useLayout();
    const hasJobs = jobList.status === 'ready' && !jobList.isEmpty;

    const renderBody = () => {
        if (jobList.status === 'loading') {
            return <LoadingState label={t('Opening your jobs')} />;
        }
        if (jobList.status === 'failed') {
            return (
                <FailureState
                    title={t('Your jobs did not open')}
                    onRetry={jobList.retry}
                />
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
        const header = <JobListHeader jobList={jobList} />;
        return isLandscape ? (
            header
        ) : (
            <JobList jobList={jobList} header={header} />
        );
    };

    // The menu is outside Screen, whose body remounts when `isScrollable` changes.
    return (
        <>
            <Screen
                title="Swathline"
                isScrollable={!hasJobs || isLandscape}
                sidePane={
                    hasJobs && isLandscape && <JobList jobList={jobList} />
                }
                action={{
                    icon: 'menu',
                    label: t('Menu'),
                    onPress: () => setIsMenuVisible(true)
                }}
                floatingAction={{
                    icon: 'plus',
                    label: t('New Job'),
                    onPress: () => navigation.navigate('JobForm')
                }}>
                {!hasJobs && <DriveBanner />}
                {renderBody()}
            </Screen>
            <MainMenu
                isVisible={isMenuVisible}
                onClose={() => setIsMenuVisible(false)}
            />
        </>
    );
};

export default JobsScreen;
