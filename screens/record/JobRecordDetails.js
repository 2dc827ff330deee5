import React from 'react';
import {useTranslation} from 'react-i18next';

import {formatShutoff} from '../../utils/record/formatImplement';
import {formatEquipment, formatRate} from '../../utils/record/formatRecord';
import {summarizeJob} from '../../utils/record/summarizeJob';
import {AppText, Card, DetailList, SectionHeading} from '../components';
import SaveMixButton from '../implements/SaveMixButton';
import TankRecord from '../tank/TankRecord';
import DaySection from './components/DaySection';
import ProductSection from './components/ProductSection';
import ReentryBanner from './components/ReentryBanner';
import WeatherSection from './components/WeatherSection';

/** The job's record, as headings and cards for a column with a gap. */
const JobRecordDetails = ({job, passes}) => {
    const {t} = useTranslation();
    const summary = summarizeJob(job, passes);
    const rows = [
        // The header has room for one line of the name.
        {label: t('Job'), value: job.name},
        {label: t('Implement'), value: formatEquipment(job)},
        {label: t('Automatic shut-off'), value: formatShutoff(job)},
        {label: t('Crop'), value: job.crop},
        {label: t('Target pest'), value: job.targetPest},
        {
            label: t('Spray volume'),
            value: formatRate(job.sprayVolume, job.sprayVolumeUnit)
        },
        {label: t('Customer'), value: job.customer},
        {label: t('Operator'), value: job.operator},
        {label: t('License number'), value: job.licenseNumber}
    ];

    return (
        <>
            {summary.reentryAt && <ReentryBanner job={job} summary={summary} />}
            <Card>
                <DetailList rows={rows} />
            </Card>
            {job.products.length > 0 && (
                <ProductSection job={job} summary={summary} />
            )}
            <SaveMixButton details={job} />
            <TankRecord job={job} passes={passes} summary={summary} />
            {summary.days.length > 0 && (
                <DaySection job={job} days={summary.days} />
            )}
            <WeatherSection job={job} days={summary.days} />
            {job.notes ? (
                <>
                    <SectionHeading>{t('Notes')}</SectionHeading>
                    <Card>
                        <AppText selectable>{job.notes}</AppText>
                    </Card>
                </>
            ) : null}
        </>
    );
};

export default JobRecordDetails;
