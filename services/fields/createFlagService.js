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

    async function createFlag(values) {
        const {lat, lon} = values;
        const parent = await fields.resolveParent(values);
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

    return {
        createFlag,
        /** Changes the `type` or the `note` that `changes` names. */
        updateFlag: (id, changes) =>
            collection.updateDocument(id, flag => ({
                ...flag,
                ...normalizeFlagDetails({...flag, ...changes})
            })),
        deleteFlag: id => collection.deleteDocuments([id]),
        /** Resolves to the flags of the field and those of the job, the oldest first. */
        listFlags: ({fieldId, jobId}) =>
            collection.listChildren([fieldId, jobId]),
        subscribe: collection.subscribe
    };
}
