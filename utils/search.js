const COMBINING_MARKS = /[\u0300-\u036f]/g;
// The iOS keyboard types U+2019, while files and Android keyboards have U+0027.
const APOSTROPHES = /['\u2019]/g;

/** Removes apostrophes, and case and accents, which SQLite itself cannot do beyond ASCII. */
export const foldText = text =>
    text
        .normalize('NFD')
        .replace(COMBINING_MARKS, '')
        .replace(APOSTROPHES, '')
        .toLowerCase();

/** Equal for names that differ only in case, accents, apostrophes or spacing. `name` may be absent. */
export const getNameKey = name => foldText(name ?? '').replace(/\s/g, '');

/** The folded words of `search`, which may be absent. */
export const splitSearchTerms = search =>
    foldText(search ?? '').match(/\S+/g) ?? [];

const NUMBER_KEY_LENGTH = 12;

/** Orders "Field 2" before "Field 10". */
export const createSortKey = foldedText =>
    foldedText.replace(/\d+/g, digits =>
        digits.padStart(NUMBER_KEY_LENGTH, '0')
    );

export const compareKeys = (a, b) => (a < b ? -1 : Number(a > b));

export const compareNames = (a, b) =>
    compareKeys(createSortKey(foldText(a)), createSortKey(foldText(b)));
