import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {selectLiveTotals} from '../../../reducers/coverage_reducer';
import {
    selectWorkSamples,
    workSampleAdded
} from '../../../reducers/recording_view_reducer';
import {getCoverageSettingsKey} from '../../../utils/coverageSettings';
import {estimateTimeLeftS} from '../workRate';

const SAMPLE_INTERVAL_S = 30;

/** The seconds that `remainingM2` will take, or null while that is unknown. */
export default function useTimeLeft(job, remainingM2) {
    const dispatch = useDispatch();
    const jobId = job.id;
    const settingsKey = getCoverageSettingsKey(job);
    const totals = useSelector(state => selectLiveTotals(state, jobId));
    const samples = useSelector(state =>
        selectWorkSamples(state, jobId, settingsKey)
    );

    useEffect(() => {
        if (!totals) {
            return;
        }
        const {areaM2, durationS} = totals;
        const elapsedS = durationS - (samples.at(-1)?.durationS ?? -Infinity);
        if (elapsedS < 0 || elapsedS >= SAMPLE_INTERVAL_S) {
            dispatch(workSampleAdded({jobId, settingsKey, areaM2, durationS}));
        }
    }, [dispatch, jobId, settingsKey, totals, samples]);

    return estimateTimeLeftS(samples, remainingM2);
}
