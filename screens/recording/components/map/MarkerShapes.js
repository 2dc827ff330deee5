import React, {useMemo} from 'react';

import MapShapes from '../../../map/MapShapes';
import useGlidingPose from '../../hooks/useGlidingPose';
import {buildLeaderLine} from '../../shapes';

/** A marker at `position`, joined to the vehicle by a dashed line. */
const MarkerShapes = ({position, zoom, buildMarker}) => {
    const pose = useGlidingPose();
    const marker = useMemo(
        () => buildMarker(position, zoom),
        [buildMarker, position, zoom]
    );

    return (
        <MapShapes
            polygons={[marker]}
            polylines={pose ? [buildLeaderLine(pose, position, marker)] : []}
        />
    );
};

export default MarkerShapes;
