import Papa from 'papaparse';

// Papa Parse's own pattern misses text that has more than one line.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
export const BYTE_ORDER_MARK = '\uFEFF';

/**
 * One RFC 4180 line. Text that a spreadsheet would run as a formula gets a
 * leading apostrophe; numbers are left as they are.
 */
export const buildCsvLine = cells =>
    Papa.unparse([cells], {escapeFormulae: FORMULA_PATTERN}) + '\r\n';
