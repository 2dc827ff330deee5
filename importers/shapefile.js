// The package's main build needs Node's fs; this is its self-contained one.
import {open} from 'shapefile/dist/shapefile';
import {yieldToEventLoop} from '../utils/runSteps';
import {createWktTransform} from './coordinateSystem';
import {splitGeometry} from './geoJson';
import {createImportError} from './importError';
import {decodeText} from './text';

const FEATURES_PER_TIME_SLICE = 50;
const FILE_LENGTH_OFFSET = 24;
// What GIS programs assume without a .cpg file.
const DEFAULT_ENCODING = 'windows-1252';

/** A .cpg file holds an encoding's name or the number of a code page: `UTF-8`, `1252`, `ANSI 1251`, `88591`. */
const readEncoding = cpgBytes =>
    decodeText(cpgBytes)
        .trim()
        .replace(/^65001$/, 'utf-8')
        .replace(/^(ISO ?)?8859-?(\d+)$/i, 'iso-8859-$2')
        .replace(/^(ANSI ?|CP)?(125\d|874)$/i, 'windows-$2');

/** The library reads a truncated file as one with fewer features. */
function checkLength(bytes) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const declaredLength = 2 * view.getInt32(FILE_LENGTH_OFFSET);
    if (bytes.length < declaredLength) {
        throw createImportError(
            'damagedFile',
            `The .shp file has ${bytes.length} of ${declaredLength} bytes`
        );
    }
}

/** @returns {Promise<Array>} a Shape for each feature. Only `shp` is required. */
export async function readShapefile({shp, dbf, prj, cpg}) {
    checkLength(shp);
    const wkt =
        prj && decodeText(prj, DEFAULT_ENCODING).replace(/^[^A-Z]+/, '');
    const transform = wkt ? createWktTransform(wkt.trim()) : null;
    const encoding = (cpg && readEncoding(cpg)) || DEFAULT_ENCODING;
    // Refuses an encoding that is not supported, by its name.
    decodeText(new Uint8Array(), encoding);
    const source = await open(shp, dbf ?? null, {encoding});
    const shapes = [];
    for (
        let item = await source.read();
        !item.done;
        item = await source.read()
    ) {
        const {polygons, lines} = splitGeometry(item.value.geometry);
        shapes.push({
            attributes: item.value.properties ?? {},
            polygons,
            lines,
            transform,
            hasUngroupedRings: true
        });
        if (shapes.length % FEATURES_PER_TIME_SLICE === 0) {
            await yieldToEventLoop();
        }
    }
    return shapes;
}
