// At four UTF-8 bytes a character, the name stays below the 255-byte limit.
const MAX_TITLE_LENGTH = 50;
const DEFAULT_TITLE = 'job';

/**
 * "North-quarter_2027-05-14.kml". The title keeps letters and digits only, so
 * the name is safe in a path, a file URL and a mail header.
 */
export function buildFileName({title, dateLabel, extension}) {
    const words = title.normalize('NFC').match(/[\p{L}\p{M}\p{N}]+/gu);
    const safeTitle = [...(words?.join('-') ?? DEFAULT_TITLE)]
        .slice(0, MAX_TITLE_LENGTH)
        .join('');
    return `${safeTitle}_${dateLabel}.${extension}`;
}
