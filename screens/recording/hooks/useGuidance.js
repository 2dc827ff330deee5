import {useMemo, useState} from 'react';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector, useStore} from 'react-redux';

import {createGuidance} from '../../../geometry/guidance';
import {
    createGuidanceLine,
    shiftGuidanceLine
} from '../../../geometry/guidanceLine';
import useAction from '../../../hooks/useAction';
import useServices from '../../../hooks/useServices';
import {selectFix} from '../../../reducers/location_reducer';
import {
    pointAChanged,
    selectPointA
} from '../../../reducers/recording_view_reducer';

/** Returns the earlier object for as long as `value` is deeply equal to it. */
function useStableValue(value) {
    const [stableValue, setStableValue] = useState(value);
    const sharedValue = copyWithStructuralSharing(stableValue, value);
    if (sharedValue !== stableValue) {
        setStableValue(sharedValue);
    }
    return sharedValue;
}

/** The job's A-B guidance, or the point A that waits for its B, and their commands. */
export default function useGuidance(
    {id: jobId, guidanceLine, widthM},
    boundary
) {
    const {t} = useTranslation();
    const {jobs} = useServices();
    const store = useStore();
    const dispatch = useDispatch();
    const pointA = useSelector(state => selectPointA(state, jobId));
    const setPointA = position =>
        dispatch(pointAChanged({jobId, pointA: position}));
    const getFix = () => selectFix(store.getState());

    // Each read of the job gives a new line object; an equal one must not
    // reset the active line and the direction of travel.
    const line = useStableValue(guidanceLine);
    const guidance = useMemo(
        () => line && createGuidance({line, widthM, boundary}),
        [line, widthM, boundary]
    );

    const markB = useAction(
        () => jobs.setGuidanceLine(jobId, createGuidanceLine(pointA, getFix())),
        {
            getErrorMessage: error =>
                error.code === 'baselineTooShort'
                    ? t('B is too close to A. Drive farther, then tap B again.')
                    : undefined
        }
    );
    const shiftLine = useAction(() =>
        jobs.setGuidanceLine(
            jobId,
            shiftGuidanceLine(guidance.line, widthM, getFix())
        )
    );
    const clearLine = useAction(async () => {
        setPointA(null);
        await jobs.setGuidanceLine(jobId, null);
    });

    return {
        guidance,
        pointA: guidance ? null : pointA,
        markA: () => setPointA(getFix()),
        cancelA: () => setPointA(null),
        markB: markB.run,
        shiftLine: shiftLine.run,
        clearLine: clearLine.run
    };
}
