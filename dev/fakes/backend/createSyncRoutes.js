import {findItem, listChangedItems, writeItem} from './accountItems';
import {summarizeBackup} from './createJobRoutes';
import {createErrorResponse, createResponse} from './responses';

const DEFAULT_PAGE_SIZE = 500;
const MAX_CONTENT_LENGTH = 2 * 1024 * 1024;

const summarizeDocument = item => {
    const {kind, id, revision, formatVersion, uploadId, uploadedAt} = item;
    return {kind, id, revision, formatVersion, uploadId, uploadedAt};
};

export const decodeDocument = item => ({
    ...summarizeDocument(item),
    content: JSON.parse(item.contentJson)
});

const listChanges = ({user, query}) => {
    const {since, limit = DEFAULT_PAGE_SIZE} = query;
    if (since > user.changes.length) {
        return createErrorResponse(409, 'revision_unknown');
    }
    const changedItems = listChangedItems(user, since);
    const page = changedItems.slice(0, limit);
    const hasMore = changedItems.length > limit;
    const items = page.filter(item => !item.deletedAt);
    return createResponse(200, {
        userId: user.id,
        revision: hasMore
            ? page[limit - 1].changeRevision
            : user.changes.length,
        hasMore,
        jobs: items.filter(({kind}) => kind === 'job').map(summarizeBackup),
        documents: items
            .filter(({kind}) => kind !== 'job')
            .map(summarizeDocument),
        tombstones: page
            .filter(item => item.deletedAt)
            .map(({changeRevision, ...tombstone}) => tombstone)
    });
};

const readDocuments = ({user, body}) =>
    createResponse(200, {
        documents: body.keys
            .map(key => findItem(user, key))
            .filter(Boolean)
            .map(decodeDocument),
        keyCount: body.keys.length
    });

export const createSyncRoutes = store => {
    const writeDocument = (user, {content, uploadId = null, ...write}) => {
        const contentJson = content && JSON.stringify(content);
        const {status, item} =
            contentJson?.length > MAX_CONTENT_LENGTH
                ? {status: 'rejected'}
                : writeItem(store, user, {...write, uploadId, contentJson});
        return {
            kind: write.kind,
            id: write.id,
            status,
            revision: item?.revision ?? null,
            uploadId: item?.uploadId ?? null,
            detail: null
        };
    };

    const writeDocuments = ({user, body}) =>
        createResponse(200, {
            results: body.writes.map(write => writeDocument(user, write))
        });

    return [
        {pattern: /^GET \/changes$/, handle: listChanges},
        {pattern: /^POST \/documents\/read$/, handle: readDocuments},
        {pattern: /^POST \/documents\/write$/, handle: writeDocuments}
    ];
};
