import React, {memo, useEffect, useState} from 'react';
import {useStore} from 'react-redux';

import {getDistance} from '../../../../geometry/polygons/vectors';
import {logError} from '../../../../utils/logError';
import {runSteps} from '../../../../utils/runSteps';
import {palette} from '../../../components';
import MapShapes, {Z_INDEXES} from '../../../map/MapShapes';
import {selectSteering} from '../../../driving/selectors';

const INDEX_OFFSETS = [0, -1, 1, -2, 2, -3, 3];
// The lines are built again after this share of their radius has been driven.
const TRAVEL_RADII = 1 / 3;
// Leaves most of a frame to the lightbar and the camera.
const SLICE_MS = 6;

function* buildPolylines(guidance, steering) {
    const polylines = [];
    for (const indexOffset of INDEX_OFFSETS) {
        const isActive = indexOffset === 0;
        const name = isActive ? 'active' : `neighbor${indexOffset}`;
        const pieces = yield* guidance.buildLine(steering, indexOffset);
        pieces.forEach((coordinates, index) =>
            polylines.push({
                id: `guidance-${name}-${index}`,
                coordinates,
                color: isActive ? palette.guidance : palette.guidanceInactive,
                width: isActive ? 3 : 1.5,
                isDashed: !isActive,
                zIndex: Z_INDEXES.lines
            })
        );
    }
    return polylines;
}

const isOutdated = (drawn, steering, radiusM) =>
    drawn === null ||
    drawn.lineIndex !== steering.lineIndex ||
    drawn.location.isRetained !== steering.location.isRetained ||
    getDistance(drawn.point, steering.point) > TRAVEL_RADII * radiusM;

/** The active line and its neighbors near the machine, built in time slices. */
const GuidanceShapes = ({guidance}) => {
    const store = useStore();
    const [polylines, setPolylines] = useState([]);

    useEffect(() => {
        let drawnSteering = null;
        let isBuilding = false;
        let isCurrent = true;

        async function updateLines() {
            const steering = selectSteering(store.getState(), guidance);
            if (
                isBuilding ||
                !steering ||
                !isOutdated(drawnSteering, steering, guidance.drawingRadiusM)
            ) {
                return;
            }
            isBuilding = true;
            drawnSteering = steering;
            const builtPolylines = await runSteps(
                buildPolylines(guidance, steering),
                {
                    sliceMs: SLICE_MS
                }
            ).catch(error => {
                logError('The guidance lines were not built', error);
                return [];
            });
            isBuilding = false;
            if (isCurrent) {
                setPolylines(builtPolylines);
                updateLines();
            }
        }

        updateLines();
        const unsubscribe = store.subscribe(updateLines);
        return () => {
            isCurrent = false;
            unsubscribe();
        };
    }, [store, guidance]);

    return <MapShapes polylines={polylines} />;
};

export default memo(GuidanceShapes);
