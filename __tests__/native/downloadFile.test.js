import * as FileSystem from '@dr.pogodin/react-native-fs';
import {downloadFile} from '../../native/downloadFile';

jest.mock('@dr.pogodin/react-native-fs', () => ({
    downloadFile: jest.fn(),
    stopDownload: jest.fn()
}));

const JOB_ID = 7;
const URL = 'https://tiles.example.com/16/2/1';

let controller;

function startDownload(promise = new Promise(() => {})) {
    FileSystem.downloadFile.mockReturnValue({jobId: JOB_ID, promise});
    return downloadFile({url: URL, path: '/a', signal: controller.signal});
}

beforeEach(() => {
    jest.resetAllMocks();
    controller = new AbortController();
});

test('downloads the URL to the path', () => {
    startDownload();

    expect(FileSystem.downloadFile).toHaveBeenCalledWith(
        expect.objectContaining({fromUrl: URL, toFile: '/a'})
    );
});

test.each([
    [{'Content-Length': '900'}, 900],
    [{'content-length': '900'}, 900],
    [{'Content-Length': '900', 'Content-Encoding': 'gzip'}, null],
    [{}, null]
])('headers %j give expectedBytes %s', async (headers, expectedBytes) => {
    const result = await startDownload(
        Promise.resolve({statusCode: 200, bytesWritten: 400, headers})
    );

    expect(result).toEqual({statusCode: 200, bytes: 400, expectedBytes});
});

test('resolves with the status of a 404', async () => {
    const result = await startDownload(Promise.resolve({statusCode: 404}));

    expect(result).toEqual({statusCode: 404, bytes: 0, expectedBytes: null});
});

test('rejects on a network failure', async () => {
    await expect(
        startDownload(Promise.reject(new Error('timeout')))
    ).rejects.toThrow('timeout');
});

test('rejects when iOS leaves a resumable download pending', async () => {
    const download = startDownload();

    FileSystem.downloadFile.mock.lastCall[0].resumable();

    await expect(download).rejects.toThrow('interrupted');
});

test('an abort stops the download and rejects without waiting for the library', async () => {
    const download = startDownload();

    controller.abort();

    await expect(download).rejects.toThrow('aborted');
    expect(FileSystem.stopDownload).toHaveBeenCalledWith(JOB_ID);
});

test('an aborted signal starts no download', async () => {
    controller.abort();

    await expect(startDownload()).rejects.toThrow('aborted');
    expect(FileSystem.downloadFile).not.toHaveBeenCalled();
});

test('an abort after completion stops nothing', async () => {
    await startDownload(Promise.resolve({statusCode: 200}));

    controller.abort();

    expect(FileSystem.stopDownload).not.toHaveBeenCalled();
});
