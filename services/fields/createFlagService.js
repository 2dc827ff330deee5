import {ApplicationError} from '../../utils/ApplicationError';
import {FLAG_TYPES} from '../../utils/flagTypes';
import {LIMITS} from '../../utils/limits';
import {formatIsoTime} from '../../utils/time';
import {normalizeText} from './fieldDocument';

function normalizeFlagDetails({type, note}) {
    if (!FLAG_TYPES[type]) {
        throw new ApplicationError(
            'invalidFlag',
            `type ${type} is not in FLAG_TYPES`
        );
    }
    return {type, note: normalizeText('note', note, LIMITS.notesLength)};
}

/** Flags belong to a field, or to their job when it has none. */
export function createFlagService({documents, fields, clock, createId}) {
    const collection = documents.getCollection('flag');

    /** A `fieldId` that names no field counts as absent, so pass the `jobId` too. */
    async function resolveParent({fieldId = null, jobId = null}) {
        const summaries = fieldId ? await fields.listFields() : [];
        return summaries.some(summary => summary.id === fieldId)
            ? {fieldId, jobId: null}
            : {fieldId: null, jobId};
    }

    async function createFlag(values) {
        const {lat, lon} = values;
        const parent = await resolveParent(values);
        if (!parent.fieldId && !parent.jobId) {
            throw new ApplicationError(
                'invalidFlag',
                `fieldId ${values.fieldId} names no field, and jobId is absent`
            );
        }
        if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
            throw new ApplicationError(
                'invalidFlag',
                `lat ${lat} and lon ${lon} are not a position`
            );
        }
        const flag = {
            id: createId(),
            ...parent,
            ...normalizeFlagDetails(values),
            lat,
            lon,
            createdAt: formatIsoTime(clock.getTime())
        };
        await collection.saveDocument(flag);
        return flag;
    }

    /** Resolves to the flags of the field and those of the job, the oldest first. */
    async function listFlags({fieldId, jobId}) {
        const flagLists = await Promise.all(
            [fieldId, jobId]
                .filter(Boolean)
                .map(parentId => collection.listDocuments({parentId}))
        );
        return flagLists
            .flat()
            .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
    }

    return {
        createFlag,
        /** Changes the `type` or the `note` that `changes` names. */
        updateFlag: (id, changes) =>
            collection.updateDocument(id, flag => ({
                ...flag,
                ...normalizeFlagDetails({...flag, ...changes})
            })),
        deleteFlag: id => collection.deleteDocuments([id]),
        listFlags,
        subscribe: collection.subscribe
    };
}
