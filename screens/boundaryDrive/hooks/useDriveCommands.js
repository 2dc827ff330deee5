import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useAction from '../../../hooks/useAction';
import useServices from '../../../hooks/useServices';
import {selectHasLocationAccess} from '../../../reducers/location_reducer';
import useSaveBoundary from '../../boundary/useSaveBoundary';
import useEdge from './useEdge';

/**
 * The commands that RecordButtons takes, and those of the dialogs. `result` is the `{field,
 * boundary}` that awaits confirmation after Finish, or null.
 */
export default function useDriveCommands(target) {
    const {t} = useTranslation();
    const {boundaryDrive, recorder} = useServices();
    const [edge, setEdge] = useEdge();
    const [isJobRecording, setIsJobRecording] = useState(false);
    const [result, setResult] = useState(null);
    const canStart = useSelector(selectHasLocationAccess);
    const saveAction = useSaveBoundary({
        formParams: {isDriven: true},
        onSaved: boundaryDrive.discardDrive
    });
    const startOptions = {
        getErrorMessage: ({code}) =>
            code === 'locationPermissionDenied'
                ? t('Allow location to start recording.')
                : undefined
    };

    async function startDrive() {
        // Stored, so that a later change of the default width leaves this lap alone.
        setEdge(edge);
        try {
            await boundaryDrive.startDrive(target);
        } catch (error) {
            if (error.code !== 'jobRecording') {
                throw error;
            }
            setIsJobRecording(true);
        }
    }

    const finishAction = useAction(async () => {
        await boundaryDrive.pauseDrive();
        setResult(await boundaryDrive.buildBoundary(edge));
    });

    return {
        canStart,
        startAction: useAction(startDrive, startOptions),
        switchJobAction: useAction(async () => {
            setIsJobRecording(false);
            await recorder.pauseRecording();
            await startDrive();
        }, startOptions),
        pauseAction: useAction(boundaryDrive.pauseDrive),
        confirmFinish: finishAction.run,
        isJobRecording,
        result,
        saveResult() {
            setResult(null);
            saveAction.run({
                fieldId: result.field?.id,
                boundary: result.boundary
            });
        },
        closeDialog() {
            setIsJobRecording(false);
            setResult(null);
        }
    };
}
