import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getTank} from '../../utils/record/tank';
import {canEnterUsage, summarizeUsage} from '../../utils/record/usage';
import {Banner, Button} from '../components';
import UsageSheet from './components/UsageSheet';

/** An inline offer after Finish, for a job with a tank. It blocks nothing. `passes` is null while loading. */
const UsagePrompt = ({job, passes, hasJustFinished}) => {
    const {t} = useTranslation();
    // Answering the weather's offer ends `hasJustFinished`, but not this one.
    const [isOffered, setIsOffered] = useState(hasJustFinished);
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    if (
        !isOffered ||
        !passes ||
        getTank(job)?.problem !== null ||
        !canEnterUsage(job) ||
        summarizeUsage(job, passes)
    ) {
        return null;
    }
    return (
        <Banner
            icon="gauge"
            title={t('How much did it really take?')}
            message={t('The record then shows the actual rate.')}
            onDismiss={() => setIsOffered(false)}>
            <Button
                variant="outline"
                label={t('Enter left or used')}
                onPress={() => setIsSheetVisible(true)}
            />
            {isSheetVisible && (
                <UsageSheet
                    job={job}
                    passes={passes}
                    onClose={() => setIsSheetVisible(false)}
                />
            )}
        </Banner>
    );
};

export default UsagePrompt;
