import {streamGeoJson} from './geoJson';
import {streamGpx} from './gpx';
import {streamKml} from './kml';
import {streamTrackCsv} from './trackCsv';

/** Formats by file extension. `streamText` is absent for the one binary format. */
export const EXPORT_FORMATS = {
    pdf: {mimeType: 'application/pdf'},
    kml: {
        mimeType: 'application/vnd.google-earth.kml+xml',
        streamText: streamKml
    },
    gpx: {mimeType: 'application/gpx+xml', streamText: streamGpx},
    geojson: {mimeType: 'application/geo+json', streamText: streamGeoJson},
    csv: {mimeType: 'text/csv', streamText: streamTrackCsv, hasOnlyPoints: true}
};
