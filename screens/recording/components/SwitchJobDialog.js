import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useJob from '../../../hooks/useJob';
import {
    selectDrive,
    selectIsDriveRecording
} from '../../../reducers/boundary_drive_reducer';
import {selectRecordingJobId} from '../../../reducers/recording_reducer';
import {describeDrive} from '../../../utils/describeDrive';
import {Dialog} from '../../components';

const SwitchJobDialog = ({job, onConfirm, onClose}) => {
    const {t} = useTranslation();
    const {job: recordingJob} = useJob(useSelector(selectRecordingJobId));
    const drive = useSelector(state =>
        selectIsDriveRecording(state) ? selectDrive(state) : null
    );

    return (
        <Dialog
            isVisible
            title={
                drive
                    ? t('A boundary is recording')
                    : t('Another job is recording')
            }
            message={t('Pause {{otherName}} and record {{name}} instead?', {
                otherName: drive
                    ? describeDrive(drive)
                    : recordingJob?.name ?? t('that job'),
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
