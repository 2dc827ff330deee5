import XmlBuilder from 'fast-xml-builder';

const builder = new XmlBuilder({
    ignoreAttributes: false,
    attributeNamePrefix: '@',
    // Otherwise the text "true" becomes an attribute without a value, which XML forbids.
    suppressBooleanAttributes: false
});

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** Keys of `content` that start with `@` are attributes. A parser would turn a literal carriage return into a line feed. */
export const buildElement = (name, content) =>
    `${builder.build({[name]: content}).replace(/\r/g, '&#13;')}\n`;

/** Yields an element in chunks: its start tag and `content`, then `childChunks`, then its end tag. */
export function* streamElement(name, content, childChunks) {
    const endTag = `</${name}>\n`;
    yield buildElement(name, content).slice(0, -endTag.length);
    yield* childChunks;
    yield endTag;
}

/** Fixed notation, because XML Schema's decimal type rejects 1e-7. */
export const formatDegrees = degrees => degrees.toFixed(8);
