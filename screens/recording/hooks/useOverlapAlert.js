import {useEffect} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';

import useUnits from '../../../hooks/useUnits';
import {selectLiveFix} from '../../../reducers/location_reducer';
import {
    overlapWarningChanged,
    selectOverlapWarning
} from '../../../reducers/recording_view_reducer';
import {isOverlapUnreliable} from '../../../utils/accuracy';
import {formatArea} from '../../../utils/format';
import {selectAppliedM2} from '../../driving/selectors';

// The first fixes of a watch are often inaccurate.
const MINIMUM_DURATION_MS = 10000;

/** The alert, raised once for a job, that GPS is too coarse for its width; or null. */
export default function useOverlapAlert(job, isRecording) {
    const {id: jobId, widthM} = job;
    const store = useStore();
    const dispatch = useDispatch();
    const warning = useSelector(state => selectOverlapWarning(state, job));
    const units = useUnits();
    // On a small phone, the alert replaces the totals that have this figure.
    const appliedText = useSelector(state =>
        warning && !warning.isDismissed
            ? formatArea(selectAppliedM2(state, jobId), units)
            : null
    );
    const shouldMonitor = isRecording && warning === null;

    useEffect(() => {
        if (!shouldMonitor) {
            return undefined;
        }
        let unreliableSinceMs = null;
        const unsubscribe = store.subscribe(() => {
            const fix = selectLiveFix(store.getState());
            if (!fix || !isOverlapUnreliable({...fix, widthM})) {
                unreliableSinceMs = null;
                return;
            }
            unreliableSinceMs ??= fix.t;
            if (fix.t - unreliableSinceMs >= MINIMUM_DURATION_MS) {
                unsubscribe();
                dispatch(
                    overlapWarningChanged({jobId, widthM, isDismissed: false})
                );
            }
        });
        return unsubscribe;
    }, [store, dispatch, shouldMonitor, jobId, widthM]);

    if (appliedText === null) {
        return null;
    }
    return {
        id: 'overlapUnreliable',
        icon: 'layers-triple-outline',
        title: 'Overlap is unreliable',
        message:
            'GPS is too coarse for this width. Go by the {{area}} applied.',
        values: {area: appliedText},
        onDismiss: () =>
            dispatch(overlapWarningChanged({...warning, isDismissed: true}))
    };
}
