import {createImportError} from './importError';
import {decodeChunks} from './text';

const STRING_OR_BRACE_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"|[{}]/g;
const FEATURE_DEPTH = 2;
const DECODING_END = 0.5;

function parseText(text, reviver) {
    try {
        return JSON.parse(text, reviver);
    } catch (error) {
        throw createImportError('invalidJson', error.message);
    }
}

/**
 * Steps for runSteps that yield their progress and return the value of a JSON file. One call of
 * JSON.parse would block for the whole file, so each object directly inside the root object, such
 * as a feature, is parsed alone, and the rest with a reference in its position.
 */
export function* parseJson(bytes) {
    const chunks = [];
    for (const chunk of decodeChunks(bytes)) {
        chunks.push(chunk.text);
        yield chunk.progress * DECODING_END;
    }
    const text = chunks.join('');
    const objects = [];
    let rootText = '';
    let depth = 0;
    let startIndex = 0;
    let endIndex = 0;
    for (const {0: token, index} of text.matchAll(STRING_OR_BRACE_PATTERN)) {
        if (token === '{' && ++depth === FEATURE_DEPTH) {
            startIndex = index;
        } else if (token === '}' && depth-- === FEATURE_DEPTH) {
            rootText += text.slice(endIndex, startIndex);
            rootText += `{"$objectIndex":${objects.length}}`;
            endIndex = index + 1;
            objects.push(parseText(text.slice(startIndex, endIndex)));
            yield DECODING_END + ((1 - DECODING_END) * index) / text.length;
        }
    }
    return parseText(
        rootText + text.slice(endIndex),
        (_, value) => objects[value?.$objectIndex] ?? value
    );
}
