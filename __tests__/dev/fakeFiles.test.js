import {createFakeFiles} from '../../dev/fakes/files';
import {createFakeNetwork} from '../../dev/fakes/network';

const DOWNLOAD = {url: 'https://tiles.example.com/1/0/0'};

async function createFiles(options) {
    const files = createFakeFiles(options);
    await files.createDirectory('/tiles');
    return files;
}

test('a write needs its parent directory', async () => {
    const files = await createFiles();

    await expect(files.writeFile('/absent/0', 'tile')).rejects.toMatchObject({
        code: 'ENOENT'
    });
});

test('a write past the free space fails and keeps the old content', async () => {
    const files = await createFiles();
    await files.writeFile('/tiles/0', 'old');
    files.setFreeBytes(2);

    await expect(files.appendFile('/tiles/0', 'new')).rejects.toMatchObject({
        code: 'ENOSPC'
    });
    expect(files.readText('/tiles/0')).toBe('old');
});

test('deleting a directory spares a sibling with the same prefix', async () => {
    const files = await createFiles();
    for (const directory of ['/tiles/1', '/tiles/10']) {
        await files.createDirectory(directory);
        await files.writeFile(`${directory}/0`, 'tile');
    }

    await files.deletePath('/tiles/1');

    expect(files.listPaths('/tiles')).toEqual(['/tiles/10/0']);
});

test('a download with status 404 resolves', async () => {
    const files = await createFiles({
        downloadSource: async () => ({statusCode: 404, body: 'Not found'})
    });

    expect(await files.downloadBytes(DOWNLOAD)).toMatchObject({
        statusCode: 404
    });
});

test('a stalled download rejects when its signal aborts', async () => {
    const files = await createFiles({
        downloadSource: () => new Promise(() => {})
    });
    const controller = new AbortController();
    const download = files.downloadBytes({
        ...DOWNLOAD,
        signal: controller.signal
    });

    controller.abort();

    await expect(download).rejects.toThrow('aborted');
});

test('a download rejects while the network is offline', async () => {
    const network = createFakeNetwork();
    const files = await createFiles({network});
    network.setOnline(false);

    await expect(files.downloadBytes(DOWNLOAD)).rejects.toThrow('offline');
});

test('appends accumulate and leave earlier reads unchanged', async () => {
    const files = await createFiles();
    await files.appendFile('/tiles/0', 'ab');
    const earlierBytes = files.readFile('/tiles/0');

    for (const text of ['c', 'd', 'efghij']) {
        await files.appendFile('/tiles/0', text);
    }

    expect(files.readText('/tiles/0')).toBe('abcdefghij');
    expect([...earlierBytes]).toEqual([97, 98]);
});
