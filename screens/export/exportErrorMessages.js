import {t} from 'i18next';

import {getGeneralErrorMessage} from '../../utils/getGeneralErrorMessage';

// Translation keys.
const MESSAGE_BY_CODE = {
    nothingRecorded: 'Nothing recorded',
    noFields: 'This field was deleted.',
    coverageFailed:
        'The area of this job is not calculated. Tap Calculate again on the job, or export its GPS points as CSV.'
};

export const getExportErrorMessage = code =>
    MESSAGE_BY_CODE[code]
        ? t(MESSAGE_BY_CODE[code])
        : getGeneralErrorMessage({code});
