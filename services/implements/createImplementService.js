import {findLastUsedImplementId} from '../../database/jobLists';
import {ApplicationError} from '../../utils/ApplicationError';
import {IMPLEMENT_MEMBERS, pickMembers} from '../../utils/entities';
import {fitImplementToWidth} from '../../utils/implement';
import {IMPLEMENT_TYPES} from '../../utils/implementTypes';
import {LIMITS} from '../../utils/limits';
import {createNamedCollection} from '../sync/createNamedCollection';

const isOffset = offsetM => Math.abs(offsetM) <= LIMITS.implementOffsetM;

const VALIDATORS = {
    type: type => type in IMPLEMENT_TYPES,
    widthM: widthM =>
        widthM >= LIMITS.minimumWidthM && widthM <= LIMITS.maximumWidthM,
    sectionWidthsM: widthsM =>
        widthsM.length <= LIMITS.sectionCount &&
        widthsM.every(widthM => widthM > 0),
    rearOffsetM: isOffset,
    sideOffsetM: isOffset,
    plannedOverlapM: overlapM => overlapM >= 0,
    capacity: capacity =>
        capacity === null || (capacity > 0 && capacity <= LIMITS.capacity)
};

function normalizeMembers(values) {
    const members = pickMembers(values, IMPLEMENT_MEMBERS);
    for (const [name, isValid] of Object.entries(VALIDATORS)) {
        if (!isValid(members[name])) {
            throw new ApplicationError(
                'invalidImplement',
                `${name} ${members[name]} is out of range`
            );
        }
    }
    return {...members, ...fitImplementToWidth(members, members.widthM)};
}

/** The farm's implements. A job keeps its own copy of one. */
export function createImplementService({database, documents, clock, createId}) {
    const collection = documents.getCollection('implement');
    const namedCollection = createNamedCollection({
        collection,
        clock,
        createId,
        normalizeMembers
    });

    /** Resolves to the implement that was used last, or else to the newest, or to null. */
    async function findLastImplement() {
        const id = await findLastUsedImplementId(database);
        if (id) {
            return collection.getDocument(id);
        }
        const [newestImplement] = (await collection.listDocuments()).sort(
            (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)
        );
        return newestImplement ?? null;
    }

    return {
        createImplement: namedCollection.createDocument,
        updateImplement: namedCollection.updateDocument,
        deleteImplement: namedCollection.deleteDocument,
        listImplements: namedCollection.listDocuments,
        getImplement: collection.getDocument,
        findLastImplement,
        subscribe: collection.subscribe
    };
}
