import Config from 'react-native-config';
import {version} from '../app.json';

const USGS_TILE_URL =
    'https://basemap.nationalmap.gov/arcgis/rest/services/USGSImageryOnly/MapServer/tile/{z}/{y}/{x}';

const readSetting = name => Config[name]?.trim() || null;

export const hasGoogleMapsKey = () =>
    readSetting('GOOGLE_MAPS_API_KEY') !== null;

/** Reads the values that the native build took from `.env`. */
export function readConfiguration() {
    return {
        serverUrl: readSetting('SERVER_URL')?.replace(/\/+$/, '') ?? null,
        mapboxToken: readSetting('MAPBOX_TOKEN'),
        storeUrl: readSetting('STORE_URL'),
        aerialTileUrl: readSetting('AERIAL_TILE_URL') ?? USGS_TILE_URL,
        appVersion: version
    };
}
