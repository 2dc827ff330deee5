import Papa from 'papaparse';
import {parseNumber} from '../../utils/parseNumber';
import {areValidStates} from '../../utils/sections';

const DELIMITERS = [',', ';', '\t', '|'];
const DECIMAL_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;

// These columns stay far below 1,000, so their comma is a decimal mark.
function parseDecimal(text) {
    const normalizedText = text.replace(',', '.').replace('−', '-');
    return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}

const createCoordinateColumn = (name, limit) => ({
    name,
    member: name,
    parse: parseDecimal,
    isValid: value => Math.abs(value) <= limit,
    expected: `degrees from -${limit} to ${limit}`
});

const createMeasurementColumn = (name, member) => ({
    name,
    member,
    parse: text => (text === '' ? null : parseDecimal(text)),
    isValid: value => value === null || Number.isFinite(value),
    expected: 'a number or a blank'
});

const COLUMNS = [
    {
        name: 't_ms',
        member: 't',
        // Refuses 1.778E+12, to which a spreadsheet has rounded every time.
        parse: text => parseNumber(text) ?? NaN,
        isValid: value => value >= 0 && value < Date.UTC(9999, 0),
        expected: 'milliseconds since 1970, with every digit written out'
    },
    createCoordinateColumn('lat', 90),
    createCoordinateColumn('lon', 180),
    createMeasurementColumn('accuracy_m', 'accuracyM'),
    createMeasurementColumn('speed_mps', 'speedMps'),
    createMeasurementColumn('heading_deg', 'headingDeg')
];
const COLUMN_NAMES = COLUMNS.map(({name}) => name);

const createSectionsColumn = sectionCount => ({
    name: 'sections',
    member: 'sectionStates',
    parse: text => (/^1*$/.test(text) ? '1'.repeat(sectionCount) : text),
    isValid: states => areValidStates(states, sectionCount),
    expected: `a blank, or a 0 or 1 for each of the ${sectionCount} sections of --section-widths-m`
});

const normalizeName = cell =>
    cell
        .trim()
        .toLowerCase()
        .replace(/[\s-]+/g, '_');
const isBlankRow = cells => cells.every(cell => cell.trim() === '');

/** Finds the header, which title lines may precede, and the delimiter in it. */
function findHeader(lines) {
    const lineIndex = lines.findIndex(line =>
        /\bt[\s_-]ms\b.*\blat\b|\blat\b.*\bt[\s_-]ms\b/i.test(line)
    );
    if (lineIndex === -1) {
        throw new Error(`No line is the header ${COLUMN_NAMES}`);
    }
    const {data, meta} = Papa.parse(lines[lineIndex], {
        delimitersToGuess: DELIMITERS
    });
    const names = data[0].map(normalizeName);
    for (const name of COLUMN_NAMES) {
        const count = names.filter(other => other === name).length;
        if (count !== 1) {
            throw new Error(
                `Line ${
                    lineIndex + 1
                }: the header must have one column ${name}, not ${count}`
            );
        }
    }
    return {lineIndex, names, delimiter: meta.delimiter};
}

function parseRow(cells, {names, columns}, lineNumber) {
    const fix = {};
    for (const {name, member, parse, isValid, expected} of columns) {
        const text = cells[names.indexOf(name)]?.trim() ?? '';
        fix[member] = parse(text);
        if (!isValid(fix[member])) {
            throw new Error(
                `Line ${lineNumber}: ${name} is "${text}"; expected ${expected}`
            );
        }
    }
    // Too many cells mean shifted columns, as after an unquoted decimal comma.
    if (!isBlankRow(cells.slice(names.length))) {
        throw new Error(
            `Line ${lineNumber}: ${cells.length} values for ${names.length} columns`
        );
    }
    return fix;
}

/**
 * Parses a track CSV into fixes. A blank accuracy, speed or heading is unknown.
 * With `sectionCount` and a `sections` column, each fix has `sectionStates`; a blank is all on.
 *
 * @throws {Error} naming the line, the column and the value of the first fault
 */
export function parseTrack(text, {sectionCount} = {}) {
    const lines = text.split(/\r\n|\r|\n/);
    const {lineIndex, names, delimiter} = findHeader(lines);
    const columns =
        sectionCount && names.includes('sections')
            ? [...COLUMNS, createSectionsColumn(sectionCount)]
            : COLUMNS;
    const fixes = [];
    let lineNumber = lineIndex + 1;
    Papa.parse(lines.slice(lineNumber).join('\n'), {
        delimiter,
        newline: '\n',
        step({data: cells, errors}) {
            lineNumber += 1;
            if (errors.length > 0) {
                throw new Error(`Line ${lineNumber}: ${errors[0].message}`);
            }
            if (!isBlankRow(cells)) {
                fixes.push(parseRow(cells, {names, columns}, lineNumber));
            }
        }
    });
    if (fixes.length === 0) {
        throw new Error(`No row follows the header on line ${lineIndex + 1}`);
    }
    return fixes;
}
