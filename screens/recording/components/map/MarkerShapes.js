import React, {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {selectFix} from '../../../../reducers/location_reducer';
import MapShapes from '../../../map/MapShapes';
import {buildLeaderLine} from '../../shapes';

/** A marker at `position`, joined to the vehicle by a dashed line. */
const MarkerShapes = ({position, zoom, buildMarker}) => {
    const fix = useSelector(selectFix);
    const marker = useMemo(
        () => buildMarker(position, zoom),
        [buildMarker, position, zoom]
    );

    return (
        <MapShapes
            polygons={[marker]}
            polylines={fix ? [buildLeaderLine(fix, position, marker)] : []}
        />
    );
};

export default MarkerShapes;
