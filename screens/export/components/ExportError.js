import React from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../components';
import {getExportErrorMessage} from '../exportErrorMessages';

const ExportError = ({errorCode}) => {
    const {t} = useTranslation();

    return (
        <Banner
            tone="error"
            title={t('The file was not shared')}
            message={getExportErrorMessage(errorCode)}
        />
    );
};

export default ExportError;
