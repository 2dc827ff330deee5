import {strToU8} from 'fflate';

import {
    deleteDocumentRows,
    findDocumentRows,
    listDocumentContents,
    listDocumentIdsWithChildren,
    saveDocumentRows
} from '../../database/documents';
import {ApplicationError} from '../../utils/ApplicationError';
import {createEmitter} from '../../utils/createEmitter';
import {LIMITS} from '../../utils/limits';
import {runSteps, scaleProgress} from '../../utils/runSteps';

const PAGE_SIZE = 100;
const ENCODING_PROGRESS = 0.5;

function encodeDocument(kind, document) {
    const content = JSON.stringify(document);
    const byteCount = strToU8(content).length;
    if (byteCount > LIMITS.documentBytes) {
        throw new ApplicationError(
            'documentTooLarge',
            `Document ${document.id} has ${byteCount} bytes; the limit is ${LIMITS.documentBytes}`
        );
    }
    const parentId = document.fieldId ?? document.jobId ?? null;
    return {id: document.id, kind, parentId, content};
}

function* encodeDocuments(kind, documents) {
    const rows = [];
    for (const document of documents) {
        rows.push(encodeDocument(kind, document));
        yield rows.length / documents.length;
    }
    return rows;
}

function* decodeDocuments(rows) {
    const documents = [];
    for (const row of rows) {
        documents.push(JSON.parse(row.content));
        yield;
    }
    return documents;
}

async function readDocument(connection, kind, id) {
    const [row] = await findDocumentRows(connection, [id]);
    return row?.kind === kind ? JSON.parse(row.content) : null;
}

/** The writes of one transaction. `changes` collects `{id, kind, isDeleted}` for the event. */
function createWriter(connection, changes) {
    async function saveRows(rows) {
        const storedRows = await findDocumentRows(
            connection,
            rows.map(row => row.id)
        );
        const contentById = new Map(
            storedRows.map(row => [row.id, row.content])
        );
        const changedRows = rows.filter(
            row => row.content !== contentById.get(row.id)
        );
        if (changedRows.length > 0) {
            await saveDocumentRows(connection, changedRows);
        }
        changedRows.forEach(({id, kind}) =>
            changes.push({id, kind, isDeleted: false})
        );
    }

    return {
        connection,
        saveRows,
        /** @param {{kind: string, content: object}[]} items */
        saveDocuments: items =>
            saveRows(
                items.map(({kind, content}) => encodeDocument(kind, content))
            ),
        async deleteDocuments(ids) {
            const rows = await deleteDocumentRows(connection, ids);
            rows.forEach(row => changes.push({...row, isDeleted: true}));
        }
    };
}

/**
 * The small documents on this device: plain JSON objects with an `id`. A document's `fieldId`, or
 * else its `jobId`, names its parent. The store does not use the network.
 */
export function createDocumentStore({database}) {
    const emitter = createEmitter();
    const beforeCommitHooks = [];

    /**
     * Runs `task(writer)` in one transaction, and emits its changes after the commit.
     *
     * @param [runInTransaction] replaces `database.runTransaction`, to commit `task` with other writes
     */
    async function runTransaction(
        task,
        runInTransaction = database.runTransaction
    ) {
        const changes = [];
        const result = await runInTransaction(async connection => {
            const taskResult = await task(createWriter(connection, changes));
            for (const runHook of beforeCommitHooks) {
                await runHook(connection, changes);
            }
            return taskResult;
        });
        if (changes.length > 0) {
            emitter.emit(changes);
        }
        return result;
    }

    async function saveDocuments(kind, documents, options = {}) {
        const {onProgress, inTransaction} = options;
        // Encoding yields to the UI, which must not happen while the transaction blocks a recording.
        const rows = await runSteps(encodeDocuments(kind, documents), {
            onProgress: scaleProgress(onProgress, 0, ENCODING_PROGRESS)
        });
        const reportProgress = scaleProgress(onProgress, ENCODING_PROGRESS, 1);
        await runTransaction(async ({connection, saveRows}) => {
            for (let start = 0; start < rows.length; start += PAGE_SIZE) {
                reportProgress(start / rows.length);
                await saveRows(rows.slice(start, start + PAGE_SIZE));
            }
            await inTransaction?.(connection);
        });
    }

    const updateDocument = (kind, id, createUpdate) =>
        runTransaction(async ({connection, saveRows}) => {
            const document = await readDocument(connection, kind, id);
            if (!document) {
                throw new ApplicationError(
                    'documentNotFound',
                    `No ${kind} has id ${id}`
                );
            }
            const updatedDocument = createUpdate(document);
            await saveRows([encodeDocument(kind, updatedDocument)]);
            return updatedDocument;
        });

    /** Deletes the documents that `ids` name, and the children of the documents or jobs that they name. */
    const deleteDocuments = (ids, {inTransaction} = {}) =>
        runTransaction(async writer => {
            await writer.deleteDocuments(
                await listDocumentIdsWithChildren(writer.connection, ids)
            );
            await inTransaction?.(writer.connection);
        });

    async function listDocuments(kind, {parentId, omittedMember} = {}) {
        const rows = await listDocumentContents(database, {
            kind,
            parentId,
            omittedMember
        });
        return runSteps(decodeDocuments(rows));
    }

    /** The children of those `parentIds` that are present, the oldest first. */
    async function listChildren(kind, parentIds) {
        const lists = await Promise.all(
            parentIds
                .filter(Boolean)
                .map(parentId => listDocuments(kind, {parentId}))
        );
        return lists
            .flat()
            .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
    }

    const subscribeToKind = (kind, listener) =>
        emitter.subscribe(allChanges => {
            const changes = allChanges.filter(change => change.kind === kind);
            const listIds = isDeleted =>
                changes
                    .filter(change => change.isDeleted === isDeleted)
                    .map(change => change.id);
            if (changes.length > 0) {
                listener({savedIds: listIds(false), deletedIds: listIds(true)});
            }
        });

    /** The documents of one `kind` of database/documents.js. `listDocuments` has no defined order. */
    const getCollection = kind => ({
        getDocument: id => readDocument(database, kind, id),
        listDocuments: options => listDocuments(kind, options),
        listChildren: parentIds => listChildren(kind, parentIds),
        saveDocument: (document, options) =>
            saveDocuments(kind, [document], options),
        saveDocuments: (documents, options) =>
            saveDocuments(kind, documents, options),
        updateDocument: (id, createUpdate) =>
            updateDocument(kind, id, createUpdate),
        deleteDocuments,
        subscribe: listener => subscribeToKind(kind, listener)
    });

    return {
        getCollection,
        runTransaction,
        /** `hook(connection, changes)` runs at the end of each transaction. */
        addBeforeCommitHook: hook => beforeCommitHooks.push(hook),
        subscribe: emitter.subscribe
    };
}
