import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import useAction from '../../../hooks/useAction';
import useAdapters from '../../../hooks/useAdapters';
import useServices from '../../../hooks/useServices';
import {pickChangedMembers} from '../../../utils/pickChangedMembers';
import {toJobDetails} from '../jobValues';

/**
 * Updates `job`, or creates one when it is null, and then leaves the form. An update writes only
 * what the user changed, since another device's version can arrive while the form is open.
 */
export default function useSaveJob(job, initialValues) {
    const navigation = useNavigation();
    const {jobs, fields} = useServices();
    const {clock} = useAdapters();
    const [savedJobId, setSavedJobId] = useState(null);
    const [originalValues] = useState(initialValues);
    const isNewJob = job === null;
    const nextRouteName = originalValues.enteredWork
        ? 'JobDetail'
        : 'Recording';

    /** The present version of the chosen field; undefined when an edit leaves the job's own copy. */
    async function readField({field}) {
        if (!isNewJob && field?.id === originalValues.field?.id) {
            return undefined;
        }
        return field && fields.getField(field.id);
    }

    const action = useAction(async values => {
        if (savedJobId) {
            return;
        }
        const options = {weatherReadings: job?.weatherReadings ?? [], clock};
        const details = toJobDetails(values, options);
        const field = await readField(values);
        const savedJob = isNewJob
            ? await jobs.createJob(details, {field})
            : await jobs.updateJob(
                  job.id,
                  pickChangedMembers(
                      details,
                      toJobDetails(originalValues, options)
                  ),
                  {field, onProgress: action.onProgress}
              );
        setSavedJobId(savedJob.id);
    });

    // In an effect, so that the unsaved-changes guard has been lifted by then.
    useEffect(() => {
        if (savedJobId && isNewJob) {
            navigation.replace(nextRouteName, {jobId: savedJobId});
        } else if (savedJobId) {
            navigation.goBack();
        }
    }, [savedJobId, isNewJob, nextRouteName, navigation]);

    return {...action, isSaved: savedJobId !== null};
}
