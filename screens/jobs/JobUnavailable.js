import React from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button, EmptyState, LoadingState, Screen} from '../components';

/** The whole screen while a job is loading, has failed to load or does not exist. */
const JobUnavailable = ({status, onRetry}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();

    return (
        <Screen title={t('Job')} onBack={navigation.goBack}>
            {status === 'loading' ? (
                <LoadingState label={t('Opening the job')} />
            ) : (
                <EmptyState
                    icon="alert"
                    title={t('This job did not open')}
                    hint={t('Try again, or go back to your jobs.')}>
                    <Button
                        variant="outline"
                        label={t('Try again')}
                        onPress={onRetry}
                    />
                </EmptyState>
            )}
        </Screen>
    );
};

export default JobUnavailable;
