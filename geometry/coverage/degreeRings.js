// Rings whose integer x and y are longitude and latitude times `scale`.

export function toDegreeRing(ring, plane, scale) {
    return ring.map(vertex => {
        const {lat, lon} = plane.toPosition(vertex);
        return {x: Math.round(lon * scale), y: Math.round(lat * scale)};
    });
}

/** A closed GeoJSON ring of `[lon, lat]`. */
export function toCoordinates(degreeRing, scale) {
    const coordinates = degreeRing.map(({x, y}) => [x / scale, y / scale]);
    coordinates.push([...coordinates[0]]);
    return coordinates;
}
