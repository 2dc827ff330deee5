import isEqual from 'fast-deep-equal';

import {RECEIVER_ACCURACY_M} from '../../utils/accuracy';
import {createObservable} from '../../utils/createObservable';

// Accuracy is degraded when it exceeds both this and a multiple of the receiver's best.
const PHONE_ACCURACY_M = 3;
const DEGRADATION_FACTOR = 3;
const LOSS_DURATION_MS = 10000;

/** Detects accuracy falling from an external receiver's to the phone's own, and its return. */
function createReceiverMonitor({onLoss, onReturn}) {
    let bestAccuracyM = Infinity;
    let degradedSinceMs = null;
    let isLost = false;

    function addFix({t, accuracyM}) {
        if (!(accuracyM > 0)) {
            return;
        }
        if (accuracyM <= RECEIVER_ACCURACY_M) {
            bestAccuracyM = Math.min(bestAccuracyM, accuracyM);
            if (isLost) {
                isLost = false;
                onReturn();
            }
        }
        const limitM = Math.max(
            PHONE_ACCURACY_M,
            DEGRADATION_FACTOR * bestAccuracyM
        );
        if (accuracyM <= limitM) {
            degradedSinceMs = null;
            return;
        }
        degradedSinceMs = Math.min(degradedSinceMs ?? t, t);
        if (t - degradedSinceMs >= LOSS_DURATION_MS) {
            isLost = true;
            bestAccuracyM = Infinity;
            onLoss();
        }
    }

    return {addFix};
}

/**
 * The recorder's published state. It vibrates when something begins that needs
 * the operator, who is watching the field.
 */
export function createRecorderState({
    passWriter,
    boundaryDrive,
    location,
    vibration
}) {
    const observable = createObservable({
        recordingJobId: null,
        dropReason: null,
        // A job has no entry until its points have been examined.
        roadOfferByJobId: {},
        roadRemoval: null,
        flagWarning: null,
        sectionStatesByJobId: {},
        boom: null,
        recoveredJobId: null,
        notices: [],
        ...passWriter.getState()
    });
    const {getState, setState} = observable;
    let nextNoticeId = 1;
    let hasReportedSignalLoss = false;
    let driveState = boundaryDrive.getState();

    /** Whether a job or a boundary drive is recording. */
    const isRecording = () =>
        getState().recordingJobId !== null ||
        boundaryDrive.getState().isRecording;

    /** Does nothing while a notice with the same code is showing. */
    function addNotice(code) {
        const {notices} = getState();
        if (!notices.some(notice => notice.code === code)) {
            vibration.vibrate();
            setState({notices: [...notices, {id: nextNoticeId++, code}]});
        }
    }

    function removeNotices(isMatch) {
        setState({
            notices: getState().notices.filter(notice => !isMatch(notice))
        });
    }

    // It spans passes, since a receiver can also drop out during a Pause.
    const receiverMonitor = createReceiverMonitor({
        onLoss: () => addNotice('receiverLost'),
        onReturn: () => removeNotices(({code}) => code === 'receiverLost')
    });

    location.subscribeToFixes(receiverMonitor.addFix);
    passWriter.subscribe(({storageError}) => {
        if (storageError && !getState().storageError) {
            vibration.vibrate();
        }
        setState({storageError});
    });
    passWriter.subscribeToBoom(boom => {
        if (getState().recordingJobId !== null) {
            setState({boom});
        }
    });
    boundaryDrive.subscribe(nextState => {
        const hasBegun = name => nextState[name] && !driveState[name];
        if (hasBegun('storageError') || hasBegun('dropReason')) {
            vibration.vibrate();
        }
        driveState = nextState;
    });

    location.subscribe(({signal}) => {
        if (!isRecording() || signal === 'good' || signal === 'weak') {
            hasReportedSignalLoss = false;
        } else if (signal !== 'waiting' && !hasReportedSignalLoss) {
            hasReportedSignalLoss = true;
            vibration.vibrate();
        }
    });

    return {
        ...observable,
        isRecording,

        /** @param {import('./createRoadMonitor').RoadOffer|null} offer */
        setRoadOffer(jobId, offer) {
            const {roadOfferByJobId} = getState();
            const previousOffer = roadOfferByJobId[jobId];
            if (offer?.isOngoing && !offer.isDismissed && !previousOffer) {
                vibration.vibrate();
            }
            if (!isEqual(offer, previousOffer)) {
                setState({
                    roadOfferByJobId: {...roadOfferByJobId, [jobId]: offer}
                });
            }
        },

        clearRoadOffer(jobId) {
            const roadOfferByJobId = {...getState().roadOfferByJobId};
            delete roadOfferByJobId[jobId];
            setState({roadOfferByJobId});
        },

        setDropReason(dropReason) {
            if (dropReason && !getState().dropReason) {
                vibration.vibrate();
            }
            setState({dropReason});
        },

        addNotice,
        dismissNotice: id => removeNotices(notice => notice.id === id)
    };
}
