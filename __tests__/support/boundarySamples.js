// One field with a pond, in each format that the importer reads.
import {
    createRectangle,
    createShapefileParts,
    createTextFile,
    createZipFile,
    toDegreeRing
} from './boundaryFiles';

export const FIELD = toDegreeRing(createRectangle(0, 0, 400, 200));
export const POND = toDegreeRing(createRectangle(100, 50, 50, 40));
// Centered on zone 15's central meridian at the equator, where the scale is 0.9996.
export const UTM_FIELD = createRectangle(499800, -100, 400, 200);

export const createUtmWkt = (datum, spheroid) =>
    `PROJCS["${datum}_UTM_Zone_15N",GEOGCS["GCS_${datum}",DATUM["D_${datum}",SPHEROID[${spheroid}]],` +
    'PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],' +
    'PARAMETER["False_Easting",500000.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",-93.0],' +
    'PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]';

export const createGeoJson = (
    coordinates,
    {properties = {name: 'Home'}, crs} = {}
) =>
    createTextFile(
        'farm.geojson',
        JSON.stringify({
            type: 'FeatureCollection',
            crs: crs && {type: 'name', properties: {name: crs}},
            features: [
                {
                    type: 'Feature',
                    properties,
                    geometry: {type: 'Polygon', coordinates}
                }
            ]
        })
    );

export function createShapefile(
    rings,
    {attributes = {FIELD_NAME: 'Home'}, ...otherFiles} = {}
) {
    const {shp, dbf} = createShapefileParts([{attributes, rings}]);
    return createZipFile('farm.zip', {
        'a/f.SHP': shp,
        'a/f.dbf': dbf,
        '__MACOSX/a/._f.SHP': 'x',
        ...otherFiles
    });
}

export const formatKmlRing = ring =>
    `<LinearRing><coordinates>${ring
        .map(position => position.join(', '))
        .join('\n')}</coordinates></LinearRing>`;
const wrapKml = geometry =>
    `<kml><Folder><Placemark><name> Home </name>${geometry}</Placemark></Folder></kml>`;
export const KML = wrapKml(
    `<Polygon><outerBoundaryIs>${formatKmlRing(
        FIELD
    )}</outerBoundaryIs><innerBoundaryIs>${formatKmlRing(
        POND
    )}</innerBoundaryIs></Polygon>`
);

export const formatIsoPolygon = (lineType, ring, polygonType = 1) =>
    `<PLN A="${polygonType}"><LSG A="${lineType}">${ring
        .map(([lon, lat]) => `<PNT A="2" C="${lat}" D="${lon}"/>`)
        .join('')}</LSG></PLN>`;
export const PARTFIELD = `<PFD A="PFD1" C="Home" E="CTR1">${formatIsoPolygon(
    1,
    FIELD
)}${formatIsoPolygon(2, POND)}</PFD>`;
export const wrapTaskData = content =>
    `<ISO11783_TaskData><CTR A="CTR1" B="Pine Farms"/>${content}</ISO11783_TaskData>`;
export const EXTERNAL_TASK_DATA = wrapTaskData('<XFR A="PFD00001" B="1"/>');

export const createGpx = positions =>
    createTextFile(
        'lap.gpx',
        `<gpx><trk><trkseg>${positions
            .map(([lon, lat]) => `<trkpt lat="${lat}" lon="${lon}"/>`)
            .join('')}</trkseg></trk></gpx>`
    );
