import {createObservable} from '../../utils/createObservable';

const isSignalAbsent = ({signal}) => signal === 'lost' || signal === 'disabled';

/**
 * The recorder's published state. It vibrates when something begins that needs
 * the operator, who is watching the field.
 */
export function createRecorderState({
    openJobs,
    passWriter,
    location,
    vibration
}) {
    const observable = createObservable({
        recordingJobId: null,
        isRoadOfferVisible: false,
        recoveredJobId: null,
        notices: [],
        ...openJobs.getState(),
        ...passWriter.getState()
    });
    const {getState, setState} = observable;
    let nextNoticeId = 1;
    let wasSignalAbsent = false;

    openJobs.subscribe(setState);
    passWriter.subscribe(({storageError}) => {
        if (storageError && !getState().storageError) {
            vibration.vibrate();
        }
        setState({storageError});
    });
    location.subscribe(locationState => {
        const isAbsent = isSignalAbsent(locationState);
        if (isAbsent && !wasSignalAbsent && getState().recordingJobId) {
            vibration.vibrate();
        }
        wasSignalAbsent = isAbsent;
    });

    return {
        ...observable,

        setRoadOfferVisible(isRoadOfferVisible) {
            if (isRoadOfferVisible && !getState().isRoadOfferVisible) {
                vibration.vibrate();
            }
            setState({isRoadOfferVisible});
        },

        /** Does nothing while a notice with the same code is showing. */
        addNotice(code) {
            const {notices} = getState();
            if (!notices.some(notice => notice.code === code)) {
                vibration.vibrate();
                setState({notices: [...notices, {id: nextNoticeId++, code}]});
            }
        },

        dismissNotice: id =>
            setState({
                notices: getState().notices.filter(notice => notice.id !== id)
            })
    };
}
