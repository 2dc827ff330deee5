import {useSelector} from 'react-redux';

import {
    selectLiveTotals,
    selectRecordingJobId
} from '../reducers/recording_reducer';

/** The live totals of a job that is recording, otherwise its stored ones. */
export default function useJobTotals(job) {
    const liveTotals = useSelector(state =>
        selectRecordingJobId(state) === job.id
            ? selectLiveTotals(state, job.id)
            : null
    );

    return liveTotals ?? job;
}
