import {LIMITS} from '../../utils/limits';

/** Removes the points of a pass from `startIndex` up to `endIndex`, by default all of them. */
export const removeRange = (
    jobs,
    jobId,
    passId,
    startIndex,
    endIndex = LIMITS.pointCount
) => jobs.removeRanges(jobId, [{passId, range: {startIndex, endIndex}}]);
