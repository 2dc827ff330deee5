import {useMemo, useState} from 'react';
import dayjs from 'dayjs';

import useAdapters from '../../hooks/useAdapters';
import useQuery from '../../hooks/useQuery';

const PAGE_SIZE = 30;

/** The first `limit` jobs that match `search`, and their totals or, without a search, those of `year`. */
const JOB_LIST_QUERY = {
    async read({jobs}, {search, limit, year}) {
        // One extra row indicates whether another page exists.
        const items = await jobs.listJobs({search, limit: limit + 1});
        const totals = search.trim()
            ? {year: null, ...(await jobs.getSearchTotals(search))}
            : {year, ...(await jobs.getYearTotals(year))};
        const anyJobs =
            items.length > 0 ? items : await jobs.listJobs({limit: 1});

        return {
            // No job exists at all, whatever the search.
            isEmpty: anyJobs.length === 0,
            items: items.slice(0, limit),
            hasMore: items.length > limit,
            totals
        };
    },
    subscribe: ({jobs}, filter, listener) => jobs.subscribe(listener),
    keepsPreviousValue: true
};

export default function useJobList() {
    const {clock} = useAdapters();
    const [search, setSearch] = useState('');
    const [limit, setLimit] = useState(PAGE_SIZE);
    const year = dayjs(clock.getTime()).year();
    const filter = useMemo(
        () => ({search, limit, year}),
        [search, limit, year]
    );
    const {value, status, retry} = useQuery(JOB_LIST_QUERY, filter);

    return {
        ...value,
        status,
        search,
        retry,
        changeSearch(text) {
            setSearch(text);
            setLimit(PAGE_SIZE);
        },
        loadMore() {
            if (value.hasMore) {
                setLimit(value.items.length + PAGE_SIZE);
            }
        }
    };
}
