import {runSteps, scaleProgress} from '../utils/runSteps';
import {compressJson} from './compressJson';
import {createHttpClient} from './createHttpClient';

/**
 * @typedef {import('./schema').components['schemas']} Schemas
 * @typedef {import('./createHttpClient').Session} Session
 */

// React Native on Android removes Content-Encoding from a binary body, so the media type
// states the encoding.
const GZIP_HEADERS = {'Content-Type': 'application/gzip'};
const COMPRESSION_PROGRESS = 0.3;
const MAX_BATCH_COUNT = 100;
// In UTF-16 code units. As UTF-8 this stays below the server's 4 MiB for a request.
const MAX_BATCH_LENGTH = 1024 * 1024;

const getJobPath = jobId => `/jobs/${encodeURIComponent(jobId)}`;

const hasMembers =
    (...names) =>
    body =>
        names.every(name => body[name] !== undefined);

/** Yields consecutive batches. A write over the length limit is a batch of its own. */
function* splitWrites(writes) {
    let batch = [];
    let batchLength = 0;
    for (const write of writes) {
        const {length} = JSON.stringify(write);
        const isFull =
            batch.length === MAX_BATCH_COUNT ||
            batchLength + length > MAX_BATCH_LENGTH;
        if (isFull && batch.length > 0) {
            yield batch;
            batch = [];
            batchLength = 0;
        }
        batch.push(write);
        batchLength += length;
    }
    if (batch.length > 0) {
        yield batch;
    }
}

/**
 * One function for each route of the server. All reject with an ApplicationError.
 * Uploads carry the result of `getUnits`, which initializes an account that has no unit system.
 */
export function createApiClient({getUnits, ...dependencies}) {
    const {assertCanSend, sendRequest} = createHttpClient(dependencies);

    async function writeBatch(session, writes, signal) {
        try {
            const {results} = await sendRequest('POST', '/documents/write', {
                session,
                signal,
                params: {units: getUnits?.()},
                data: await runSteps(compressJson({writes})),
                headers: GZIP_HEADERS,
                isTransfer: true,
                isValidBody: body => body.results?.length === writes.length
            });
            return results;
        } catch (error) {
            // A write that exceeds the limit of a whole request must not block the later batches.
            if (error.code !== 'tooLarge' || writes.length > 1) {
                throw error;
            }
            const [{kind, id}] = writes;
            return [
                {
                    kind,
                    id,
                    status: 'rejected',
                    revision: null,
                    uploadId: null,
                    detail: error.message
                }
            ];
        }
    }

    return {
        assertCanSend,

        requestSignIn: email =>
            sendRequest('POST', '/auth/request', {data: {email}}),

        /** @returns {Promise<Schemas['EmailAddress']>} */
        inspectLink: token =>
            sendRequest('POST', '/auth/inspect', {
                data: {token},
                isValidBody: hasMembers('email')
            }),

        /**
         * @param {Schemas['LinkCredentials']|Schemas['CodeCredentials']} credentials
         * @returns {Promise<Schemas['SignInResult']>}
         */
        verifySignIn: credentials =>
            sendRequest('POST', '/auth/verify', {
                data: credentials,
                isValidBody: hasMembers('userId', 'email', 'accessToken')
            }),

        revokeAccessToken: accessToken =>
            sendRequest('POST', '/auth/logout', {session: {accessToken}}),

        /** @param {Session} session */
        deleteAccount: session => sendRequest('DELETE', '/account', {session}),

        /**
         * @param {Session} session
         * @param {Schemas['JobUpload']} upload
         * @returns {Promise<Schemas['JobSummary']>}
         */
        async putJob(session, upload, {signal, onProgress} = {}) {
            const bytes = await runSteps(compressJson(upload), {
                onProgress: scaleProgress(onProgress, 0, COMPRESSION_PROGRESS)
            });
            return sendRequest('PUT', getJobPath(upload.job.id), {
                session,
                signal,
                params: {units: getUnits?.()},
                data: bytes,
                headers: GZIP_HEADERS,
                isTransfer: true,
                isValidBody: ({id, revision}) =>
                    id === upload.job.id && Number.isInteger(revision),
                onUploadProgress: scaleProgress(
                    onProgress,
                    COMPRESSION_PROGRESS,
                    1
                )
            });
        },

        /** @returns {Promise<Schemas['JobSummary'][]>} The jobs of all pages. */
        async listJobs(session, {signal} = {}) {
            const summaries = [];
            let cursor;
            do {
                const page = await sendRequest('GET', '/jobs', {
                    session,
                    signal,
                    params: {cursor},
                    isValidBody: hasMembers('items', 'nextCursor')
                });
                summaries.push(...page.items);
                cursor = page.nextCursor;
            } while (cursor);
            return summaries;
        },

        /**
         * `onProgress` needs `estimatedBytes`, since iOS and browsers report no length for a
         * gzipped response.
         *
         * @returns {Promise<Schemas['JobDownload']>}
         */
        getJob: (session, jobId, {signal, estimatedBytes, onProgress} = {}) =>
            sendRequest('GET', getJobPath(jobId), {
                session,
                signal,
                isTransfer: true,
                isValidBody: ({job, revision}) =>
                    job?.id === jobId && Number.isInteger(revision),
                onDownloadProgress: ({progress, loaded}) =>
                    onProgress?.(
                        progress ?? Math.min(1, loaded / estimatedBytes)
                    )
            }),

        /** Rejects with 'conflict' if `baseRevision` is given and is not the stored revision. */
        deleteJob: (session, jobId, baseRevision) =>
            sendRequest('DELETE', getJobPath(jobId), {
                session,
                params: {baseRevision}
            }),

        /** @returns {Promise<Schemas['ChangePage']>} One page of the changes after `since`. */
        listChanges: (session, since, {signal, limit} = {}) =>
            sendRequest('GET', '/changes', {
                session,
                signal,
                params: {since, limit},
                isValidBody: hasMembers(
                    'revision',
                    'hasMore',
                    'jobs',
                    'documents',
                    'tombstones'
                )
            }),

        /**
         * @param {Schemas['DocumentKey'][]} keys Any number of keys.
         * @returns {Promise<Schemas['Document'][]>} The documents that exist.
         */
        async readDocuments(session, keys, {signal} = {}) {
            const documents = [];
            let startIndex = 0;
            while (startIndex < keys.length) {
                const batch = keys
                    .slice(startIndex, startIndex + MAX_BATCH_COUNT)
                    .map(({kind, id}) => ({kind, id}));
                const page = await sendRequest('POST', '/documents/read', {
                    session,
                    signal,
                    data: {keys: batch},
                    isTransfer: true,
                    isValidBody: body =>
                        Array.isArray(body.documents) && body.keyCount > 0
                });
                documents.push(...page.documents);
                startIndex += page.keyCount;
            }
            return documents;
        },

        /**
         * Batches that were sent before a rejection stay written; repeating them changes nothing.
         *
         * @param {Schemas['DocumentWrite'][]} writes Any number of writes.
         * @returns {Promise<Schemas['WriteResult'][]>} One result for each write, in order.
         */
        async writeDocuments(session, writes, {signal} = {}) {
            const results = [];
            for (const batch of splitWrites(writes)) {
                results.push(...(await writeBatch(session, batch, signal)));
            }
            return results;
        },

        /** @returns {Promise<Schemas['ShareLink']>} */
        createShareLink: (session, jobId) =>
            sendRequest('POST', `${getJobPath(jobId)}/share`, {
                session,
                isValidBody: hasMembers('token', 'url')
            }),

        revokeShareLink: (session, jobId) =>
            sendRequest('DELETE', `${getJobPath(jobId)}/share`, {session}),

        /** @returns {Promise<Schemas['Forecast']>} */
        getWeather: ({lat, lon}) =>
            sendRequest('GET', '/weather', {
                params: {lat, lon},
                isValidBody: hasMembers('windMph', 'windDir', 'tempF')
            })
    };
}
