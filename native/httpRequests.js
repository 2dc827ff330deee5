import axios from 'axios';

// An 'arraybuffer' XMLHttpRequest leaves nothing behind in native code, unlike
// `fetch`, which goes through a blob, and react-native-fs, which retains a
// downloader for every request.
const client = axios.create({
    adapter: 'xhr',
    responseType: 'arraybuffer',
    // A cached response would repeat a 404, or pass for a working connection.
    headers: {'Cache-Control': 'no-cache, no-store'},
    validateStatus: null,
    withCredentials: false
});

// The length of an encoded body differs from that of the decoded bytes.
const getExpectedBytes = headers =>
    headers.has('content-length') && !headers.has('content-encoding')
        ? Number(headers.get('content-length'))
        : null;

/** Resolves to `{statusCode, body, expectedBytes}` for every HTTP status. */
export async function downloadBytes({url, signal}) {
    const {status, data, headers} = await client.get(url, {signal});
    return {
        statusCode: status,
        body: new Uint8Array(data),
        expectedBytes: getExpectedBytes(headers)
    };
}

/** Resolves to the HTTP status of a HEAD request. */
export async function probeUrl({url, signal}) {
    return (await client.head(url, {signal})).status;
}
