import React from 'react';
import {useTranslation} from 'react-i18next';

import {OPEN_COVERAGE_QUERY} from '../../hooks/jobQueries';
import useJob from '../../hooks/useJob';
import useLocationWatch from '../../hooks/useLocationWatch';
import useQuery from '../../hooks/useQuery';
import {
    Button,
    EmptyState,
    LoadingState,
    ProgressBar,
    Screen
} from '../components';
import RecordingView from './components/RecordingView';

const RecordingScreen = ({navigation, route}) => {
    const {jobId, shouldStart = false} = route.params;
    const {t} = useTranslation();
    const {job, status, retry} = useJob(jobId);
    const paint = useQuery(OPEN_COVERAGE_QUERY, jobId);

    useLocationWatch();

    if (job && paint.status === 'ready') {
        return (
            <RecordingView key={jobId} job={job} shouldStart={shouldStart} />
        );
    }

    const handleRetry = () => {
        retry();
        paint.retry();
    };

    return (
        <Screen title={job?.name ?? ''} onBack={navigation.goBack}>
            {status === 'failed' || paint.status === 'failed' ? (
                <EmptyState
                    icon="alert-outline"
                    title={t('This job did not open')}
                    hint={t('Try again, or go back and choose another job.')}>
                    <Button label={t('Try again')} onPress={handleRetry} />
                </EmptyState>
            ) : (
                <>
                    <LoadingState label={t('Loading the map')} />
                    {paint.progress > 0 && (
                        <ProgressBar
                            label={t('Drawing the coverage')}
                            progress={paint.progress}
                        />
                    )}
                </>
            )}
        </Screen>
    );
};

export default RecordingScreen;
