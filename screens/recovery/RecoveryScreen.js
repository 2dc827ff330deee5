import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useAction from '../../hooks/useAction';
import useServices from '../../hooks/useServices';
import {selectRecordingJobId} from '../../reducers/recording_reducer';
import {Button, EmptyState, Screen} from '../components';

const RecoveryScreen = ({onReset}) => {
    const {t} = useTranslation();
    const {recorder} = useServices();
    const isRecording = useSelector(selectRecordingJobId) !== null;
    const pauseAction = useAction(() => recorder.pauseRecording());

    return (
        <Screen
            title="Swathline"
            footer={<Button label={t('Back to my jobs')} onPress={onReset} />}>
            <EmptyState
                icon="refresh"
                title={t('This screen could not be shown')}
                hint={
                    isRecording
                        ? t('Your job is still recording and nothing was lost.')
                        : t('Your jobs are saved and nothing was lost.')
                }>
                {isRecording && (
                    <Button
                        variant="warning"
                        icon="pause"
                        label={t('Pause')}
                        onPress={pauseAction.run}
                    />
                )}
            </EmptyState>
        </Screen>
    );
};

export default RecoveryScreen;
