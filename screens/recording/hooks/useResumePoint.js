import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';

import {getDistanceM} from '../../../geometry/measure';
import {selectResumePoint} from '../../../reducers/coverage_reducer';
import {locateImplementAtPose, selectPose} from '../../driving/poseSelectors';
import {selectTotal} from '../../driving/selectors';

export const ARRIVAL_RADIUS_M = 8;
// After this much recording, the operator is working elsewhere.
const MAXIMUM_APPROACH_M = 500;

function hasApproachEnded(state, {id: jobId, implement}, startDistanceM) {
    const pose = selectPose(state);
    const resumePoint = selectResumePoint(state, jobId);
    return (
        (pose &&
            resumePoint &&
            getDistanceM(locateImplementAtPose(pose, implement), resumePoint) <=
                ARRIVAL_RADIUS_M) ||
        selectTotal(state, jobId, 'distanceM') - startDistanceM >
            MAXIMUM_APPROACH_M
    );
}

/**
 * The resume point while it is of use: whenever the job is not recording, and
 * after Continue until the implement gets there.
 */
export default function useResumePoint({job, isRecording, isContinuing}) {
    const resumePoint = useSelector(state => selectResumePoint(state, job.id));
    const [startDistanceM] = useState(job.distanceM);
    const [isApproaching, setIsApproaching] = useState(isContinuing);
    const shouldEndApproach = useSelector(
        state =>
            isApproaching &&
            isRecording &&
            hasApproachEnded(state, job, startDistanceM)
    );

    useEffect(() => {
        if (shouldEndApproach) {
            setIsApproaching(false);
        }
    }, [shouldEndApproach]);

    return !isRecording || isApproaching ? resumePoint : null;
}
