import React from 'react';
import {useTranslation} from 'react-i18next';

import {JOB_QUERY, OUTLINE_QUERY} from '../../hooks/jobQueries';
import useJobFlags from '../../hooks/useJobFlags';
import useQuery from '../../hooks/useQuery';
import {EmptyState, MapScreen, Screen} from '../components';
import BoundaryMap from '../fields/BoundaryMap';
import JobUnavailable from '../jobs/JobUnavailable';
import FlagList from './components/FlagList';

const NO_COVERAGE = [];

/** The flags of a job that has no field, on the outline of its coverage. */
const JobFlagsScreen = ({navigation, route}) => {
    const {t} = useTranslation();
    const {jobId} = route.params;
    const jobQuery = useQuery(JOB_QUERY, jobId);
    const flagsQuery = useJobFlags({id: jobId});
    const outline = useQuery(OUTLINE_QUERY, jobId).value;

    const missingQuery = [jobQuery, flagsQuery].find(query => !query.value);

    if (missingQuery) {
        return (
            <JobUnavailable
                status={missingQuery.status}
                onRetry={missingQuery.retry}
            />
        );
    }

    const job = jobQuery.value;
    const flags = flagsQuery.value;
    const area = {name: job.name, boundary: outline?.covered ?? NO_COVERAGE};
    const screenProps = {
        title: t('Flags in {{name}}', {name: job.name}),
        onBack: navigation.goBack
    };

    return flags.length === 0 ? (
        <Screen {...screenProps}>
            <EmptyState
                icon="flag-outline"
                title={t('No flags')}
                hint={t('Tap Flag while you record to mark a spot.')}
            />
        </Screen>
    ) : (
        <MapScreen
            {...screenProps}
            isMapPinned
            map={<BoundaryMap hasFlagNumbers field={area} flags={flags} />}>
            <FlagList flags={flags} />
        </MapScreen>
    );
};

export default JobFlagsScreen;
