import React from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../components';

// Translation keys.
const MESSAGE_BY_CODE = {
    storageFull:
        'This phone is out of storage. Free some space, then try again.',
    coverageFailed:
        'The area of this job is not calculated. Tap Calculate again on the job, or export its GPS points as CSV.'
};
const GENERAL_MESSAGE = 'That did not work. Your jobs are safe. Try again.';

const ExportError = ({errorCode}) => {
    const {t} = useTranslation();

    return (
        <Banner
            tone="error"
            title={t('The file was not shared')}
            message={t(MESSAGE_BY_CODE[errorCode] ?? GENERAL_MESSAGE)}
        />
    );
};

export default ExportError;
