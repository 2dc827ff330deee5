import {useState} from 'react';

import useAbortController from '../../../hooks/useAbortController';
import useAction from '../../../hooks/useAction';
import {ApplicationError} from '../../../utils/ApplicationError';
import {logError} from '../../../utils/logError';

/**
 * Runs `exportFile(request, {onProgress, signal})` for a sheet, which it closes
 * after sharing. Unmounting and `cancelExport` cancel it. A failure is returned as `errorCode`,
 * because a toast would be hidden behind the sheet.
 */
export default function useExport(exportFile, {onClose} = {}) {
    const {createSignal, abortTask} = useAbortController();
    const [errorCode, setErrorCode] = useState(null);

    const {run, isPending, progress, onProgress} = useAction(async request => {
        const signal = createSignal();
        setErrorCode(null);
        try {
            await exportFile(request, {onProgress, signal});
            if (!signal.aborted) {
                onClose?.();
            }
        } catch (error) {
            if (!(error instanceof ApplicationError)) {
                logError('Export failed', error);
            }
            setErrorCode(signal.aborted ? null : error.code ?? 'unknown');
        }
    });

    return {
        startExport: run,
        cancelExport: abortTask,
        isPending,
        progress,
        errorCode,
        clearError: () => setErrorCode(null)
    };
}
