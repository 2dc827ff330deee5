import React from 'react';
import {useSelector} from 'react-redux';

import {selectLiveFix} from '../../reducers/location_reducer';
import MapShapes from '../map/MapShapes';
import useGlidingPose from './useGlidingPose';
import {buildVehicleShapes} from './buildVehicleShapes';

const VehicleShapes = ({implement, sections = [], zoom}) => {
    const pose = useGlidingPose();
    const isLive = useSelector(state => selectLiveFix(state) !== null);

    return (
        pose && (
            <MapShapes
                {...buildVehicleShapes({
                    pose,
                    implement,
                    sections,
                    zoom,
                    isLive
                })}
            />
        )
    );
};

export default VehicleShapes;
