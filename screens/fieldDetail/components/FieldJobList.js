import React, {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import useAdapters from '../../../hooks/useAdapters';
import useJobTotals from '../../../hooks/useJobTotals';
import {FIELD_JOBS_QUERY} from '../../../hooks/fieldQueries';
import useQuery from '../../../hooks/useQuery';
import {IMPLEMENT_TYPES} from '../../../utils/implementTypes';
import {formatShare, getFieldTotals} from '../../../utils/record/fieldTotals';
import {joinTexts} from '../../../utils/record/formatRecord';
import {
    AppText,
    Banner,
    Button,
    Card,
    getBadgeStatus,
    JOB_STATUSES,
    ListRow,
    palette,
    SectionHeading
} from '../../components';
import {describeDates, describeProducts} from '../describeJob';

const PAGE_SIZE = 20;

const FieldJobRow = ({job}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {clock} = useAdapters();
    const totals = useJobTotals(job);
    const status = getBadgeStatus(job);
    const share =
        job.status !== 'draft' &&
        !totals.hasCoverageFailed &&
        getFieldTotals(job.field, totals);

    return (
        <Card isFlush>
            <ListRow
                icon={IMPLEMENT_TYPES[job.implementType].icon}
                title={describeProducts(job)}
                description={joinTexts(
                    [
                        describeDates(job, clock.getTime()),
                        share &&
                            t('{{share}} of the field', {
                                share: formatShare(share.coveredShare)
                            }),
                        status !== 'finished' && t(JOB_STATUSES[status].label)
                    ],
                    ' · '
                )}
                onPress={() =>
                    navigation.navigate('JobDetail', {jobId: job.id})
                }
            />
        </Card>
    );
};

const FieldJobList = ({fieldId}) => {
    const {t} = useTranslation();
    const {value: jobs, status, retry} = useQuery(FIELD_JOBS_QUERY, fieldId);
    const [limit, setLimit] = useState(PAGE_SIZE);

    return (
        <>
            <SectionHeading>{t('Jobs')}</SectionHeading>
            {status === 'failed' && (
                <Banner tone="error" message={t('Your jobs did not open')}>
                    <Button
                        variant="outline"
                        label={t('Try again')}
                        onPress={retry}
                    />
                </Banner>
            )}
            {jobs?.length === 0 && (
                <Card>
                    <AppText color={palette.secondaryText}>
                        {t('No jobs in this field yet.')}
                    </AppText>
                </Card>
            )}
            {jobs?.slice(0, limit).map(job => (
                <FieldJobRow key={job.id} job={job} />
            ))}
            {jobs?.length > limit && (
                <Button
                    variant="plain"
                    label={t('Show older jobs')}
                    onPress={() => setLimit(limit + PAGE_SIZE)}
                />
            )}
        </>
    );
};

export default FieldJobList;
