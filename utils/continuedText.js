/**
 * Text that is too long for one column of a shapefile continues in the next. The mark ends
 * one part and starts the other, which also keeps a space at the cut from being trimmed.
 */
export const CONTINUATION_MARK = '…';

/** Ends the name of such a further column: `notes_c1`. */
export const formatContinuationSuffix = number => `_c${number}`;

export const isContinuationColumn = name => /_c\d+$/.test(name);
