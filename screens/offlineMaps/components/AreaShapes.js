import React, {memo} from 'react';

import {getAreaProgress} from '../../../geometry/offlineAreas';
import MapShapes from '../../map/MapShapes';
import {
    buildOutlineShape,
    buildPositionShape,
    buildSavedShape
} from '../areaShapes';
import {isPartial} from '../describeArea';

// The props are primitives, so that progress redraws one circle, once a percent.
const SavedShape = memo(area => (
    <MapShapes polygons={[buildSavedShape(area)]} />
));
const OutlineShape = memo(area => (
    <MapShapes polygons={[buildOutlineShape(area)]} />
));
const PositionShape = memo(({position, zoom}) => (
    <MapShapes polygons={[buildPositionShape(position, zoom)]} />
));

const getCircle = ({centerLat, centerLon, radiusMi}) => ({
    centerLat,
    centerLon,
    radiusMi
});

const AreaShapes = ({areas, outlinedArea, position, zoom}) => (
    <>
        {areas.map(area => (
            <SavedShape
                key={area.id}
                id={area.id}
                percent={Math.ceil(100 * getAreaProgress(area))}
                isPartial={isPartial(area)}
                {...getCircle(area)}
            />
        ))}
        {outlinedArea && <OutlineShape {...getCircle(outlinedArea)} />}
        {position && <PositionShape position={position} zoom={zoom} />}
    </>
);

export default AreaShapes;
