import {createProjection} from '../../geometry/projection';
import {createTextFile} from './boundaryFiles';

export const FARM_ORIGIN = {lat: 41.9, lon: -93.6};

/** The `{lat, lon}` that lies `x` meters east and `y` meters north of `origin`. */
export const getFarmPosition = (x, y, origin = FARM_ORIGIN) =>
    createProjection(origin).unprojectPoint({x, y});

/** An open ring of `[lon, lat]` positions around a rectangle, in meters from `origin`. */
export const createRectangleRing = ({
    x = 0,
    y = 0,
    widthM = 400,
    heightM = 200,
    origin
} = {}) =>
    [
        [x, y],
        [x + widthM, y],
        [x + widthM, y + heightM],
        [x, y + heightM]
    ].map(corner => {
        const {lat, lon} = getFarmPosition(...corner, origin);
        return [lon, lat];
    });

/** Saves a rectangular field: "Home 80", 400 by 200 m at FARM_ORIGIN, unless `values` differ. */
export const createTestField = (services, {rectangle, ...values} = {}) =>
    services.fields.createField({
        name: 'Home 80',
        boundary: [[createRectangleRing(rectangle)]],
        ...values
    });

/** A GeoJSON file with a rectangular field for each `{rectangle, ...attributes}`. */
export const createFarmFile = (features, name = 'farm.geojson') =>
    createTextFile(
        name,
        JSON.stringify({
            type: 'FeatureCollection',
            features: features.map(({rectangle, ...properties}) => ({
                type: 'Feature',
                properties,
                geometry: {
                    type: 'Polygon',
                    coordinates: [createRectangleRing(rectangle)]
                }
            }))
        })
    );
