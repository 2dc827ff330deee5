import React, {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {selectLiveFix} from '../../../reducers/location_reducer';
import {buildDot, buildReferenceLines} from '../../boundary/mapShapes';
import {palette} from '../../components';
import MapShapes from '../../map/MapShapes';

// The fields that are drawn change only when the camera enters another cell of this grid.
const CELL_SIZE_DEG = 0.02;

const toCell = degrees => Math.round(degrees / CELL_SIZE_DEG) * CELL_SIZE_DEG;

const isNear = ({west, south, east, north}, lat, lon) =>
    south < lat + CELL_SIZE_DEG &&
    north > lat - CELL_SIZE_DEG &&
    west < lon + CELL_SIZE_DEG &&
    east > lon - CELL_SIZE_DEG;

/** The neighboring fields and the position, which are the only landmarks without imagery. */
const SurroundingShapes = ({fields, camera}) => {
    const fix = useSelector(selectLiveFix);
    const lat = toCell(camera.lat);
    const lon = toCell(camera.lon);
    const lines = useMemo(
        () =>
            buildReferenceLines(
                fields
                    .filter(({bounds}) => isNear(bounds, lat, lon))
                    .map(field => field.outline)
            ),
        [fields, lat, lon]
    );
    const dot =
        fix &&
        buildDot({
            id: 'position',
            position: [fix.lon, fix.lat],
            radiusPx: 8,
            zoom: camera.zoom,
            fillColor: palette.position,
            strokeColor: palette.card
        });

    return (
        <>
            <MapShapes polylines={lines} />
            {dot && <MapShapes polygons={[dot]} />}
        </>
    );
};

export default SurroundingShapes;
