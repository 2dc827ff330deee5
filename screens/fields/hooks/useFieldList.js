import {useMemo} from 'react';

import {FIELD_ACTIVITY_QUERY, FIELDS_QUERY} from '../../../hooks/fieldQueries';
import useCurrentMinute from '../../../hooks/useCurrentMinute';
import useQuery from '../../../hooks/useQuery';
import {groupFields, indexFields, searchFields} from '../fieldRows';
import useCurrentFieldId from '../useCurrentFieldId';
import useRestrictions from '../useRestrictions';

/** The fields that match `search`, as `fields` for the map and as `rows` for the list. */
export default function useFieldList(search) {
    const summaries = useQuery(FIELDS_QUERY);
    const activity = useQuery(FIELD_ACTIVITY_QUERY, useCurrentMinute());
    const restrictions = useRestrictions(activity.value);
    const {position, currentFieldId} = useCurrentFieldId();

    const entries = useMemo(
        () => indexFields(summaries.value ?? []),
        [summaries.value]
    );
    const matches = useMemo(
        () => searchFields(entries, search),
        [entries, search]
    );
    const fields = useMemo(() => matches.map(({field}) => field), [matches]);
    const rows = useMemo(
        () => groupFields(matches, currentFieldId),
        [matches, currentFieldId]
    );

    return {
        // A list without its restrictions would show a closed field as open.
        status:
            summaries.status === 'ready' ? activity.status : summaries.status,
        isEmpty: entries.length === 0,
        allFieldIds: entries.map(({field}) => field.id),
        fields,
        rows,
        activityByField: activity.value,
        restrictions,
        position,
        retry() {
            summaries.retry();
            activity.retry();
        }
    };
}
