import {useIsFocused} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {selectLiveTotals} from '../reducers/coverage_reducer';
import {selectRecordingJobId} from '../reducers/recording_reducer';

/**
 * The live totals of a job that is recording, otherwise its stored ones. Live
 * totals do not render a screen while another is in front.
 */
export default function useJobTotals(job) {
    const isFocused = useIsFocused();
    const liveTotals = useSelector(
        state =>
            selectRecordingJobId(state) === job.id
                ? selectLiveTotals(state, job.id)
                : null,
        (previous, next) => !isFocused || previous === next
    );

    return liveTotals ?? job;
}
