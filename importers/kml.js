import {parseCoordinate} from './text';
import {getChildText, listChildren, listDescendants} from './xml';

const parseTuple = (text, separator) =>
    text.trim().split(separator).slice(0, 2).map(parseCoordinate);

/** Tuples are separated by white space, which some programs also put after a comma. */
const readPositions = element =>
    listDescendants(element, 'coordinates')
        .flatMap(({text}) => text.replace(/\s*,\s*/g, ',').match(/\S+/g) ?? [])
        .map(tuple => parseTuple(tuple, ','));

const readRings = (polygon, name) =>
    listChildren(polygon, name)
        .flatMap(boundary => listChildren(boundary, 'LinearRing'))
        .map(readPositions);

function readPolygons(polygon) {
    const holes = readRings(polygon, 'innerBoundaryIs');
    return readRings(polygon, 'outerBoundaryIs').map(exterior => [
        exterior,
        ...holes
    ]);
}

/** Adds the polygons and lines of a Placemark or a MultiGeometry to `shape`. */
function collectGeometry(element, shape) {
    for (const child of element.children) {
        if (child.name === 'Polygon') {
            shape.polygons.push(...readPolygons(child));
        } else if (child.name === 'LineString' || child.name === 'LinearRing') {
            shape.lines.push(readPositions(child));
        } else if (child.name === 'Track') {
            shape.lines.push(
                listChildren(child, 'coord').map(({text}) =>
                    parseTuple(text, /\s+/)
                )
            );
        } else if (
            child.name === 'MultiGeometry' ||
            child.name === 'MultiTrack'
        ) {
            collectGeometry(child, shape);
        }
    }
}

const readAttributes = placemark =>
    Object.fromEntries([
        ['name', getChildText(placemark, 'name')],
        ...listDescendants(placemark, 'Data').map(data => [
            data.attributes.name,
            getChildText(data, 'value')
        ]),
        ...listDescendants(placemark, 'SimpleData').map(data => [
            data.attributes.name,
            data.text
        ])
    ]);

/** Steps for runSteps that return a Shape for each Placemark. */
export function* readKml(root) {
    const shapes = [];
    for (const placemark of listDescendants(root, 'Placemark')) {
        const shape = {
            attributes: readAttributes(placemark),
            polygons: [],
            lines: []
        };
        collectGeometry(placemark, shape);
        shapes.push(shape);
        yield;
    }
    return shapes;
}
