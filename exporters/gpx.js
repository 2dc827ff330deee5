import {getIsoTime} from './exportSource';
import {
    XML_DECLARATION,
    buildElements,
    formatDegrees,
    streamElement
} from './xml';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';

const toTimedPoint = point => ({
    '@lat': formatDegrees(point.lat),
    '@lon': formatDegrees(point.lon),
    time: getIsoTime(point)
});

const toVertex = ([lon, lat]) => ({
    '@lat': formatDegrees(lat),
    '@lon': formatDegrees(lon)
});

function* streamPoints(source, items, toTrackPoint) {
    for (const batch of source.splitIntoBatches(items)) {
        yield buildElements({trkpt: batch.map(toTrackPoint)});
    }
}

function* streamSegments(source, itemLists, toTrackPoint) {
    for (const items of itemLists) {
        yield* streamElement(
            'trkseg',
            {},
            streamPoints(source, items, toTrackPoint)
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
        streamSegments(source, pointLists, toTimedPoint)
    );
    yield* streamElement(
        'trk',
        {name: `${name} (coverage)`, type: 'coverage'},
        streamSegments(source, source.polygons.flat(), toVertex)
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
