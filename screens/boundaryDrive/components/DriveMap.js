import React, {useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {
    buildAreaPolygons,
    buildDot,
    buildReferenceLines
} from '../../boundary/mapShapes';
import {palette} from '../../components';
import FieldMap from '../../map/FieldMap';
import MapShapes, {Z_INDEXES} from '../../map/MapShapes';
import VehicleShapes from '../../driving/VehicleShapes';
import EdgePointer from './EdgePointer';

function buildTrackShapes(positions, zoom) {
    const start = {
        id: 'lap-start',
        position: positions[0],
        radiusPx: 9,
        zoom,
        fillColor: palette.goodSignal
    };
    const track = {
        id: 'lap-track',
        coordinates: positions,
        color: palette.card,
        width: 2,
        zIndex: Z_INDEXES.lines
    };
    return {polygons: [buildDot(start)], polylines: [track]};
}

/** The lap's `positions` and the `boundary` that they give, beside the saved boundary of `field`. */
const DriveMap = ({camera, field, positions, boundary, edge}) => {
    const fieldLines = useMemo(
        () => buildReferenceLines(field ? [field.boundary] : []),
        [field]
    );
    const polygons = useMemo(
        () => buildAreaPolygons('boundary', boundary),
        [boundary]
    );
    const [lon, lat] = positions.at(-1) ?? [];
    // Without a fix the map opens on the lap, and moves to the machine with the first one.
    const initialCamera =
        positions.length > 0
            ? {lat, lon, zoom: camera.zoom, headingDeg: 0}
            : camera.initialCamera;

    return (
        <FieldMap
            ref={camera.mapRef}
            initialCamera={initialCamera}
            onUserGesture={camera.handleUserGesture}
            onCameraChange={camera.handleCameraChange}
            style={StyleSheet.absoluteFill}>
            <MapShapes polygons={polygons} polylines={fieldLines} />
            {positions.length > 1 && (
                <MapShapes {...buildTrackShapes(positions, camera.zoom)} />
            )}
            <EdgePointer edge={edge} zoom={camera.zoom} />
            <VehicleShapes zoom={camera.zoom} />
        </FieldMap>
    );
};

export default DriveMap;
