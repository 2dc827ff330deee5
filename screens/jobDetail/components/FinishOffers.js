import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {canEnterUsage, summarizeUsage} from '../../../utils/record/usage';
import {Banner} from '../../components';
import {canAddObservation} from '../../jobForm/weatherValues';
import EndWeatherButton from '../../record/EndWeatherButton';
import UsageButton from '../../tank/UsageButton';

/** What the user can add to the record right after Finish. One who logs loads is asked at once what is left. */
const FinishOffers = ({job, passes, onDismiss}) => {
    const {t} = useTranslation();
    const [hasAddedWeather, setHasAddedWeather] = useState(false);
    const [hasAskedUsage, setHasAskedUsage] = useState(false);
    const offersWeather = !hasAddedWeather && canAddObservation(job);
    const offersUsage = canEnterUsage(job) && !summarizeUsage(job, passes);

    if (job.status !== 'finished' || !(offersWeather || offersUsage)) {
        return null;
    }
    return (
        <Banner
            tone="success"
            title={t('Job finished')}
            message={t('Anything to add to its record?')}
            onDismiss={onDismiss}>
            {offersUsage && (
                <UsageButton
                    job={job}
                    passes={passes}
                    label={t('Enter the amount used')}
                    isInitiallyOpen={job.loads.length > 0 && !hasAskedUsage}
                    onClose={() => setHasAskedUsage(true)}
                />
            )}
            {offersWeather && (
                <EndWeatherButton
                    job={job}
                    passes={passes}
                    onSaved={() => setHasAddedWeather(true)}
                />
            )}
        </Banner>
    );
};

export default FinishOffers;
