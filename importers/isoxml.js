// ISO 11783-10 names its elements with three letters and their attributes with one.
import {parseTextComment} from '../utils/exportMarkup';
import {isMostlyInside} from './rings';
import {createImportError} from './importError';
import {parseCoordinate} from './text';
import {listChildren} from './xml';

const BOUNDARY_POLYGON_TYPE = '1';
// Water surface, building, road and obstacle.
const UNWORKED_POLYGON_TYPES = ['3', '4', '5', '6'];
const EXTERIOR_LINE_TYPE = '1';
const HOLE_LINE_TYPE = '2';

function readPosition({attributes}) {
    if (attributes.J) {
        throw createImportError(
            'binaryPoints',
            `The points are in the binary file ${attributes.J}`
        );
    }
    return [attributes.D, attributes.C].map(parseCoordinate);
}

const readRings = (parents, lineType) =>
    parents
        .flatMap(parent => listChildren(parent, 'LSG'))
        .filter(({attributes}) => attributes.A === lineType)
        .map(line => listChildren(line, 'PNT').map(readPosition))
        .filter(ring => ring.length > 0);

/** A hole may be in the polygon of its exterior, in one of its own, or be an obstacle's exterior. */
function readPolygons(partfield) {
    const listPolygons = types =>
        listChildren(partfield, 'PLN').filter(({attributes}) =>
            types.includes(attributes.A)
        );
    const boundaries = [partfield, ...listPolygons([BOUNDARY_POLYGON_TYPE])];
    const holes = [
        ...readRings(boundaries, HOLE_LINE_TYPE),
        ...[EXTERIOR_LINE_TYPE, HOLE_LINE_TYPE].flatMap(lineType =>
            readRings(listPolygons(UNWORKED_POLYGON_TYPES), lineType)
        )
    ];

    // An exterior inside a hole is an island, which that hole must not erase.
    return readRings(boundaries, EXTERIOR_LINE_TYPE).map(exterior => [
        exterior,
        ...holes.filter(hole => !isMostlyInside(exterior, hole))
    ]);
}

/** Refuses a task file whose fields are in files that did not come with it. */
function checkExternalFiles(rootByFileName) {
    const missingName = [...rootByFileName.values()]
        .flatMap(root => listChildren(root, 'XFR'))
        .map(({attributes}) => `${attributes.A}.XML`.toUpperCase())
        .find(name => name.startsWith('PFD') && !rootByFileName.has(name));
    if (missingName) {
        throw createImportError('missingTaskFile', `${missingName} is absent`, {
            fileName: missingName
        });
    }
}

const isShortened = (designator, text) =>
    String(text).replace(/\s+/g, ' ').startsWith(designator);

/** Adds the whole `texts` of this app's export, except where the file's own names were edited since. */
function restoreTexts({name, customer}, texts) {
    if (!texts || !isShortened(name, texts.name)) {
        return {name, customer};
    }
    const hasSameCustomer = customer && isShortened(customer, texts.customer);
    return hasSameCustomer ? texts : {...texts, customer};
}

/**
 * Steps for runSteps that return a Shape for each partfield.
 *
 * @param {Map} rootByFileName the root elements of one TASKDATA directory, by upper-case file name
 */
export function* readIsoxml(rootByFileName) {
    checkExternalFiles(rootByFileName);
    const listElements = name =>
        [...rootByFileName.values()].flatMap(root => listChildren(root, name));
    const indexById = name =>
        new Map(
            listElements(name).map(({attributes}) => [attributes.A, attributes])
        );
    const customerById = indexById('CTR');
    const farmById = indexById('FRM');
    const textsById = new Map(
        [...rootByFileName.values()]
            .flatMap(root => root.comments.map(parseTextComment))
            .filter(Boolean)
    );
    const shapes = [];
    for (const partfield of listElements('PFD')) {
        const {A: id, C: name, E: customerId, F: farmId} = partfield.attributes;
        const customer = customerById.get(
            customerId ?? farmById.get(farmId)?.I
        );
        shapes.push({
            attributes: restoreTexts(
                {
                    name,
                    customer: [customer?.C, customer?.B]
                        .filter(Boolean)
                        .join(' ')
                },
                textsById.get(id)
            ),
            polygons: readPolygons(partfield),
            lines: []
        });
        yield;
    }
    return shapes;
}
