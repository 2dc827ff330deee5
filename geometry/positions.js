// Stored geometry has GeoJSON's `[lon, lat]` positions; measurements take `{lat, lon}`.

export const toLatLon = ([lon, lat]) => ({lat, lon});

export const toPosition = ({lat, lon}) => [lon, lat];
