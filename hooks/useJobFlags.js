import {useMemo} from 'react';

import useQuery from './useQuery';

const JOB_FLAGS_QUERY = {
    read: ({flags}, parentIds) => flags.listFlags(parentIds),
    subscribe: ({flags}, parentIds, listener) => flags.subscribe(listener)
};

/** The query for the flags of the job and of the field with `fieldId`. */
export default function useJobFlags({id: jobId, fieldId}) {
    const parentIds = useMemo(() => ({jobId, fieldId}), [jobId, fieldId]);

    return useQuery(JOB_FLAGS_QUERY, parentIds);
}
