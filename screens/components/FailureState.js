import React from 'react';
import {useTranslation} from 'react-i18next';

import Button from './Button';
import EmptyState from './EmptyState';

/** Stored data could not be read. `title` says which. */
const FailureState = ({title, hint, onRetry}) => {
    const {t} = useTranslation();

    return (
        <EmptyState
            icon="alert"
            title={title}
            hint={hint ?? t('Nothing was erased.')}>
            <Button
                variant="outline"
                label={t('Try again')}
                onPress={onRetry}
            />
        </EmptyState>
    );
};

export default FailureState;
