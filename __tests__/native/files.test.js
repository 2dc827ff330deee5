import * as FileSystem from '@dr.pogodin/react-native-fs';
import {files} from '../../native/files';
import {setPlatform} from '../support/setPlatform';

jest.mock('@dr.pogodin/react-native-fs', () => ({
    CachesDirectoryPath: '/caches',
    DocumentDirectoryPath: '/documents',
    MainBundlePath: '/bundle',
    appendFile: jest.fn(),
    exists: jest.fn(),
    getFSInfo: jest.fn(),
    mkdir: jest.fn(),
    moveFile: jest.fn(),
    readDir: jest.fn(),
    readFile: jest.fn(),
    readFileAssets: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn()
}));

const BYTES = new Uint8Array([0xff, 0xd8, 0xff]);
const BASE64 = '/9j/';

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

test('keeps tiles outside the caches directory and exports inside it', () => {
    expect(files).toMatchObject({
        tileDirectory: '/documents/tiles',
        exportDirectory: '/caches/exports'
    });
});

test('excludes the tile directory from backups when it creates a subdirectory', async () => {
    await files.createDirectory('/documents/tiles/16/15723');

    expect(FileSystem.mkdir.mock.calls).toEqual([
        ['/documents/tiles', {NSURLIsExcludedFromBackupKey: true}],
        ['/documents/tiles/16/15723']
    ]);
});

test.each(['writeFile', 'appendFile'])(
    '%s encodes text as UTF-8 and bytes as base64',
    async method => {
        await files[method]('/a', 'Peña');
        await files[method]('/b', BYTES);

        expect(FileSystem[method].mock.calls).toEqual([
            ['/a', 'Peña', 'utf8'],
            ['/b', BASE64, 'base64']
        ]);
    }
);

test('lists files with their sizes and omits directories', async () => {
    FileSystem.exists.mockResolvedValue(true);
    FileSystem.readDir.mockResolvedValue([
        {name: '24310', size: 900, isFile: () => true},
        {name: '15723', size: 64, isFile: () => false}
    ]);

    expect(await files.listFiles('/a')).toEqual([{name: '24310', bytes: 900}]);
});

test('an absent directory has no files', async () => {
    FileSystem.exists.mockResolvedValue(false);

    expect(await files.listFiles('/a')).toEqual([]);
});

test('deleting an absent path does nothing', async () => {
    FileSystem.exists.mockResolvedValue(false);

    await files.deletePath('/a');

    expect(FileSystem.unlink).not.toHaveBeenCalled();
});

test('a move replaces the destination', async () => {
    FileSystem.exists.mockResolvedValue(true);

    await files.moveFile('/a', '/b');

    expect(FileSystem.unlink).toHaveBeenCalledWith('/b');
    expect(FileSystem.moveFile).toHaveBeenCalledWith('/a', '/b');
});

test.each([
    [true, BASE64],
    [false, null]
])('a file whose existence is %s is found as %s', async (exists, expected) => {
    FileSystem.exists.mockResolvedValue(exists);
    FileSystem.readFile.mockResolvedValue(BASE64);

    expect(await files.findFileAsBase64('/a')).toBe(expected);
});

test('reports the free space', async () => {
    FileSystem.getFSInfo.mockResolvedValue({freeSpace: 5000, totalSpace: 9000});

    expect(await files.getFreeBytes()).toBe(5000);
});

test.each([
    ['android', 'readFileAssets', 'fonts/Poppins-Regular.ttf'],
    ['ios', 'readFile', '/bundle/Poppins-Regular.ttf']
])('reads a bundled font on %s', async (platform, method, path) => {
    setPlatform(platform);
    FileSystem[method].mockResolvedValue(BASE64);

    expect(await files.readFontFile('Poppins-Regular')).toEqual(BYTES);
    expect(FileSystem[method]).toHaveBeenCalledWith(path, 'base64');
});
