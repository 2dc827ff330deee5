import XmlBuilder from 'fast-xml-builder';

const builder = new XmlBuilder({
    ignoreAttributes: false,
    attributeNamePrefix: '@'
});

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/**
 * Yields an element in chunks: its start tag and `content`, then `childChunks`, then its end tag.
 * Keys of `content` that start with `@` are attributes.
 */
export function* streamElement(name, content, childChunks) {
    const endTag = `</${name}>`;
    yield builder.build({[name]: content}).slice(0, -endTag.length);
    yield* childChunks;
    yield `${endTag}\n`;
}

/** Fixed notation, because XML Schema's decimal type rejects 1e-7. */
export const formatDegrees = degrees => degrees.toFixed(8);
