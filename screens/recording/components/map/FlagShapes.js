import React, {memo, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';

import {wrapDegrees} from '../../../../geometry/ellipsoid';
import useJobFlags from '../../../../hooks/useJobFlags';
import MapShapes from '../../../map/MapShapes';
import {buildFlagMarker} from '../../fieldShapes';
import {selectMachineHeadingDeg} from '../../../driving/poseSelectors';

// The flags are rebuilt after a turn of this much, not at every fix.
const MAXIMUM_TILT_DEG = 15;

/** `mapHeadingDeg` is null while the map turns with the machine. */
const FlagShapes = ({job, zoom, mapHeadingDeg}) => {
    const flags = useJobFlags(job).value;
    const [previousHeadingDeg, setPreviousHeadingDeg] = useState(0);
    const headingDeg = useSelector(state => {
        const currentDeg =
            mapHeadingDeg ??
            selectMachineHeadingDeg(state) ??
            previousHeadingDeg;
        const tiltDeg = Math.abs(wrapDegrees(currentDeg - previousHeadingDeg));
        return tiltDeg > MAXIMUM_TILT_DEG ? currentDeg : previousHeadingDeg;
    });
    const polygons = useMemo(
        () => flags?.map(flag => buildFlagMarker(flag, {zoom, headingDeg})),
        [flags, zoom, headingDeg]
    );

    if (headingDeg !== previousHeadingDeg) {
        setPreviousHeadingDeg(headingDeg);
    }

    return <MapShapes polygons={polygons} />;
};

export default memo(FlagShapes);
