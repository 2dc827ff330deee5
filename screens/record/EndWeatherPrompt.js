import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {groupPassesByDay} from '../../utils/record/days';
import {Banner, Button} from '../components';
import {canAddObservation} from '../jobForm/weatherValues';
import WeatherSheet from './components/WeatherSheet';

/** An inline offer after Finish. It blocks nothing, and can be dismissed or ignored. */
const EndWeatherPrompt = ({job, passes, isVisible, onClose}) => {
    const {t} = useTranslation();
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    if (!isVisible || job.status !== 'finished' || !canAddObservation(job)) {
        return null;
    }
    return (
        <Banner
            tone="success"
            icon="weather-windy"
            title={t('Job finished')}
            message={t('Add the weather at the end to its record?')}
            onDismiss={onClose}>
            <Button
                variant="outline"
                label={t('Add end weather')}
                onPress={() => setIsSheetVisible(true)}
            />
            {isSheetVisible && (
                <WeatherSheet
                    job={job}
                    days={groupPassesByDay(passes)}
                    phase="end"
                    onSaved={onClose}
                    onClose={() => setIsSheetVisible(false)}
                />
            )}
        </Banner>
    );
};

export default EndWeatherPrompt;
