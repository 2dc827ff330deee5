import {cleanText} from '../utils/cleanText';
import {
    getIsoTime,
    getPosition,
    getSegmentName,
    streamItems
} from './exportSource';
import {buildFieldProperties} from './fieldProperties';
import {XML_DECLARATION, formatDegrees, streamElement} from './xml';

const KML_NAMESPACE = 'http://www.opengis.net/kml/2.2';

// KML colors are alpha, blue, green, red.
const STYLES = [
    {
        '@id': 'coverage',
        LineStyle: {color: 'ffffc235', width: 1},
        PolyStyle: {color: '99ffc235'}
    },
    {
        '@id': 'boundary',
        LineStyle: {color: 'ffffffff', width: 2},
        PolyStyle: {fill: 0}
    },
    {'@id': 'outside', PolyStyle: {color: '38ffc235', outline: 0}},
    {'@id': 'track', LineStyle: {color: 'ffb53f0a', width: 2}}
];

const formatPosition = ([lon, lat]) =>
    `${formatDegrees(lon)},${formatDegrees(lat)} `;

const formatPoint = point => formatPosition(getPosition(point));

const streamCoordinates = (source, items, formatItem) =>
    streamElement('coordinates', {}, streamItems(source, items, formatItem));

function* streamBoundaries(source, rings) {
    for (const [index, ring] of rings.entries()) {
        yield* streamElement(
            index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs',
            {},
            streamElement(
                'LinearRing',
                {},
                streamCoordinates(source, ring, formatPosition)
            )
        );
    }
}

function* streamPolygons(source, polygons) {
    for (const rings of polygons) {
        yield* streamElement('Polygon', {}, streamBoundaries(source, rings));
    }
}

function streamAreaPlacemark(source, {kind, name, properties, polygons}) {
    const details = Object.entries(properties ?? {})
        .filter(([, value]) => value !== null)
        .map(([key, value]) => ({'@name': key, value}));
    return streamElement(
        'Placemark',
        {
            name: cleanText(name),
            styleUrl: `#${kind}`,
            ...(properties && {ExtendedData: {Data: details}})
        },
        streamElement('MultiGeometry', {}, streamPolygons(source, polygons))
    );
}

function* streamLines(source) {
    for (const line of source.lines) {
        const {points} = line;
        yield* streamElement(
            'Placemark',
            {
                name: getSegmentName(line),
                TimeSpan: {
                    begin: getIsoTime(points[0]),
                    end: getIsoTime(points.at(-1))
                },
                styleUrl: '#track'
            },
            streamElement(
                'LineString',
                {tessellate: 1},
                streamCoordinates(source, points, formatPoint)
            )
        );
    }
}

// The job's details are on one placemark only, so that a sum counts its totals once.
function* streamJobFeatures(source) {
    const {properties, polygons, fieldLayers} = source;
    const coverage = {
        kind: 'coverage',
        name: properties.name,
        properties,
        polygons
    };
    for (const layer of [coverage, ...fieldLayers]) {
        yield* streamAreaPlacemark(source, layer);
    }
    yield* streamElement('Folder', {name: 'Track'}, streamLines(source));
}

function* streamFieldFeatures(source) {
    for (const field of source.fields) {
        yield* streamAreaPlacemark(source, {
            kind: 'boundary',
            name: field.name,
            properties: buildFieldProperties(field),
            polygons: field.boundary
        });
    }
}

function* streamDocument(name, featureChunks) {
    yield XML_DECLARATION;
    yield* streamElement(
        'kml',
        {'@xmlns': KML_NAMESPACE},
        streamElement('Document', {name, Style: STYLES}, featureChunks)
    );
}

/** Yields a KML 2.2 document in chunks. `source` comes from `createExportSource`. */
export const streamKml = source =>
    streamDocument(source.properties.name, streamJobFeatures(source));

/** The same for a `source` from `createFieldSource`. */
export const streamFieldsKml = source =>
    streamDocument(source.title, streamFieldFeatures(source));
