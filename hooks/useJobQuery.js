import {useEffect, useState} from 'react';

import {logError} from '../utils/logError';
import useServices from './useServices';

/**
 * Reads something about a job, and again after each change to that job. The
 * previous value stays until the next one arrives.
 *
 * @param read `(services, jobId, {onProgress}) => Promise`, defined at module level
 * @returns `{value, status: 'loading'|'ready'|'failed', progress, retry}`
 */
export default function useJobQuery(jobId, read) {
    const services = useServices();
    const [result, setResult] = useState({value: null, status: 'loading'});
    const [progress, setProgress] = useState(0);
    const [attemptCount, setAttemptCount] = useState(0);

    useEffect(() => {
        let latestRequestId = 0;

        const refresh = async () => {
            const requestId = ++latestRequestId;
            try {
                const value = await read(services, jobId, {
                    onProgress: setProgress
                });
                if (requestId === latestRequestId) {
                    setResult({value, status: 'ready'});
                }
            } catch (error) {
                if (requestId === latestRequestId) {
                    logError(`Reading job ${jobId} failed`, error);
                    setResult({value: null, status: 'failed'});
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
    }, [services, jobId, read, attemptCount]);

    return {
        ...result,
        progress,
        retry: () => setAttemptCount(count => count + 1)
    };
}
