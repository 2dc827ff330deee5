// Everything outside XML 1.0's character range, which includes unpaired surrogates.
const INVALID_CHARACTERS =
    /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Removes the characters that XML or UTF-8 cannot carry. Other types pass through. */
export const cleanText = value =>
    typeof value === 'string' ? value.replace(INVALID_CHARACTERS, '') : value;
