import React from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../components';

const ExportError = ({errorCode}) => {
    const {t} = useTranslation();

    return (
        <Banner
            tone="error"
            title={t('The file was not shared')}
            message={
                errorCode === 'storageFull'
                    ? t(
                          'This phone is out of storage. Free some space, then try again.'
                      )
                    : t('That did not work. Your jobs are safe. Try again.')
            }
        />
    );
};

export default ExportError;
