import {FIELDS_QUERY} from '../../hooks/fieldQueries';
import useQuery from '../../hooks/useQuery';
import useAccuratePosition from './hooks/useAccuratePosition';

const CURRENT_FIELD_ID_QUERY = {
    read: async ({fields}, position) =>
        position && (await fields.findFieldAt(position))?.id,
    subscribe: FIELDS_QUERY.subscribe,
    keepsPreviousValue: true
};

/** The user's `position`, or null, and the id of the field that holds it, if any. */
export default function useCurrentFieldId() {
    const position = useAccuratePosition();
    const currentFieldId = useQuery(CURRENT_FIELD_ID_QUERY, position).value;

    return {position, currentFieldId};
}
