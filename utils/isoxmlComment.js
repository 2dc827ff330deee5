// ISOXML cuts names to 32 characters and has no attribute for notes, and its schema admits no
// extension. So a field's whole texts follow the root element in a comment, which other programs skip.
const COMMENT_PATTERN = /^Swathline (PFD\d+) (\{.*\})$/s;

/** A comment cannot hold two hyphens in a row, so JSON's escape stands for each. */
export const formatTextComment = (partfieldId, texts) =>
    `<!--Swathline ${partfieldId} ${JSON.stringify(texts).replace(
        /-/g,
        '\\u002d'
    )}-->\n`;

/** The `[partfieldId, texts]` in the content of such a comment; null for any other. */
export function parseTextComment(content) {
    const [, partfieldId, json] = COMMENT_PATTERN.exec(content) ?? [];
    try {
        return partfieldId ? [partfieldId, JSON.parse(json)] : null;
    } catch {
        return null;
    }
}
