import {getIsoTime, streamItems} from './exportSource';
import {XML_DECLARATION, formatDegrees, streamElement} from './xml';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';

// Numbers and times need no escaping, and the XML builder would take most of the export's time.
const formatAttributes = (lat, lon) =>
    `lat="${formatDegrees(lat)}" lon="${formatDegrees(lon)}"`;

const formatTimedPoint = point =>
    `<trkpt ${formatAttributes(point.lat, point.lon)}><time>${getIsoTime(
        point
    )}</time></trkpt>\n`;

const formatVertex = ([lon, lat]) => `<trkpt ${formatAttributes(lat, lon)}/>\n`;

function* streamSegments(source, itemLists, formatItem) {
    for (const items of itemLists) {
        yield* streamElement(
            'trkseg',
            {},
            streamItems(source, items, formatItem)
        );
    }
}

// GPX has no polygon, so the coverage is a second track of closed segments.
function* streamTracks(source) {
    const {name} = source.properties;
    const pointLists = source.segments.map(segment => segment.points);
    yield* streamElement(
        'trk',
        {name, type: 'track'},
        streamSegments(source, pointLists, formatTimedPoint)
    );
    yield* streamElement(
        'trk',
        {name: `${name} (coverage)`, type: 'coverage'},
        streamSegments(source, source.polygons.flat(), formatVertex)
    );
}

/** Yields a GPX 1.1 document in chunks. `source` comes from `createExportSource`. */
export function* streamGpx(source) {
    const {properties} = source;
    const description = Object.entries(properties)
        .map(([key, value]) => `${key}: ${value}`)
        .join('\n');
    yield XML_DECLARATION;
    yield* streamElement(
        'gpx',
        {
            '@xmlns': GPX_NAMESPACE,
            '@version': '1.1',
            '@creator': 'Swathline',
            metadata: {
                name: properties.name,
                desc: description,
                time: properties.started_at
            }
        },
        streamTracks(source)
    );
}
