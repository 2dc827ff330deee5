import Papa from 'papaparse';

// Papa Parse's own pattern misses text that has more than one line.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
export const BYTE_ORDER_MARK = '\uFEFF';

const CSV_OPTIONS = {escapeFormulae: FORMULA_PATTERN};

/**
 * RFC 4180 lines from arrays of cells, each followed by `sharedCells`, which
 * are escaped once. Text that a spreadsheet would run as a formula gets a
 * leading apostrophe; numbers are left as they are.
 */
export function buildCsvLines(rows, sharedCells = []) {
    const newline = `${Papa.unparse(
        [[null, ...sharedCells]],
        CSV_OPTIONS
    )}\r\n`;
    return Papa.unparse(rows, {...CSV_OPTIONS, newline}) + newline;
}
