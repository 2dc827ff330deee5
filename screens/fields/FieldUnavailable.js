import React from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
    Button,
    EmptyState,
    FailureState,
    LoadingState,
    Screen
} from '../components';

/** The whole screen while a field is loading, has failed to load or no longer exists. */
const FieldUnavailable = ({status, onRetry}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();

    return (
        <Screen title={t('Field')} onBack={navigation.goBack}>
            {status === 'loading' && (
                <LoadingState label={t('Opening the field')} />
            )}
            {status === 'failed' && (
                <FailureState
                    title={t('This field did not open')}
                    onRetry={onRetry}
                />
            )}
            {status === 'ready' && (
                <EmptyState
                    icon="trash-can-outline"
                    title={t('This field was deleted')}
                    hint={t(
                        'It may have been deleted on another device. Its jobs are still in your list.'
                    )}>
                    <Button
                        variant="outline"
                        label={t('Back to your fields')}
                        onPress={() =>
                            navigation.popTo('Home', {screen: 'Fields'})
                        }
                    />
                </EmptyState>
            )}
        </Screen>
    );
};

export default FieldUnavailable;
