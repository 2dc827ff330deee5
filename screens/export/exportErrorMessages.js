import {t} from 'i18next';

// Translation keys.
const MESSAGE_BY_CODE = {
    nothingRecorded: 'Nothing recorded',
    storageFull:
        'This phone is out of storage. Free some space, then try again.',
    noFields: 'This field was deleted.',
    coverageFailed:
        'The area of this job is not calculated. Tap Calculate again on the job, or export its GPS points as CSV.'
};
const GENERAL_MESSAGE = 'That did not work. Your jobs are safe. Try again.';

export const getExportErrorMessage = errorCode =>
    t(MESSAGE_BY_CODE[errorCode] ?? GENERAL_MESSAGE);
