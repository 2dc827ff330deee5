import {ApplicationError} from '../../utils/ApplicationError';
import {LIMITS} from '../../utils/limits';
import {compareNames} from '../../utils/search';
import {formatIsoTime} from '../../utils/time';
import {normalizeText} from '../fields/fieldDocument';

function normalizeName(value) {
    const name = normalizeText('name', value, LIMITS.shortTextLength);
    if (name === null) {
        throw new ApplicationError('invalidName', 'name must not be blank');
    }
    return name;
}

/**
 * Small documents that the user names. They have no `updatedAt`, so the same edit
 * on two devices is not a conflict.
 *
 * @param normalizeMembers returns the validated members besides `id`, `name` and `createdAt`
 */
export function createNamedCollection({
    collection,
    clock,
    createId,
    normalizeMembers
}) {
    const normalizeDocument = values => ({
        ...normalizeMembers(values),
        name: normalizeName(values.name)
    });

    return {
        async createDocument(values) {
            const document = {
                id: createId(),
                ...normalizeDocument(values),
                createdAt: formatIsoTime(clock.getTime())
            };
            await collection.saveDocument(document);
            return document;
        },
        /** Changes the members that `changes` names. */
        updateDocument: (id, changes) =>
            collection.updateDocument(id, document => ({
                ...document,
                ...normalizeDocument({...document, ...changes})
            })),
        deleteDocument: id => collection.deleteDocuments([id]),
        /** Sorted by name. */
        listDocuments: async () =>
            (await collection.listDocuments()).sort((a, b) =>
                compareNames(a.name, b.name)
            )
    };
}
