import jpeg from 'jpeg-js';
import {getLandscapeColor} from './landscape';
import {PARCEL_SIZE_M, PARCEL_ZOOM, PERIOD_PARCEL_COUNT} from './layout';
import {getOverviewColor} from './overview';

// Down to here a parcel is a few pixels, and the repetition would be all that shows.
const OVERVIEW_MAXIMUM_ZOOM = 10;
const TILE_SIZE = 256;
const CHANNEL_COUNT = 4;
const JPEG_QUALITY = 85;

const tilesByKey = new Map();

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
    const key = Object.values(tile).join('/');
    if (!tilesByKey.has(key)) {
        tilesByKey.set(key, drawTile(tile));
    }
    return tilesByKey.get(key);
}
