import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';

import {buildCourse} from '../../../geometry/guidance/buildCourse';
import {createGuidance} from '../../../geometry/guidance/createGuidance';
import useAction from '../../../hooks/useAction';
import useQuery from '../../../hooks/useQuery';
import useServices from '../../../hooks/useServices';
import {selectLineDraft} from '../../../reducers/line_draft_reducer';
import {ApplicationError} from '../../../utils/ApplicationError';
import {runSteps} from '../../../utils/runSteps';
import {selectSteering} from '../../driving/selectors';

const JOB_GUIDANCE_QUERY = {
    read: ({guidanceLines}, jobId) => guidanceLines.readJobGuidance(jobId),
    subscribe: ({guidanceLines}, jobId, listener) =>
        guidanceLines.subscribe(listener)
};
const COURSE_QUERY = {
    read: (services, argument) =>
        argument && runSteps(buildCourse(argument.line, argument.boundary)),
    keepsPreviousValue: true
};
const NO_GUIDANCE = {lines: [], line: null, shiftM: 0, offeredLine: null};

// Translation keys.
const ERROR_MESSAGES = {
    weakSignal: 'GPS is too weak for a line. Wait for a better signal.',
    notOnPass: 'Line up beside your last pass, then tap Shift.',
    baselineTooShort: 'B is too close to A. Drive farther, then tap B again.',
    curveTooNoisy:
        'GPS jumped too much to give a smooth curve. Under Tools, cancel point A and try again in the open.',
    curveCrossesItself:
        'This curve crosses itself. Under Tools, cancel point A and drive one pass without a loop.',
    arcTooShort:
        'That is too little of the circle to find its center. Keep driving, then tap B again.',
    arcNotRound:
        'That drive is not a circle. Under Tools, cancel point A and follow one wheel track, or set a curve.'
};

/** Each read gives a new line object, but a line's shape never changes: only another id needs another Course. */
function useCourse(line, boundary) {
    const [shownLine, setShownLine] = useState(line);
    if (shownLine?.id !== line?.id) {
        setShownLine(line);
    }
    const argument = useMemo(
        () =>
            shownLine && (boundary || shownLine.kind !== 'boundary')
                ? {line: shownLine, boundary}
                : null,
        [shownLine, boundary]
    );
    return useQuery(COURSE_QUERY, argument).value;
}

/** The job's guidance, or the `draft` that waits for its B; the saved lines; and their commands. */
export default function useGuidance({id: jobId, widthM, implement}, boundary) {
    const {t} = useTranslation();
    const {guidanceLines, lineDraft} = useServices();
    const store = useStore();
    const draft = useSelector(state => selectLineDraft(state, jobId));
    const {lines, line, shiftM, offeredLine} =
        useQuery(JOB_GUIDANCE_QUERY, jobId).value ?? NO_GUIDANCE;
    const course = useCourse(line, boundary);
    const {sideOffsetM, plannedOverlapM} = implement ?? {};
    const guidance = useMemo(
        () =>
            course &&
            createGuidance({
                course,
                job: {widthM, implement: {sideOffsetM, plannedOverlapM}},
                shiftM
            }),
        [course, widthM, sideOffsetM, plannedOverlapM, shiftM]
    );
    const {run} = useAction(command => command(), {
        getErrorMessage: ({code}) =>
            ERROR_MESSAGES[code] && t(ERROR_MESSAGES[code])
    });

    async function shiftLine() {
        const steering = selectSteering(store.getState(), guidance);
        // In a turn or far away, the position says nothing about the drift.
        if (!steering || steering.blankReason) {
            throw new ApplicationError(
                'notOnPass',
                `blankReason is ${steering?.blankReason}`
            );
        }
        await guidanceLines.setShift(jobId, guidance.getShiftM(steering));
    }

    return {
        guidance: draft ? null : guidance,
        draft,
        lines,
        line,
        isShifted: shiftM !== 0,
        offeredLine: draft ? null : offeredLine,
        markA: kind => run(() => lineDraft.startDraft(jobId, kind)),
        cancelA: () => run(lineDraft.cancelDraft),
        markB: () => run(lineDraft.finishDraft),
        createLine: shape => run(() => guidanceLines.createLine(jobId, shape)),
        selectLine: nextLine =>
            run(() => guidanceLines.selectLine(jobId, nextLine)),
        shiftLine: () => run(shiftLine),
        resetShift: () => run(() => guidanceLines.setShift(jobId, 0))
    };
}
