import {useCallback, useState} from 'react';
import {useFocusEffect} from '@react-navigation/native';

import useServices from '../../../hooks/useServices';
import {logError} from '../../../utils/logError';

/** Loads a job's paint whenever the screen comes to the front. */
export default function useOpenJob(jobId) {
    const {recorder} = useServices();
    const [status, setStatus] = useState('loading');
    const [progress, setProgress] = useState(0);

    const openJob = useCallback(() => {
        recorder.openJob(jobId, {onProgress: setProgress}).then(
            () => setStatus('ready'),
            error => {
                logError(`Opening job ${jobId} failed`, error);
                setStatus('failed');
            }
        );
    }, [recorder, jobId]);

    useFocusEffect(openJob);

    return {status, progress, retry: openJob};
}
