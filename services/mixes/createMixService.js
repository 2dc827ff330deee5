import {ApplicationError} from '../../utils/ApplicationError';
import {pickMembers, PRODUCT_MEMBERS} from '../../utils/entities';
import {pickMixContents} from '../../utils/implement';
import {LIMITS} from '../../utils/limits';
import {createNamedCollection} from '../sync/createNamedCollection';

function normalizeMembers(values) {
    const {products, ...members} = pickMixContents(values);
    if (products.length === 0 || products.length > LIMITS.productCount) {
        throw new ApplicationError(
            'invalidMix',
            `products must have 1 to ${LIMITS.productCount} items, not ${products.length}`
        );
    }
    return {
        ...members,
        products: products.map(product => pickMembers(product, PRODUCT_MEMBERS))
    };
}

/** The farm's mixes. A job keeps its own copy of the products. */
export function createMixService({documents, clock, createId}) {
    const collection = documents.getCollection('mix');
    const namedCollection = createNamedCollection({
        collection,
        clock,
        createId,
        normalizeMembers
    });

    return {
        createMix: namedCollection.createDocument,
        updateMix: namedCollection.updateDocument,
        deleteMix: namedCollection.deleteDocument,
        listMixes: namedCollection.listDocuments,
        getMix: collection.getDocument,
        subscribe: collection.subscribe
    };
}
