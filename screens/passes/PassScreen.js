import React from 'react';

import {PASSES_QUERY} from '../../hooks/jobQueries';
import useQuery from '../../hooks/useQuery';
import JobUnavailable from '../jobs/JobUnavailable';
import PassEditor from './components/PassEditor';

// No edit changes the points.
const POINTS_QUERY = {read: ({jobs}, passId) => jobs.readPassPoints(passId)};

const PassScreen = ({route}) => {
    const {jobId, passId, title} = route.params;
    const passes = useQuery(PASSES_QUERY, jobId);
    const points = useQuery(POINTS_QUERY, passId);
    const pass = passes.value?.find(({id}) => id === passId);

    // A recording pass has no points until the vehicle moves.
    if (
        !pass ||
        !points.value ||
        (points.value.length === 0 && !pass.isRecording)
    ) {
        const {status, retry} = passes.status === 'ready' ? points : passes;
        return <JobUnavailable status={status} onRetry={retry} />;
    }

    return (
        <PassEditor
            jobId={jobId}
            title={title}
            pass={pass}
            points={points.value}
        />
    );
};

export default PassScreen;
