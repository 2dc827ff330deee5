import {useRef, useState} from 'react';

import {getGeneralErrorMessage} from '../utils/getGeneralErrorMessage';
import {logError} from '../utils/logError';
import {showErrorToast} from './showToast';

/**
 * Wraps an asynchronous command for a control. A call made while one is
 * pending is ignored. A failure goes to `showError`: `getErrorMessage(error)`
 * when that returns text, otherwise a general message. Pass the returned
 * `onProgress` to a service to fill `progress`.
 */
export default function useAction(
    command,
    {getErrorMessage, showError = showErrorToast} = {}
) {
    const isPendingRef = useRef(false);
    const [isPending, setIsPending] = useState(false);
    const [progress, setProgress] = useState(0);

    const runCommand = async (...commandArguments) => {
        if (isPendingRef.current) {
            return;
        }
        isPendingRef.current = true;
        setIsPending(true);
        setProgress(0);
        try {
            await command(...commandArguments);
        } catch (error) {
            const message = getErrorMessage?.(error);
            if (!message) {
                logError('Action failed', error);
            }
            showError(message ?? getGeneralErrorMessage(error));
        } finally {
            isPendingRef.current = false;
            setIsPending(false);
        }
    };

    return {run: runCommand, isPending, progress, onProgress: setProgress};
}
