import {useEffect, useState} from 'react';
import {useIsFocused} from '@react-navigation/native';

import {logError} from '../utils/logError';
import useServices from './useServices';

const LOADING = {value: null, status: 'loading'};

/**
 * Reads something about a job, and again after each change to that job. The
 * previous value stays until the next one arrives. A screen reads nothing while
 * another is in front, and reads again on focus, since a recording job grows
 * without an event.
 *
 * @param read `(services, jobId, {onProgress}) => Promise`, with a stable identity
 * @returns `{value, status: 'loading'|'ready'|'failed', progress, retry}`
 */
export default function useJobQuery(jobId, read) {
    const services = useServices();
    const isFocused = useIsFocused();
    const [result, setResult] = useState(null);
    const [progress, setProgress] = useState(0);
    const [attemptCount, setAttemptCount] = useState(0);

    useEffect(() => {
        if (!isFocused) {
            return undefined;
        }
        let latestRequestId = 0;

        const refresh = async () => {
            const requestId = ++latestRequestId;
            try {
                const value = await read(services, jobId, {
                    onProgress: setProgress
                });
                if (requestId === latestRequestId) {
                    setResult({jobId, value, status: 'ready'});
                }
            } catch (error) {
                if (requestId === latestRequestId) {
                    logError(`Reading job ${jobId} failed`, error);
                    setResult({jobId, value: null, status: 'failed'});
                }
            }
        };

        refresh();
        const unsubscribe = services.jobs.subscribe(event => {
            // A screen that shows a deleted job is about to close.
            if (event.jobId === jobId && event.type !== 'deleted') {
                refresh();
            }
        });
        return () => {
            latestRequestId = -1;
            unsubscribe();
        };
    }, [services, jobId, read, isFocused, attemptCount]);

    const {value, status} = result && result.jobId === jobId ? result : LOADING;

    return {
        value,
        status,
        progress,
        retry: () => setAttemptCount(count => count + 1)
    };
}
