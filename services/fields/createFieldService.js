import {isInsideBoundary} from '../../geometry/boundary/measureBoundary';
import {runSteps, scaleProgress} from '../../utils/runSteps';
import {formatIsoTime} from '../../utils/time';
import {createFieldGeometry, normalizeFieldTexts} from './fieldDocument';
import {readFieldActivity} from './readFieldActivity';

const GEOMETRY_PROGRESS = 0.7;

// `east` exceeds 180 across the antimeridian.
const isInsideBounds = ({west, south, east, north}, {lat, lon}) =>
    lat >= south && lat <= north && (lon < west ? lon + 360 : lon) <= east;

/** The farm's fields. Lists hold summaries, so that no list parses a full boundary. */
export function createFieldService({database, documents, clock, createId}) {
    const collection = documents.getCollection('field');
    let summariesPromise = null;
    // The fields whose bounds held the last position, since the next one is usually near it.
    let nearbyFieldsById = new Map();

    // The first listener, so that all later ones read current data.
    const unsubscribe = collection.subscribe(() => {
        summariesPromise = null;
        nearbyFieldsById = new Map();
    });

    function buildField(values) {
        const createdAt = formatIsoTime(clock.getTime());
        return {
            id: createId(),
            ...normalizeFieldTexts(values),
            createdAt,
            updatedAt: createdAt,
            ...createFieldGeometry(values.boundary)
        };
    }

    function* buildFields(valuesList) {
        const fields = [];
        for (const values of valuesList) {
            fields.push(buildField(values));
            yield fields.length / valuesList.length;
        }
        return fields;
    }

    /** Saves all of the fields or none, and resolves to them. */
    async function createFields(valuesList, {onProgress, inTransaction} = {}) {
        const fields = await runSteps(buildFields(valuesList), {
            onProgress: scaleProgress(onProgress, 0, GEOMETRY_PROGRESS)
        });
        await collection.saveDocuments(fields, {
            onProgress: scaleProgress(onProgress, GEOMETRY_PROGRESS, 1),
            inTransaction
        });
        return fields;
    }

    /** Changes the texts or the `boundary` that `changes` names. */
    async function updateField(id, changes) {
        const geometry =
            changes.boundary && createFieldGeometry(changes.boundary);
        return collection.updateDocument(id, field => ({
            ...field,
            ...normalizeFieldTexts({...field, ...changes}),
            ...geometry,
            updatedAt: formatIsoTime(clock.getTime())
        }));
    }

    /** Resolves to a FieldSummary of every field, in no defined order; the same array until one changes. */
    function listFields() {
        summariesPromise ??= collection
            .listDocuments({omittedMember: 'boundary'})
            .catch(error => {
                summariesPromise = null;
                throw error;
            });
        return summariesPromise;
    }

    /** Resolves to the smallest Field that holds the `{lat, lon}` position, or to null. */
    async function findFieldAt(position) {
        const candidates = (await listFields())
            .filter(summary => isInsideBounds(summary.bounds, position))
            .sort((a, b) => a.areaM2 - b.areaM2);
        const previousFieldsById = nearbyFieldsById;
        const fieldsById = new Map();
        nearbyFieldsById = fieldsById;
        for (const {id} of candidates) {
            const field =
                previousFieldsById.get(id) ??
                (await collection.getDocument(id));
            fieldsById.set(id, field);
            if (field && isInsideBoundary(field.boundary, position)) {
                return field;
            }
        }
        return null;
    }

    /** The owner of a new flag or line. A `fieldId` that names no field counts as absent. */
    async function resolveParent({fieldId = null, jobId = null}) {
        const summaries = fieldId ? await listFields() : [];
        return summaries.some(summary => summary.id === fieldId)
            ? {fieldId, jobId: null}
            : {fieldId: null, jobId};
    }

    return {
        createField: async (values, options) =>
            (await createFields([values], options))[0],
        createFields,
        updateField,
        /** Also deletes the field's flags and guidance lines. Jobs keep their own copy of it. */
        deleteField: id => collection.deleteDocuments([id]),
        getField: collection.getDocument,
        listFields,
        findFieldAt,
        resolveParent,
        getActivityByField: () => readFieldActivity(database, clock.getTime()),
        subscribe: collection.subscribe,
        dispose: unsubscribe
    };
}
