import React from 'react';

import JobBoundary from './components/JobBoundary';
import JobChooser from './components/JobChooser';

/** Makes a field from the coverage of the job `jobId`, or first asks which job. */
const BoundaryFromJobScreen = ({navigation, route}) =>
    route.params?.jobId ? (
        <JobBoundary jobId={route.params.jobId} />
    ) : (
        <JobChooser
            onSelect={jobId => navigation.push('BoundaryFromJob', {jobId})}
        />
    );

export default BoundaryFromJobScreen;
