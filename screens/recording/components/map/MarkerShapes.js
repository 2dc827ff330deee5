import React, {useMemo} from 'react';

import MapShapes from '../../../map/MapShapes';
import useGlidingPose from '../../../driving/useGlidingPose';
import {locateImplementAtPose} from '../../../driving/poseSelectors';
import {buildLeaderLine} from '../../../driving/shapes';

/** A marker at `position`, joined by a dashed line to `implement` or, without one, to the vehicle. */
const MarkerShapes = ({position, implement, zoom, buildMarker}) => {
    const pose = useGlidingPose();
    const marker = useMemo(
        () => buildMarker(position, zoom),
        [buildMarker, position, zoom]
    );

    return (
        <MapShapes
            polygons={[marker]}
            polylines={
                pose
                    ? [
                          buildLeaderLine(
                              locateImplementAtPose(pose, implement),
                              position,
                              marker
                          )
                      ]
                    : []
            }
        />
    );
};

export default MarkerShapes;
