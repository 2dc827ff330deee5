import {SaxesParser} from 'saxes';
import {createImportError} from './importError';
import {decodeChunks, readHead} from './text';

/**
 * @typedef {object} XmlElement
 * @property {string} name without its namespace prefix
 * @property {object} attributes
 * @property {XmlElement[]} children
 * @property {string} text
 * @property {string[]} [comments] of the root only: those outside it
 */

const readDeclaredEncoding = bytes =>
    /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(readHead(bytes))?.[1];

/** Steps for runSteps that yield their progress and return the root XmlElement. */
export function* parseXml(bytes) {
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
    const comments = [];
    parser.on('comment', comment => {
        if (openElements.length === 1) {
            comments.push(comment);
        }
    });
    parser.on('error', error => {
        throw createImportError('invalidXml', error.message, {
            line: parser.line
        });
    });

    const chunks = decodeChunks(bytes, readDeclaredEncoding(bytes));
    for (const {text, progress} of chunks) {
        parser.write(progress === 0 ? text.trimStart() : text);
        yield progress;
    }
    parser.close();
    return {...openElements[0].children[0], comments};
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
