import {TILE_BYTES} from '../../dev/fakes/generatedTiles';
import {
    launchOfflineMaps,
    listExpectedPaths,
    listSavedPaths,
    OVERLAPPING_AREA,
    SMALL_AREA
} from '../support/offlineMaps';

const AREA = {...SMALL_AREA, zoomMax: 10};
const OTHER_AREA = {...OVERLAPPING_AREA, zoomMax: 9};
const FILE_WRITES = ['createDirectory', 'moveFile', 'writeFile', 'deletePath'];

/**
 * Lets `writeLimit` more writes to files and database through, and then none.
 * Returns `death`, which resolves at that point, and the unpatched `adapters`.
 */
function killAfterWrites({files, sqlDriver}, writeLimit) {
    const adapters = {files: {...files}, sqlDriver: {...sqlDriver}};
    let writeCount = 0;
    const death = new Promise(resolve => {
        const limitWrites = (adapter, name) => {
            const write = adapter[name];
            adapter[name] = (...parameters) => {
                if (writeCount++ < writeLimit) {
                    return write(...parameters);
                }
                resolve();
                return new Promise(() => {});
            };
        };
        FILE_WRITES.forEach(name => limitWrites(files, name));
        limitWrites(sqlDriver, 'execute');
    });
    return {death, adapters};
}

/** Runs `verify` on a relaunched device after death at each write of `act` in turn. */
async function verifyAfterEachWrite({arrange, act, verify}) {
    let isComplete = false;
    let writeLimit = 0;
    while (!isComplete) {
        const device = await launchOfflineMaps();
        const arranged = await arrange?.(device);
        const {death, adapters} = killAfterWrites(
            device.adapters,
            ++writeLimit
        );
        const completion = act(device, arranged).then(
            device.offlineMaps.waitUntilIdle
        );
        isComplete = await Promise.race([
            completion.then(() => true),
            death.then(() => false)
        ]);
        device.application.dispose();

        const relaunchedDevice = await launchOfflineMaps(adapters);
        await relaunchedDevice.offlineMaps.waitUntilIdle();
        await verify(relaunchedDevice, isComplete);
    }
    expect(writeLimit).toBeGreaterThan(5);
}

const startDownload = ({offlineMaps}) => offlineMaps.downloadArea(AREA);

test('an interrupted download is offered for Retry', () =>
    verifyAfterEachWrite({
        act: startDownload,
        verify({getAreas}, isComplete) {
            expect(getAreas()).toMatchObject([
                isComplete
                    ? {state: 'ready'}
                    : {state: 'failed', errorCode: 'interrupted'}
            ]);
        }
    }));

test('Retry completes an interrupted download and fetches no saved tile', () =>
    verifyAfterEachWrite({
        act: startDownload,
        async verify({files, offlineMaps, getAreas}) {
            const expectedPaths = listExpectedPaths(AREA);
            const missingPaths = expectedPaths.filter(
                path => !listSavedPaths(files).includes(path)
            );
            const requestCount = files.downloadedUrls.length;

            await offlineMaps.retryDownload(getAreas()[0].id);
            await offlineMaps.waitUntilIdle();

            expect(listSavedPaths(files)).toEqual(expectedPaths);
            expect(getAreas()).toMatchObject([
                {
                    state: 'ready',
                    bytes: expectedPaths.length * TILE_BYTES.length
                }
            ]);
            expect(files.downloadedUrls).toHaveLength(
                requestCount + missingPaths.length
            );
        }
    }));

test('deleting an interrupted download leaves no file', () =>
    verifyAfterEachWrite({
        act: startDownload,
        async verify({files, offlineMaps, getAreas}) {
            await offlineMaps.deleteArea(getAreas()[0].id);
            await offlineMaps.waitUntilIdle();

            expect(listSavedPaths(files)).toEqual([]);
        }
    }));

test('an interrupted deletion completes at the next launch', () =>
    verifyAfterEachWrite({
        async arrange({saveArea}) {
            await saveArea(OTHER_AREA);
            return saveArea({...AREA, zoomMax: 11});
        },
        act: ({offlineMaps}, {id}) => offlineMaps.deleteArea(id),
        verify({files, getAreas}) {
            expect(getAreas()).toMatchObject([{zoomMax: OTHER_AREA.zoomMax}]);
            expect(listSavedPaths(files)).toEqual(
                listExpectedPaths(OTHER_AREA)
            );
        }
    }));
