import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getContainerNames} from '../../utils/record/formatTank';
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
    const tank = getTank(job);

    if (
        !isOffered ||
        !passes ||
        tank?.problem !== null ||
        !canEnterUsage(job) ||
        summarizeUsage(job, passes)
    ) {
        return null;
    }
    return (
        <Banner
            icon="gauge"
            title={t('How much did it really take?')}
            message={t(
                'Enter what is left in the {{tank}}, or the amount used, to record the actual rate.',
                getContainerNames(tank.unit)
            )}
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
