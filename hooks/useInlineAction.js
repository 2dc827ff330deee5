import {useState} from 'react';

import {getCloudErrorMessage} from '../utils/cloudErrorMessages';
import useAction from './useAction';

/**
 * Like `useCloudAction`, but returns an expected failure as `errorMessage`: a form shows it beside
 * its field, and a dialog would hide a toast.
 */
export default function useInlineAction(
    command,
    getErrorMessage = getCloudErrorMessage
) {
    const [errorMessage, setErrorMessage] = useState(null);

    const {run, isPending} = useAction(async (...commandArguments) => {
        setErrorMessage(null);
        try {
            await command(...commandArguments);
        } catch (error) {
            const message = getErrorMessage(error);
            if (!message) {
                throw error;
            }
            setErrorMessage(message);
        }
    });

    return {
        run,
        isPending,
        errorMessage,
        clearError: () => setErrorMessage(null)
    };
}
