import {createHash} from 'node:crypto';
import {
    existsSync,
    mkdirSync,
    readdirSync,
    readFileSync,
    renameSync,
    writeFileSync
} from 'node:fs';
import path from 'node:path';
import jpeg from 'jpeg-js';
import {getLandscapeColor} from './landscape';
import {PARCEL_SIZE_M, PARCEL_ZOOM, PERIOD_PARCEL_COUNT} from './layout';
import {getOverviewColor} from './overview';

// Down to here a parcel is a few pixels, and the repetition would be all that shows.
const OVERVIEW_MAXIMUM_ZOOM = 10;
const TILE_SIZE = 256;
const CHANNEL_COUNT = 4;
const JPEG_QUALITY = 85;

function hashSourceFiles() {
    const hash = createHash('sha256');
    for (const fileName of readdirSync(__dirname)) {
        hash.update(readFileSync(path.join(__dirname, fileName)));
    }
    return hash.digest('hex');
}

// A tile takes a tenth of a second to draw, and every run needs the same ones.
const CACHE_DIRECTORY = path.join(
    __dirname,
    '../../node_modules/.cache/tiles',
    hashSourceFiles()
);

function drawTile({style, zoom, column, row}) {
    const tileSizeM = PARCEL_SIZE_M * 2 ** (PARCEL_ZOOM - zoom);
    const pixelSizeM = tileSizeM / TILE_SIZE;
    const getColor =
        zoom > OVERVIEW_MAXIMUM_ZOOM ? getLandscapeColor : getOverviewColor;
    const data = new Uint8ClampedArray(TILE_SIZE ** 2 * CHANNEL_COUNT);

    for (let y = 0; y < TILE_SIZE; y++) {
        for (let x = 0; x < TILE_SIZE; x++) {
            const color = getColor(
                style,
                column * tileSizeM + (x + 0.5) * pixelSizeM,
                row * tileSizeM + (y + 0.5) * pixelSizeM,
                pixelSizeM
            );
            data.set(color, (y * TILE_SIZE + x) * CHANNEL_COUNT);
        }
    }
    return jpeg.encode(
        {data, width: TILE_SIZE, height: TILE_SIZE},
        JPEG_QUALITY
    ).data;
}

/** Returns the 256 px JPEG of a web-mercator tile of the generated farmland. */
export function renderTile({style, zoom, column, row}) {
    const period =
        zoom > OVERVIEW_MAXIMUM_ZOOM
            ? Math.max(1, PERIOD_PARCEL_COUNT * 2 ** (zoom - PARCEL_ZOOM))
            : Infinity;
    const tile = {style, zoom, column: column % period, row: row % period};
    const filePath = path.join(CACHE_DIRECTORY, Object.values(tile).join('-'));
    if (!existsSync(filePath)) {
        // Another process may read the file at any time.
        const temporaryPath = `${filePath}.${process.pid}`;
        mkdirSync(CACHE_DIRECTORY, {recursive: true});
        writeFileSync(temporaryPath, drawTile(tile));
        renameSync(temporaryPath, filePath);
    }
    return readFileSync(filePath);
}
