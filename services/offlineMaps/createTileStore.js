import {getRowRange, listColumns} from '../../geometry/tiles';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {createTimeSlicer} from '../../utils/runSteps';

const TIME_SLICE_MS = 8;

const parseRowIndex = fileName => parseInt(fileName, 10);

/** The tile files, at `{tileDirectory}/{zoom}/{x}/{y}` and shared by all areas. */
export function createTileStore({files, createId}) {
    const temporaryDirectory = `${files.tileDirectory}/temporary`;
    // Keeps a download from listing a tile that a deletion is about to remove.
    const columnQueue = createSerialQueue();

    const getColumnPath = ({zoom, x}) => `${files.tileDirectory}/${zoom}/${x}`;
    const getTilePath = tile => `${getColumnPath(tile)}/${tile.y}`;

    async function deleteColumn(column, retainedAreas, endStep) {
        const directory = getColumnPath(column);
        const ranges = retainedAreas
            .map(area => getRowRange(area, column))
            .filter(Boolean);
        if (ranges.length === 0) {
            await files.deletePath(directory);
            return;
        }
        for (const {name} of await files.listFiles(directory)) {
            const y = parseRowIndex(name);
            if (!ranges.some(({first, last}) => y >= first && y <= last)) {
                await files.deletePath(`${directory}/${name}`);
                await endStep();
            }
        }
    }

    return {
        /** Creates a column's directory and maps its rows to their sizes. */
        openColumn: column =>
            columnQueue.enqueue(async () => {
                await files.createDirectory(getColumnPath(column));
                const entries = await files.listFiles(getColumnPath(column));
                // A power loss can leave a renamed tile empty, and version 1.0.0
                // recorded a 404 as an empty file named `{y}.absent`.
                const validEntries = entries.filter(({bytes}) => bytes > 0);
                return new Map(
                    validEntries.map(({name, bytes}) => [
                        parseRowIndex(name),
                        bytes
                    ])
                );
            }),

        createTemporaryDirectory: () =>
            files.createDirectory(temporaryDirectory),
        deleteTemporaryDirectory: () => files.deletePath(temporaryDirectory),

        async saveTile(tile, bytes) {
            const temporaryPath = `${temporaryDirectory}/${createId()}`;
            await files.writeFile(temporaryPath, bytes);
            await files.moveFile(temporaryPath, getTilePath(tile));
        },

        /** Resolves to the tile's image as a data URI, or to null if it is not saved. */
        async findTileUri(tile) {
            const base64 = await files.findFileAsBase64(getTilePath(tile));
            // Image decoders identify a PNG by its content, whatever the stated type.
            return base64 ? `data:image/jpeg;base64,${base64}` : null;
        },

        /** Deletes the tiles of `area` that no area of `getRetainedAreas()` needs by then. */
        async deleteTiles(area, getRetainedAreas) {
            const endStep = createTimeSlicer({sliceMs: TIME_SLICE_MS});
            for (const column of listColumns(area)) {
                await columnQueue.enqueue(() =>
                    deleteColumn(column, getRetainedAreas(), endStep)
                );
                await endStep();
            }
        }
    };
}
