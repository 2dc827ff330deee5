import React from 'react';
import {useSelector} from 'react-redux';

import {selectFix} from '../../../../reducers/location_reducer';
import MapShapes from '../../../map/MapShapes';
import {selectLiveFix} from '../../selectors';
import {buildVehicleShapes} from '../../shapes';

const VehicleShapes = ({widthM, zoom}) => {
    const fix = useSelector(selectFix);
    const isLive = useSelector(state => selectLiveFix(state) !== null);

    return (
        fix && (
            <MapShapes {...buildVehicleShapes({fix, widthM, zoom, isLive})} />
        )
    );
};

export default VehicleShapes;
