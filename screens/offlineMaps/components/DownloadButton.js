import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {formatBytes} from '../../../utils/format';
import {Button, Dialog} from '../../components';

/** Download, with a question first when it is large. `plan` is null without a position. */
const DownloadButton = ({plan, isPending, onDownload}) => {
    const {t} = useTranslation();
    const [isConfirmationVisible, setIsConfirmationVisible] = useState(false);
    const closeConfirmation = () => setIsConfirmationVisible(false);

    const handleConfirm = () => {
        closeConfirmation();
        onDownload();
    };

    return (
        <>
            <Button
                icon="download"
                label={t('Download')}
                isDisabled={!plan || plan.errorCode !== null}
                isPending={isPending}
                onPress={() =>
                    plan.isLarge ? setIsConfirmationVisible(true) : onDownload()
                }
            />
            {plan && (
                <Dialog
                    isVisible={isConfirmationVisible}
                    title={t('Download about {{size}}?', {
                        size: formatBytes(plan.downloadBytes)
                    })}
                    message={t(
                        'On mobile data this can use much of your plan. You can cancel at any time and keep what is saved.'
                    )}
                    onClose={closeConfirmation}
                    actions={[
                        {
                            label: t('Start download'),
                            onPress: handleConfirm
                        },
                        {
                            label: t('Not now'),
                            variant: 'neutral',
                            onPress: closeConfirmation
                        }
                    ]}
                />
            )}
        </>
    );
};

export default DownloadButton;
