import React, {useState} from 'react';

import {FIELD_QUERY} from '../../hooks/fieldQueries';
import useQuery from '../../hooks/useQuery';
import FieldUnavailable from '../fields/FieldUnavailable';
import FieldForm from './components/FieldForm';

/**
 * Edits the field `fieldId`, or names and saves a new `boundary`, with optional texts beside it.
 * With `isDriven`, saving also ends the boundary drive.
 */
const FieldFormScreen = ({route: {params}}) => {
    const {value, status, retry} = useQuery(FIELD_QUERY, params.fieldId);
    // The form stays open, with what was typed, when another device changes or deletes the field.
    const [field, setField] = useState(params.fieldId ? null : params);
    if (!field && value) {
        setField(value);
    }

    return field ? (
        <FieldForm field={field} />
    ) : (
        <FieldUnavailable status={status} onRetry={retry} />
    );
};

export default FieldFormScreen;
