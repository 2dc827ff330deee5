// The queries about fields and flags, for useQuery.

/** The summaries of all fields. */
export const FIELDS_QUERY = {
    read: ({fields}) => fields.listFields(),
    subscribe: ({fields}, argument, listener) => fields.subscribe(listener)
};

/** The field with the given id; null when there is none, as after a deletion on another device. */
export const FIELD_QUERY = {
    read: ({fields}, fieldId) => (fieldId ? fields.getField(fieldId) : null),
    subscribe: ({fields}, fieldId, listener) =>
        fields.subscribe(({savedIds, deletedIds}) => {
            if (savedIds.includes(fieldId) || deletedIds.includes(fieldId)) {
                listener();
            }
        })
};

/** The jobs of the field with the given id, latest first. */
export const FIELD_JOBS_QUERY = {
    read: ({jobs}, fieldId) => jobs.listJobsOfField(fieldId),
    subscribe: ({jobs}, fieldId, listener) => jobs.subscribe(listener)
};

/** The flags of the field with the given id. */
export const FIELD_FLAGS_QUERY = {
    read: ({flags}, fieldId) => flags.listFlags({fieldId}),
    subscribe: ({flags}, fieldId, listener) => flags.subscribe(listener)
};

/**
 * A Map from field id to FieldActivity. Its argument is the current minute, since a
 * recording moves the re-entry time without a job event.
 */
export const FIELD_ACTIVITY_QUERY = {
    read: ({fields}) => fields.getActivityByField(),
    subscribe: ({jobs}, minuteMs, listener) => jobs.subscribe(listener),
    keepsPreviousValue: true
};
