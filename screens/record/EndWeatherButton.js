import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {groupPassesByDay} from '../../utils/record/days';
import {Button} from '../components';
import WeatherSheet from './components/WeatherSheet';

const EndWeatherButton = ({job, passes, onSaved}) => {
    const {t} = useTranslation();
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    return (
        <>
            <Button
                variant="outline"
                icon="weather-windy"
                label={t('Add end weather')}
                onPress={() => setIsSheetVisible(true)}
            />
            {isSheetVisible && (
                <WeatherSheet
                    job={job}
                    days={groupPassesByDay(passes)}
                    phase="end"
                    onSaved={onSaved}
                    onClose={() => setIsSheetVisible(false)}
                />
            )}
        </>
    );
};

export default EndWeatherButton;
