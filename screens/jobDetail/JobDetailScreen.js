import React from 'react';

import useJob from '../../hooks/useJob';
import JobUnavailable from '../jobs/JobUnavailable';
import JobDetailView from './components/JobDetailView';

const JobDetailScreen = ({navigation, route}) => {
    const {jobId, hasJustFinished = false} = route.params;
    const {job, status, retry} = useJob(jobId);

    return job ? (
        <JobDetailView
            job={job}
            hasJustFinished={hasJustFinished}
            navigation={navigation}
        />
    ) : (
        <JobUnavailable status={status} onRetry={retry} />
    );
};

export default JobDetailScreen;
