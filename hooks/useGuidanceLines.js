import {useMemo} from 'react';

import useQuery from './useQuery';

const LINES_QUERY = {
    read: ({guidanceLines}, parentIds) => guidanceLines.listLines(parentIds),
    subscribe: ({guidanceLines}, parentIds, listener) =>
        guidanceLines.subscribe(listener)
};

/** The query for the guidance lines of a field, of a job, or of both. */
export default function useGuidanceLines({fieldId, jobId}) {
    const parentIds = useMemo(() => ({fieldId, jobId}), [fieldId, jobId]);

    return useQuery(LINES_QUERY, parentIds);
}
