import {useSelector} from 'react-redux';

import {
    selectAppliedSections,
    selectManualSections
} from '../../../reducers/recording_reducer';
import {getSectionWidthsM} from '../../../utils/sections';

/** The widths of the job's sections, and their states by hand and after automatic shut-off. */
export default function useBoom(job) {
    return {
        widthsM: getSectionWidthsM(job),
        manualStates: useSelector(state => selectManualSections(state, job)),
        appliedStates: useSelector(state => selectAppliedSections(state, job))
    };
}
