// At four UTF-8 bytes a character, the name stays below the 255-byte limit.
const MAX_TITLE_LENGTH = 50;
const DEFAULT_TITLE = 'job';

/** "North-quarter": letters and digits only, which are safe in a path, a file URL and a mail header. */
export function buildFileTitle(title) {
    const words = title.normalize('NFC').match(/[\p{L}\p{M}\p{N}]+/gu);
    return [...(words?.join('-') ?? DEFAULT_TITLE)]
        .slice(0, MAX_TITLE_LENGTH)
        .join('');
}

/** "North-quarter_2027-05-14.kml", or "North-quarter_2027-05-14_isoxml.zip" for an archive. */
export function buildFileName({title, dateLabel, extension, isArchive}) {
    const ending = isArchive ? `_${extension}.zip` : `.${extension}`;
    return `${buildFileTitle(title)}_${dateLabel}${ending}`;
}
