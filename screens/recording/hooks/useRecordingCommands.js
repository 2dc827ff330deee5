import {useEffect, useEffectEvent, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useAction from '../../../hooks/useAction';
import useServices from '../../../hooks/useServices';
import {selectHasLocationAccess} from '../../../reducers/location_reducer';

const JOB_FULL_MESSAGE =
    'This job is full. Finish it, then start a new job for the rest.';
const START_ERROR_MESSAGES = {
    locationPermissionDenied: 'Allow location to start recording.',
    pointLimitReached: JOB_FULL_MESSAGE,
    passLimitReached: JOB_FULL_MESSAGE
};

function openJobDetail(navigation, jobId) {
    const {routes} = navigation.getState();
    navigation.reset({
        index: 1,
        routes: [
            // The existing Home route keeps its tab, search and scroll position.
            routes[0],
            {name: 'JobDetail', params: {jobId, hasJustFinished: true}}
        ]
    });
}

/**
 * Start, Pause and Finish. `dialog` is the confirmation to show: 'switchJob',
 * 'finish' or null. With `shouldStart`, recording starts as soon as it may.
 */
export default function useRecordingCommands({jobId, shouldStart}) {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {boundaryDrive, recorder} = useServices();
    const [dialog, setDialog] = useState(null);
    const canStart = useSelector(selectHasLocationAccess);
    const startOptions = {
        getErrorMessage: ({code}) =>
            START_ERROR_MESSAGES[code] && t(START_ERROR_MESSAGES[code])
    };

    const startAction = useAction(async () => {
        try {
            await recorder.startRecording(jobId);
        } catch (error) {
            if (
                !['anotherJobRecording', 'boundaryRecording'].includes(
                    error.code
                )
            ) {
                throw error;
            }
            setDialog('switchJob');
        }
    }, startOptions);

    const switchJobAction = useAction(async () => {
        setDialog(null);
        await boundaryDrive.pauseDrive();
        await recorder.pauseRecording();
        await recorder.startRecording(jobId);
    }, startOptions);

    const pauseAction = useAction(() => recorder.pauseRecording());

    const finishAction = useAction(async options => {
        try {
            await recorder.finishJob(jobId, {
                ...options,
                onProgress: finishAction.onProgress
            });
        } finally {
            setDialog(null);
        }
        openJobDetail(navigation, jobId);
    });

    const startOnce = useEffectEvent(() => {
        navigation.setParams({shouldStart: false});
        startAction.run();
    });

    useEffect(() => {
        if (shouldStart && canStart) {
            startOnce();
        }
    }, [shouldStart, canStart]);

    return {
        canStart,
        startAction,
        switchJobAction,
        pauseAction,
        finishAction,
        dialog,
        confirmFinish: () => setDialog('finish'),
        closeDialog: () => setDialog(null)
    };
}
