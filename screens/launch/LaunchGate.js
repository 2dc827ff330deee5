import React, {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {logError} from '../../utils/logError';
import {Button, EmptyState, LoadingState, Screen} from '../components';

const HINT_BY_ERROR_CODE = {
    databaseTooNew:
        'They were saved by a newer Swathline. Update the app to open them.',
    storageFull:
        'This phone is out of storage. Free some space, then try again.'
};
const GENERAL_HINT =
    'Nothing was erased. Try again, and restart the phone if this keeps happening.';

/** Shows its children once `launchServices` has resolved, and offers a retry if it fails. */
const LaunchGate = ({launchServices, children}) => {
    const {t} = useTranslation();
    const [result, setResult] = useState({status: 'loading'});

    useEffect(() => {
        if (result.status === 'loading') {
            launchServices().then(
                () => setResult({status: 'ready'}),
                error => {
                    logError('Launch failed', error);
                    setResult({status: 'failed', errorCode: error.code});
                }
            );
        }
    }, [launchServices, result.status]);

    if (result.status === 'ready') {
        return children;
    }

    return (
        <Screen title="Swathline">
            {result.status === 'loading' ? (
                <LoadingState label={t('Opening your jobs')} />
            ) : (
                <EmptyState
                    icon="alert"
                    title={t('Your jobs did not open')}
                    hint={t(
                        HINT_BY_ERROR_CODE[result.errorCode] ?? GENERAL_HINT
                    )}>
                    <Button
                        label={t('Try again')}
                        onPress={() => setResult({status: 'loading'})}
                    />
                </EmptyState>
            )}
        </Screen>
    );
};

export default LaunchGate;
