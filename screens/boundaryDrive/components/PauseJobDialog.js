import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useJob from '../../../hooks/useJob';
import {selectRecordingJobId} from '../../../reducers/recording_reducer';
import {Dialog} from '../../components';

const PauseJobDialog = ({onConfirm, onClose}) => {
    const {t} = useTranslation();
    const {job} = useJob(useSelector(selectRecordingJobId));

    return (
        <Dialog
            isVisible
            title={t('A job is recording')}
            message={t('Pause {{name}} and record this boundary instead?', {
                name: job?.name ?? t('that job')
            })}
            actions={[
                {label: t('Pause it and start'), onPress: onConfirm},
                {label: t('Cancel'), variant: 'neutral', onPress: onClose}
            ]}
            onClose={onClose}
        />
    );
};

export default PauseJobDialog;
