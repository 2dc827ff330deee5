// The attribute table of a shapefile: a dBase III file with UTF-8 text.
import {strToU8} from 'fflate';

import {cleanText} from '../../utils/cleanText';
import {concatenateBytes} from '../../utils/concatenateBytes';
import {
    CONTINUATION_MARK,
    formatContinuationSuffix
} from '../../utils/exportMarkup';

const MAXIMUM_NAME_LENGTH = 10;
const MAXIMUM_CELL_LENGTH = 254;
const DECIMAL_COUNT = 6;
// A narrower number reads as single precision, and narrower text leaves no room to edit it.
const MINIMUM_WIDTH_BY_TYPE = {N: 19, C: 32};
const DESCRIPTOR_LENGTH = 32;
// The version, and a fixed date of the last update, which no reader depends on.
const SIGNATURE = [0x03, 100, 1, 1];
const HEADER_END = 0x0d;
const FILE_END = 0x1a;
const SPACE = 0x20;
const MARK_BYTES = strToU8(CONTINUATION_MARK);

const isInsideCharacter = byte => byte >= 0x80 && byte < 0xc0;

/** The bytes of each cell that `text` needs, cut between characters. */
function splitText(text) {
    const cells = [];
    let rest = strToU8(text);
    while (rest.length > MAXIMUM_CELL_LENGTH) {
        let endIndex = MAXIMUM_CELL_LENGTH - MARK_BYTES.length;
        while (isInsideCharacter(rest[endIndex])) {
            endIndex -= 1;
        }
        cells.push(concatenateBytes([rest.subarray(0, endIndex), MARK_BYTES]));
        rest = concatenateBytes([MARK_BYTES, rest.subarray(endIndex)]);
    }
    return [...cells, rest];
}

/** For each key of `properties`, the `type` and `cells` of its text, number or null. */
export function encodeRow(properties) {
    const row = new Map();
    for (const [key, value] of Object.entries(properties)) {
        if (key.length > MAXIMUM_NAME_LENGTH) {
            throw new Error(
                `Column name ${key} exceeds ${MAXIMUM_NAME_LENGTH} characters`
            );
        }
        row.set(
            key,
            typeof value === 'number'
                ? {type: 'N', cells: [strToU8(value.toFixed(DECIMAL_COUNT))]}
                : {type: 'C', cells: splitText(cleanText(value ?? ''))}
        );
    }
    return row;
}

/** For each key of any row, its `type` and the `widths` of its cells. */
function measureValues(rows) {
    const layoutByKey = new Map();
    for (const row of rows) {
        row.forEach(({type, cells}, key) => {
            const layout = layoutByKey.get(key) ?? {type, widths: []};
            layoutByKey.set(key, layout);
            if (type === 'N') {
                layout.type = type;
            }
            cells.forEach(({length}, index) => {
                layout.widths[index] = Math.max(
                    layout.widths[index] ?? 0,
                    length
                );
            });
        });
    }
    return layoutByKey;
}

function listColumns(rows) {
    let continuationCount = 0;
    function buildContinuationName(key) {
        continuationCount += 1;
        const suffix = formatContinuationSuffix(continuationCount);
        return key.slice(0, MAXIMUM_NAME_LENGTH - suffix.length) + suffix;
    }

    return [...measureValues(rows)].flatMap(([key, {type, widths}]) =>
        widths.map((width, cellIndex) => ({
            name: cellIndex === 0 ? key : buildContinuationName(key),
            key,
            cellIndex,
            type,
            width: Math.max(width, MINIMUM_WIDTH_BY_TYPE[type])
        }))
    );
}

function encodeHeader(columns, rowCount, recordLength) {
    const bytes = new Uint8Array(DESCRIPTOR_LENGTH * (columns.length + 1) + 1);
    const view = new DataView(bytes.buffer);
    bytes.set(SIGNATURE);
    view.setUint32(4, rowCount, true);
    view.setUint16(8, bytes.length, true);
    view.setUint16(10, recordLength, true);
    columns.forEach(({name, type, width}, index) => {
        const offset = DESCRIPTOR_LENGTH * (index + 1);
        bytes.set(strToU8(name), offset);
        bytes[offset + 11] = type.charCodeAt(0);
        bytes[offset + 16] = width;
        bytes[offset + 17] = type === 'N' ? DECIMAL_COUNT : 0;
    });
    bytes[bytes.length - 1] = HEADER_END;
    return bytes;
}

function encodeRecord(columns, row, recordLength) {
    const bytes = new Uint8Array(recordLength).fill(SPACE);
    let offset = 1;
    for (const {key, cellIndex, type, width} of columns) {
        const cell = row.get(key)?.cells[cellIndex] ?? [];
        bytes.set(cell, type === 'N' ? offset + width - cell.length : offset);
        offset += width;
    }
    return bytes;
}

/** Yields a .dbf file in chunks, with a column for each key of any of the `rows` from `encodeRow`. */
export function* streamTable(rows) {
    const columns = listColumns(rows);
    // A record starts with its deletion flag.
    const recordLength = columns.reduce((sum, {width}) => sum + width, 1);
    yield encodeHeader(columns, rows.length, recordLength);
    for (const row of rows) {
        yield encodeRecord(columns, row, recordLength);
    }
    yield Uint8Array.of(FILE_END);
}
