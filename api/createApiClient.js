import {runSteps, scaleProgress} from '../utils/runSteps';
import {compressJson} from './compressJson';
import {createHttpClient} from './createHttpClient';

/**
 * @typedef {import('./schema').components['schemas']} Schemas
 * @typedef {import('./createHttpClient').Session} Session
 */

// React Native on Android removes Content-Encoding from a binary body, so the media type says it.
const GZIP_HEADERS = {'Content-Type': 'application/gzip'};
const COMPRESSION_PROGRESS = 0.3;

const getJobPath = jobId => `/jobs/${encodeURIComponent(jobId)}`;

/** One function for each route of the server. All reject with an ApplicationError. */
export function createApiClient(dependencies) {
    const {assertCanSend, sendRequest} = createHttpClient(dependencies);

    return {
        assertCanSend,

        requestSignIn: email =>
            sendRequest('POST', '/auth/request', {data: {email}}),

        /** @returns {Promise<Schemas['EmailAddress']>} */
        inspectLink: token =>
            sendRequest('POST', '/auth/inspect', {data: {token}}),

        /**
         * @param {Schemas['LinkCredentials']|Schemas['CodeCredentials']} credentials
         * @returns {Promise<Schemas['SignInResult']>}
         */
        verifySignIn: credentials =>
            sendRequest('POST', '/auth/verify', {data: credentials}),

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
                data: bytes,
                headers: GZIP_HEADERS,
                isTransfer: true,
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
                    params: {cursor}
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
                onDownloadProgress: ({progress, loaded}) =>
                    onProgress?.(
                        progress ?? Math.min(1, loaded / estimatedBytes)
                    )
            }),

        deleteJob: (session, jobId) =>
            sendRequest('DELETE', getJobPath(jobId), {session}),

        /** @returns {Promise<Schemas['ShareLink']>} */
        createShareLink: (session, jobId) =>
            sendRequest('POST', `${getJobPath(jobId)}/share`, {session}),

        revokeShareLink: (session, jobId) =>
            sendRequest('DELETE', `${getJobPath(jobId)}/share`, {session}),

        /** @returns {Promise<Schemas['Forecast']>} */
        getWeather: ({lat, lon}) =>
            sendRequest('GET', '/weather', {params: {lat, lon}})
    };
}
