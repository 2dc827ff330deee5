import React, {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {JOB_QUERY} from '../../hooks/jobQueries';
import useAdapters from '../../hooks/useAdapters';
import useQuery from '../../hooks/useQuery';
import {selectPreferences} from '../../reducers/preferences_reducer';
import {groupPassesByDay} from '../../utils/record/days';
import {Button, EmptyState, LoadingState, Screen} from '../components';
import JobForm from './components/JobForm';
import {toEnteredWorkValues} from './enteredWorkValues';
import {getEditValues, getNewValues, getRepeatValues} from './jobValues';

/**
 * `sourceJob` is the job with `jobId` or, without one, the last job. `field` is the
 * present version of that job's field, or else the one with `fieldId`; it may be null.
 * `implement` and `mix` are likewise that job's; without a `jobId`, the implement is the last one.
 */
const FORM_SOURCES_QUERY = {
    async read(services, {jobId, fieldId}) {
        const {jobs, fields, mixes} = services;
        const sourceJob = jobId
            ? await jobs.getJob(jobId)
            : (await jobs.listJobs({limit: 1}))[0];
        const sourceFieldId = jobId ? sourceJob?.fieldId : fieldId;
        const savedImplements = await services.implements.listImplements();
        const savedMixes = await mixes.listMixes();
        return {
            sourceJob,
            savedImplements,
            savedMixes,
            implement: jobId
                ? savedImplements.find(({id}) => id === sourceJob?.implementId)
                : await services.implements.findLastImplement(),
            mix: savedMixes.find(({id}) => id === sourceJob?.mixId),
            field: sourceFieldId ? await fields.getField(sourceFieldId) : null,
            hasFields: (await fields.listFields()).length > 0,
            days: groupPassesByDay(jobId ? await jobs.listPasses(jobId) : []),
            suggestions: await jobs.getSuggestions()
        };
    },
    subscribe: (services, {jobId}, listener) =>
        JOB_QUERY.subscribe(services, jobId, listener)
};

function selectMode({jobId, templateJobId, isEntered}) {
    if (isEntered) {
        return {
            title: 'Enter a Job',
            getValues: jobId ? getEditValues : getNewValues
        };
    }
    if (jobId) {
        return {title: 'Edit Job', getValues: getEditValues};
    }
    return templateJobId
        ? {title: 'Repeat Job', getValues: getRepeatValues}
        : {title: 'New Job', getValues: getNewValues};
}

/**
 * Edits the job `jobId`, or creates one, from the details of `templateJobId` or in the field
 * `fieldId` if given. With `isEntered`, the user enters its times and area in place of a drive.
 */
const JobFormScreen = ({navigation, route}) => {
    const {t} = useTranslation();
    const preferences = useSelector(selectPreferences);
    const {clock} = useAdapters();
    const {jobId, templateJobId, fieldId, isEntered} = route.params ?? {};
    const sourceJobId = jobId ?? templateJobId;
    const sourceIds = useMemo(
        () => ({jobId: sourceJobId, fieldId}),
        [sourceJobId, fieldId]
    );
    const {value, status, retry} = useQuery(FORM_SOURCES_QUERY, sourceIds);
    // The form stays open, with what was typed, when a later read fails.
    const [lastSources, setLastSources] = useState(null);
    if (value && value !== lastSources) {
        setLastSources(value);
    }
    const sources = status === 'failed' ? lastSources : value;
    const {title, getValues} = selectMode({jobId, templateJobId, isEntered});

    if (sources && (sources.sourceJob || !sourceJobId)) {
        const storedWork = jobId ? sources.sourceJob.enteredWork : null;
        const enteredWork =
            isEntered || storedWork
                ? toEnteredWorkValues(storedWork, clock)
                : null;
        return (
            <JobForm
                title={t(title)}
                job={jobId ? sources.sourceJob : null}
                days={sources.days}
                initialValues={{
                    ...getValues(sources, preferences),
                    enteredWork
                }}
                savedImplements={sources.savedImplements}
                savedMixes={sources.savedMixes}
                hasFields={sources.hasFields}
                shouldProposeField={!jobId && !fieldId && !isEntered}
                isRecordInitiallyExpanded={Boolean(sourceJobId || isEntered)}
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
