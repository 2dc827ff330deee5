import React from 'react';
import {useSelector} from 'react-redux';

import {selectLiveFix} from '../../../../reducers/location_reducer';
import MapShapes from '../../../map/MapShapes';
import useGlidingPose from '../../hooks/useGlidingPose';
import {buildVehicleShapes} from '../../shapes';

const VehicleShapes = ({widthM, zoom}) => {
    const pose = useGlidingPose();
    const isLive = useSelector(state => selectLiveFix(state) !== null);

    return (
        pose && (
            <MapShapes {...buildVehicleShapes({pose, widthM, zoom, isLive})} />
        )
    );
};

export default VehicleShapes;
