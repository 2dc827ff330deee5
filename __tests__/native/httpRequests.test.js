import axios, {AxiosHeaders} from 'axios';
import {downloadBytes, probeUrl} from '../../native/httpRequests';

jest.mock('axios', () => {
    const client = {get: jest.fn(), head: jest.fn()};
    return {
        AxiosHeaders: jest.requireActual('axios').AxiosHeaders,
        create: jest.fn(() => client)
    };
});

const REQUEST = {
    url: 'https://tiles.example.com/16/2/1',
    signal: new AbortController().signal
};
const [clientOptions] = axios.create.mock.calls[0];
const client = axios.create();

const respondWith = headers =>
    client.get.mockResolvedValue({
        status: 200,
        data: Uint8Array.of(1, 2).buffer,
        headers: new AxiosHeaders(headers)
    });

test('requests bypass the cache and resolve for every status', () => {
    expect(clientOptions).toMatchObject({
        headers: {'Cache-Control': 'no-cache, no-store'},
        validateStatus: null
    });
});

test('a download resolves to the bytes of the body, and can be aborted', async () => {
    respondWith({});

    expect(await downloadBytes(REQUEST)).toMatchObject({
        statusCode: 200,
        body: Uint8Array.of(1, 2)
    });
    expect(client.get).toHaveBeenLastCalledWith(REQUEST.url, {
        signal: REQUEST.signal
    });
});

test.each([
    [{'Content-Length': '900'}, 900],
    [{'Content-Length': '900', 'Content-Encoding': 'gzip'}, null],
    [{}, null]
])('headers %j give expectedBytes %s', async (headers, expectedBytes) => {
    respondWith(headers);

    expect(await downloadBytes(REQUEST)).toMatchObject({expectedBytes});
});

test('a probe resolves to the status of a HEAD request', async () => {
    client.head.mockResolvedValue({status: 404});

    expect(await probeUrl(REQUEST)).toBe(404);
});
