import React from 'react';
import {useTranslation} from 'react-i18next';

import {Dialog} from '../../../components';

const ClearLineDialog = ({isVisible, onConfirm, onClose}) => {
    const {t} = useTranslation();

    const handleConfirm = () => {
        onClose();
        onConfirm();
    };

    return (
        <Dialog
            isVisible={isVisible}
            title={t('Clear the A-B line?')}
            message={t(
                'The lines and the lightbar go away. Your coverage stays.'
            )}
            actions={[
                {
                    label: t('Clear line'),
                    variant: 'danger',
                    onPress: handleConfirm
                },
                {label: t('Keep line'), variant: 'neutral', onPress: onClose}
            ]}
            onClose={onClose}
        />
    );
};

export default ClearLineDialog;
