import {useNavigation, usePreventRemove} from '@react-navigation/native';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Dialog from './Dialog';

/** Asks before the header's arrow, a back gesture or Android's back button drops typed text. */
const UnsavedChangesDialog = ({hasChanges, isSaving}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState(null);

    usePreventRemove(hasChanges, ({data}) => {
        // A save in progress leaves the form by itself.
        if (!isSaving) {
            setBlockedAction(data.action);
        }
    });

    const handleClose = () => setBlockedAction(null);
    const handleDiscard = () => {
        handleClose();
        navigation.dispatch(blockedAction);
    };

    return (
        <Dialog
            isVisible={blockedAction !== null}
            title={t('Discard your changes?')}
            message={t('What you entered here has not been saved.')}
            actions={[
                {label: t('Keep editing'), onPress: handleClose},
                {
                    label: t('Discard'),
                    variant: 'neutral',
                    onPress: handleDiscard
                }
            ]}
            onClose={handleClose}
        />
    );
};

export default UnsavedChangesDialog;
