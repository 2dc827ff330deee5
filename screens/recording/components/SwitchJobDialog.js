import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useJob from '../../../hooks/useJob';
import {selectRecordingJobId} from '../../../reducers/recording_reducer';
import {Dialog} from '../../components';

const SwitchJobDialog = ({job, onConfirm, onClose}) => {
    const {t} = useTranslation();
    const {job: recordingJob} = useJob(useSelector(selectRecordingJobId));

    return (
        <Dialog
            isVisible
            title={t('Another job is recording')}
            message={t('Pause {{otherName}} and record {{name}} instead?', {
                otherName: recordingJob?.name ?? t('that job'),
                name: job.name
            })}
            actions={[
                {label: t('Pause it and start'), onPress: onConfirm},
                {label: t('Cancel'), variant: 'neutral', onPress: onClose}
            ]}
            onClose={onClose}
        />
    );
};

export default SwitchJobDialog;
