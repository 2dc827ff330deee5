// The .shp and .shx files of the ESRI Shapefile Technical Description. Lengths and offsets
// are big-endian counts of 16-bit words; everything else is little-endian.
import {wrapDegrees} from '../../geometry/ellipsoid';

const SHAPE_TYPES = {Point: 1, LineString: 3, MultiPolygon: 5};
const FILE_CODE = 9994;
const VERSION = 1000;
const FILE_HEADER_LENGTH = 100;
const RECORD_HEADER_LENGTH = 8;
const PARTS_OFFSET = 44;
const POSITION_LENGTH = 16;

function allocateBytes(length) {
    const bytes = new Uint8Array(length);
    return {bytes, view: new DataView(bytes.buffer)};
}

const writeDoubles = (view, offset, values) =>
    values.forEach((value, index) =>
        view.setFloat64(offset + 8 * index, value, true)
    );

/** `[west, south, east, north]`. Unlike `getBounds`, it never passes 180 degrees, since it must hold the stored values. */
function getBox(positionLists) {
    const box = [Infinity, Infinity, -Infinity, -Infinity];
    for (const positions of positionLists) {
        for (const position of positions) {
            box[0] = Math.min(box[0], position[0]);
            box[1] = Math.min(box[1], position[1]);
            box[2] = Math.max(box[2], position[0]);
            box[3] = Math.max(box[3], position[1]);
        }
    }
    return box;
}

function isClockwise(ring) {
    let sum = 0;
    for (let index = 1; index < ring.length; index += 1) {
        const start = ring[index - 1];
        const end = ring[index];
        sum +=
            wrapDegrees(end[0] - start[0]) *
            (start[1] + end[1] - 2 * ring[0][1]);
    }
    return sum > 0;
}

/** A shapefile marks a hole only by its direction: exteriors run clockwise. */
const orientRings = rings =>
    rings.map((ring, index) =>
        isClockwise(ring) === (index === 0) ? ring : [...ring].reverse()
    );

function encodePoint(position) {
    const {bytes, view} = allocateBytes(4 + POSITION_LENGTH);
    view.setInt32(0, SHAPE_TYPES.Point, true);
    writeDoubles(view, 4, position);
    return {bytes, box: getBox([[position]])};
}

function encodeParts(type, parts) {
    const positionCount = parts.reduce((sum, part) => sum + part.length, 0);
    const positionsOffset = PARTS_OFFSET + 4 * parts.length;
    const {bytes, view} = allocateBytes(
        positionsOffset + POSITION_LENGTH * positionCount
    );
    const box = getBox(parts);
    view.setInt32(0, SHAPE_TYPES[type], true);
    writeDoubles(view, 4, box);
    view.setInt32(36, parts.length, true);
    view.setInt32(40, positionCount, true);
    let positionIndex = 0;
    parts.forEach((part, partIndex) => {
        view.setInt32(PARTS_OFFSET + 4 * partIndex, positionIndex, true);
        for (const position of part) {
            const offset = positionsOffset + POSITION_LENGTH * positionIndex;
            view.setFloat64(offset, position[0], true);
            view.setFloat64(offset + 8, position[1], true);
            positionIndex += 1;
        }
    });
    return {bytes, box};
}

/** The `bytes` and `box` of a GeoJSON geometry of SHAPE_TYPES. One without coordinates gives the null shape. */
export function encodeShape({type, coordinates}) {
    if (coordinates.length === 0) {
        return {bytes: new Uint8Array(4), box: null};
    }
    if (type === 'Point') {
        return encodePoint(coordinates);
    }
    return encodeParts(
        type,
        type === 'LineString' ? [coordinates] : coordinates.flatMap(orientRings)
    );
}

function encodeFileHeader(type, shapes, contentLength) {
    const {bytes, view} = allocateBytes(FILE_HEADER_LENGTH);
    const corners = shapes
        .filter(shape => shape.box)
        .map(({box}) => [box.slice(0, 2), box.slice(2)]);
    view.setInt32(0, FILE_CODE);
    view.setInt32(24, (FILE_HEADER_LENGTH + contentLength) / 2);
    view.setInt32(28, VERSION, true);
    view.setInt32(32, SHAPE_TYPES[type], true);
    if (corners.length > 0) {
        writeDoubles(view, 36, getBox(corners));
    }
    return bytes;
}

/** `key` is the record's number in a .shp file, and its offset in a .shx file. */
function encodeRecordHeader(key, shape) {
    const {bytes, view} = allocateBytes(RECORD_HEADER_LENGTH);
    view.setInt32(0, key);
    view.setInt32(4, shape.bytes.length / 2);
    return bytes;
}

const getRecordLength = shape => RECORD_HEADER_LENGTH + shape.bytes.length;

/** Yields a .shp file in chunks. `splitBytes` yields the parts of a shape's bytes. */
export function* streamShapes(type, shapes, splitBytes) {
    yield encodeFileHeader(
        type,
        shapes,
        shapes.reduce((sum, shape) => sum + getRecordLength(shape), 0)
    );
    for (const [index, shape] of shapes.entries()) {
        yield encodeRecordHeader(index + 1, shape);
        yield* splitBytes(shape.bytes);
    }
}

/** Yields a .shx file in chunks. */
export function* streamShapeIndex(type, shapes) {
    yield encodeFileHeader(type, shapes, RECORD_HEADER_LENGTH * shapes.length);
    let offset = FILE_HEADER_LENGTH;
    for (const shape of shapes) {
        yield encodeRecordHeader(offset / 2, shape);
        offset += getRecordLength(shape);
    }
}
