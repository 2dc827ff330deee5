import {useEffect, useRef, useState} from 'react';

import {showErrorToast} from './showToast';
import useAction from './useAction';

/**
 * Like `useAction`, but returns a failure as `errorMessage`: a form shows it beside its field,
 * and a dialog would hide a toast. Once the component has unmounted, a failure becomes a toast.
 */
export default function useInlineAction(command, getErrorMessage) {
    const [errorMessage, setErrorMessage] = useState(null);
    const isMountedRef = useRef(false);

    useEffect(() => {
        isMountedRef.current = true;
        return () => {
            isMountedRef.current = false;
        };
    }, []);

    const clearError = () => setErrorMessage(null);

    const showError = message =>
        isMountedRef.current
            ? setErrorMessage(message)
            : showErrorToast(message);

    const action = useAction(
        (...commandArguments) => {
            clearError();
            return command(...commandArguments);
        },
        {getErrorMessage, showError}
    );

    return {...action, errorMessage, clearError};
}
