import {streamFieldsGeoJson, streamGeoJson} from './geoJson';
import {streamGpx} from './gpx';
import {streamFieldsIsoxml, streamJobIsoxml} from './isoxml/taskData';
import {streamFieldsKml, streamKml} from './kml';
import {streamFieldsShapefile, streamJobShapefile} from './shapefile/layers';
import {streamTrackCsv} from './trackCsv';

const ARCHIVE = {mimeType: 'application/zip', isArchive: true};

/**
 * The formats by name, which is also the file extension unless `isArchive`. `streamJob` (absent for
 * the PDF) and `streamFields` yield text chunks, or an archive's byte blocks.
 */
export const EXPORT_FORMATS = {
    pdf: {mimeType: 'application/pdf'},
    shapefile: {
        ...ARCHIVE,
        streamJob: streamJobShapefile,
        streamFields: streamFieldsShapefile
    },
    isoxml: {
        ...ARCHIVE,
        streamJob: streamJobIsoxml,
        streamFields: streamFieldsIsoxml
    },
    kml: {
        mimeType: 'application/vnd.google-earth.kml+xml',
        streamJob: streamKml,
        streamFields: streamFieldsKml
    },
    gpx: {mimeType: 'application/gpx+xml', streamJob: streamGpx},
    geojson: {
        mimeType: 'application/geo+json',
        streamJob: streamGeoJson,
        streamFields: streamFieldsGeoJson
    },
    csv: {mimeType: 'text/csv', streamJob: streamTrackCsv, hasOnlyPoints: true}
};
