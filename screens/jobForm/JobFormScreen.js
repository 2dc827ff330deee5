import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {createJobQuery} from '../../hooks/jobQueries';
import useQuery from '../../hooks/useQuery';
import {selectPreferences} from '../../reducers/preferences_reducer';
import {groupPassesByDay} from '../../utils/record/days';
import {Button, EmptyState, LoadingState, Screen} from '../components';
import JobForm from './components/JobForm';
import {getEditValues, getNewValues, getRepeatValues} from './jobValues';

/** `sourceJob` is the job with `jobId` or, without one, the last job. */
const FORM_SOURCES_QUERY = createJobQuery(async ({jobs}, jobId) => {
    const sourceJob = jobId
        ? await jobs.getJob(jobId)
        : (await jobs.listJobs({limit: 1}))[0];
    return {
        sourceJob,
        days: groupPassesByDay(jobId ? await jobs.listPasses(jobId) : []),
        suggestions: await jobs.getSuggestions()
    };
});

function selectMode({jobId, templateJobId}) {
    if (jobId) {
        return {title: 'Edit Job', getValues: getEditValues};
    }
    return templateJobId
        ? {title: 'Repeat Job', getValues: getRepeatValues}
        : {title: 'New Job', getValues: getNewValues};
}

/** Edits the job `jobId`, or creates one, from the details of `templateJobId` if given. */
const JobFormScreen = ({navigation, route}) => {
    const {t} = useTranslation();
    const preferences = useSelector(selectPreferences);
    const {jobId, templateJobId} = route.params ?? {};
    const sourceJobId = jobId ?? templateJobId;
    const {
        value: sources,
        status,
        retry
    } = useQuery(FORM_SOURCES_QUERY, sourceJobId);
    const {title, getValues} = selectMode({jobId, templateJobId});

    if (sources && (sources.sourceJob || !sourceJobId)) {
        return (
            <JobForm
                title={t(title)}
                job={jobId ? sources.sourceJob : null}
                days={sources.days}
                initialValues={getValues(
                    sources.sourceJob,
                    preferences,
                    sources.days
                )}
                suggestions={sources.suggestions}
            />
        );
    }
    return (
        <Screen title={t(title)} onBack={navigation.goBack}>
            {status === 'loading' ? (
                <LoadingState label={t('Opening the form…')} />
            ) : (
                <EmptyState
                    icon="alert-outline"
                    title={t('The form did not open')}
                    hint={t('Try again, or go back to your jobs.')}>
                    <Button label={t('Try again')} onPress={retry} />
                </EmptyState>
            )}
        </Screen>
    );
};

export default JobFormScreen;
