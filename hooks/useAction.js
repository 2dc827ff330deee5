import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {showToast} from './showToast';
import {logError} from '../utils/logError';

/**
 * Wraps an asynchronous command for a control. A call made while one is
 * pending is ignored. A failure becomes a toast: `getErrorMessage(error)`
 * when that returns text, otherwise a general message. Pass the returned
 * `onProgress` to a service to fill `progress`.
 */
export default function useAction(command, {getErrorMessage} = {}) {
    const {t} = useTranslation();
    const isPendingRef = useRef(false);
    const [isPending, setIsPending] = useState(false);
    const [progress, setProgress] = useState(0);

    const getGeneralMessage = error =>
        error.code === 'storageFull'
            ? t(
                  'This phone is out of storage. Free some space, then try again.'
              )
            : t('That did not work. Your jobs are safe. Try again.');

    const run = async (...commandArguments) => {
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
            showToast({
                tone: 'error',
                message: message ?? getGeneralMessage(error)
            });
        } finally {
            isPendingRef.current = false;
            setIsPending(false);
        }
    };

    return {run, isPending, progress, onProgress: setProgress};
}
