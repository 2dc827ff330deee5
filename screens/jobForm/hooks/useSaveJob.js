import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import useAction from '../../../hooks/useAction';
import useAdapters from '../../../hooks/useAdapters';
import useServices from '../../../hooks/useServices';
import {toJobDetails} from '../jobValues';

/** Updates `job`, or creates one when it is null, and then leaves the form. */
export default function useSaveJob(job) {
    const navigation = useNavigation();
    const {jobs} = useServices();
    const {clock} = useAdapters();
    const [savedJobId, setSavedJobId] = useState(null);
    const isNewJob = job === null;

    const action = useAction(async values => {
        if (savedJobId) {
            return;
        }
        const details = toJobDetails(values, {
            weatherReadings: job?.weatherReadings ?? [],
            clock
        });
        const savedJob = isNewJob
            ? await jobs.createJob(details)
            : await jobs.updateJob(job.id, details, {
                  onProgress: action.onProgress
              });
        setSavedJobId(savedJob.id);
    });

    // In an effect, so that the unsaved-changes guard has been lifted by then.
    useEffect(() => {
        if (savedJobId && isNewJob) {
            navigation.replace('Recording', {jobId: savedJobId});
        } else if (savedJobId) {
            navigation.goBack();
        }
    }, [savedJobId, isNewJob, navigation]);

    return {...action, isSaved: savedJobId !== null};
}
