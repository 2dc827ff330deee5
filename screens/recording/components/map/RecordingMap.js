import React from 'react';
import {StyleSheet} from 'react-native';

import FieldMap from '../../../map/FieldMap';
import {buildPointAMarker, buildResumeMarker} from '../../../driving/shapes';
import FieldShapes from './FieldShapes';
import FlagShapes from './FlagShapes';
import GuidanceShapes from './GuidanceShapes';
import JobVehicleShapes from './JobVehicleShapes';
import MarkerShapes from './MarkerShapes';
import PaintShapes from './PaintShapes';

/** Each group of shapes reads the fix itself, so a fix never renders the map. */
const RecordingMap = ({
    job,
    camera,
    fieldLayers,
    guidance,
    pointA,
    resumePoint,
    padding
}) => (
    <FieldMap
        ref={camera.mapRef}
        initialCamera={camera.initialCamera}
        padding={padding}
        onUserGesture={camera.handleUserGesture}
        onCameraChange={camera.handleCameraChange}
        style={StyleSheet.absoluteFill}>
        {fieldLayers.boundary && (
            <FieldShapes job={job} fieldLayers={fieldLayers} />
        )}
        <PaintShapes jobId={job.id} />
        {guidance && <GuidanceShapes guidance={guidance} />}
        <FlagShapes
            job={job}
            zoom={camera.zoom}
            mapHeadingDeg={camera.headingDeg}
        />
        {pointA && (
            <MarkerShapes
                position={pointA}
                zoom={camera.zoom}
                buildMarker={buildPointAMarker}
            />
        )}
        {resumePoint && (
            <MarkerShapes
                position={resumePoint}
                implement={job.implement}
                zoom={camera.zoom}
                buildMarker={buildResumeMarker}
            />
        )}
        <JobVehicleShapes job={job} zoom={camera.zoom} />
    </FieldMap>
);

export default RecordingMap;
