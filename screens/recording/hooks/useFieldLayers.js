import {useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import useQuery from '../../../hooks/useQuery';
import {
    previousJobToggled,
    selectIsPreviousJobVisible
} from '../../../reducers/recording_view_reducer';

/** The field's latest job with paint, leaving out those that began after this one's work. */
async function findPreviousJob(jobs, {jobId, fieldId}) {
    const fieldJobs = await jobs.listJobsOfField(fieldId);
    const lastDate = fieldJobs.find(
        job => job.id === jobId && job.pointCount > 0
    )?.lastDate;
    return fieldJobs.find(
        job =>
            job.id !== jobId &&
            job.areaM2 > 0 &&
            (!lastDate || job.firstDate <= lastDate)
    );
}

// It has no subscription: the job is saved again and again while it records,
// and a boundary that is read again would cross to the native map again.
const FIELD_LAYERS_QUERY = {
    read: async ({jobs}, argument) =>
        argument && {
            boundary: await jobs.getJobBoundary(argument.jobId),
            previousJob: await findPreviousJob(jobs, argument)
        }
};

/** What the map can show of the job's field, and which of it is switched on. */
export default function useFieldLayers({id: jobId, fieldId, field}) {
    const dispatch = useDispatch();
    const fieldM2 = field?.areaM2;
    const argument = useMemo(
        () => (fieldM2 ? {jobId, fieldId, fieldM2} : null),
        [jobId, fieldId, fieldM2]
    );
    const {boundary = null, previousJob = null} =
        useQuery(FIELD_LAYERS_QUERY, argument).value ?? {};
    const isPreviousJobVisible = useSelector(state =>
        selectIsPreviousJobVisible(state, jobId)
    );
    const [isRemainingVisible, setIsRemainingVisible] = useState(false);

    return {
        boundary,
        previousJob,
        isPreviousJobVisible: previousJob !== null && isPreviousJobVisible,
        isRemainingVisible: boundary !== null && isRemainingVisible,
        togglePreviousJob: () => dispatch(previousJobToggled(jobId)),
        setIsRemainingVisible
    };
}
