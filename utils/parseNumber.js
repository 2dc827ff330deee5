// Each notation: its pattern, and how its text becomes a JavaScript number.
const NOTATIONS = [
    // 1,200 and 32,000.5. A leading zero (0,125) cannot start a group.
    {pattern: /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/, groupSeparator: /,/g},
    // 1.200,5 and 1.200.000
    {
        pattern: /^[1-9]\d{0,2}((\.\d{3})+,\d*|(\.\d{3}){2,})$/,
        groupSeparator: /\./g
    },
    // 1 200, 1'200 and 1 200,5
    {
        pattern: /^[1-9]\d{0,2}([\s']\d{3})+([.,]\d*)?$/,
        groupSeparator: /[\s']/g
    },
    // 90, 27.5, 27,5 and .5
    {pattern: /^(\d+[.,]?\d*|[.,]\d+)$/, groupSeparator: /$^/}
];

/**
 * Reads a number as people type it. A comma before exactly three digits
 * separates thousands (1,200 is 1200); any other comma is a decimal mark.
 *
 * @returns {number|null} null for blank text, NaN for text that is no number
 */
export function parseNumber(text) {
    const trimmedText = (text ?? '').trim();
    if (trimmedText === '') {
        return null;
    }
    const digits = trimmedText.replace(/^[-+−]\s*/, '');
    const notation = NOTATIONS.find(({pattern}) => pattern.test(digits));
    if (!notation) {
        return NaN;
    }
    const magnitude = Number(
        digits.replace(notation.groupSeparator, '').replace(',', '.')
    );
    return /^[-−]/.test(trimmedText) ? -magnitude : magnitude;
}
