import {TILE_SIZE_PX} from '../../geometry/mercator';

export const AERIAL_MAXIMUM_ZOOM = 16;
const BLANK_SOURCE = {platformMapType: null, tileLayers: [], provider: null};
const MAPBOX_MAXIMUM_ZOOM = 19;
const MAPBOX_STYLE_IDS = {
    satellite: 'satellite-v9',
    hybrid: 'satellite-streets-v12',
    standard: 'streets-v12'
};

/** The distinct top zooms of the areas that hold tiles, in ascending order. */
export const getSavedTopZooms = areas =>
    [
        ...new Set(
            areas.filter(area => area.bytes > 0).map(area => area.zoomMax)
        )
    ].sort((a, b) => a - b);

/** A layer enlarges tiles from one zoom only, so each top zoom has its own. */
const createSavedLayers = (directory, topZooms) =>
    topZooms.map(zoom => ({
        id: `saved-${zoom}`,
        directory,
        tileSize: TILE_SIZE_PX,
        maximumNativeZoom: zoom
    }));

const isFullResolution = layer =>
    layer.maximumNativeZoom >= AERIAL_MAXIMUM_ZOOM;

/** Saved tiles cover the network's, except those of a lower resolution. */
function createAerialSource(savedLayers, aerialTileUrl) {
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

function coverSource({platformMapType, tileLayers, provider}, savedLayers) {
    return {
        platformMapType,
        tileLayers: [...tileLayers, ...savedLayers],
        provider: provider ?? (savedLayers.length > 0 ? 'government' : null)
    };
}

/**
 * What the map draws beneath its shapes: `{platformMapType, tileLayers,
 * provider}`. `provider` selects the attribution. It is null for a blank map
 * and for the platform's map, which draws its own.
 *
 * @param options.isServiceReachable false on a connection that carries no data
 * @param options.savedZoom the sharpest tile saved at the vehicle's position, or null
 */
export function createMapSource({
    mapStyle,
    isOnline,
    isServiceReachable,
    savedTopZooms,
    savedZoom,
    tileDirectory,
    configuration: {aerialTileUrl, mapboxToken}
}) {
    const savedLayers = createSavedLayers(tileDirectory, savedTopZooms);
    if (!isOnline) {
        return coverSource(BLANK_SOURCE, savedLayers);
    }
    if (mapStyle === 'aerial') {
        // Without data its network layer is empty, and every saved layer shows.
        return createAerialSource(savedLayers, aerialTileUrl);
    }
    const source = mapboxToken
        ? createMapboxSource(mapStyle, mapboxToken)
        : {...BLANK_SOURCE, platformMapType: mapStyle};
    if (!isServiceReachable) {
        // The style stays beneath, since only the government's service may be down.
        return coverSource(source, savedLayers);
    }
    // Away from its tiles, a saved layer would cover the style with enlarged
    // overview tiles. Over the other styles it would hide the roads and names.
    return mapStyle === 'satellite' && savedZoom === AERIAL_MAXIMUM_ZOOM
        ? coverSource(source, savedLayers.filter(isFullResolution))
        : source;
}
