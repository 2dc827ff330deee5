import React, {memo, useMemo} from 'react';
import {useSelector} from 'react-redux';

import {OUTLINE_QUERY} from '../../../../hooks/jobQueries';
import useQuery from '../../../../hooks/useQuery';
import MapShapes from '../../../map/MapShapes';
import {buildBoundaryLines, buildUnderlayPolygons} from '../../fieldShapes';
import {selectTotal} from '../../../driving/selectors';

// What is left costs as much as the job's outline, so it is not read at each fix.
const REMAINING_REFRESH_INTERVAL_S = 30;

const REMAINING_QUERY = {
    read: ({coverage}, {jobId}) => coverage.getRemainingOutline(jobId),
    keepsPreviousValue: true
};

const BoundaryShapes = memo(({boundary}) => (
    <MapShapes polylines={buildBoundaryLines(boundary)} />
));

const UnderlayShapes = memo(({coordinates = [], layer}) => (
    <MapShapes polygons={buildUnderlayPolygons(coordinates, layer)} />
));

const PreviousJobShapes = ({jobId}) => {
    const outline = useQuery(OUTLINE_QUERY, jobId).value;

    return (
        <UnderlayShapes coordinates={outline?.covered} layer="previousJob" />
    );
};

const RemainingShapes = ({job: {id: jobId, status}}) => {
    const intervalIndex = useSelector(state =>
        Math.floor(
            selectTotal(state, jobId, 'durationS') /
                REMAINING_REFRESH_INTERVAL_S
        )
    );
    const argument = useMemo(
        () => ({jobId, status, intervalIndex}),
        [jobId, status, intervalIndex]
    );
    const coordinates = useQuery(REMAINING_QUERY, argument).value ?? undefined;

    return <UnderlayShapes coordinates={coordinates} layer="remaining" />;
};

/** The job's boundary, and the layers of its field that are switched on. */
const FieldShapes = ({job, fieldLayers}) => (
    <>
        {fieldLayers.isPreviousJobVisible && (
            <PreviousJobShapes jobId={fieldLayers.previousJob.id} />
        )}
        {fieldLayers.isRemainingVisible && <RemainingShapes job={job} />}
        <BoundaryShapes boundary={fieldLayers.boundary} />
    </>
);

export default FieldShapes;
