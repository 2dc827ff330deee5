import {useState} from 'react';

import useAction from '../../../hooks/useAction';
import useServices from '../../../hooks/useServices';
import {getAppliedAreaM2} from '../../../utils/record/amounts';

/**
 * Switches the job's automatic shut-off, which recalculates it. `change` is
 * `{hasAutoShutoff, previousAppliedM2}` while the switch can be undone.
 */
export default function useShutoffChange(job) {
    const {jobs} = useServices();
    const [change, setChange] = useState(null);

    const action = useAction(async (hasAutoShutoff, nextChange) => {
        await jobs.updateJob(
            job.id,
            {hasAutoShutoff, isShutoffAnswered: true},
            {onProgress: action.onProgress}
        );
        setChange(nextChange);
    });

    return {
        isPending: action.isPending,
        progress: action.progress,
        // Another control or device can switch it back.
        change: change?.hasAutoShutoff === job.hasAutoShutoff ? change : null,
        setShutoff: hasAutoShutoff =>
            action.run(hasAutoShutoff, {
                hasAutoShutoff,
                previousAppliedM2: getAppliedAreaM2(job)
            }),
        undoChange: () => action.run(!change.hasAutoShutoff, null),
        dismissChange: () => setChange(null)
    };
}
