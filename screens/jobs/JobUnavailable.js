import React from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {FailureState, LoadingState, Screen} from '../components';

/** The whole screen while a job is loading, has failed to load or does not exist. */
const JobUnavailable = ({status, onRetry}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();

    return (
        <Screen title={t('Job')} onBack={navigation.goBack}>
            {status === 'loading' ? (
                <LoadingState label={t('Opening the job')} />
            ) : (
                <FailureState
                    title={t('This job did not open')}
                    hint={t('Try again, or go back to your jobs.')}
                    onRetry={onRetry}
                />
            )}
        </Screen>
    );
};

export default JobUnavailable;
