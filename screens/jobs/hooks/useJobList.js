import {useCallback, useEffect} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';

import useAdapters from '../../../hooks/useAdapters';
import useServices from '../../../hooks/useServices';
import {
    listEndReached,
    loadJobs,
    searchChanged,
    selectJobList
} from '../../../reducers/jobs_reducer';
import {logError} from '../../../utils/logError';

/**
 * The jobs slice, read again after every change to a job, the search or the
 * page count, and on focus, since a recording job's totals grow without an event.
 */
export default function useJobList() {
    const dispatch = useDispatch();
    const {jobs} = useServices();
    const {clock} = useAdapters();
    const isFocused = useIsFocused();
    const jobList = useSelector(selectJobList);

    const refresh = useCallback(
        () =>
            dispatch(loadJobs(clock.getTime()))
                .unwrap()
                .catch(error => logError('Reading the job list failed', error)),
        [dispatch, clock]
    );

    useEffect(() => {
        refresh();
        return jobs.subscribe(refresh);
    }, [jobs, refresh, isFocused, jobList.search, jobList.limit]);

    return {
        ...jobList,
        refresh,
        changeSearch: search => dispatch(searchChanged(search)),
        loadMore: () => dispatch(listEndReached())
    };
}
