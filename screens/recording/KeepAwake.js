import {useEffect} from 'react';
import {useSelector} from 'react-redux';

import useAdapters from '../../hooks/useAdapters';
import {selectIsDriveRecording} from '../../reducers/boundary_drive_reducer';
import {selectDownloadingAreaId} from '../../reducers/offline_maps_reducer';
import {selectRecordingJobId} from '../../reducers/recording_reducer';

/**
 * Keeps the display awake while a job or a boundary records, and while a map
 * downloads, which locking an iPhone would suspend.
 */
const KeepAwake = () => {
    const {keepAwake} = useAdapters();
    const isNeeded = useSelector(
        state =>
            selectRecordingJobId(state) !== null ||
            selectIsDriveRecording(state) ||
            selectDownloadingAreaId(state) !== null
    );

    useEffect(() => {
        if (!isNeeded) {
            return undefined;
        }
        keepAwake.acquireWakeLock();
        return () => keepAwake.releaseWakeLock();
    }, [keepAwake, isNeeded]);

    return null;
};

export default KeepAwake;
