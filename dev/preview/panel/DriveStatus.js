import {useSyncExternalStore} from 'react';
import PanelButton from './PanelButton';

const DriveStatus = ({controls: {simulator, services}, simulatorState}) => {
    const {routeName, isMoving, progress} = simulatorState;
    const {recordingJobId} = useSyncExternalStore(
        services.recorder.subscribe,
        services.recorder.getState
    );

    return (
        <div className="drive-status">
            <div role="status">
                <strong>{routeName ?? 'Parked'}</strong>
                <small>
                    {recordingJobId
                        ? 'The app is recording.'
                        : 'Open a job and tap Start to paint.'}
                </small>
            </div>
            {routeName && (
                <PanelButton
                    icon={isMoving ? 'stop' : 'play'}
                    label={isMoving ? 'Stop' : 'Go'}
                    onClick={
                        isMoving ? simulator.stopVehicle : simulator.resumeDrive
                    }
                />
            )}
            {progress !== null && (
                <progress value={progress} aria-label="Route progress" />
            )}
        </div>
    );
};

export default DriveStatus;
