import {useState} from 'react';

import useAction from '../../../hooks/useAction';
import useServices from '../../../hooks/useServices';
import {ApplicationError} from '../../../utils/ApplicationError';
import {logError} from '../../../utils/logError';
import {getImportErrorMessage} from '../importErrorMessages';
import useAbortController from '../../../hooks/useAbortController';

const START = {step: 'start'};

/**
 * Picks and reads a file. `state.step` is 'start', 'reading' (with `progress`), 'refused' (with
 * `message`) or 'read' (with `items`); all but the first have the `fileName`.
 */
export default function useBoundaryFile() {
    const {fieldImport} = useServices();
    const {createSignal, abortTask} = useAbortController();
    const [state, setState] = useState(START);

    async function readFile(file) {
        const signal = createSignal();
        const setStep = (step, members) => {
            if (!signal.aborted) {
                setState({step, fileName: file.name, ...members});
            }
        };
        const onProgress = progress => setStep('reading', {progress});
        onProgress(0);
        try {
            const items = await fieldImport.previewFile(file, {
                signal,
                onProgress
            });
            setStep('read', {items});
        } catch (error) {
            if (!(error instanceof ApplicationError)) {
                logError(`Reading ${file.name} failed`, error);
            }
            setStep('refused', {
                message:
                    getImportErrorMessage(error) ??
                    getImportErrorMessage({code: 'unreadableFile'})
            });
        }
    }

    const chooseFileAction = useAction(async () => {
        const file = await fieldImport.pickFile();
        if (file) {
            // Not awaited: a stalled cloud download must not block the choice of another file.
            readFile(file);
        }
    });

    return {
        state,
        chooseFileAction,
        cancelImport() {
            abortTask();
            setState(START);
        }
    };
}
