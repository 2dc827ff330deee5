import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {createGuidance} from '../../../geometry/guidance';
import {
    createGuidanceLine,
    shiftGuidanceLine
} from '../../../geometry/guidanceLine';
import useAction from '../../../hooks/useAction';
import useServices from '../../../hooks/useServices';
import {selectFix} from '../../../reducers/location_reducer';

/** The job's A-B guidance, or the point A that waits for its B, and their commands. */
export default function useGuidance({id: jobId, guidanceLine, widthM}) {
    const {t} = useTranslation();
    const {jobs} = useServices();
    const store = useStore();
    const [pointA, setPointA] = useState(null);
    const getFix = () => selectFix(store.getState());

    // Each read of the job gives a new line object; an equal one must not
    // reset the active line and the direction of travel.
    const lineJson = JSON.stringify(guidanceLine);
    const guidance = useMemo(() => {
        const line = JSON.parse(lineJson);
        return line && createGuidance({line, widthM});
    }, [lineJson, widthM]);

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
