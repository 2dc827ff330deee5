const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes case and accents, which SQLite itself cannot do beyond ASCII. */
export const foldText = text =>
    text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();

/** The folded words of `search`, which may be absent. */
export const splitSearchTerms = search =>
    foldText(search ?? '').match(/\S+/g) ?? [];
