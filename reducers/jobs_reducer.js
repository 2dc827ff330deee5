import {createAsyncThunk, createSlice} from '@reduxjs/toolkit';
import dayjs from 'dayjs';

const PAGE_SIZE = 30;

const initialState = {
    status: 'loading', // 'loading' | 'ready' | 'failed'
    items: [],
    hasMore: false,
    isEmpty: false, // No job exists at all, whatever the search.
    search: '',
    limit: PAGE_SIZE,
    yearTotals: null,
    latestRequestId: null
};

/** Reads the first `limit` jobs that match `search`, and the totals of `time`'s year. */
export const loadJobs = createAsyncThunk(
    'jobs/load',
    async (time, {extra: services, getState}) => {
        const {search, limit} = getState().jobs;
        const year = dayjs(time).year();
        // One extra row tells whether another page exists.
        const jobs = await services.jobs.listJobs({
            search,
            limit: limit + 1,
            offset: 0
        });
        const totals = await services.jobs.getYearTotals(year);
        const anyJobs =
            jobs.length > 0
                ? jobs
                : await services.jobs.listJobs({
                      search: '',
                      limit: 1,
                      offset: 0
                  });

        return {
            isEmpty: anyJobs.length === 0,
            items: jobs.slice(0, limit),
            hasMore: jobs.length > limit,
            yearTotals: {year, ...totals}
        };
    }
);

const jobsSlice = createSlice({
    name: 'jobs',
    initialState,
    reducers: {
        searchChanged: (state, action) => {
            state.search = action.payload;
            state.limit = PAGE_SIZE;
        },
        listEndReached: state => {
            if (state.hasMore) {
                state.limit = state.items.length + PAGE_SIZE;
            }
        }
    },
    extraReducers: builder => {
        builder
            .addCase(loadJobs.pending, (state, action) => {
                state.latestRequestId = action.meta.requestId;
            })
            .addCase(loadJobs.fulfilled, (state, action) => {
                if (action.meta.requestId === state.latestRequestId) {
                    Object.assign(state, action.payload, {status: 'ready'});
                }
            })
            .addCase(loadJobs.rejected, (state, action) => {
                if (action.meta.requestId === state.latestRequestId) {
                    state.status = 'failed';
                }
            });
    }
});

export const {searchChanged, listEndReached} = jobsSlice.actions;

export const selectJobList = state => state.jobs;

export default jobsSlice.reducer;
