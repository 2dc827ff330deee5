import React, {useState} from 'react';

import useLocationWatch from '../../hooks/useLocationWatch';
import useQuery from '../../hooks/useQuery';
import FieldUnavailable from '../fields/FieldUnavailable';
import BoundaryEditor from './components/BoundaryEditor';

/** The field to edit, if any, and the summaries of the others, the last changed first. */
const FIELDS_QUERY = {
    read: async ({fields}, fieldId) => ({
        field: fieldId ? await fields.getField(fieldId) : null,
        otherFields: (await fields.listFields())
            .filter(({id}) => id !== fieldId)
            .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))
    })
};

/** Edits the field `fieldId`, or a new `boundary` with its `name` and `customer`, or draws one. */
const DrawBoundaryScreen = ({route: {params = {}}}) => {
    const {value, status, retry} = useQuery(FIELDS_QUERY, params.fieldId);
    // The drawing stays when another device changes or deletes the field.
    const [fields, setFields] = useState(null);
    if (!fields && value && (value.field || !params.fieldId)) {
        setFields(value);
    }

    useLocationWatch();

    return fields ? (
        <BoundaryEditor
            field={fields.field ?? params}
            otherFields={fields.otherFields}
        />
    ) : (
        <FieldUnavailable status={status} onRetry={retry} />
    );
};

export default DrawBoundaryScreen;
