import {useSelector} from 'react-redux';

import useServices from '../../hooks/useServices';
import {selectLiveTotals} from '../../reducers/coverage_reducer';
import {
    selectDropReason,
    selectNotices,
    selectRecordingJobId,
    selectStorageError
} from '../../reducers/recording_reducer';
import useTankAlert from '../tank/useTankAlert';
import useFlagAlert from './hooks/useFlagAlert';
import useRoadAlert from './hooks/useRoadAlert';

// Titles and messages are translation keys.
const STORAGE_ALERTS = {
    storageFull: {
        title: 'Storage is full',
        message:
            'New coverage is not saved yet. Free some space, and keep Swathline running.'
    },
    writeFailed: {
        title: 'Saving failed',
        message:
            'New coverage is not saved yet. Keep Swathline running while it tries again.'
    }
};
const COVERAGE_FAILED_ALERT = {
    id: 'coverageFailed',
    tone: 'error',
    icon: 'calculator-variant-outline',
    title: 'The area shown is incomplete',
    message:
        'Your drive is still saved. It is calculated again at Pause or Finish.'
};
export const DROP_MESSAGES = {
    accuracy: 'GPS is too inaccurate. Give the phone a clear view of the sky.',
    frozen: 'The GPS position is stuck. Check your receiver, or restart its app.',
    jump: 'GPS positions jump farther than you can drive. Check your receiver.',
    slow: 'You are moving too slowly. This ground is painted once you speed up.',
    sparse: 'GPS updates come too rarely. Turn off battery saving.',
    time: 'GPS times are out of order. Check your receiver, or restart its app.'
};
const NOTICE_ALERTS = {
    receiverLost: {
        icon: 'bluetooth-off',
        title: 'GPS accuracy dropped',
        message: 'Check that your receiver is on and connected.'
    },
    pointLimitReached: {
        icon: 'pause-circle-outline',
        title: 'This job is full',
        message: 'Recording is paused. Finish it, then start a new job.'
    },
    backgroundUnavailable: {
        icon: 'cellphone-lock',
        title: 'Keep Swathline on screen',
        message: 'Recording may stop if you leave or lock the phone.'
    }
};

/** The recorder's alerts, most urgent first, as Alert props with an `id`. */
export default function useAlerts(shownJobId) {
    const {recorder} = useServices();
    const storageError = useSelector(selectStorageError);
    const flagAlert = useFlagAlert();
    const roadAlert = useRoadAlert(shownJobId);
    const tankAlert = useTankAlert(shownJobId);
    const dropReason = useSelector(selectDropReason);
    const notices = useSelector(selectNotices);
    const hasCoverageFailed = useSelector(
        state =>
            selectLiveTotals(state, selectRecordingJobId(state))
                ?.hasCoverageFailed
    );

    const storageAlert = storageError && {
        id: storageError,
        tone: 'error',
        icon: 'content-save-alert-outline',
        ...STORAGE_ALERTS[storageError]
    };
    const dropAlert = dropReason && {
        id: 'fixesDropped',
        tone: 'error',
        icon: 'map-marker-alert-outline',
        title: 'Not painting',
        message: DROP_MESSAGES[dropReason]
    };
    const noticeAlerts = notices.map(({id, code}) => ({
        id: `notice-${id}`,
        ...NOTICE_ALERTS[code],
        onDismiss: () => recorder.dismissNotice(id)
    }));

    return [
        flagAlert,
        storageAlert,
        dropAlert,
        hasCoverageFailed && COVERAGE_FAILED_ALERT,
        roadAlert,
        tankAlert,
        ...noticeAlerts
    ].filter(Boolean);
}
