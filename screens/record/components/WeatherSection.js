import React, {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';

import useUnits from '../../../hooks/useUnits';
import {
    WEATHER_PHASE_LABELS,
    WEATHER_SOURCE_LABELS,
    formatWeather
} from '../../../utils/record/formatRecord';
import {formatDateTime} from '../../../utils/time';
import {
    Card,
    Divider,
    ListRow,
    SectionHeading,
    palette
} from '../../components';
import {canAddObservation} from '../../jobForm/weatherValues';
import WeatherSheet from './WeatherSheet';

const SOURCE_ICONS = {
    typed: 'pencil-outline',
    forecast: 'weather-partly-cloudy'
};

const WeatherSection = ({job, days}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const [sheetProps, setSheetProps] = useState(null);

    const describeReading = ({source, observedAt, utcOffsetMinutes}) =>
        `${t(WEATHER_SOURCE_LABELS[source])} · ${formatDateTime(
            observedAt,
            utcOffsetMinutes
        )}`;

    return (
        <>
            <SectionHeading>{t('Weather')}</SectionHeading>
            <Card isFlush>
                {job.weatherReadings.map((reading, index) => (
                    <Fragment key={index}>
                        <ListRow
                            icon={SOURCE_ICONS[reading.source]}
                            title={`${t(
                                WEATHER_PHASE_LABELS[reading.phase]
                            )}: ${formatWeather(reading, units)}`}
                            description={describeReading(reading)}
                            onPress={() => setSheetProps({reading})}
                        />
                        <Divider />
                    </Fragment>
                ))}
                {canAddObservation(job) && (
                    <ListRow
                        icon="plus"
                        title={t('Add a weather reading')}
                        color={palette.primary}
                        trailing={null}
                        onPress={() =>
                            setSheetProps({
                                phase:
                                    job.status === 'finished' ? 'end' : 'start'
                            })
                        }
                    />
                )}
            </Card>
            {sheetProps && (
                <WeatherSheet
                    job={job}
                    days={days}
                    onClose={() => setSheetProps(null)}
                    {...sheetProps}
                />
            )}
        </>
    );
};

export default WeatherSection;
