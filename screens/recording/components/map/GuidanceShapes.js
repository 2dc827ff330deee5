import React, {memo} from 'react';
import {shallowEqual, useSelector} from 'react-redux';

import {selectFix} from '../../../../reducers/location_reducer';
import MapShapes from '../../../map/MapShapes';
import {buildGuidanceLines} from '../../shapes';

// The lines are rebuilt after this much travel, not at every fix.
const EXTENT_STEP_M = 500;

function selectExtent(state, guidance) {
    const fix = selectFix(state);
    const {lineIndex = 0, alongM = 0} = fix ? guidance.getSteering(fix) : {};
    // Adding 0 turns -0 into 0.
    const stepCount = Math.round(alongM / EXTENT_STEP_M) + 0;
    return {lineIndex, alongM: stepCount * EXTENT_STEP_M};
}

const GuidanceShapes = ({guidance}) => {
    const {line, widthM} = guidance;
    const extent = useSelector(
        state => selectExtent(state, guidance),
        shallowEqual
    );

    return (
        <MapShapes polylines={buildGuidanceLines({line, widthM, ...extent})} />
    );
};

export default memo(GuidanceShapes);
