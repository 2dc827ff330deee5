// The package's main build needs Node's fs; this is its self-contained one.
import {open} from 'shapefile/dist/shapefile';
import {CONTINUATION_MARK, isContinuationColumn} from '../utils/exportMarkup';
import {createTimeSlicer} from '../utils/runSteps';
import {createWktTransform} from './coordinateSystem';
import {splitGeometry} from './geoJson';
import {checkShapeCount, createImportError} from './importError';
import {decodeText} from './text';

const FILE_LENGTH_OFFSET = 24;
const DELETED_RECORD_FLAG = 0x2a;
// What GIS programs assume without a .cpg file.
const DEFAULT_ENCODING = 'windows-1252';

/** A .cpg file holds an encoding's name or the number of a code page: `UTF-8`, `1252`, `ANSI 1251`, `88591`. */
const readEncoding = cpgBytes =>
    decodeText(cpgBytes)
        .trim()
        .replace(/^65001$/, 'utf-8')
        .replace(/^(ISO ?)?8859-?(\d+)$/i, 'iso-8859-$2')
        .replace(/^(ANSI ?|CP)?(125\d|874)$/i, 'windows-$2');

const createView = bytes =>
    new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** The library reads a truncated file as one with fewer features. */
function checkLength(bytes) {
    const declaredLength = 2 * createView(bytes).getInt32(FILE_LENGTH_OFFSET);
    if (bytes.length < declaredLength) {
        throw createImportError(
            'damagedFile',
            `The .shp file has ${bytes.length} of ${declaredLength} bytes`
        );
    }
}

/** The library also returns the records that a .dbf file marks as deleted. */
function readTableHeader(dbf) {
    const view = createView(dbf);
    const headerLength = view.getUint16(8, true);
    const recordLength = view.getUint16(10, true);
    return {
        recordCount: view.getUint32(4, true),
        isDeleted: index =>
            dbf[headerLength + index * recordLength] === DELETED_RECORD_FLAG
    };
}

/** Joins text that this app's exports continue over several columns. */
function joinContinuedText(properties) {
    const attributes = {};
    let textKey = null;
    for (const [key, value] of Object.entries(properties)) {
        const text = attributes[textKey];
        if (!isContinuationColumn(key)) {
            textKey = key;
            attributes[key] = value;
        } else if (
            String(text).endsWith(CONTINUATION_MARK) &&
            String(value).startsWith(CONTINUATION_MARK)
        ) {
            attributes[textKey] =
                text.slice(0, -CONTINUATION_MARK.length) +
                value.slice(CONTINUATION_MARK.length);
        }
    }
    return attributes;
}

/** @returns {Promise<Array>} a Shape for each feature. Only `shp` is required. */
export async function readShapefile({shp, dbf, prj, cpg}, onProgress) {
    checkLength(shp);
    const wkt =
        prj && decodeText(prj, DEFAULT_ENCODING).replace(/^[^A-Z]+/, '');
    const transform = wkt ? createWktTransform(wkt.trim()) : null;
    const encoding = (cpg && readEncoding(cpg)) || DEFAULT_ENCODING;
    // Refuses an encoding that is not supported, by its name.
    decodeText(Uint8Array.of(0), encoding);
    const source = await open(shp, dbf ?? null, {encoding});
    const table = dbf && readTableHeader(dbf);
    const endStep = createTimeSlicer({onProgress});
    const shapes = [];
    let item = await source.read();
    for (let index = 0; !item.done; index += 1) {
        const {polygons, lines} = splitGeometry(item.value.geometry);
        if (polygons.length + lines.length > 0 && !table?.isDeleted(index)) {
            shapes.push({
                attributes: joinContinuedText(item.value.properties ?? {}),
                polygons,
                lines,
                transform,
                hasUngroupedRings: true
            });
            checkShapeCount(shapes.length);
        }
        await endStep(
            index < table?.recordCount ? index / table.recordCount : 0
        );
        item = await source.read();
    }
    return shapes;
}
