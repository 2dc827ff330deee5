import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import useAction from '../../../hooks/useAction';
import {Banner, Button, Dialog, ProgressBar} from '../../components';

/** A banner whose button, once confirmed, calls `onApply({onProgress})`, which recalculates the job. */
const RecalculationOffer = ({title, message, label, warning, onApply}) => {
    const {t} = useTranslation();
    const [isDialogVisible, setIsDialogVisible] = useState(false);
    const {run, isPending, progress, onProgress} = useAction(() =>
        onApply({onProgress})
    );

    const handleClose = () => setIsDialogVisible(false);
    const handleConfirm = () => {
        handleClose();
        run();
    };

    return (
        <Banner title={title} message={message}>
            {isPending ? (
                <ProgressBar
                    label={t('Recalculating the coverage…')}
                    progress={progress}
                />
            ) : (
                <Button
                    variant="outline"
                    label={label}
                    onPress={() => setIsDialogVisible(true)}
                />
            )}
            <Dialog
                isVisible={isDialogVisible}
                title={t('{{action}}?', {action: label})}
                message={warning}
                actions={[
                    {label: t('Recalculate'), onPress: handleConfirm},
                    {
                        label: t('Cancel'),
                        variant: 'neutral',
                        onPress: handleClose
                    }
                ]}
                onClose={handleClose}
            />
        </Banner>
    );
};

export default RecalculationOffer;
