import React from 'react';

import {getDestination} from '../../../geometry/measure';
import {buildDot} from '../../boundary/mapShapes';
import {palette} from '../../components';
import MapShapes, {Z_INDEXES} from '../../map/MapShapes';
import useGlidingPose from '../../driving/useGlidingPose';

/** A line from the machine to where the edge is taken to be. */
const EdgePointer = ({edge: {side, offsetM}, zoom}) => {
    const pose = useGlidingPose();

    if (!pose || pose.headingDeg === null) {
        return null;
    }
    const {lat, lon} = getDestination(
        pose,
        offsetM,
        pose.headingDeg + (side === 'right' ? 90 : -90)
    );
    const line = {
        id: 'edge-pointer',
        coordinates: [
            [pose.lon, pose.lat],
            [lon, lat]
        ],
        color: palette.card,
        width: 4,
        zIndex: Z_INDEXES.lines
    };
    const dot = buildDot({
        id: 'edge-point',
        position: [lon, lat],
        radiusPx: 7,
        zoom,
        fillColor: palette.guidance
    });
    return <MapShapes polygons={[dot]} polylines={[line]} />;
};

export default EdgePointer;
