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
    Object.fromEntries(
        [
            ['name', getChildText(placemark, 'name')],
            ...listDescendants(placemark, 'Data').map(data => [
                data.attributes.name,
                getChildText(data, 'value')
            ]),
            ...listDescendants(placemark, 'SimpleData').map(data => [
                data.attributes.name,
                data.text
            ])
        ].filter(([, value]) => value?.trim())
    );

function readPlacemark(placemark) {
    const shape = {
        attributes: readAttributes(placemark),
        polygons: [],
        lines: []
    };
    collectGeometry(placemark, shape);
    return shape;
}

/**
 * AgOpenGPS writes one field a file: a Placemark for each ring, holes included, beside folders of
 * guidance lines and painted sections. Returns undefined for the file of another program.
 */
function readAgOpenGpsField(root) {
    const folderByName = new Map(
        listChildren(root, 'Document')
            .flatMap(document => listChildren(document, 'Folder'))
            .map(folder => [getChildText(folder, 'name'), folder])
    );
    if (!folderByName.has('Boundaries') || !folderByName.has('AB_Lines')) {
        return undefined;
    }
    const shapes = listChildren(
        folderByName.get('Boundaries'),
        'Placemark'
    ).map(readPlacemark);
    return {
        attributes: shapes[0]?.attributes ?? {},
        polygons: shapes.flatMap(shape => shape.polygons),
        lines: [],
        hasUngroupedRings: true
    };
}

/** Steps for runSteps that return a Shape for each Placemark. */
export function* readKml(root) {
    const field = readAgOpenGpsField(root);
    if (field) {
        return [field];
    }
    const shapes = [];
    for (const placemark of listDescendants(root, 'Placemark')) {
        shapes.push(readPlacemark(placemark));
        yield;
    }
    return shapes;
}
