// What the exporters write and the importers read, so that a field's texts are preserved
// despite a format's limits.

/** The value of the attribute `creator`, by which an importer takes the texts as they are. */
export const CREATOR = 'Swathline';

/**
 * Text that is too long for one column of a shapefile continues in the next. The mark ends
 * one part and starts the other, which also keeps a space at the cut from being trimmed.
 */
export const CONTINUATION_MARK = '…';

/** Ends the name of such a further column: `notes_c1`. */
export const formatContinuationSuffix = number => `_c${number}`;

export const isContinuationColumn = name => /_c\d+$/.test(name);

// ISOXML cuts names to 32 characters and has no attribute for notes, and its schema allows no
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
