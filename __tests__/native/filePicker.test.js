import * as FileSystem from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {filePicker} from '../../native/filePicker';
import {setPlatform} from '../support/setPlatform';

jest.mock('@dr.pogodin/react-native-fs', () => ({
    exists: async () => true,
    stat: async () => ({size: 3}),
    read: jest.fn(async () => 'AQID'),
    unlink: jest.fn()
}));
jest.mock('@react-native-documents/picker', () => ({
    errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
    pick: jest.fn(),
    keepLocalCopy: jest.fn()
}));

afterEach(() => jest.clearAllMocks());

function pickFile(platform, result) {
    setPlatform(platform);
    pick.mockResolvedValue([result]);
    return filePicker.pickFile();
}

test('a cancel resolves to null', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await filePicker.pickFile()).toBeNull();
});

function pickContentUri() {
    keepLocalCopy.mockResolvedValue([
        {status: 'success', localUri: 'file:///my%20cache/a1/picked'}
    ]);
    return pickFile('android', {uri: 'content://drive/1', name: null, size: 0});
}

test('a content URI may have no name and no size', async () => {
    const file = await pickContentUri();

    expect(file).toMatchObject({name: '', byteCount: null});
});

test('a content URI is read through a copy', async () => {
    const file = await pickContentUri();

    const byteCount = await file.open();
    const bytes = await file.readBytes(0, 3);

    expect(byteCount).toBe(3);
    expect(bytes).toEqual(Uint8Array.of(1, 2, 3));
    expect(FileSystem.read).toHaveBeenCalledWith(
        '/my cache/a1/picked',
        3,
        0,
        'base64'
    );
});

test('closing a content URI deletes the directory of its copy', async () => {
    const file = await pickContentUri();
    await file.open();

    await file.close();

    expect(FileSystem.unlink.mock.calls).toEqual([['/my cache/a1']]);
});

test.each([
    ['ios', [['/tmp/Inbox/Peña 2.kml']]],
    ['android', []]
])('closing an unopened file on %s deletes %j', async (platform, calls) => {
    const file = await pickFile(platform, {
        uri: 'file:///tmp/Inbox/Pe%C3%B1a%202.kml'
    });

    await file.close();

    expect(FileSystem.unlink.mock.calls).toEqual(calls);
});

test.each([
    ['No data was copied to the destination file', 'emptyFile'],
    ['write failed: ENOSPC (No space left on device)', 'storageFull'],
    ['Cannot download the document', 'unreadableFile']
])('the copy error "%s" has the code %s', async (copyError, code) => {
    const file = await pickFile('android', {uri: 'content://drive/1'});
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError}]);

    await expect(file.open()).rejects.toMatchObject({code});
});
