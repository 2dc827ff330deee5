import {SaxesParser} from 'saxes';
import {createImportError} from './importError';
import {decodeText} from './text';

const CHUNK_LENGTH = 16384;
const DECLARATION_LENGTH = 100;

/**
 * @typedef {object} XmlElement
 * @property {string} name without its namespace prefix
 * @property {object} attributes
 * @property {XmlElement[]} children
 * @property {string} text
 */

function readDeclaredEncoding(bytes) {
    const declaration = String.fromCharCode(
        ...bytes.subarray(0, DECLARATION_LENGTH)
    );
    return /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(declaration)?.[1];
}

/** Steps for runSteps that yield their progress and return the root XmlElement. */
export function* parseXml(bytes) {
    const text = decodeText(bytes, readDeclaredEncoding(bytes)).trimStart();
    const parser = new SaxesParser();
    const openElements = [{children: [], text: ''}];
    const getOpenElement = () => openElements[openElements.length - 1];
    const appendText = chunk => {
        getOpenElement().text += chunk;
    };
    parser.on('opentag', ({name, attributes}) => {
        const element = {
            name: name.slice(name.indexOf(':') + 1),
            attributes,
            children: [],
            text: ''
        };
        getOpenElement().children.push(element);
        openElements.push(element);
    });
    parser.on('closetag', () => openElements.pop());
    parser.on('text', appendText);
    parser.on('cdata', appendText);
    parser.on('error', error => {
        throw createImportError('invalidXml', error.message, {
            line: parser.line
        });
    });

    for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
        parser.write(text.slice(start, start + CHUNK_LENGTH));
        yield start / text.length;
    }
    parser.close();
    return openElements[0].children[0];
}

export const listChildren = (element, name) =>
    element.children.filter(child => child.name === name);

export const getChildText = (element, name) =>
    listChildren(element, name)[0]?.text;

/** The elements with this name at any depth, in document order, but none inside another. */
export const listDescendants = (element, name) =>
    element.children.flatMap(child =>
        child.name === name ? [child] : listDescendants(child, name)
    );
