import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useJob from '../../../hooks/useJob';
import {selectRecordingJobId} from '../../../reducers/recording_reducer';

/** The alert that names the job being recorded when that is not `jobId`, or null. */
export default function useOtherJobAlert(jobId) {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const recordingJobId = useSelector(selectRecordingJobId);
    const otherJobId = recordingJobId === jobId ? null : recordingJobId;
    const {job: otherJob} = useJob(otherJobId);

    if (!otherJobId || !otherJob) {
        return null;
    }
    return {
        id: 'otherJobRecording',
        icon: 'record-circle',
        title: 'Your acres are going to {{name}}',
        values: {name: otherJob.name},
        actions: [
            {
                label: t('Open that job'),
                variant: 'light',
                onPress: () =>
                    navigation.setParams({
                        jobId: otherJobId,
                        shouldStart: false
                    })
            }
        ]
    };
}
