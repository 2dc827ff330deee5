import {addProtocol} from 'maplibre-gl';

const SAVED_TILE_SCHEME = 'saved';
const PLATFORM_MAXIMUM_ZOOM = 19;
const TILE_SIZE = 256;

export function registerSavedTileProtocol(files) {
    addProtocol(SAVED_TILE_SCHEME, async ({url}) => {
        const path = url.slice(`${SAVED_TILE_SCHEME}://`.length);
        const bytes = files.findFile(path);
        if (!bytes) {
            // On status 404 MapLibre falls back to a lower zoom, as a phone does.
            throw Object.assign(new Error(`No tile at path '${path}'`), {
                status: 404
            });
        }
        return {data: bytes.slice().buffer};
    });
}

/** The raster sources for MapView's props, bottom first. Without data, saved tiles only. */
export function listTileSources(
    {platformMapType, tileLayers = []},
    {hasData, tileServerUrl}
) {
    const platformLayer = platformMapType && {
        urlTemplate: `${tileServerUrl}/${platformMapType}/{z}/{y}/{x}`,
        tileSize: TILE_SIZE,
        maximumNativeZoom: PLATFORM_MAXIMUM_ZOOM
    };
    return [platformLayer, ...tileLayers]
        .filter(layer => layer && (hasData || layer.directory))
        .map(({directory, urlTemplate, tileSize, maximumNativeZoom}) => ({
            type: 'raster',
            tiles: [
                directory
                    ? `${SAVED_TILE_SCHEME}://${directory}/{z}/{x}/{y}`
                    : urlTemplate
            ],
            tileSize,
            maxzoom: maximumNativeZoom
        }));
}

/** Keeps the map's raster layers equal to a list of sources. */
export function createTileRenderer(map) {
    let sourcesKey = null;
    let layerIds = [];

    function setSources(sources) {
        const key = JSON.stringify(sources);
        if (key === sourcesKey) {
            return;
        }
        sourcesKey = key;
        layerIds.forEach(id => map.removeLayer(id).removeSource(id));

        layerIds = sources.map((source, index) => {
            const id = `tiles-${index}`;
            map.addLayer({
                id,
                type: 'raster',
                source,
                paint: {'raster-fade-duration': 0}
            });
            return id;
        });
    }

    return {setSources};
}
