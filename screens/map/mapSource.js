import {getDistanceM} from '../../geometry/measure';
import {TILE_SIZE_PX} from '../../geometry/mercator';
import {getAreaCenter} from '../../geometry/offlineAreas';
import {METERS_PER_MILE} from '../../utils/units';

export const AERIAL_MAXIMUM_ZOOM = 16;
const MAPBOX_MAXIMUM_ZOOM = 19;
const MAPBOX_STYLE_IDS = {
    satellite: 'satellite-v9',
    hybrid: 'satellite-streets-v12',
    standard: 'streets-v12'
};

/** An interrupted download keeps its tiles, the nearest first. */
const hasTiles = area => area.state === 'ready' || area.bytes > 0;

export const isInSavedArea = (areas, position) =>
    areas.some(
        area =>
            hasTiles(area) &&
            getDistanceM(getAreaCenter(area), position) <=
                area.radiusMi * METERS_PER_MILE
    );

/** The distinct top zooms of the areas that hold tiles, in ascending order. */
export const getSavedTopZooms = areas =>
    [...new Set(areas.filter(hasTiles).map(area => area.zoomMax))].sort(
        (a, b) => a - b
    );

/** A layer enlarges tiles from one zoom only, so each top zoom has its own. */
const createSavedLayers = (directory, topZooms) =>
    topZooms.map(zoom => ({
        id: `saved-${zoom}`,
        directory,
        tileSize: TILE_SIZE_PX,
        maximumNativeZoom: zoom
    }));

/** Saved tiles cover the network's, except those of a lower resolution. */
function createAerialSource(savedLayers, aerialTileUrl) {
    const isFullResolution = layer =>
        layer.maximumNativeZoom >= AERIAL_MAXIMUM_ZOOM;
    return {
        platformMapType: null,
        tileLayers: [
            ...savedLayers.filter(layer => !isFullResolution(layer)),
            {
                id: 'aerial',
                urlTemplate: aerialTileUrl,
                tileSize: TILE_SIZE_PX,
                maximumNativeZoom: AERIAL_MAXIMUM_ZOOM
            },
            ...savedLayers.filter(isFullResolution)
        ],
        provider: 'government'
    };
}

function createMapboxSource(mapStyle, mapboxToken) {
    const styleId = MAPBOX_STYLE_IDS[mapStyle];
    const token = encodeURIComponent(mapboxToken);
    return {
        platformMapType: null,
        tileLayers: [
            {
                id: `mapbox-${mapStyle}`,
                urlTemplate: `https://api.mapbox.com/styles/v1/mapbox/${styleId}/tiles/${TILE_SIZE_PX}/{z}/{x}/{y}?access_token=${token}`,
                tileSize: TILE_SIZE_PX,
                maximumNativeZoom: MAPBOX_MAXIMUM_ZOOM
            }
        ],
        provider: mapStyle === 'standard' ? 'mapboxStreets' : 'mapboxImagery'
    };
}

/**
 * What the map draws beneath its shapes: `{platformMapType, tileLayers,
 * provider}`. `provider` selects the attribution. It is null for a blank map
 * and for the platform's map, which draws its own.
 */
export function createMapSource({
    mapStyle,
    isOnline,
    savedTopZooms,
    tileDirectory,
    configuration: {aerialTileUrl, mapboxToken}
}) {
    const savedLayers = createSavedLayers(tileDirectory, savedTopZooms);
    if (!isOnline) {
        return {
            platformMapType: null,
            tileLayers: savedLayers,
            provider: savedLayers.length > 0 ? 'government' : null
        };
    }
    if (mapStyle === 'aerial') {
        return createAerialSource(savedLayers, aerialTileUrl);
    }
    return mapboxToken
        ? createMapboxSource(mapStyle, mapboxToken)
        : {platformMapType: mapStyle, tileLayers: [], provider: null};
}
