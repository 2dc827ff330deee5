import React, {useCallback} from 'react';

import useJobQuery from '../../hooks/useJobQuery';
import JobUnavailable from '../jobDetail/components/JobUnavailable';
import {readPasses} from '../jobDetail/jobQueries';
import PassEditor from './components/PassEditor';

const PassScreen = ({route}) => {
    const {jobId, passId, title} = route.params;
    const readPass = useCallback(
        async services => ({
            pass: (await readPasses(services, jobId)).find(
                ({id}) => id === passId
            ),
            points: await services.passes.readPassPoints(passId)
        }),
        [jobId, passId]
    );
    const {value, status, retry} = useJobQuery(jobId, readPass);
    const pass = value?.pass;

    // A recording pass has no points until the vehicle moves.
    if (!pass || (value.points.length === 0 && !pass.isRecording)) {
        return <JobUnavailable status={status} onRetry={retry} />;
    }

    return (
        <PassEditor
            jobId={jobId}
            title={title}
            pass={pass}
            points={value.points}
        />
    );
};

export default PassScreen;
