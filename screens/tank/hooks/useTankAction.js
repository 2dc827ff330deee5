import {useTranslation} from 'react-i18next';

import useInlineAction from '../../../hooks/useInlineAction';
import {LIMITS} from '../../../utils/limits';
import {logError} from '../../../utils/logError';

// Translation keys.
const ERROR_MESSAGES = {
    storageFull:
        'Not saved: this phone is out of storage. Free some space, then try again.',
    loadLimitReached:
        'A job holds up to {{limit}} loads. Finish it, then start a new job for the rest.'
};

/** A command of a sheet, whose failure is returned as `errorMessage`: the sheet would hide a toast. */
export default function useTankAction(command) {
    const {t} = useTranslation();

    return useInlineAction(command, error => {
        if (!ERROR_MESSAGES[error.code]) {
            logError('A tank command failed', error);
        }
        return t(ERROR_MESSAGES[error.code] ?? 'Not saved. Try again.', {
            limit: LIMITS.loadCount
        });
    });
}
