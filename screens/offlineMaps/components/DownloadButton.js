import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {formatBytes} from '../../../utils/format';
import {Button, Dialog} from '../../components';

/** Download, with a question first when it is large. `plan` is null without a position. */
const DownloadButton = ({plan, isPending, onDownload}) => {
    const {t} = useTranslation();
    const [isQuestionVisible, setIsQuestionVisible] = useState(false);
    const closeQuestion = () => setIsQuestionVisible(false);

    const handleConfirm = () => {
        closeQuestion();
        onDownload();
    };

    return (
        <>
            <Button
                icon="download"
                label={t('Download')}
                isDisabled={!plan || plan.refusal !== null}
                isPending={isPending}
                onPress={() =>
                    plan.isLarge ? setIsQuestionVisible(true) : onDownload()
                }
            />
            {plan && (
                <Dialog
                    isVisible={isQuestionVisible}
                    title={t('Download about {{size}}?', {
                        size: formatBytes(plan.downloadBytes)
                    })}
                    message={t(
                        'On mobile data this can use much of your plan. You can cancel at any time and keep what is saved.'
                    )}
                    onClose={closeQuestion}
                    actions={[
                        {
                            label: t('Start download'),
                            onPress: handleConfirm
                        },
                        {
                            label: t('Not now'),
                            variant: 'neutral',
                            onPress: closeQuestion
                        }
                    ]}
                />
            )}
        </>
    );
};

export default DownloadButton;
