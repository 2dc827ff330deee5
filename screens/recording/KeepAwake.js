import {useEffect} from 'react';
import {useSelector} from 'react-redux';

import useAdapters from '../../hooks/useAdapters';
import {selectRecordingJobId} from '../../reducers/recording_reducer';

/** Keeps the display awake while a job records, whichever screen is in front. */
const KeepAwake = () => {
    const {keepAwake} = useAdapters();
    const isRecording = useSelector(selectRecordingJobId) !== null;

    useEffect(() => {
        if (!isRecording) {
            return undefined;
        }
        keepAwake.activate();
        return () => keepAwake.deactivate();
    }, [keepAwake, isRecording]);

    return null;
};

export default KeepAwake;
