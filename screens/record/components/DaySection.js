import React, {Fragment} from 'react';
import {useTranslation} from 'react-i18next';

import useUnits from '../../../hooks/useUnits';
import {formatArea, formatDuration} from '../../../utils/format';
import {formatEndTime} from '../../../utils/record/formatRecord';
import {formatDate, formatTime, formatUtcOffset} from '../../../utils/time';
import {Card, Divider, SectionHeading} from '../../components';
import FigureRow from './FigureRow';

const DaySection = ({job, days}) => {
    const {t} = useTranslation();
    const units = useUnits();

    const listDetails = day => [
        t('{{from}} to {{to}}', {
            from: formatTime(day.startedAt, day.utcOffsetMinutes),
            to: formatEndTime(day)
        }),
        t(
            job.enteredWork
                ? '{{duration}} · {{zone}}'
                : '{{duration}} recorded · {{zone}}',
            {
                duration: formatDuration(day.durationS),
                zone: formatUtcOffset(day.utcOffsetMinutes)
            }
        )
    ];

    return (
        <>
            <SectionHeading>{t('Dates and times')}</SectionHeading>
            <Card>
                {days.map((day, index) => (
                    <Fragment key={day.date}>
                        {index > 0 && <Divider />}
                        <FigureRow
                            title={formatDate(
                                day.startedAt,
                                day.utcOffsetMinutes
                            )}
                            details={listDetails(day)}
                            figure={
                                !job.hasCoverageFailed &&
                                formatArea(day.areaM2, units)
                            }
                            caption={
                                job.enteredWork
                                    ? t('Area entered')
                                    : t('Area covered')
                            }
                        />
                    </Fragment>
                ))}
            </Card>
        </>
    );
};

export default DaySection;
