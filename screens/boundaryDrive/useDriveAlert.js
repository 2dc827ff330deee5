import {useSelector} from 'react-redux';

import {
    selectDriveDropReason,
    selectDriveStorageError,
    selectIsDriveRecording
} from '../../reducers/boundary_drive_reducer';
import {selectSignal} from '../../reducers/location_reducer';
import {DROP_MESSAGES} from '../driving/useAlerts';

// Titles and messages are translation keys.
const STORAGE_ALERTS = {
    storageFull: {
        title: 'Storage is full',
        message:
            'The boundary is not saved yet. Free some space, and keep Swathline running.'
    },
    writeFailed: {
        title: 'Saving failed',
        message:
            'The boundary is not saved yet. Keep Swathline running while it tries again.'
    }
};
const SIGNAL_LOST_ALERT = {
    id: 'driveSignalLost',
    tone: 'error',
    icon: 'crosshairs-off',
    title: 'No GPS',
    message: 'Stop until it returns, or the boundary cuts straight across.'
};

/** The most urgent problem of the boundary drive, as Alert props with an `id`; or null. */
export default function useDriveAlert() {
    const storageError = useSelector(selectDriveStorageError);
    const dropReason = useSelector(selectDriveDropReason);
    const isSignalLost = useSelector(
        state =>
            selectIsDriveRecording(state) &&
            ['lost', 'disabled'].includes(selectSignal(state))
    );

    if (isSignalLost) {
        return SIGNAL_LOST_ALERT;
    }
    if (storageError) {
        return {
            id: 'driveStorageError',
            tone: 'error',
            icon: 'content-save-alert-outline',
            ...STORAGE_ALERTS[storageError]
        };
    }
    return (
        dropReason && {
            id: 'driveFixesDropped',
            tone: 'error',
            icon: 'map-marker-alert-outline',
            title: 'The edge is not being recorded',
            message:
                dropReason === 'slow'
                    ? 'You are moving too slowly.'
                    : DROP_MESSAGES[dropReason]
        }
    );
}
