import {AxiosError, CanceledError} from 'axios';
import {gunzipSync, strFromU8} from 'fflate';

import {createApiClient} from '../../api/createApiClient';
import {REQUEST_TIMEOUT_MS} from '../../api/createHttpClient';

const SESSION = {accessToken: 'secret-token'};
const UPLOAD = {job: {id: 'job-1', name: 'Prés de l’étang 🌾'}};
// Valid as the response to an upload and to a download.
const JOB_RESPONSE = {...UPLOAD, id: 'job-1', revision: 1};

/** An API client whose one request the test answers by hand. */
function createManualClient({
    serverUrl = 'https://backup.example.com',
    isOnline = true
} = {}) {
    let onRequest;
    const nextRequest = new Promise(resolve => {
        onRequest = resolve;
    });
    const httpAdapter = config =>
        new Promise((resolve, reject) => {
            config.signal.addEventListener('abort', () =>
                reject(new CanceledError())
            );
            const sendResponse = (status, data, headers = {}) => {
                const response = {status, data, headers, config};
                return status < 300
                    ? resolve(response)
                    : reject(
                          new AxiosError(
                              'Failed',
                              undefined,
                              config,
                              null,
                              response
                          )
                      );
            };
            onRequest({config, sendResponse});
        });
    const connectivity = {getState: () => ({isOnline})};
    return {
        api: createApiClient({serverUrl, httpAdapter, connectivity}),
        nextRequest
    };
}

describe('timeout', () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    test('a request without an answer fails after 20 s', async () => {
        const {api, nextRequest} = createManualClient();
        const result = api.getWeather({lat: 42, lon: -93});
        const {config} = await nextRequest;

        jest.advanceTimersByTime(19999);
        expect(config.signal.aborted).toBe(false);
        jest.advanceTimersByTime(1);

        await expect(result).rejects.toMatchObject({code: 'timeout'});
    });

    test('of a large upload allows for the bytes still in the socket buffer', async () => {
        const {api, nextRequest} = createManualClient();
        const result = api.putJob(SESSION, UPLOAD);
        const {config} = await nextRequest;

        config.onUploadProgress({progress: 1, loaded: 500000});
        jest.advanceTimersByTime(99999);
        expect(config.signal.aborted).toBe(false);
        jest.advanceTimersByTime(1);

        await expect(result).rejects.toMatchObject({code: 'timeout'});
    });

    describe.each([
        ['an upload', api => api.putJob(SESSION, UPLOAD), 'onUploadProgress'],
        [
            'a download',
            api => api.getJob(SESSION, 'job-1'),
            'onDownloadProgress'
        ]
    ])('of %s', (name, startTransfer, listenerName) => {
        test('is renewed by progress', async () => {
            const {api, nextRequest} = createManualClient();
            const result = startTransfer(api);
            const {config, sendResponse} = await nextRequest;

            for (const progress of [0.2, 0.4, 0.6, 0.8]) {
                jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
                config[listenerName]({progress, loaded: 1000 * progress});
            }
            sendResponse(200, JSON.stringify(JOB_RESPONSE));

            await expect(result).resolves.toEqual(JOB_RESPONSE);
        });

        test('expires when progress stops', async () => {
            const {api, nextRequest} = createManualClient();
            const result = startTransfer(api);
            const {config} = await nextRequest;

            config[listenerName]({progress: 0.5, loaded: 500});
            jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

            await expect(result).rejects.toMatchObject({code: 'timeout'});
        });
    });
});

describe('upload body', () => {
    async function captureUpload(upload) {
        const {api, nextRequest} = createManualClient();
        const result = api.putJob(SESSION, upload);
        const {config, sendResponse} = await nextRequest;
        sendResponse(200, JSON.stringify(JOB_RESPONSE));
        await result;
        return config;
    }

    test('is the gzipped JSON, also across several chunks', async () => {
        const upload = {
            ...UPLOAD,
            values: Array.from({length: 30000}, (_, index) => index)
        };

        const {data} = await captureUpload(upload);

        expect(JSON.parse(strFromU8(gunzipSync(new Uint8Array(data))))).toEqual(
            upload
        );
    });

    test('declares gzip in Content-Type, because Android removes Content-Encoding', async () => {
        const {headers} = await captureUpload(UPLOAD);

        expect(headers.get('Content-Type')).toBe('application/gzip');
    });
});

describe('errors', () => {
    async function captureError(status, data) {
        const {api, nextRequest} = createManualClient();
        const result = api.deleteJob(SESSION, 'job-1');
        (await nextRequest).sendResponse(status, data);
        return result.catch(error => error);
    }

    test.each([
        [404, '{"code": "not_found"}', 'notFound'],
        [413, '{"code": "body_too_large"}', 'tooLarge'],
        [429, '{"code": "rate_limited"}', 'rateLimited'],
        [503, '{"code": "database_unavailable"}', 'serverError'],
        [404, '<html>No such site</html>', 'serverError'],
        [401, '<html>Proxy sign-in</html>', 'serverError'],
        [503, '{"code": "server_busy"}', 'serverBusy'],
        [200, '', 'serverError'],
        [200, '<html>Wi-Fi sign-in</html>', 'serverError']
    ])(
        'status %d with body %s gives %s',
        async (status, data, expectedCode) => {
            expect((await captureError(status, data)).code).toBe(expectedCode);
        }
    );

    test.each(['', '{}', 'null', '{"id": "job-2", "revision": 1}'])(
        'an upload that is answered 200 with body "%s" fails',
        async data => {
            const {api, nextRequest} = createManualClient();
            const result = api.putJob(SESSION, UPLOAD);

            (await nextRequest).sendResponse(200, data);

            await expect(result).rejects.toMatchObject({code: 'serverError'});
        }
    );

    test('an error carries the Retry-After header', async () => {
        const {api, nextRequest} = createManualClient();
        const result = api.listChanges(SESSION, 0);

        (await nextRequest).sendResponse(503, '{"code": "server_busy"}', {
            'retry-after': '5'
        });

        await expect(result).rejects.toMatchObject({retryAfterMs: 5000});
    });

    test('an error does not carry the access token', async () => {
        const error = await captureError(500, '{"code": "failure"}');

        expect(
            JSON.stringify([error, error.message, error.cause])
        ).not.toContain(SESSION.accessToken);
    });

    test.each([
        [{serverUrl: null}, 'notConfigured'],
        [{isOnline: false}, 'offline']
    ])('with %j a request is refused as %s', async (options, code) => {
        const {api} = createManualClient(options);

        await expect(api.getWeather({lat: 42, lon: -93})).rejects.toMatchObject(
            {code}
        );
    });
});
