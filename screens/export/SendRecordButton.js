import React, {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import useServices from '../../hooks/useServices';
import {Button, showToast} from '../components';
import {getExportErrorMessage} from './exportErrorMessages';
import useExport from './hooks/useExport';

/** Opens the share sheet with the job's record as a PDF. */
const SendRecordButton = ({job, style}) => {
    const {t} = useTranslation();
    const services = useServices();
    const {startExport, isPending, errorCode} = useExport((jobId, options) =>
        services.exports.exportJob(jobId, 'pdf', options)
    );

    useEffect(() => {
        if (errorCode) {
            showToast({
                tone: 'error',
                message: getExportErrorMessage(errorCode)
            });
        }
    }, [errorCode]);

    return (
        <Button
            icon="send"
            label={t('Send record')}
            isPending={isPending}
            onPress={() => startExport(job.id)}
            style={style}
        />
    );
};

export default SendRecordButton;
