import writeShapefile from '@mapbox/shp-write/src/write';
import {strToU8, zipSync} from 'fflate';
import {getGeodesicDestination} from './geodesic';

const FILE_ORIGIN = {lat: 42.03, lon: -93.62};

/** The `[lon, lat]` that is `x` meters east and `y` meters north of `origin`. */
export function toDegreePosition([x, y], origin = FILE_ORIGIN) {
    const {lat, lon} = getGeodesicDestination(
        origin,
        Math.hypot(x, y),
        (Math.atan2(x, y) * 180) / Math.PI
    );
    return [lon, lat];
}

/** A closed, counterclockwise ring in meters. */
export const createRectangle = (x, y, width, height) => [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
    [x, y]
];

export const toDegreeRing = (ring, origin) =>
    ring.map(position => toDegreePosition(position, origin));

export const createTextFile = (name, text) => ({name, bytes: strToU8(text)});

/** `contentByPath` holds text or bytes. */
export const createZipFile = (name, contentByPath) => ({
    name,
    bytes: zipSync(
        Object.fromEntries(
            Object.entries(contentByPath).map(([path, content]) => [
                path,
                typeof content === 'string' ? strToU8(content) : content
            ])
        )
    )
});

/** The .shp and .dbf bytes of features `{attributes, rings}`. Text is written one byte a character. */
export function createShapefileParts(features) {
    let parts;
    writeShapefile(
        features.map(feature => feature.attributes),
        'POLYGON',
        features.map(feature => feature.rings),
        (error, {shp, dbf}) => {
            if (error) {
                throw error;
            }
            parts = {
                shp: new Uint8Array(shp.buffer),
                dbf: new Uint8Array(dbf.buffer)
            };
        }
    );
    return parts;
}
